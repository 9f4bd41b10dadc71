/** errorKind is a key of PHOTO_MESSAGES. */
export class PhotoError extends Error {
  constructor(errorKind) {
    super(`Photo preparation failed with errorKind "${errorKind}".`);
    this.name = 'PhotoError';
    this.errorKind = errorKind;
  }
}
