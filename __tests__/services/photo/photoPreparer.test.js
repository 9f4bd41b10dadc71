import { createPhotoPreparer } from '../../../src/services/photo/photoPreparer.js';
import {
  createTestServices,
  failOnce,
  PHOTO_BASE64,
  PICKED_PHOTO,
} from '../../support/testServices.js';

const FIVE_MEBIBYTES = 5 * 1024 * 1024;

let services;
let preparer;
beforeEach(() => {
  services = createTestServices();
  preparer = createPhotoPreparer(services);
});

const listAllPaths = () => [...services.fileSystem.files.keys()];

function setPickedPhoto(fields) {
  const photo = { ...PICKED_PHOTO, ...fields };
  services.photoPicker.pickPhoto.mockResolvedValue({ status: 'picked', photo });
}

function setBase64Lengths(lengthByQuality) {
  services.imageResizer.resizeToJpeg.mockImplementation(async ({ quality }) => {
    const path = `/cache/${quality}.jpg`;
    services.fileSystem.files.set(path, 'A'.repeat(lengthByQuality[quality]));
    return { path };
  });
}

test('a photo is resized to 1568 px at quality 80', async () => {
  await preparer.pickDraft();

  expect(services.imageResizer.resizeToJpeg.mock.calls).toEqual([
    [{ photo: PICKED_PHOTO, maxSidePx: 1568, quality: 80 }],
  ]);
});

test('the draft is outside the cache and carries its base64', async () => {
  expect(await preparer.pickDraft()).toMatchObject({
    path: expect.stringMatching(/^\/documents\/drafts\//),
    base64: PHOTO_BASE64,
  });
});

test.each([
  [FIVE_MEBIBYTES, FIVE_MEBIBYTES],
  [FIVE_MEBIBYTES + 1, 60],
])(
  'a base64 length of %d at quality 80 gives a draft of length %d',
  async (length, expectedLength) => {
    setBase64Lengths({ 80: length, 60: 60 });

    expect((await preparer.pickDraft()).base64).toHaveLength(expectedLength);
  },
);

test('a photo over 5 MB at quality 60 is refused', async () => {
  setBase64Lengths({ 80: FIVE_MEBIBYTES + 2, 60: FIVE_MEBIBYTES + 1 });

  await expect(preparer.pickDraft()).rejects.toMatchObject({
    errorKind: 'tooLarge',
  });
});

test('only the draft remains after a second encoding', async () => {
  setBase64Lengths({ 80: FIVE_MEBIBYTES + 1, 60: 60 });
  const draft = await preparer.pickDraft();

  expect(listAllPaths()).toEqual([draft.path]);
});

test('no file remains when the draft cannot be written', async () => {
  failOnce(services.fileSystem, 'copyFile');
  await expect(preparer.pickDraft()).rejects.toThrow();

  expect(listAllPaths()).toEqual([]);
});

test.each([
  [
    'a failed iCloud download',
    { width: 0, height: 0, fileSize: 0 },
    'emptyFile',
  ],
  ['an undecodable file', { width: -1, height: -1 }, 'unreadable'],
  ['a side of 199 px', { width: 400, height: 199 }, 'tooSmall'],
  ['a wide ratio over 10:1', { width: 4001, height: 400 }, 'tooNarrow'],
  ['a tall ratio over 10:1', { width: 400, height: 4001 }, 'tooNarrow'],
])('%s is refused', async (_name, fields, errorKind) => {
  setPickedPhoto(fields);

  await expect(preparer.pickDraft()).rejects.toMatchObject({ errorKind });
});

test('a side of 200 px at a ratio of 10:1 is accepted', async () => {
  setPickedPhoto({ width: 2000, height: 200 });

  expect(await preparer.pickDraft()).not.toBeNull();
});

test('the picker’s copies are deleted when a photo is refused', async () => {
  setPickedPhoto({ width: 10 });
  await expect(preparer.pickDraft()).rejects.toThrow();

  expect(services.photoPicker.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('the drafts of an earlier launch are deleted', async () => {
  await preparer.pickDraft();
  await createPhotoPreparer(services).deleteLeftoverFiles();

  expect(listAllPaths()).toEqual([]);
});
