import { launchImageLibrary } from 'react-native-image-picker';
import { deleteTemporaryFiles } from './temporaryFiles.js';

// includeExtra would prompt for the whole library on iOS, and quality, maxWidth
// or maxHeight would add a second compression, so they keep their defaults.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 1,
  // A sheet can be dismissed by a swipe while the selection is still loading.
  presentationStyle: 'fullScreen',
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

/**
 * `photo` is not validated: a failed iCloud download or copy is 'picked', with
 * a width, height or fileSize of 0 or -1.
 */
async function pickPhoto() {
  const response = await launchImageLibrary(PICKER_OPTIONS);
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (!response.assets?.length) {
    return { status: 'failed' };
  }
  // iOS omits fileSize when it did not write the file.
  const { uri, width, height, fileSize = 0 } = response.assets[0];
  return { status: 'picked', photo: { uri, width, height, fileSize } };
}

export const photoPicker = { pickPhoto, deleteTemporaryFiles };
