import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { Screen } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';
import { usePullToRefresh } from '@/services/history/usePullToRefresh';

import { CaptureCard } from '../components/CaptureCard';
import { HomeHeader } from '../components/HomeHeader';
import { ReadOnlyCard } from '../components/ReadOnlyCard';
import { RecentScans } from '../components/RecentScans';

export function HomeScreen(): ReactElement {
  const child = useActiveChild();
  const refreshProps = usePullToRefresh(child.id);
  return (
    <Screen isTab header={<HomeHeader />} refreshControl={<RefreshControl {...refreshProps} />}>
      {child.archived ? <ReadOnlyCard /> : <CaptureCard />}
      <RecentScans />
    </Screen>
  );
}
