import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';

import { EmptyHistory } from '../components/EmptyHistory';
import { ScanRow } from '../components/ScanRow';
import { useScanList } from '../hooks/useScanList';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const child = useActiveChild();
  const { scans, historyQuery } = useScanList();
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('home.history.title')} />}>
      <PagedList
        testID="history-list"
        childId={child.id}
        query={historyQuery}
        items={scans}
        renderItem={(scan) => <ScanRow scan={scan} />}
        emptyState={<EmptyHistory />}
      />
    </Screen>
  );
}
