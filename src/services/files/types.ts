/**
 * The app's document directory. Paths are relative to it, because iOS moves the directory on an
 * update, and start with the account id, so that sign-out removes them with one `deleteDirectory`.
 */
export interface FileStore {
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  writeFile: (path: string, content: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Writes each chunk as it arrives, for a file too large to hold in memory. */
  writeStream: (path: string, content: ReadableStream<Uint8Array>) => Promise<void>;
  /** Returns the file in a form that `FormData.append` accepts. */
  readBlob: (path: string) => Promise<Blob>;
  /** Returns a URI that an image component can display. */
  getUri: (path: string) => Promise<string>;
  /** Returns no names for a directory that does not exist. */
  listFileNames: (directoryPath: string) => Promise<string[]>;
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (path: string) => Promise<void>;
  /** Deletes the copies that the camera, the picker and the resizer leave in the cache directory. */
  deleteTemporaryPhotos: () => Promise<void>;
  printPdf: (path: string) => Promise<void>;
  shareFile: (path: string, mimeType: string) => Promise<void>;
}
