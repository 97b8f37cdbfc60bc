import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, StateView } from '@/design-system';
import { useIsOnline } from '@/services/network/network';
import { useOpenPaywall } from '@/services/plan/useOpenPaywall';

export function LockedNotice(): ReactElement {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  return (
    <StateView expression="think" title={t('lessons.locked.title')} hint={t('lessons.locked.hint')}>
      <Button label={t('lessons.locked.action')} onPress={() => openPaywall('lessons')} />
    </StateView>
  );
}

export function PlaybackErrorNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <StateView expression="worried" title={t('lessons.failed.title')} hint={t('lessons.failed.hint')}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </StateView>
  ) : (
    <StateView expression="asleep" title={t('common.offline.title')} hint={t('lessons.offlineHint')} />
  );
}
