import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileStore } from './types';

// The names that expo-camera, expo-image-picker and expo-image-manipulator use on both platforms.
const TEMPORARY_PHOTO_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator'];

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

async function printPdf(path: string): Promise<void> {
  try {
    await printAsync({ uri: getFile(path).uri });
  } catch (error) {
    // iOS rejects with this code when the user closes the print dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') {
      throw error;
    }
  }
}

export const deviceFileStore: FileStore = {
  copyFile: async (sourceUri, path) => new File(sourceUri).copy(prepareFile(path), { overwrite: true }),
  writeFile: async (path, content) => prepareFile(path).write(content),
  writeStream: async (path, content) => {
    const file = prepareFile(path);
    file.create({ overwrite: true });
    await content.pipeTo(file.writableStream());
  },
  readBlob: async (path) => getFile(path),
  getUri: async (path) => getFile(path).uri,
  listFileNames: async (directoryPath) => {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
  deleteTemporaryPhotos: async () =>
    TEMPORARY_PHOTO_DIRECTORIES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name))),
  printPdf,
  shareFile: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
};
