import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/design-system';
import { useUnsentScanCount } from '@/services/scanQueue/useScanQueue';

/** Warns that ending the session loses the scans that are still queued, if there are any. */
export function UnsentScansNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useUnsentScanCount();
  return count > 0 ? (
    <Notice tone="incorrect" icon={TriangleAlert} message={t('settings.unsentScans', { count })} />
  ) : null;
}
