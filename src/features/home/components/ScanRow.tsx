import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SubjectIcon } from '@/components/SubjectIcon';
import { Card, Row, ScoreRing, spacing, Stack, Text } from '@/design-system';
import { useMarkingProgress } from '@/services/history/markingProgress';
import { useIsOnline } from '@/services/network/network';

import { ScanStatusBadge } from './ScanStatusBadge';
import type { ListedScan } from '../hooks/useScanList';
import { describeSentScan, describeUnsentScan } from '../scanStatus';

/** Refreshes the list when the scan's marking ends. */
function MarkingWatcher({ scanId }: { scanId: string }): null {
  useMarkingProgress(scanId);
  return null;
}

export function ScanRow({ scan }: { scan: ListedScan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isMarked = scan.status === 'marked';
  return (
    <Card
      isRow
      testID="scan-row"
      onPress={() => navigation.navigate(isMarked ? 'Result' : 'Processing', { scanId: scan.id })}
      style={styles.card}
    >
      <SubjectIcon subject={scan.subject} />
      <Row flex={1} gap="xxs">
        <Stack flex={1}>
          <Text variant="subheading">{t(`common.subject.${scan.subject}`)}</Text>
          <Text variant="caption" isSecondary>
            {'pages' in scan ? describeSentScan(t, scan) : describeUnsentScan(t, scan, isOnline)}
          </Text>
        </Stack>
        {scan.status !== 'marked' && scan.status !== 'unreadable' && <ScanStatusBadge status={scan.status} />}
        {isMarked && scan.scoreAvailable > 0 && (
          <ScoreRing earned={scan.scoreEarned} available={scan.scoreAvailable} />
        )}
      </Row>
      {scan.status === 'processing' && <MarkingWatcher scanId={scan.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 78, paddingHorizontal: 14 },
});
