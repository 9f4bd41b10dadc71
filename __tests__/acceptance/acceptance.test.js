import { screen } from '@testing-library/react-native';

import { TEST_KEYS } from '../../dev/provider/testKeys.js';
import { setUpFakeProvider } from '../support/fakeProvider.js';
import {
  fillForm,
  generateReport,
  getRowLabels,
  getRows,
  press,
  renderApp,
  renderReport,
  typeText,
} from '../support/renderApp.js';
import { createReport, createReports } from '../support/reports.js';
import { swipeRow } from '../support/swipeRow.js';
import {
  listStoredPhotos,
  listStoredRecords,
} from '../support/testServices.js';

const provider = setUpFakeProvider();
const report = createReport(0);

const renderWithProvider = options =>
  renderApp({ reportClient: provider.reportClient, ...options });

test('1. without a key, the key-required card shows and Generate is disabled', async () => {
  await renderApp({ apiKey: null });
  await fillForm();

  expect(screen.getByText('An API key is required')).toBeVisible();
  expect(screen.getByLabelText('Generate')).toBeDisabled();
});

test('2. a malformed key shows a validation error and nothing is stored', async () => {
  const services = await renderApp({ apiKey: null });
  const valuesBefore = new Map(services.keyValueStore.values);
  await press('Settings');
  await typeText('API key', 'abc');
  await press('Save');

  expect(screen.getByText(/starts with “sk-ant-”/)).toBeVisible();
  expect(await services.keystore.readApiKey()).toBeNull();
  expect(services.keyValueStore.values).toEqual(valuesBefore);
});

test('3. a generated report opens with nine sections and is first in History', async () => {
  await renderWithProvider({ reports: [report] });
  await generateReport();
  await screen.findByLabelText('More options');

  expect(
    screen.getAllByTestId(/^section-/).map(section => section.props.testID),
  ).toEqual([
    'section-score',
    'section-condition',
    'section-strategy',
    'section-palette',
    'section-furniture',
    'section-photoTips',
    'section-buyerProfile',
    'section-budget',
    'section-description',
  ]);
  expect(screen.queryByText('Nothing suggested for this room.')).toBeNull();
  expect(screen.getAllByLabelText(/^Copy #[0-9A-F]{6}/i)).toHaveLength(5);
  expect(screen.getByText(/^([1-9]|10) \/ 10$/)).toBeVisible();

  await press('Back');
  await press('History');
  expect(getRowLabels()).toEqual([
    expect.stringMatching(/^Kitchen, For Sale/),
    expect.stringMatching(/^Living Room/),
  ]);
});

test('4. Copy puts the description on the clipboard and shows a toast', async () => {
  const { clipboard } = await renderReport({ reports: [report] });
  await press('Copy');

  expect(clipboard.copyText.mock.calls).toEqual([[report.listingDescription]]);
  expect(screen.getByText('Description copied')).toBeOnTheScreen();
});

test('5. Share opens the share sheet with the description only', async () => {
  const { shareSheet } = await renderReport({
    reports: [report],
    profile: { agentName: 'Agent Name' },
  });
  await press('Share');

  expect(shareSheet.shareText.mock.calls).toEqual([
    [report.listingDescription],
  ]);
});

test('6. a revoked key shows "Invalid API key", saves nothing and keeps the form', async () => {
  const services = await renderWithProvider({
    apiKey: TEST_KEYS.invalidKey.key,
  });
  await generateReport();

  expect(await screen.findByText('Invalid API key')).toBeVisible();
  expect(listStoredRecords(services)).toEqual([]);
  await press('Back');
  expect(screen.getByLabelText('Chosen room photo')).toBeVisible();
  expect(screen.getByText('Kitchen')).toBeVisible();
  expect(screen.getByLabelText('Generate')).toBeEnabled();
});

test('7. offline, "No connection" shows and no request is sent', async () => {
  await renderWithProvider({ network: { isOffline: async () => true } });
  await generateReport();

  expect(await screen.findByText('No connection.')).toBeVisible();
  expect(provider.requests).toEqual([]);
});

test('8. malformed output is retried once, then fails and leaves History unchanged', async () => {
  await renderWithProvider({
    apiKey: TEST_KEYS.incompleteReport.key,
    reports: [report],
  });
  await generateReport();

  expect(
    await screen.findByText('The report came back incomplete — try again.'),
  ).toBeVisible();
  expect(provider.requests).toHaveLength(2);
  await press('Back');
  await press('History');
  expect(getRows()).toHaveLength(1);
});

test('9. swiping a row and confirming deletes that report and its photo', async () => {
  const [older, newer] = createReports({}, { roomType: 'kitchen' });
  const services = await renderApp({ reports: [older, newer] });
  await press('History');
  await swipeRow(newer.id);
  await press('Delete');

  expect(getRowLabels()).toEqual([expect.stringMatching(/^Living Room/)]);
  expect(listStoredPhotos(services)).toEqual([
    `/documents/photos/${older.id}.jpg`,
  ]);
});

test('10. denied gallery access shows the explanation with Open Settings', async () => {
  const { photoPicker, systemLinks } = await renderApp();
  photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
  await press('Choose a room photo');

  expect(screen.getByText('Photo access is off')).toBeVisible();
  await press('Open Settings');
  expect(systemLinks.openAppSettings).toHaveBeenCalledTimes(1);
});

test('11. the footer of a report shows the agent name and agency', async () => {
  await renderReport({
    reports: [report],
    profile: { agentName: 'Agent Name', agency: 'Agency Name' },
  });

  expect(screen.getByText('Agent Name')).toBeVisible();
  expect(screen.getByText('Agency Name')).toBeVisible();
});
