import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorNotice } from '@/components/status/ErrorNotice';
import { OfflineNotice } from '@/components/status/OfflineNotice';
import { Button, Card, Row, spacing, Stack, subjectColors, Text } from '@/design-system';
import { useIsOnline } from '@/services/network/network';
import type { Worksheet } from '@/services/worksheets/types';

import { useWorksheetPdf } from '../hooks/useWorksheetPdf';

const ACTIONS = [
  { action: 'print', icon: Printer },
  { action: 'share', icon: Share },
] as const;

export function PrintCard({ worksheet }: { worksheet: Worksheet }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pdf = useWorksheetPdf(worksheet);
  const questionCount = t('practice.questionCount', { count: worksheet.questionCount });
  const pageCount = t('practice.worksheet.pageCount', { count: worksheet.pageCount });
  return (
    <Card backgroundColor={subjectColors[worksheet.subject].tint} style={styles.card}>
      <Stack>
        <Text variant="subheading">{`${questionCount} · ${pageCount}`}</Text>
        <Text variant="caption">{t('practice.worksheet.hint')}</Text>
      </Stack>
      <Row canWrap gap="xs">
        {ACTIONS.map(({ action, icon }) => (
          <Button
            key={action}
            isSmall
            variant="secondary"
            icon={icon}
            label={t(`practice.worksheet.${action}`)}
            disabled={!isOnline}
            isLoading={pdf.isPending && pdf.variables === action}
            onPress={() => pdf.mutate(action)}
            style={styles.button}
          />
        ))}
      </Row>
      {isOnline ? (
        <ErrorNotice error={pdf.error} />
      ) : (
        <OfflineNotice message={t('practice.worksheet.offline')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm }, button: { flexGrow: 1, borderWidth: 0 } });
