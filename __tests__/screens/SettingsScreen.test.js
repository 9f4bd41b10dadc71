import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  ADMIN_KEY,
  TEST_KEYS,
  VALID_KEY,
} from '../../dev/provider/testKeys.js';
import { MODELS } from '../../src/constants/models.js';
import { setUpFakeProvider } from '../support/fakeProvider.js';
import {
  generateReport,
  press,
  renderApp,
  runAndSettle,
  typeText,
} from '../support/renderApp.js';
import { createReports } from '../support/reports.js';
import {
  failOnce,
  listStoredPhotos,
  listStoredRecords,
} from '../support/testServices.js';

async function renderSettings(options) {
  const services = await renderApp(options);
  await press('Settings');
  return services;
}

const getKeyField = () => screen.getByLabelText('API key');
const readStoredSettings = ({ keyValueStore }) =>
  JSON.parse(keyValueStore.values.get('settings'));

describe('Save', () => {
  test('stores a key that was pasted with spaces and a line break', async () => {
    const { keystore } = await renderSettings({ apiKey: null });
    await typeText('API key', `  ${VALID_KEY}\n`);
    await press('Save');

    expect(await keystore.readApiKey()).toBe(VALID_KEY);
  });

  test('stores the profile before a key exists', async () => {
    const services = await renderSettings({ apiKey: null });
    await typeText('Agent name', ' Agent  Name ');
    await press('Save');

    expect(readStoredSettings(services).agentName).toBe('Agent Name');
  });

  test('refuses an admin key and says which kind is needed', async () => {
    const { keystore } = await renderSettings();
    await typeText('API key', ADMIN_KEY);
    await press('Save');

    expect(screen.getByText(/admin key.*regular API key/)).toBeVisible();
    expect(await keystore.readApiKey()).toBe(VALID_KEY);
  });

  test('keeps the saved key when the field was emptied', async () => {
    await renderSettings();
    await typeText('API key', '');
    await press('Save');

    expect(getKeyField()).toHaveDisplayValue(VALID_KEY);
  });

  test('reports a failure and keeps the typed text', async () => {
    const { keyValueStore } = await renderSettings();
    await typeText('Agency', 'Agency Name');
    failOnce(keyValueStore, 'setItem');
    await press('Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Agency')).toHaveDisplayValue('Agency Name');
  });
});

test.each([
  ['Agent name', 60],
  ['Agency', 80],
])('%s takes at most %d characters', async (label, maxLength) => {
  await renderSettings();

  expect(screen.getByLabelText(label)).toHaveProp('maxLength', maxLength);
});

describe('the key field', () => {
  test('is masked, with autocorrect and autofill off', async () => {
    await renderSettings();

    expect(getKeyField().props).toMatchObject({
      secureTextEntry: true,
      autoCorrect: false,
      autoCapitalize: 'none',
      autoComplete: 'off',
      importantForAutofill: 'no',
    });
  });

  test.each([
    ['Settings', () => press('New').then(() => press('Settings'))],
    [
      'the app',
      () =>
        runAndSettle(() =>
          AppState.addEventListener.mock.lastCall[1]('inactive'),
        ),
    ],
  ])(
    'is masked again when the agent leaves %s',
    async (_name, leaveAndReturn) => {
      await renderSettings();
      await press('Show key');
      expect(getKeyField()).toHaveProp('secureTextEntry', false);
      await leaveAndReturn();

      expect(getKeyField()).toHaveProp('secureTextEntry', true);
    },
  );
});

describe('Test Key', () => {
  const provider = setUpFakeProvider();

  async function testKey(typedKey) {
    await renderSettings({ reportClient: provider.reportClient });
    await typeText('API key', typedKey);
    await press('Test Key');
  }

  test.each([
    [VALID_KEY, 'Key works'],
    [TEST_KEYS.invalidKey.key, 'Invalid API key'],
    [TEST_KEYS.noCredit.key, 'Your account needs credit'],
  ])(
    'tests the typed key %s and shows "%s"',
    async (typedKey, expectedText) => {
      await testKey(typedKey);

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  test('sends no request for a malformed key', async () => {
    await testKey('abc');

    expect(screen.getByText('Check your key')).toBeVisible();
    expect(provider.requests).toEqual([]);
  });

  test('clears its result when the key is edited', async () => {
    await testKey(VALID_KEY);
    await screen.findByText('Key works');
    await typeText('API key', `${VALID_KEY}x`);

    expect(screen.queryByText('Key works')).toBeNull();
  });
});

test('without a key, the steps say that API credit is separate from a subscription', async () => {
  await renderSettings({ apiKey: null });

  expect(screen.getByText(/separate from a Claude subscription/)).toBeVisible();
});

test('Settings says that reports are in no backup or device transfer', async () => {
  await renderSettings();

  expect(
    screen.getByText(/aren’t in cloud backups and won’t move to a new phone/),
  ).toBeVisible();
});

test('the chosen model writes the next report', async () => {
  const { reportClient } = await renderSettings();
  await press(/^Fastest/);
  await press('New');
  await generateReport();

  expect(reportClient.generateReport.mock.lastCall[0].modelId).toBe(
    MODELS[1].id,
  );
});

test.each([
  ['Remove', null, ''],
  ['Cancel', VALID_KEY, VALID_KEY],
])(
  'Remove Key, then %s, leaves the key %s',
  async (answer, expectedKey, expectedText) => {
    const { keystore } = await renderSettings();
    await press('Remove Key');
    await press(answer);

    expect(await keystore.readApiKey()).toBe(expectedKey);
    expect(getKeyField()).toHaveDisplayValue(expectedText);
  },
);

describe('Delete All Reports', () => {
  let services;
  beforeEach(async () => {
    services = await renderSettings({
      reports: createReports({}, {}),
      profile: { agency: 'Agency Name' },
    });
    await press('Delete All Reports');
  });

  test('deletes nothing before confirmation', () => {
    expect(screen.getByText('Delete 2 reports?')).toBeOnTheScreen();
    expect(listStoredRecords(services)).toHaveLength(2);
  });

  test('deletes every record and photo', async () => {
    await press('Delete');

    expect([
      ...listStoredRecords(services),
      ...listStoredPhotos(services),
    ]).toEqual([]);
  });

  test('keeps the key and the profile', async () => {
    await press('Delete');

    expect(await services.keystore.readApiKey()).toBe(VALID_KEY);
    expect(readStoredSettings(services).agency).toBe('Agency Name');
  });
});
