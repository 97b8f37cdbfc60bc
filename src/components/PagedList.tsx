import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, Skeleton, spacing } from '@/design-system';
import { usePullToRefresh } from '@/services/history/usePullToRefresh';
import { useIsOnline } from '@/services/network/network';

import { ErrorNotice } from './status/ErrorNotice';
import { OfflineNotice } from './status/OfflineNotice';
import { QueryFallback } from './status/QueryFallback';

/** Stands in for the pages that have not loaded. */
function PendingPages({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (!query.hasNextPage) {
    return null;
  }
  if (!isOnline) {
    return <OfflineNotice message={t('common.offline.moreHint')} />;
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />;
  }
  return <Skeleton height={78} />;
}

interface PagedListProps<Item> {
  /** The child whose work a pull refreshes. */
  childId: string;
  query: UseInfiniteQueryResult;
  items: Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
  testID?: string;
}

/** A virtualised list of a child's work that loads its next page on scroll. */
export function PagedList<Item extends { id: string }>({
  childId,
  query,
  items,
  renderItem,
  header,
  emptyState,
  testID,
}: PagedListProps<Item>): ReactElement {
  const refreshProps = usePullToRefresh(childId);
  // After an error, only the footer's button retries: the list would do so on every render.
  const canLoadNextPage = query.hasNextPage && query.fetchStatus === 'idle' && !query.isFetchNextPageError;

  return (
    <FlashList
      {...refreshProps}
      testID={testID}
      tabIndex={0}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
      onEndReached={canLoadNextPage ? () => query.fetchNextPage({ cancelRefetch: false }) : undefined}
      // A new item must come into view at the top, not be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? emptyState : null}
      ListFooterComponent={<PendingPages query={query} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xxs, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.sm },
});
