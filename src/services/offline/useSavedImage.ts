import { type QueryClient, useQuery } from '@tanstack/react-query';

import { cropPage, getCropRectangle } from './cropPage';
import { listRecentScans } from './recentResults';
import { findSavedPageUri } from './savedPages';
import type { FileStore } from '../files/types';
import { getScanQueryKey } from '../scans/queries';
import type { Scan } from '../scans/types';
import { useServices } from '../ServicesProvider';
import { useSession } from '../session/SessionContext';

async function findSavedImageUri(
  queryClient: QueryClient,
  files: FileStore,
  accountId: string,
  path: string,
): Promise<string | null> {
  for (const { id: scanId, pages } of listRecentScans(queryClient)) {
    const questions = queryClient.getQueryData<Scan>(getScanQueryKey(scanId))?.questions;
    const question = questions?.find(({ cropPath }) => cropPath === path);
    const pageIndex =
      question?.pageIndex ??
      pages.findIndex(({ imagePath, thumbnailPath }) => [imagePath, thumbnailPath].includes(path));
    const page = pages[pageIndex];
    if (page) {
      const pageUri = await findSavedPageUri(files, accountId, { scanId, pageIndex });
      return pageUri && question ? cropPage(pageUri, getCropRectangle(page, question.bbox)) : pageUri;
    }
  }
  return null;
}

/** A local URI for an `imagePath`, `thumbnailPath` or `cropPath`: null if not saved, undefined until known. */
export function useSavedImage(path: string, { enabled }: { enabled: boolean }): string | null | undefined {
  const { files } = useServices();
  const { accountId } = useSession();
  const { data, isError } = useQuery({
    queryKey: ['savedImage', path],
    queryFn: ({ client }) => findSavedImageUri(client, files, accountId, path),
    enabled,
    networkMode: 'always',
    gcTime: 0,
  });
  return isError ? null : data;
}
