import { createPhotoStore } from '../../../src/services/storage/photoStore.js';
import { createDevice, DRAFT_PATH } from './support.js';

test('an empty file name never deletes the photo directory', async () => {
  const photoStore = createPhotoStore(createDevice().fileSystem);

  await expect(photoStore.deletePhoto('')).rejects.toThrow('fileName');
});

test('saving replaces the remains of a failed attempt', async () => {
  const { fileSystem } = createDevice();
  fileSystem.files.set('/documents/photos/a.jpg', 'truncated');
  const photoStore = createPhotoStore(fileSystem);
  await photoStore.savePhoto(DRAFT_PATH, 'a.jpg');

  expect(await photoStore.readPhotoBase64('a.jpg')).toBe(
    fileSystem.files.get(DRAFT_PATH),
  );
});

test('the listing at launch renews the directory’s backup exclusion', async () => {
  const { fileSystem } = createDevice();
  jest.spyOn(fileSystem, 'createPrivateDirectory');
  await createPhotoStore(fileSystem).listPhotoFileNames();

  expect(fileSystem.createPrivateDirectory).toHaveBeenCalledWith(
    '/documents/photos',
  );
});
