import type { UnsentScan } from './types';
import { ApiError } from '../api/ApiError';
import { createTimedFetch, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import type { AppServices } from '../ServicesProvider';
import { useSessionStore } from '../session/sessionStore';

// Long enough for four pages on a weak mobile connection.
const UPLOAD_TIMEOUT_MS = 60_000;

interface ScanUpload {
  accountId: string;
  scan: UnsentScan;
  pages: Blob[];
}

function createForm({ id, childId, subject }: Schemas['ScanUpload'], pages: Blob[]): FormData {
  const form = new FormData();
  Object.entries({ id, childId, subject }).forEach(([name, value]) => form.append(name, value));
  pages.forEach((page) => form.append('pages', page));
  return form;
}

/** Posts the scan, unless the current session is not that of `accountId`. */
export async function uploadScan(
  { api, fetch }: AppServices,
  { accountId, scan, pages }: ScanUpload,
): Promise<Schemas['ScanResponse']> {
  // The client attaches the current token synchronously, so the session cannot change after this check.
  if (useSessionStore.getState().session?.accountId !== accountId) {
    throw new ApiError('unauthenticated');
  }
  return unwrapResponse(
    api.POST('/scans', {
      // The generated type describes a file as a string, so the serializer adds the pages.
      body: { ...scan, pages: [] },
      bodySerializer: (fields) => createForm(fields, pages),
      fetch: createTimedFetch(fetch, UPLOAD_TIMEOUT_MS),
    }),
  );
}
