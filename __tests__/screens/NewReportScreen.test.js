import { screen } from '@testing-library/react-native';

import {
  fillForm,
  press,
  renderApp,
  selectOption,
  typeText,
} from '../support/renderApp.js';
import { createReport } from '../support/reports.js';
import { deferOnce, PICKED_PHOTO } from '../support/testServices.js';

const getGenerateButton = () => screen.getByLabelText('Generate');

test('the key-required card leads to Settings', async () => {
  await renderApp({ apiKey: null });
  await press('Go to Settings');

  expect(screen.getByLabelText('API key')).toBeVisible();
});

test('the line under Generate lists what is missing', async () => {
  await renderApp();
  await selectOption('Listing type', 'rent');

  expect(
    screen.getByText('Choose a photo, room type and price bracket'),
  ).toBeVisible();
});

test('a complete form says that the photo goes to Anthropic', async () => {
  await renderApp();
  await fillForm();

  expect(
    screen.getByText('Sends this photo and your notes to Anthropic'),
  ).toBeVisible();
});

test.each(['Room type', 'Listing type', 'Price bracket'])(
  'Generate is disabled without a %s',
  async label => {
    await renderApp();
    await fillForm();
    await selectOption(label, 'unset');

    expect(getGenerateButton()).toBeDisabled();
  },
);

test('Remove empties the photo slot and disables Generate', async () => {
  await renderApp();
  await fillForm();
  await press('Remove');

  expect(screen.getByLabelText('Choose a room photo')).toBeVisible();
  expect(getGenerateButton()).toBeDisabled();
});

test('Generate is disabled while a replacement photo is being prepared', async () => {
  const { imageResizer } = await renderApp();
  await fillForm();
  deferOnce(imageResizer.resizeToJpeg);
  await press('Replace');

  expect(getGenerateButton()).toBeDisabled();
});

test('a refused photo shows the cause', async () => {
  const { photoPicker } = await renderApp();
  const photo = { ...PICKED_PHOTO, width: 150, height: 150 };
  photoPicker.pickPhoto.mockResolvedValue({ status: 'picked', photo });
  await press('Choose a room photo');

  expect(screen.getByText('That photo is too small')).toBeVisible();
});

test('the notes counter follows the text', async () => {
  await renderApp();
  await typeText('Notes', 'Vacant.');

  expect(screen.getByText('7 / 500')).toBeVisible();
});

test.each([
  ['Notes', 500],
  ['Property', 80],
])('%s takes at most %d characters', async (label, maxLength) => {
  await renderApp();

  expect(screen.getByLabelText(label)).toHaveProp('maxLength', maxLength);
});

test('a suggested name fills the Property field', async () => {
  await renderApp({
    reports: [createReport(0, { propertyName: '48 Alder Court' })],
  });
  await typeText('Property', 'alder');
  await press('Use 48 Alder Court');

  expect(screen.getByLabelText('Property')).toHaveDisplayValue(
    '48 Alder Court',
  );
});
