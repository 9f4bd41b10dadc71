import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'com.stagebrief.app.apiKey';
// Android rejects an empty username.
const USERNAME = 'apiKey';

/** Replaces a native error, which could quote the key, with a fixed message. */
async function runKeychainOperation(operationName, operation) {
  try {
    return await operation();
  } catch {
    throw new Error(`Keychain ${operationName} failed for service ${SERVICE}.`);
  }
}

/** Resolves to null when no key is stored; rejects when it is unreadable. */
async function readApiKey() {
  const credentials = await runKeychainOperation('read', () =>
    getGenericPassword({ service: SERVICE }),
  );
  return credentials ? credentials.password : null;
}

/** iOS deletes the stored key first, so a rejection may leave no key. */
async function writeApiKey(apiKey) {
  const result = await runKeychainOperation('write', () =>
    setGenericPassword(USERNAME, apiKey, {
      service: SERVICE,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),
  );
  if (!result) {
    throw new Error(`Keychain write returned false for service ${SERVICE}.`);
  }
}

async function deleteApiKey() {
  await runKeychainOperation('delete', () =>
    resetGenericPassword({ service: SERVICE }),
  );
}

export const keystore = { readApiKey, writeApiKey, deleteApiKey };
