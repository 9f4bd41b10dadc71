/* global TextEncoder */

import { collapseWhitespace } from '../../utils/text.js';
import { PLAN_TITLE } from './layout/styles.js';

// Keeps the whole name under the 255-byte limit with the title, the room, the
// extension and a suffix such as " (1)" that a save dialog may add.
const MAX_PART_BYTE_LENGTH = 180;

// Windows reserves the punctuation. \p{C} covers control characters, lone
// surrogates and the unassigned code points that iOS rejects.
const FORBIDDEN_CHARACTERS = /[<>:"/\\|?*\p{C}]/gu;

function truncateToByteLength(text, maxByteLength) {
  const encoder = new TextEncoder();
  let truncatedText = '';
  let byteLength = 0;
  for (const character of text) {
    // iOS stores file names decomposed, which takes more bytes.
    byteLength += encoder.encode(character.normalize('NFD')).length;
    if (byteLength > maxByteLength) {
      break;
    }
    truncatedText += character;
  }
  return truncatedText;
}

function sanitizePart(text) {
  const allowedText = collapseWhitespace(
    text.replace(FORBIDDEN_CHARACTERS, ' '),
  ).normalize('NFC');
  return truncateToByteLength(allowedText, MAX_PART_BYTE_LENGTH).replace(
    /[. ]+$/,
    '',
  );
}

/**
 * Returns a file name that is valid on iOS, Android and Windows. The fixed
 * prefix rules out hidden files and reserved names such as CON.
 */
export function createPlanFileName({ propertyName, roomTitle }) {
  const parts = [PLAN_TITLE, propertyName, roomTitle].map(sanitizePart);
  return `${parts.filter(Boolean).join(' - ')}.pdf`;
}
