import { TEST_KEYS, VALID_KEY } from '../../dev/provider/testKeys.js';
import { MODELS } from '../../src/constants/models.js';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore.js';
import { launchStores } from '../support/testStores.js';

test('a failed key write shows what the keystore then holds', async () => {
  const app = await launchStores();
  const { keystore } = app.services;
  keystore.writeApiKey.mockImplementation(async () => {
    await keystore.deleteApiKey();
    throw new Error('Injected failure after the old key was deleted.');
  });
  await expect(
    app.settings.saveApiKey(TEST_KEYS.noCredit.key),
  ).rejects.toThrow();

  expect(app.settings.apiKey).toBeNull();
});

test('overlapping updates are both stored', async () => {
  const app = await launchStores();
  const changes = [{ agency: 'Agency Name' }, { modelId: MODELS[1].id }];
  await Promise.all(changes.map(app.settings.updateSettings));
  await app.settings.loadSettings();

  expect(app.settings).toMatchObject({ ...changes[0], ...changes[1] });
});

test('data of a newer format leaves the keystore untouched', async () => {
  const keyValueStore = createMemoryKeyValueStore({ formatVersion: '2' });
  const app = await launchStores({ keyValueStore });

  expect(await app.services.keystore.readApiKey()).toBe(VALID_KEY);
});

test('an offline key test sends no request', async () => {
  const app = await launchStores({ network: { isOffline: async () => true } });

  await expect(app.settings.testApiKey(VALID_KEY)).rejects.toMatchObject({
    errorKind: 'offline',
  });
  expect(app.services.reportClient.testKey).not.toHaveBeenCalled();
});
