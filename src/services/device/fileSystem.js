import * as NativeFs from '@dr.pogodin/react-native-fs';

function createPrivateDirectory(path) {
  return NativeFs.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

/** Deletes a file, or a directory recursively. A missing path is no error. */
async function deleteFile(path) {
  // The error code of a missing file differs by platform, so check first.
  if (await NativeFs.exists(path)) {
    await NativeFs.unlink(path);
  }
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
  // An existing destination is an error on iOS and is replaced on Android.
  copyFile: NativeFs.copyFile,
  deleteFile,
  listFileNames: NativeFs.readdir,
  readBase64,
  getFileUri,
};
