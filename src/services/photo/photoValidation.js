import {
  MAX_PHOTO_ASPECT_RATIO,
  MIN_PHOTO_SIDE_PX,
} from '../../constants/limits.js';
import { PhotoError } from './photoError.js';

/** Throws a PhotoError when the picked photo cannot be used. */
export function validatePhoto({ width, height, fileSize }) {
  // The picker reports a failed iCloud download as a success with no file size.
  if (!(fileSize > 0)) {
    throw new PhotoError('emptyFile');
  }
  if (!(width > 0 && height > 0)) {
    throw new PhotoError('unreadable');
  }
  const shortSidePx = Math.min(width, height);
  if (shortSidePx < MIN_PHOTO_SIDE_PX) {
    throw new PhotoError('tooSmall');
  }
  if (Math.max(width, height) / shortSidePx > MAX_PHOTO_ASPECT_RATIO) {
    throw new PhotoError('tooNarrow');
  }
}
