import { Platform } from 'react-native';
import {
  PDF_DIRECTORY_PATH,
  deleteTemporaryFiles,
} from '../../../src/services/device/temporaryFiles.js';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
  files,
  readdir,
  unlink,
} from './support/fileLibraryMock.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fileLibraryMock.js'),
);

const UUID = '3f2b8c1e-7a4d-4e9b-b6c5-0d1e2f3a4b5c';
const PHOTO_COPY_PATHS = Platform.select({
  ios: [
    `${TemporaryDirectoryPath}${UUID.toUpperCase()}.jpg`,
    `${TemporaryDirectoryPath}${UUID.toUpperCase()}.png`,
    `${TemporaryDirectoryPath}${UUID.toUpperCase()}.gif`,
    `${CachesDirectoryPath}/${UUID.toUpperCase()}.jpg`,
  ],
  android: [
    `${CachesDirectoryPath}/rn_image_picker_lib_temp_${UUID}.jpg`,
    `${CachesDirectoryPath}/rn_image_picker_lib_temp_${UUID}.heic`,
    `${CachesDirectoryPath}/${UUID}.JPEG`,
  ],
});

function createFiles(paths) {
  paths.forEach(path => files.set(path, ''));
}

beforeEach(() => files.clear());

test('deletes every copy made by the picker and the resizer', async () => {
  createFiles(PHOTO_COPY_PATHS);
  await deleteTemporaryFiles();
  expect([...files.keys()]).toEqual([]);
});

test('deletes a PDF left by an earlier launch', async () => {
  createFiles([`${CachesDirectoryPath}/pdf-export-1700000000000/Plan.pdf`]);
  await deleteTemporaryFiles();
  expect([...files.keys()]).toEqual([]);
});

test.each([
  ['a PDF that is being saved', `${PDF_DIRECTORY_PATH}/Plan.pdf`],
  ['a stored photo', `${DocumentDirectoryPath}/photos/${UUID}.jpg`],
  ['the cache of another library', `${CachesDirectoryPath}/http-cache/journal`],
])('keeps %s', async (_description, path) => {
  createFiles([path]);
  await deleteTemporaryFiles();
  expect([...files.keys()]).toEqual([path]);
});

test('deletes the other files when one deletion fails', async () => {
  createFiles(PHOTO_COPY_PATHS);
  unlink.mockRejectedValueOnce(new Error('EACCES'));
  await deleteTemporaryFiles();
  expect(files.size).toBe(1);
});

test('resolves when a directory cannot be listed', async () => {
  readdir.mockRejectedValueOnce(new Error('EACCES'));
  await expect(deleteTemporaryFiles()).resolves.toBeUndefined();
});
