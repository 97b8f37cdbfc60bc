import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useServices } from '../ServicesProvider';
import { useSession } from '../session/SessionContext';
import { getAuthHeaders } from '../session/sessionStore';

/** The authenticated source of an `imagePath`, `thumbnailPath` or `cropPath`. */
export function useImageSource(path: string | undefined): ImageSource | null {
  const { apiUrl } = useServices();
  const session = useSession();
  return useMemo(
    () => (path === undefined ? null : { uri: apiUrl + path, headers: getAuthHeaders(session) }),
    [apiUrl, path, session],
  );
}
