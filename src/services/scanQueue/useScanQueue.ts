import { onlineManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { ScanQueue } from './ScanQueue';
import { ScanStorage } from './ScanStorage';
import type { UnsentScan } from './types';
import { uploadScan } from './uploadScan';
import { cacheAcceptedScan } from '../history/markingProgress';
import { type AppServices, useServices } from '../ServicesProvider';
import { useSession } from '../session/SessionContext';

// A query client lives for exactly one sign-in of one account, and so does its queue.
const queueByQueryClient = new WeakMap<QueryClient, ScanQueue>();

function createScanQueue(services: AppServices, queryClient: QueryClient, accountId: string): ScanQueue {
  return new ScanQueue({
    storage: new ScanStorage(accountId, services.files),
    uploadScan: async (scan, pages) => {
      cacheAcceptedScan(queryClient, await uploadScan(services, { accountId, scan, pages }));
    },
    isOnline: () => onlineManager.isOnline(),
    crashReporter: services.crashReporter,
  });
}

/** Returns the signed-in account's queue, which `ScanQueueRunner` starts and stops. */
export function useScanQueue(): ScanQueue {
  const services = useServices();
  const queryClient = useQueryClient();
  const { accountId } = useSession();
  const queue = queueByQueryClient.get(queryClient) ?? createScanQueue(services, queryClient, accountId);
  queueByQueryClient.set(queryClient, queue);
  return queue;
}

/** Returns the scans of all children that the server does not have yet, oldest first. */
export function useUnsentScans(): UnsentScan[] {
  return useStore(useScanQueue().store, ({ scans }) => scans);
}

export function useUnsentScanCount(): number {
  return useUnsentScans().length;
}
