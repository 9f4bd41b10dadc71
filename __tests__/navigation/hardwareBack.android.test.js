import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';

import {
  chooseMenuAction,
  generateReport,
  getRows,
  press,
  pressRow,
  renderApp,
  runAndSettle,
} from '../support/renderApp.js';
import { createReport } from '../support/reports.js';
import {
  deferOnce,
  failOnce,
  listStoredRecords,
} from '../support/testServices.js';

const pressHardwareBack = () =>
  runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));

let services;
beforeEach(async () => {
  services = await renderApp({
    reports: [createReport(0, { propertyName: '48 Alder Court' })],
  });
});

async function openReport() {
  await press('History');
  await pressRow(0);
}

test.each(['History', 'Settings'])(
  'from the %s tab Back opens New',
  async tabName => {
    await press(tabName);
    await pressHardwareBack();

    expect(screen.getByLabelText('Generate')).toBeVisible();
  },
);

test('on Generating Back cancels the request', async () => {
  deferOnce(services.reportClient.generateReport);
  await generateReport();
  await pressHardwareBack();

  expect(
    services.reportClient.generateReport.mock.lastCall[0].signal.aborted,
  ).toBe(true);
});

test('on an error card Back returns to the filled form', async () => {
  failOnce(services.reportClient, 'generateReport');
  await generateReport();
  await pressHardwareBack();

  expect(screen.getByLabelText('Generate')).toBeEnabled();
});

test('from a new report Back opens the form and not the finished job', async () => {
  await generateReport();
  await pressHardwareBack();

  expect(screen.getByLabelText('Choose a room photo')).toBeVisible();
});

test('from a saved report Back returns to History', async () => {
  await openReport();
  await pressHardwareBack();

  expect(getRows()).toHaveLength(1);
});

test('from a property Back returns to the report that opened it', async () => {
  await openReport();
  await chooseMenuAction('View property');
  await pressHardwareBack();

  expect(screen.getByLabelText('More options')).toBeVisible();
});

test('Back closes the menu and stays on the report', async () => {
  await openReport();
  await press('More options');
  await pressHardwareBack();

  expect(screen.queryByLabelText('Run again')).toBeNull();
  expect(screen.getByLabelText('More options')).toBeVisible();
});

test('Back cancels a PDF and stays on the report', async () => {
  deferOnce(jest.spyOn(services.fontLoader, 'readFontBase64'));
  await openReport();
  await chooseMenuAction('Save PDF');
  await pressHardwareBack();

  expect(screen.getByLabelText('More options')).toBeVisible();
});

// Android delivers Back to an open Modal through onRequestClose.
test('Back cancels a confirmation', async () => {
  await openReport();
  await chooseMenuAction('Delete');
  await runAndSettle(screen.UNSAFE_getByType(Modal).props.onRequestClose);

  expect(screen.queryByText('Delete this report?')).toBeNull();
  expect(listStoredRecords(services)).toHaveLength(1);
});
