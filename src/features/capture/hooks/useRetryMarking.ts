import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorCode } from '@/services/api/ApiError';
import { unwrapResponse } from '@/services/api/client';
import { cacheAcceptedScan } from '@/services/history/markingProgress';
import { useOpenPaywall } from '@/services/plan/useOpenPaywall';
import { useServices } from '@/services/ServicesProvider';

interface MarkingRetry {
  retryMarking: () => void;
  isPending: boolean;
  error: Error | null;
}

export function useRetryMarking(scanId: string): MarkingRetry {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const openPaywall = useOpenPaywall();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST('/scans/{scan_id}/retry', { params: { path: { scan_id: scanId } } })),
    onSuccess: (scan) => cacheAcceptedScan(queryClient, scan),
  });

  function retryMarking(): void {
    mutate(undefined, {
      onError: (retryError) =>
        getErrorCode(retryError) === 'quota_exceeded' && openPaywall('scans', retryMarking),
    });
  }

  return { retryMarking, isPending, error };
}
