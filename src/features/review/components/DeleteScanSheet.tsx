import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirmation/ConfirmSheet';
import type { ScanSummary } from '@/services/history/queries';

import { ScanOverview } from './ScanOverview';
import { useDeleteScanMutation } from '../hooks/useReviewMutations';

export function DeleteScanSheet({ scan, onClose }: { scan: ScanSummary; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const deleteMutation = useDeleteScanMutation();
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('review.scans.confirmTitle')}
      message={t('review.scans.confirmMessage')}
      confirmLabel={t('review.scans.confirm')}
      isLoading={deleteMutation.isPending}
      error={deleteMutation.error}
      onConfirm={() => deleteMutation.mutate(scan, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <ScanOverview scan={scan} thumbnailWidth={72} />
    </ConfirmSheet>
  );
}
