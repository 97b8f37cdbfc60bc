import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect, useRef } from 'react';

import { unwrapResponse } from '@/services/api/client';
import { usePinHeaders } from '@/services/parentPin/parentLock';
import { useServices } from '@/services/ServicesProvider';
import { useSession } from '@/services/session/SessionContext';

/** Downloads the archive and opens the share sheet. Unmounting cancels it, so a relock shares nothing. */
export function useExportMutation(): UseMutationResult<void, Error, void> {
  const { api, files } = useServices();
  const { accountId } = useSession();
  const headers = usePinHeaders();
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return useMutation({
    mutationFn: async () => {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const path = `${accountId}/exports/Leklek-${dayjs().format('YYYY-MM-DD')}.zip`;
      const content = await unwrapResponse(
        api.GET('/account/export', { headers, parseAs: 'stream', signal }),
      );
      try {
        await files.writeStream(path, content as ReadableStream<Uint8Array>);
      } catch (error) {
        await files.deleteFile(path);
        throw error;
      }
      await (signal.aborted ? files.deleteFile(path) : files.shareFile(path, 'application/zip'));
    },
  });
}
