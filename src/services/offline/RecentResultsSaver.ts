import { notifyManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { listRecentScans, saveRecentResults } from './recentResults';
import { useServices } from '../ServicesProvider';
import { useSession } from '../session/SessionContext';

/** Returns the ids as one string, which stays equal until the list changes. */
function useRecentScanIds(): string {
  const queryClient = useQueryClient();
  const subscribe = useCallback(
    (onChange: () => void) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [queryClient],
  );
  return useSyncExternalStore(subscribe, () =>
    listRecentScans(queryClient)
      .map(({ id }) => id)
      .join(),
  );
}

/** Keeps recent results on the phone. As a query, the work resumes on reconnection and aborts on unmount. */
export function RecentResultsSaver(): null {
  const { api, files } = useServices();
  const { accountId } = useSession();
  useQuery({
    queryKey: ['savedResults', useRecentScanIds()],
    queryFn: async ({ client, signal }) => {
      await saveRecentResults({ api, files, accountId, signal }, client);
      return null;
    },
    gcTime: 0,
  });
  return null;
}
