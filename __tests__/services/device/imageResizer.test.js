import ImageResizer from '@bam.tech/react-native-image-resizer';
import { imageResizer } from '../../../src/services/device/imageResizer.js';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

const PHOTO = { uri: 'file:///app/tmp/photo.png', width: 4032, height: 3024 };

function resizePhoto(photo = PHOTO) {
  return imageResizer.resizeToJpeg({ photo, maxSidePx: 1568, quality: 80 });
}

function getReceivedArguments() {
  const [
    uri,
    width,
    height,
    format,
    quality,
    rotation,
    outputPath,
    keepMeta,
    options,
  ] = ImageResizer.createResizedImage.mock.lastCall;
  return {
    uri,
    width,
    height,
    format,
    quality,
    rotation,
    outputPath,
    keepMeta,
    ...options,
  };
}

beforeEach(() => {
  ImageResizer.createResizedImage.mockResolvedValue({
    path: '/app/cache/resized.JPEG',
    uri: 'file:///app/cache/resized.JPEG',
  });
});

test('resolves to the plain path of the result', async () => {
  expect(await resizePhoto()).toEqual({ path: '/app/cache/resized.JPEG' });
});

test.each([
  ['reads the picked file', { uri: PHOTO.uri }],
  ['encodes JPEG on the 0-100 scale', { format: 'JPEG', quality: 80 }],
  ['never enlarges a photo', { onlyScaleDown: true }],
  ['drops GPS and other metadata', { keepMeta: false }],
  ['adds no rotation to the EXIF orientation', { rotation: 0 }],
  ['writes to the caches directory', { outputPath: null }],
])('%s', async (_title, expected) => {
  await resizePhoto();
  expect(getReceivedArguments()).toMatchObject(expected);
});

test.each([
  ['landscape photo', 4032, 3024],
  ['portrait photo', 3024, 4032],
  ['panorama', 16000, 3000],
])('fits a %s in a square box', async (_shape, width, height) => {
  await resizePhoto({ ...PHOTO, width, height });
  expect(getReceivedArguments()).toMatchObject({
    width: 1568,
    height: 1568,
    mode: 'contain',
  });
});

test('rejects when the library cannot write the result', async () => {
  ImageResizer.createResizedImage.mockRejectedValue(new Error('ENOSPC'));
  await expect(resizePhoto()).rejects.toThrow('ENOSPC');
});
