import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useState } from 'react';

import { createPersistOptions } from './persistence';
import { ApiError } from '../api/ApiError';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Queries are evicted by size instead: see persistence.ts.
        gcTime: Infinity,
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && error instanceof ApiError && error.isRetryable,
      },
      // An offline mutation fails at once with a message instead of waiting unseen.
      mutations: { networkMode: 'always' },
    },
  });
}

interface QueryProviderProps {
  /** Null while signed out, when nothing is persisted. Remount the provider when it changes. */
  accountId: string | null;
  children: ReactNode;
}

export function QueryProvider({ accountId, children }: QueryProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(queryClient, accountId));
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
