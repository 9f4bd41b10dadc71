import { fileSystem } from '../../../src/services/device/fileSystem.js';
import {
  DocumentDirectoryPath,
  files,
  mkdir,
  unlink,
} from './support/fileLibraryMock.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fileLibraryMock.js'),
);

beforeEach(() => {
  files.clear();
  files.set('/photos/a.jpg', 'QQ==').set('/photos/b.jpg', 'Qg==');
});

test('documentsPath is the documents directory', () => {
  expect(fileSystem.documentsPath).toBe(DocumentDirectoryPath);
});

test('createPrivateDirectory excludes the directory from backup', async () => {
  await fileSystem.createPrivateDirectory('/photos');
  expect(mkdir).toHaveBeenCalledWith('/photos', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('copyFile keeps the source', async () => {
  await fileSystem.copyFile('/photos/a.jpg', '/photos/c.jpg');
  expect(files.get('/photos/a.jpg')).toBe('QQ==');
  expect(files.get('/photos/c.jpg')).toBe('QQ==');
});

test('copyFile rejects when the source is missing', async () => {
  await expect(
    fileSystem.copyFile('/photos/missing.jpg', '/photos/c.jpg'),
  ).rejects.toThrow('does not exist');
});

test('deleteFile deletes only the given file', async () => {
  await fileSystem.deleteFile('/photos/a.jpg');
  expect([...files.keys()]).toEqual(['/photos/b.jpg']);
});

test('deleteFile deletes a directory recursively', async () => {
  await fileSystem.deleteFile('/photos');
  expect(files.size).toBe(0);
});

test('deleteFile accepts a missing file', async () => {
  await expect(
    fileSystem.deleteFile('/photos/missing.jpg'),
  ).resolves.toBeUndefined();
});

test('deleteFile rejects when the deletion fails', async () => {
  unlink.mockRejectedValueOnce(new Error('EACCES'));
  await expect(fileSystem.deleteFile('/photos/a.jpg')).rejects.toThrow(
    'EACCES',
  );
});

test('listFileNames resolves to names, not paths', async () => {
  expect(await fileSystem.listFileNames('/photos')).toEqual(['a.jpg', 'b.jpg']);
});

test('readBase64 does not decode the content', async () => {
  expect(await fileSystem.readBase64('/photos/a.jpg')).toBe('QQ==');
});

test('getFileUri percent-encodes each path segment', () => {
  expect(fileSystem.getFileUri('/my files/100% #1 é.pdf')).toBe(
    'file:///my%20files/100%25%20%231%20%C3%A9.pdf',
  );
});
