import { readFileSync } from 'node:fs';
import path from 'node:path';

// Paths start at the working directory because Jest has no import.meta.
const PHOTO_DIRECTORY = path.resolve('dev/photos');

/** relativePath is relative to dev/provider/. */
export function readJsonFile(relativePath) {
  return JSON.parse(
    readFileSync(path.resolve('dev/provider', relativePath), 'utf8'),
  );
}

export function readPhotoBase64(photoName) {
  return readFileSync(path.join(PHOTO_DIRECTORY, `${photoName}.jpg`), 'base64');
}
