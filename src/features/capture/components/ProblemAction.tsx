import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/status/ErrorNotice';
import { Button } from '@/design-system';
import { useOpenPaywall } from '@/services/plan/useOpenPaywall';
import { useOpenCapture } from '@/services/scanQueue/useOpenCapture';
import { useScanQueue } from '@/services/scanQueue/useScanQueue';

import { useRetryMarking } from '../hooks/useRetryMarking';
import type { ProblemStage } from '../processingStage';

function RetryMarkingButton({ scanId }: { scanId: string }): ReactElement {
  const { t } = useTranslation();
  const { retryMarking, isPending, error } = useRetryMarking(scanId);
  return (
    <>
      <ErrorNotice error={error} />
      <Button icon={RotateCw} label={t('common.retry')} isLoading={isPending} onPress={retryMarking} />
    </>
  );
}

/** The button that resolves `stage`. */
export function ProblemAction({ stage, scanId }: { stage: ProblemStage; scanId: string }): ReactElement {
  const { t } = useTranslation();
  const queue = useScanQueue();
  const openPaywall = useOpenPaywall();
  const openCapture = useOpenCapture({ shouldReplaceScreen: true, retakenScanId: scanId });
  switch (stage) {
    case 'quotaUsedUp':
      return <Button label={t('common.seePlans')} onPress={() => openPaywall('scans')} />;
    case 'childArchived':
      return <Button label={t('common.seePlans')} onPress={() => openPaywall('children')} />;
    case 'uploadFailed':
      return <Button icon={RotateCw} label={t('common.retry')} onPress={() => queue.retryScan(scanId)} />;
    case 'markingFailed':
      return <RetryMarkingButton scanId={scanId} />;
    case 'tooLarge':
    case 'invalidPhoto':
    case 'unreadable':
      return <Button icon={Camera} label={t('capture.retake')} onPress={openCapture} />;
  }
}
