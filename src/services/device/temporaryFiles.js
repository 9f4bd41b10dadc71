import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { fileSystem } from './fileSystem.js';

// Unique to this launch, so that a clean-up spares a PDF that is being saved.
export const PDF_DIRECTORY_PATH = `${CachesDirectoryPath}/pdf-export-${Date.now()}`;

// Both constants name one directory on Android. On iOS the second ends in "/".
const DIRECTORY_PATHS = [
  ...new Set([CachesDirectoryPath, TemporaryDirectoryPath.replace(/\/$/, '')]),
];

const TEMPORARY_NAME_PATTERNS = [
  // Both copies made by the Android picker.
  /^rn_image_picker_lib_temp_/,
  // The iOS picker's copy, and the resizer's output on both platforms.
  /^[0-9a-f-]{36}\.(jpe?g|png|gif)$/i,
  /^pdf-export-\d+$/,
];

async function deleteTemporaryFilesIn(directoryPath) {
  const fileNames = await fileSystem.listFileNames(directoryPath);
  const paths = fileNames
    .filter(name => TEMPORARY_NAME_PATTERNS.some(pattern => pattern.test(name)))
    .map(name => `${directoryPath}/${name}`)
    .filter(path => path !== PDF_DIRECTORY_PATH);
  await Promise.allSettled(paths.map(fileSystem.deleteFile));
}

/**
 * Deletes the files left by the picker, the resizer and earlier launches' PDF
 * saves. Never rejects: the next call retries whatever remains.
 */
export async function deleteTemporaryFiles() {
  await Promise.allSettled(DIRECTORY_PATHS.map(deleteTemporaryFilesIn));
}
