import { v4 as createUuid } from 'uuid';

import {
  MAX_PHOTO_BASE64_LENGTH,
  MAX_PHOTO_SIDE_PX,
} from '../../constants/limits.js';
import { ignoreError } from '../../utils/promises.js';
import { PhotoError } from './photoError.js';
import { validatePhoto } from './photoValidation.js';

const JPEG_QUALITIES = [80, 60];

/**
 * Produces drafts: { path, uri, base64 } for a JPEG that the form owns. They
 * are stored in the documents directory, because the system may purge the cache.
 */
export function createPhotoPreparer({ photoPicker, imageResizer, fileSystem }) {
  const directoryPath = `${fileSystem.documentsPath}/drafts`;

  // A leftover file is deleted at the next launch.
  const deleteFile = path => fileSystem.deleteFile(path).catch(ignoreError);

  async function createDraft(sourcePath) {
    const base64 = await fileSystem.readBase64(sourcePath);
    const path = `${directoryPath}/${createUuid()}.jpg`;
    await fileSystem.createPrivateDirectory(directoryPath);
    await fileSystem.copyFile(sourcePath, path);
    return { path, uri: fileSystem.getFileUri(path), base64 };
  }

  async function resizeToDraft(photo) {
    for (const quality of JPEG_QUALITIES) {
      const { path } = await imageResizer.resizeToJpeg({
        photo,
        maxSidePx: MAX_PHOTO_SIDE_PX,
        quality,
      });
      const draft = await createDraft(path).finally(() => deleteFile(path));
      if (draft.base64.length <= MAX_PHOTO_BASE64_LENGTH) {
        return draft;
      }
      await deleteFile(draft.path);
    }
    throw new PhotoError('tooLarge');
  }

  /** Opens the gallery. Resolves to a draft, or to null when the agent cancels. */
  async function pickDraft() {
    try {
      const { status, photo } = await photoPicker.pickPhoto();
      if (status === 'cancelled') {
        return null;
      }
      if (status !== 'picked') {
        throw new PhotoError(status === 'denied' ? 'denied' : 'unreadable');
      }
      validatePhoto(photo);
      return await resizeToDraft(photo);
    } finally {
      await photoPicker.deleteTemporaryFiles();
    }
  }

  return {
    pickDraft,
    createDraft,
    deleteDraft: draft => deleteFile(draft.path),
    deleteLeftoverFiles: () =>
      Promise.all([
        deleteFile(directoryPath),
        photoPicker.deleteTemporaryFiles(),
      ]),
  };
}
