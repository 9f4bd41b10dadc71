/** errorKind is 'newerFormat' or 'damagedReport'. */
export class StorageError extends Error {
  constructor(errorKind, message) {
    super(message);
    this.name = 'StorageError';
    this.errorKind = errorKind;
  }
}
