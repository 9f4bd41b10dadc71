import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from '../../../src/services/device/photoPicker.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fileLibraryMock.js'),
);
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const PHOTO = {
  uri: 'file:///app/tmp/photo.jpg',
  width: 4032,
  height: 3024,
  fileSize: 2400000,
};

function pickWithResponse(response) {
  launchImageLibrary.mockResolvedValue(response);
  return photoPicker.pickPhoto();
}

test('requests one photo, without library access or recompression', async () => {
  await pickWithResponse({ didCancel: true });
  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 1,
    presentationStyle: 'fullScreen',
    assetRepresentationMode: 'compatible',
  });
});

test('returns the photo without the unreliable MIME type', async () => {
  const asset = { ...PHOTO, type: 'image/jpg', fileName: 'photo.jpg' };
  expect(await pickWithResponse({ assets: [asset] })).toEqual({
    status: 'picked',
    photo: PHOTO,
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'failed'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
  [{ assets: [] }, 'failed'],
])('maps %j to the status %s', async (response, status) => {
  expect(await pickWithResponse(response)).toEqual({ status });
});

test('reports zero sizes for a failed iCloud download', async () => {
  const asset = { uri: PHOTO.uri, width: 0, height: 0 };
  const { photo } = await pickWithResponse({ assets: [asset] });
  expect(photo).toEqual({ ...asset, fileSize: 0 });
});

test('passes through the -1 sizes of a truncated Android copy', async () => {
  const asset = { uri: PHOTO.uri, width: -1, height: -1, fileSize: 12 };
  const { photo } = await pickWithResponse({ assets: [asset] });
  expect(photo).toEqual(asset);
});
