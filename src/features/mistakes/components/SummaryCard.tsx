import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ArchivedChildNotice } from '@/components/status/ArchivedChildNotice';
import { OfflineNotice } from '@/components/status/OfflineNotice';
import { Button, Card, Mascot, palette, Row, spacing, Stack, Text, useIsCompact } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';
import { useIsOnline } from '@/services/network/network';

import type { MistakeSummary } from '../types';

function FixAction(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (useActiveChild().archived) {
    return <ArchivedChildNotice />;
  }
  if (!isOnline) {
    return <OfflineNotice message={t('mistakes.offline')} />;
  }
  return (
    <Button
      icon={PencilLine}
      label={t('results.actions.fixMistakes')}
      onPress={() => navigation.navigate('FixMistakes')}
    />
  );
}

export function SummaryCard({ summary }: { summary: MistakeSummary }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isOnline = useIsOnline();
  const { openCount, correctedCount } = summary;
  return (
    <Card backgroundColor={palette.apricot} style={styles.card}>
      <Row gap="xs">
        <Stack flex={1} gap="xxs">
          <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
            {t('mistakes.openCount', { count: openCount })}
          </Text>
          <Text variant="caption">
            {correctedCount > 0
              ? t('mistakes.correctedCount', { count: correctedCount })
              : t('mistakes.firstHint')}
          </Text>
        </Stack>
        <Mascot expression={isOnline ? 'smile' : 'asleep'} size={isCompact ? 64 : 88} isAnimated />
      </Row>
      <FixAction />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
