// Stand-ins for the phone-only modules in the browser preview.
import type { DeviceServices } from '@/services/deviceServices';
import type { FileStore } from '@/services/files/types';

// Cache Storage outlives a reload, as the phone's document directory outlives a restart.
const CACHE_NAME = 'documents';

function getCacheUrl(path: string): string {
  return new URL(`/documents/${path}`, location.origin).href;
}

async function writeFile(path: string, content: BodyInit): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheUrl(path), new Response(content));
}

async function readBlob(path: string): Promise<Blob> {
  const response = await caches.match(getCacheUrl(path));
  if (!response) {
    throw new Error(`file ${path} does not exist`);
  }
  return response.blob();
}

async function listFileNames(directoryPath: string): Promise<string[]> {
  const directoryUrl = getCacheUrl(`${directoryPath}/`);
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests
    .filter(({ url }) => url.startsWith(directoryUrl))
    .map(({ url }) => url.slice(directoryUrl.length));
}

async function deleteFile(path: string): Promise<void> {
  await (await caches.open(CACHE_NAME)).delete(getCacheUrl(path));
}

async function downloadFile(path: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([await readBlob(path)], { type: mimeType }));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

const browserFileStore: FileStore = {
  copyFile: async (sourceUri, path) => writeFile(path, await (await fetch(sourceUri)).blob()),
  writeFile,
  writeStream: writeFile,
  readBlob,
  getUri: async (path) => URL.createObjectURL(await readBlob(path)),
  listFileNames,
  deleteFile,
  deleteDirectory: async (path) => {
    await Promise.all((await listFileNames(path)).map((name) => deleteFile(`${path}/${name}`)));
  },
  // The browser's camera and picker keep their photos in memory.
  deleteTemporaryPhotos: async () => undefined,
  printPdf: (path) => downloadFile(path, 'application/pdf'),
  shareFile: downloadFile,
};

export const browserServices: DeviceServices = {
  files: browserFileStore,
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  openSystemSettings: async () => console.info('A phone opens its settings app here.'),
};
