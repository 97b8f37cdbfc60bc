import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/ScreenHeader';
import { Screen, SCREEN_PADDING, spacing } from '@/design-system';

import { EmptyHistory } from '../components/EmptyHistory';
import { HistoryFooter } from '../components/HistoryFooter';
import { ScanRow } from '../components/ScanRow';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { type ListedScan, useScanList } from '../hooks/useScanList';

function renderScan({ item }: { item: ListedScan }): ReactElement {
  return (
    <View style={styles.row}>
      <ScanRow scan={item} />
    </View>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { scans, historyQuery } = useScanList();
  const refreshProps = usePullToRefresh();
  // After an error, only the footer's button retries: the list would do so on every render.
  const canLoadNextPage =
    historyQuery.hasNextPage && historyQuery.fetchStatus === 'idle' && !historyQuery.isFetchNextPageError;

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('home.history.title')} />}>
      <FlashList
        {...refreshProps}
        testID="history-list"
        data={scans}
        keyExtractor={({ id }) => id}
        renderItem={renderScan}
        onEndReached={
          canLoadNextPage ? () => historyQuery.fetchNextPage({ cancelRefetch: false }) : undefined
        }
        // A new scan must come into view at the top, not be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={historyQuery.data && <EmptyHistory />}
        ListFooterComponent={<HistoryFooter query={historyQuery} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xxs, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.sm },
});
