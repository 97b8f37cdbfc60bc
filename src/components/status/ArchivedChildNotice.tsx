import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/design-system';

export function ArchivedChildNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="neutral" message={t('common.archivedChild')} />;
}
