import { StorageError } from './storageError.js';
import { FORMAT_VERSION_KEY } from './storageKeys.js';

const FORMAT_VERSION = '1';

/**
 * Rejects when keyValueStore holds data of an unknown format version, and
 * writes the current version to a store that has none.
 */
export async function ensureFormatVersion(keyValueStore) {
  const storedVersion = await keyValueStore.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await keyValueStore.setItem(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (storedVersion !== FORMAT_VERSION) {
    throw new StorageError(
      'newerFormat',
      `Stored format version is ${storedVersion}; expected ${FORMAT_VERSION}.`,
    );
  }
}
