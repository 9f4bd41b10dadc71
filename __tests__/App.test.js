import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import * as wordingCheck from '../src/utils/wordingCheck.js';
import {
  press,
  pressRow,
  renderWithServices,
  runAndSettle,
} from './support/renderApp.js';
import { createReport } from './support/reports.js';
import {
  createTestServices,
  deferOnce,
  failOnce,
} from './support/testServices.js';

let services;
beforeEach(() => {
  services = createTestServices({ reports: [createReport(0)] });
});

test('the key-required card does not show while the key loads', async () => {
  deferOnce(services.keystore.readApiKey);
  await renderWithServices(services);

  expect(screen.queryByText('An API key is required')).toBeNull();
});

test('an unreadable keystore asks for the key again', async () => {
  failOnce(services.keystore, 'readApiKey');
  await renderWithServices(services);

  expect(screen.getByText(/saved key couldn’t be read/)).toBeVisible();
});

test('a keystore that was locked at launch is read when the app becomes active', async () => {
  failOnce(services.keystore, 'readApiKey');
  await renderWithServices(services);
  await runAndSettle(() =>
    AppState.addEventListener.mock.lastCall[1]('active'),
  );

  expect(screen.queryByText('An API key is required')).toBeNull();
});

test('a toast does not follow the agent to another tab', async () => {
  await renderWithServices(services);
  await press('Settings');
  await press('Save');
  await press('New');

  expect(screen.queryByText('Settings saved')).toBeNull();
});

test('data of a newer format asks for an update', async () => {
  services.keyValueStore.values.set('formatVersion', '2');
  await renderWithServices(services);

  expect(screen.getByText('Update StageBrief')).toBeVisible();
});

test('a failed read of the settings can be retried', async () => {
  failOnce(services.keyValueStore, 'getItem');
  await renderWithServices(services);
  await press('Try again');

  expect(screen.getByLabelText('Generate')).toBeVisible();
});

test('the picker’s leftover files are deleted at launch', async () => {
  await renderWithServices(services);

  expect(services.photoPicker.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('a rendering error shows a recovery screen that leads back to the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(wordingCheck, 'findWordingIssues').mockImplementation(() => {
    throw new Error('Injected rendering error.');
  });
  await renderWithServices(services);
  await press('History');
  await pressRow(0);
  expect(screen.getByText('Something went wrong')).toBeVisible();
  await press('Try again');

  expect(screen.getByLabelText('Generate')).toBeVisible();
});
