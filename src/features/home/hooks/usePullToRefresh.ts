import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useActiveChild } from '@/services/children/activeChild';
import { refreshPlanAndWork } from '@/services/history/markingProgress';

/** Returns the props of a RefreshControl, which spins only for a pull and not for a background refetch. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const queryClient = useQueryClient();
  const child = useActiveChild();
  const [refreshing, setRefreshing] = useState(false);

  async function refreshLists(): Promise<void> {
    setRefreshing(true);
    await refreshPlanAndWork(queryClient, child.id);
    setRefreshing(false);
  }

  return { refreshing, onRefresh: refreshLists };
}
