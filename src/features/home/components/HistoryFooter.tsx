import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/ErrorNotice';
import { QueryFallback } from '@/components/QueryFallback';
import { Notice, Skeleton } from '@/design-system';
import { useIsOnline } from '@/services/network/network';

/** Stands in for the pages of the history that have not loaded. */
export function HistoryFooter({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (!query.hasNextPage) {
    return null;
  }
  if (!isOnline) {
    return <Notice icon={CloudOff} message={t('home.history.offline')} />;
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />;
  }
  return <Skeleton height={78} />;
}
