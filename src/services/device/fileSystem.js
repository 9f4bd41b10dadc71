import * as NativeFs from '@dr.pogodin/react-native-fs';

function createPrivateDirectory(path) {
  return NativeFs.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

/** Deletes a file, or a directory recursively. A missing path is no error. */
async function deleteFile(path) {
  // An empty file name joined to its directory would delete that directory.
  if (path.endsWith('/')) {
    throw new Error(`path must end with a file name, received "${path}".`);
  }
  // The error code of a missing file differs by platform, so check first.
  if (await NativeFs.exists(path)) {
    await NativeFs.unlink(path);
  }
}

/** Replaces an existing destination, which the iOS copy alone refuses to do. */
async function copyFile(sourcePath, destinationPath) {
  await deleteFile(destinationPath);
  await NativeFs.copyFile(sourcePath, destinationPath);
}

function readBase64(path) {
  return NativeFs.readFile(path, 'base64');
}

function getFileUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

// Every path parameter is a plain path: the library does not decode URIs.
export const fileSystem = {
  documentsPath: NativeFs.DocumentDirectoryPath,
  createPrivateDirectory,
  hasFile: NativeFs.exists,
  copyFile,
  deleteFile,
  listFileNames: NativeFs.readdir,
  readBase64,
  getFileUri,
};
