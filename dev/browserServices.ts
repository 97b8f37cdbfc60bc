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

async function downloadFile(path: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([await readBlob(path)], { type: mimeType }));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

const browserFileStore: FileStore = {
  copyFile: async (sourceUri, path) => writeFile(path, await (await fetch(sourceUri)).blob()),
  writeFile,
  readBlob,
  getUri: async (path) => URL.createObjectURL(await readBlob(path)),
  deleteDirectory: async (path) => {
    const cache = await caches.open(CACHE_NAME);
    const requests = (await cache.keys()).filter(({ url }) => url.startsWith(getCacheUrl(`${path}/`)));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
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
