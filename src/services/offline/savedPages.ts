// The page photos of recent results. Unlike the image cache, the system never evicts these files.
import { type ApiClient, unwrapResponse } from '../api/client';
import type { FileStore } from '../files/types';
import { isScanDeleted } from '../scans/queries';

interface PageReference {
  scanId: string;
  pageIndex: number;
}

export interface SaveContext {
  api: ApiClient;
  files: FileStore;
  accountId: string;
  /** Aborted when the session ends. */
  signal: AbortSignal;
}

export function getSavedPagesPath(accountId: string): string {
  return `${accountId}/pages`;
}

function getFileName({ scanId, pageIndex }: PageReference): string {
  return `${scanId}-${pageIndex}.jpg`;
}

/** A cached history may still list a scan that another phone has deleted. */
export function ignoreDeletedScan(error: unknown): void {
  if (!isScanDeleted({ error })) {
    throw error;
  }
}

async function downloadPage(
  { api, files, accountId, signal }: SaveContext,
  page: PageReference,
): Promise<void> {
  const params = { path: { scan_id: page.scanId, page_index: page.pageIndex } };
  // The response is cacheable for expo-image, but sign-out cannot clear the disk cache behind `fetch`.
  const headers = { 'Cache-Control': 'no-store' };
  const content = await unwrapResponse(
    api.GET('/scans/{scan_id}/pages/{page_index}/image', { params, headers, parseAs: 'arrayBuffer', signal }),
  );
  if (!signal.aborted) {
    await files.writeFile(`${getSavedPagesPath(accountId)}/${getFileName(page)}`, new Uint8Array(content));
  }
}

/** Makes the saved pages exactly `pages`: deletes the others and downloads the missing ones. */
export async function replaceSavedPages(context: SaveContext, pages: PageReference[]): Promise<void> {
  const directoryPath = getSavedPagesPath(context.accountId);
  const savedNames = await context.files.listFileNames(directoryPath);
  const expectedNames = pages.map(getFileName);
  for (const name of savedNames.filter((savedName) => !expectedNames.includes(savedName))) {
    await context.files.deleteFile(`${directoryPath}/${name}`);
  }
  for (const page of pages.filter((expectedPage) => !savedNames.includes(getFileName(expectedPage)))) {
    await downloadPage(context, page).catch(ignoreDeletedScan);
  }
}

export async function findSavedPageUri(
  files: FileStore,
  accountId: string,
  page: PageReference,
): Promise<string | null> {
  const directoryPath = getSavedPagesPath(accountId);
  const isSaved = (await files.listFileNames(directoryPath)).includes(getFileName(page));
  return isSaved ? files.getUri(`${directoryPath}/${getFileName(page)}`) : null;
}
