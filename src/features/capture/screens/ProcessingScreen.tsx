import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { ErrorNotice } from '@/components/status/ErrorNotice';
import { QueryFallback } from '@/components/status/QueryFallback';
import { Button, Card, Screen, spacing, Text, useAnnouncement, useIsCompact } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';

import { DiscardScanButton } from '../components/DiscardScanButton';
import { ProblemAction } from '../components/ProblemAction';
import { ProblemDetails } from '../components/ProblemDetails';
import { ProgressSteps } from '../components/ProgressSteps';
import { ScanningPhoto } from '../components/ScanningPhoto';
import { useQuotaPaywall } from '../hooks/useQuotaPaywall';
import { useScanProgress } from '../hooks/useScanProgress';
import { isProgressStage } from '../processingStage';

export function ProcessingScreen({ navigation, route }: ScreenProps<'Processing'>): ReactElement {
  const { t } = useTranslation();
  const { scanId } = route.params;
  const isCompact = useIsCompact();
  const isFocused = useIsFocused();
  const { progress, unsentScan, scanQuery } = useScanProgress(scanId);
  const isMarked = scanQuery.data?.status === 'marked';
  useQuotaPaywall(progress?.stage);
  useAnnouncement(progress && t(`capture.stage.${progress.stage}.title`));

  // `replace` acts on the top screen, which may be the paywall.
  useEffect(() => {
    if (isMarked && isFocused) {
      navigation.replace('Result', { scanId });
    }
  }, [isMarked, isFocused, navigation, scanId]);

  if (!progress) {
    return (
      <Screen header={<ScreenHeader leftAction="close" />}>
        <QueryFallback query={scanQuery} skeletonHeights={[260, 40, 110]} />
      </Screen>
    );
  }
  const { stage, photo, pageCount } = progress;
  const discardButton = unsentScan && stage !== 'sending' && <DiscardScanButton scan={unsentScan} />;
  const footer = (
    <>
      {isProgressStage(stage) ? (
        <Text variant="caption" isSecondary align="center">
          {t(`capture.canLeave.${stage}`)}
        </Text>
      ) : (
        <ProblemAction stage={stage} scanId={scanId} />
      )}
      <Button
        variant="secondary"
        label={t('capture.backHome')}
        onPress={() => navigation.popTo('ChildTabs', { screen: 'Home' })}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader leftAction="close" trailing={discardButton} />} footer={footer}>
      <ScanningPhoto source={photo} stage={stage} />
      <Text role="heading" variant={isCompact ? 'title' : 'display'} style={styles.title}>
        {t(`capture.stage.${stage}.title`)}
      </Text>
      <Card style={styles.card}>
        {isProgressStage(stage) ? (
          <ProgressSteps stage={stage} pageCount={pageCount} isRetrying={Boolean(unsentScan?.retryCount)} />
        ) : (
          <ProblemDetails stage={stage} />
        )}
      </Card>
      {stage === 'marking' && <ErrorNotice error={scanQuery.error} onRetry={scanQuery.refetch} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: spacing.xxs }, card: { gap: spacing.sm } });
