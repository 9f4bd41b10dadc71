import { posix } from 'node:path';

/**
 * The fileSystem service over a Map from path to base64. As on iOS, a copy
 * fails when its directory is missing or its destination exists.
 */
export function createMemoryFileSystem({ documentsPath = '/documents' } = {}) {
  const files = new Map();
  const directories = new Set();

  const listPaths = directoryPath =>
    [...files.keys()].filter(path => path.startsWith(`${directoryPath}/`));

  function readFile(path) {
    if (!files.has(path)) {
      throw new Error(`No file at path ${path}.`);
    }
    return files.get(path);
  }

  return {
    files,
    documentsPath,
    listPaths,
    getFileUri: path => `file://${path}`,
    readBase64: async path => readFile(path),
    listFileNames: async directoryPath =>
      listPaths(directoryPath).map(path => posix.basename(path)),
    async createPrivateDirectory(path) {
      directories.add(path);
    },
    async copyFile(sourcePath, destinationPath) {
      const hasDirectory = directories.has(posix.dirname(destinationPath));
      if (!hasDirectory || files.has(destinationPath)) {
        throw new Error(`Cannot copy to destinationPath ${destinationPath}.`);
      }
      files.set(destinationPath, readFile(sourcePath));
    },
    async deleteFile(path) {
      files.delete(path);
      if (directories.delete(path)) {
        listPaths(path).forEach(filePath => files.delete(filePath));
      }
    },
  };
}
