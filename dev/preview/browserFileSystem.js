import { delMany, entries, setMany } from 'idb-keyval';

import { fetchBlob, readBlobBase64 } from './blobs.js';

const MISSING_FILE_URI = 'data:,';

/**
 * A file system in IndexedDB. A file's content is a Blob, or the URL of a
 * sample photo, so that 3,000 sample reports take no space.
 */
export async function createBrowserFileSystem() {
  const files = new Map(await entries());
  const objectUrls = new WeakMap();

  function getContent(path) {
    if (!files.has(path)) {
      throw new Error(`No file at path ${path}.`);
    }
    return files.get(path);
  }

  const listPathsUnder = directoryPath =>
    [...files.keys()].filter(path => path.startsWith(`${directoryPath}/`));

  /** fileEntries is [[path, content], ...]. */
  async function writeFiles(fileEntries) {
    await setMany(fileEntries);
    fileEntries.forEach(([path, content]) => files.set(path, content));
  }

  function getFileUri(path) {
    const content = files.get(path) ?? MISSING_FILE_URI;
    if (typeof content === 'string') {
      return content;
    }
    if (!objectUrls.has(content)) {
      objectUrls.set(content, URL.createObjectURL(content));
    }
    return objectUrls.get(content);
  }

  return {
    documentsPath: '/documents',
    // Directories exist only as path prefixes.
    createPrivateDirectory: async () => {},
    writeFiles,
    getFileUri,
    copyFile: async (sourcePath, destinationPath) =>
      writeFiles([[destinationPath, getContent(sourcePath)]]),
    listFileNames: async directoryPath =>
      listPathsUnder(directoryPath).map(path => path.split('/').pop()),

    async readBase64(path) {
      const content = getContent(path);
      return readBlobBase64(
        typeof content === 'string' ? await fetchBlob(content) : content,
      );
    },

    async deleteFile(path) {
      const paths = [path, ...listPathsUnder(path)];
      await delMany(paths);
      paths.forEach(deletedPath => files.delete(deletedPath));
    },
  };
}
