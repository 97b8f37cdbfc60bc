import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Skeleton, Stack, StateView } from '@/design-system';
import { useErrorMessage } from '@/services/api/useErrorMessage';
import { useIsOnline } from '@/services/network/network';

import { ErrorNotice } from './ErrorNotice';
import { OfflineNotice } from './OfflineNotice';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };
  /** One skeleton block per height, to outline the content. */
  skeletonHeights?: number[];
  /** True inside a section of a screen, where only a notice fits a small phone. */
  isInline?: boolean;
}

/** Stands in for a query's content until it has data: offline, failed with retry, or loading. */
export function QueryFallback({
  query,
  skeletonHeights = [76, 76, 76],
  isInline = false,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!useIsOnline()) {
    return isInline ? (
      <OfflineNotice message={t('common.offline.hint')} />
    ) : (
      <StateView expression="asleep" title={t('common.offline.title')} hint={t('common.offline.hint')} />
    );
  }
  if (query.error && !query.isFetching) {
    return isInline ? (
      <ErrorNotice error={query.error} onRetry={query.refetch} />
    ) : (
      <StateView expression="worried" title={t('common.loadFailed')} hint={getErrorMessage(query.error)}>
        <Button variant="secondary" label={t('common.retry')} onPress={query.refetch} />
      </StateView>
    );
  }
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} gap="sm">
      {skeletonHeights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Stack>
  );
}
