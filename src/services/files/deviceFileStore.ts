import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileStore } from './types';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const deviceFileStore: FileStore = {
  copyFile: async (sourceUri, path) => new File(sourceUri).copy(prepareFile(path), { overwrite: true }),
  writeFile: async (path, content) => prepareFile(path).write(content),
  readBlob: async (path) => getFile(path),
  getUri: async (path) => getFile(path).uri,
  deleteDirectory: async (path) => {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) {
      directory.delete();
    }
  },
  printPdf: (path) => printAsync({ uri: getFile(path).uri }),
  shareFile: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
};
