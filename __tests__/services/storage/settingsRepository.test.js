import fc from 'fast-check';

import { DEFAULT_MODEL_ID, MODELS } from '../../../src/constants/models.js';
import { createSettingsRepository } from '../../../src/services/storage/settingsRepository.js';
import { createMemoryKeyValueStore } from '../../support/memoryKeyValueStore.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const DEFAULTS = { agentName: '', agency: '', modelId: DEFAULT_MODEL_ID };

const createRepository = values =>
  createSettingsRepository(createMemoryKeyValueStore(values));

test('any settings read back as written', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        agentName: fc.string({ unit: 'binary' }),
        agency: fc.string({ unit: 'binary' }),
        modelId: fc.constantFrom(...MODELS.map(({ id }) => id)),
      }),
      async settings => {
        const repository = createRepository();
        await repository.writeSettings(settings);

        expect(await repository.readSettings()).toEqual(settings);
      },
    ),
    PROPERTY_OPTIONS,
  ));

test('corrupt settings read as the defaults', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async settings => {
      expect(await createRepository({ settings }).readSettings()).toEqual(
        DEFAULTS,
      );
    }),
    PROPERTY_OPTIONS,
  ));

test('a model that is no longer offered reads as the default', async () => {
  const repository = createRepository({ settings: '{"modelId":"retired"}' });

  expect(await repository.readSettings()).toEqual(DEFAULTS);
});

test('only the profile, the model and updatedAt are stored', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await createSettingsRepository(keyValueStore).writeSettings({
    ...DEFAULTS,
    apiKey: 'secret',
  });

  expect(JSON.parse(keyValueStore.values.get('settings'))).toEqual({
    ...DEFAULTS,
    updatedAt: expect.stringMatching(/^\d{4}-.*Z$/),
  });
});

test('settings of a newer format are not overwritten', async () => {
  const repository = createRepository({ formatVersion: '2' });

  await expect(repository.writeSettings(DEFAULTS)).rejects.toMatchObject({
    errorKind: 'newerFormat',
  });
});
