import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { refreshPlanAndWork } from './markingProgress';

/** Returns the props of a RefreshControl, which spins only for a pull and not for a background refetch. */
export function usePullToRefresh(childId: string): { refreshing: boolean; onRefresh: () => void } {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  async function refreshLists(): Promise<void> {
    setRefreshing(true);
    await refreshPlanAndWork(queryClient, childId);
    setRefreshing(false);
  }

  return { refreshing, onRefresh: refreshLists };
}
