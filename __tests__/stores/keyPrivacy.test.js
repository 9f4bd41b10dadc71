import { inspect } from 'node:util';

import { TEST_KEYS } from '../../dev/provider/testKeys.js';
import { setUpFakeProvider } from '../support/fakeProvider.js';
import { fillFormStore, launchStores } from '../support/testStores.js';

const CONSOLE_METHOD_NAMES = ['debug', 'error', 'info', 'log', 'warn'];

// The stalling scenarios end by this timeout. The key must not leak whichever way one ends.
const provider = setUpFakeProvider({ timeoutMs: 2000 });

afterEach(() => jest.restoreAllMocks());

test.each(Object.keys(TEST_KEYS))(
  'the key is in no log, error, job state, stored value or file after scenario %s',
  async scenarioName => {
    const markerKey = TEST_KEYS[scenarioName].key;
    const consoleSpies = CONSOLE_METHOD_NAMES.map(name =>
      jest.spyOn(console, name),
    );
    const app = await launchStores({
      apiKey: null,
      reportClient: provider.reportClient,
    });
    await app.settings.saveApiKey(markerKey);
    await app.settings.updateSettings({ agentName: 'Agent Name' });
    await fillFormStore(app);
    const [keyTestError] = await Promise.all([
      app.settings.testApiKey(markerKey).catch(error => error),
      app.generation.generateReport(),
    ]);

    const observedValues = [
      consoleSpies.map(spy => spy.mock.calls),
      keyTestError,
      app.generation,
      app.services.keyValueStore.values,
      app.services.fileSystem.files,
    ];
    expect(provider.requests[0].headers['x-api-key']).toBe(markerKey);
    expect(
      inspect(observedValues, {
        depth: null,
        showHidden: true,
        maxStringLength: null,
      }).includes(markerKey),
    ).toBe(false);
  },
);
