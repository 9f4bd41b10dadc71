import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import App from '../../App.js';
import { createTestServices } from './testServices.js';
import { waitForPendingPromises } from './testStores.js';

/** Runs action, then every promise and render that follows from it. */
export async function runAndSettle(action) {
  await act(async () => {
    action?.();
    await waitForPendingPromises();
  });
  await act(waitForPendingPromises);
}

export async function renderWithServices(services) {
  render(<App services={services} />);
  await runAndSettle();
  return services;
}

/** options are those of createTestServices. Resolves to the services. */
export function renderApp(options) {
  return renderWithServices(createTestServices(options));
}

/** Presses the last control with this label, which is the one in an open dialog. */
export async function press(label) {
  const control = screen.getAllByLabelText(label).at(-1);
  await runAndSettle(() => fireEvent.press(control));
}

export async function typeText(label, text) {
  const field = screen.getByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(field, text));
}

export async function selectOption(label, value) {
  if (Platform.OS === 'ios') {
    await press(label);
  }
  fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', value);
  if (Platform.OS === 'ios') {
    await press('Done');
  }
}

export async function fillForm() {
  await press('Choose a room photo');
  await selectOption('Room type', 'kitchen');
  await selectOption('Listing type', 'sale');
  await selectOption('Price bracket', 'mid');
}

export async function generateReport() {
  await fillForm();
  await press('Generate');
}

export const getRows = () => screen.queryAllByLabelText(/ROI score \d+/);

export const getRowLabels = () =>
  getRows().map(row => row.props.accessibilityLabel);

export async function pressRow(rowIndex) {
  const row = getRows()[rowIndex];
  await runAndSettle(() => fireEvent.press(row));
}

/** Renders the app and opens the newest of options.reports from History. */
export async function renderReport(options) {
  const services = await renderApp(options);
  await press('History');
  await pressRow(0);
  return services;
}

export async function chooseMenuAction(title) {
  await press('More options');
  await press(title);
}

export function emitLayout(element, layout) {
  fireEvent(element, 'layout', { nativeEvent: { layout } });
}

export function emitScroll(testID, y) {
  fireEvent.scroll(screen.getByTestId(testID), {
    nativeEvent: { contentOffset: { y } },
  });
}
