import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';

import { preparePage } from '../preparePage';

// The server's limits for one scan.
export const MAX_PAGE_COUNT = 4;
const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

type DraftError = 'tooLarge' | 'tooMany' | 'invalidPhoto' | 'cameraFailed';

interface Photo {
  uri: string;
  fileSize?: number;
}

interface DraftPages {
  pageUris: string[];
  isAdding: boolean;
  canAdd: boolean;
  /** Why a photo of the last attempt was left out. */
  error: DraftError | null;
  addFromCamera: (takePhoto: () => Promise<Photo>) => Promise<void>;
  addFromLibrary: () => Promise<void>;
  removePage: (pageUri: string) => void;
}

/** Holds the prepared pages of a scan until it is submitted. */
export function useDraftPages(): DraftPages {
  const [pageUris, setPageUris] = useState<string[]>([]);
  const [isAdding, setIsAdding] = useState(false);
  const [error, setError] = useState<DraftError | null>(null);
  const freeSlotCount = MAX_PAGE_COUNT - pageUris.length;

  async function addPhoto({ uri, fileSize = 0 }: Photo): Promise<void> {
    if (fileSize > MAX_PHOTO_BYTES) {
      setError('tooLarge');
      return;
    }
    try {
      const pageUri = await preparePage(uri);
      setPageUris((currentUris) => [...currentUris, pageUri]);
    } catch {
      setError('invalidPhoto');
    }
  }

  async function addPhotos(getPhotos: () => Promise<Photo[]>, sourceError: DraftError): Promise<void> {
    setError(null);
    setIsAdding(true);
    try {
      const photos = await getPhotos();
      if (photos.length > freeSlotCount) {
        setError('tooMany');
      }
      for (const photo of photos.slice(0, freeSlotCount)) {
        await addPhoto(photo);
      }
    } catch {
      setError(sourceError);
    }
    setIsAdding(false);
  }

  async function pickPhotos(): Promise<Photo[]> {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: freeSlotCount,
    });
    return assets ?? [];
  }

  return {
    pageUris,
    isAdding,
    canAdd: !isAdding && freeSlotCount > 0,
    error,
    addFromCamera: (takePhoto) => addPhotos(async () => [await takePhoto()], 'cameraFailed'),
    addFromLibrary: () => addPhotos(pickPhotos, 'invalidPhoto'),
    removePage: (pageUri) => {
      setError(null);
      setPageUris((currentUris) => currentUris.filter((uri) => uri !== pageUri));
    },
  };
}
