/** A FileStore that starts with empty files at `paths`, and adds `listPaths` for assertions. */
export function createMemoryFileStore(paths = []) {
  const contentByPath = new Map(paths.map((path) => [path, '']));
  const listPaths = (prefix = '') => [...contentByPath.keys()].filter((path) => path.startsWith(prefix));
  return {
    listPaths,
    writeFile: async (path, content) => void contentByPath.set(path, content),
    getUri: async (path) => `file:///${path}`,
    listFileNames: async (directory) =>
      listPaths(`${directory}/`).map((path) => path.slice(directory.length + 1)),
    deleteFile: async (path) => void contentByPath.delete(path),
    deleteDirectory: async (directory) =>
      listPaths(`${directory}/`).forEach((path) => contentByPath.delete(path)),
    deleteTemporaryPhotos: jest.fn(async () => undefined),
    shareFile: jest.fn(),
  };
}
