/**
 * The app's document directory. Paths are relative to it, because iOS moves the directory on an
 * update, and start with the account id, so that sign-out removes them with one `deleteDirectory`.
 */
export interface FileStore {
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  writeFile: (path: string, content: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Returns the file in a form that `FormData.append` accepts. */
  readBlob: (path: string) => Promise<Blob>;
  /** Returns a URI that an image component can display. */
  getUri: (path: string) => Promise<string>;
  deleteDirectory: (path: string) => Promise<void>;
  printPdf: (path: string) => Promise<void>;
  shareFile: (path: string, mimeType: string) => Promise<void>;
}
