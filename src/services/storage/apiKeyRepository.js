import { INSTALLATION_MARKER_KEY } from './storageKeys.js';

export function createApiKeyRepository({ keyValueStore, keystore }) {
  // The iOS keychain outlives an uninstall and keyValueStore does not, so a
  // key that exists without the marker belongs to an earlier installation.
  async function deleteKeyOfEarlierInstallation() {
    if ((await keyValueStore.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await keystore.deleteApiKey();
      await keyValueStore.setItem(INSTALLATION_MARKER_KEY, 'true');
    }
  }

  return {
    /** Resolves to null without a key, and rejects when the keystore is unreadable. */
    async readApiKey() {
      await deleteKeyOfEarlierInstallation();
      return keystore.readApiKey();
    },
    async writeApiKey(apiKey) {
      await deleteKeyOfEarlierInstallation();
      await keystore.writeApiKey(apiKey);
    },
    deleteApiKey: () => keystore.deleteApiKey(),
  };
}
