import { VALID_KEY } from '../../../dev/provider/testKeys.js';
import { createApiKeyRepository } from '../../../src/services/storage/apiKeyRepository.js';
import { createMemoryKeyValueStore } from '../../support/memoryKeyValueStore.js';
import { createTestServices, failOnce } from '../../support/testServices.js';

const createReinstalledServices = () =>
  createTestServices({ keyValueStore: createMemoryKeyValueStore() });

test('a reinstall starts with no key', async () => {
  expect(
    await createApiKeyRepository(createReinstalledServices()).readApiKey(),
  ).toBeNull();
});

test('a key saved after a reinstall survives the next launch', async () => {
  const services = createReinstalledServices();
  await createApiKeyRepository(services).writeApiKey(VALID_KEY);

  expect(await createApiKeyRepository(services).readApiKey()).toBe(VALID_KEY);
});

test('an old key that could not be deleted is deleted at the next launch', async () => {
  const services = createReinstalledServices();
  failOnce(services.keystore, 'deleteApiKey');
  await expect(createApiKeyRepository(services).readApiKey()).rejects.toThrow();

  expect(await createApiKeyRepository(services).readApiKey()).toBeNull();
});

test.each([
  ['keyValueStore', 'getItem'],
  ['keystore', 'readApiKey'],
])(
  'a failure of %s.%s does not delete the key',
  async (serviceName, methodName) => {
    const services = createTestServices();
    failOnce(services[serviceName], methodName);
    const repository = createApiKeyRepository(services);
    await expect(repository.readApiKey()).rejects.toThrow();

    expect(await repository.readApiKey()).toBe(VALID_KEY);
  },
);
