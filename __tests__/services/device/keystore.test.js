import { inspect } from 'node:util';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keystore } from '../../../src/services/device/keystore.js';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const SECRET = 'marker-secret';
const SERVICE = 'com.stagebrief.app.apiKey';

beforeEach(() => jest.resetAllMocks());

test('readApiKey resolves to the stored key', async () => {
  getGenericPassword.mockResolvedValue({
    username: 'apiKey',
    password: SECRET,
  });
  expect(await keystore.readApiKey()).toBe(SECRET);
  expect(getGenericPassword).toHaveBeenCalledWith({ service: SERVICE });
});

test('readApiKey resolves to null when no key is stored', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await keystore.readApiKey()).toBeNull();
});

test('readApiKey rejects an unreadable key without deleting it', async () => {
  getGenericPassword.mockRejectedValue(new Error('Decryption failed'));
  await expect(keystore.readApiKey()).rejects.toThrow('read failed');
  expect(resetGenericPassword).not.toHaveBeenCalled();
});

test('writeApiKey stores the key for this device only', async () => {
  setGenericPassword.mockResolvedValue({ service: SERVICE });
  await keystore.writeApiKey(SECRET);
  expect(setGenericPassword).toHaveBeenCalledWith('apiKey', SECRET, {
    service: SERVICE,
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('writeApiKey rejects when the library resolves to false', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(keystore.writeApiKey(SECRET)).rejects.toThrow('returned false');
});

test('deleteApiKey resets the same service', async () => {
  await keystore.deleteApiKey();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service: SERVICE });
});

test.each([
  ['readApiKey', getGenericPassword],
  ['writeApiKey', setGenericPassword],
  ['deleteApiKey', resetGenericPassword],
])('a rejection of %s does not contain the key', async (name, libraryMock) => {
  libraryMock.mockRejectedValue(new Error(`Cannot process ${SECRET}`));
  const error = await keystore[name](SECRET).catch(rejection => rejection);
  expect(error).toBeInstanceOf(Error);
  expect(inspect(error, { showHidden: true })).not.toContain(SECRET);
});
