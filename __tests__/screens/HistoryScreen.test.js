import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  generateReport,
  getRowLabels,
  getRows,
  press,
  renderApp,
  renderWithServices,
  runAndSettle,
  typeText,
} from '../support/renderApp.js';
import { createReport, createReports } from '../support/reports.js';
import { swipeRow } from '../support/swipeRow.js';
import { createTestServices, failOnce } from '../support/testServices.js';

const reports = createReports(
  {
    roomType: 'bedroom',
    propertyName: '7 Harbor Lane',
    listingType: 'rent',
    roiScore: 4,
  },
  { roomType: 'kitchen', propertyName: '48 Alder Court', roiScore: 7 },
);

async function renderHistory(services = createTestServices({ reports })) {
  await renderWithServices(services);
  await press('History');
  return services;
}

test('the empty state leads to the form', async () => {
  await renderApp();
  await press('History');
  await press('New report');

  expect(screen.getByLabelText('Generate')).toBeVisible();
});

test('rows show room, listing, property, date and score, newest first', async () => {
  await renderHistory();

  expect(getRowLabels()).toEqual([
    expect.stringMatching(
      /^Kitchen, For Sale · 48 Alder Court, Jun 1[56], 2026, ROI score 7 out of 10$/,
    ),
    expect.stringMatching(
      /^Bedroom, For Rent · 7 Harbor Lane, .*ROI score 4 out of 10$/,
    ),
  ]);
});

test('the number of mounted rows does not grow with the number of reports', async () => {
  const rowCounts = [];
  for (const length of [100, 1000]) {
    const manyReports = Array.from({ length }, (_, index) =>
      createReport(index),
    );
    await renderHistory(createTestServices({ reports: manyReports }));
    rowCounts.push(getRows().length);
    screen.unmount();
  }

  expect(Math.min(...rowCounts)).toBeGreaterThan(0);
  expect(Math.max(...rowCounts)).toBeLessThan(30);
});

test('the list does not keep its position when a report is added above it', async () => {
  await renderHistory();

  expect(
    screen.UNSAFE_getByType(FlashList.type).props
      .maintainVisibleContentPosition,
  ).toEqual({ disabled: true });
});

test('a search narrows the rows and the properties', async () => {
  await renderHistory();
  await typeText('Search reports', 'harbor');

  expect(getRowLabels()).toEqual([expect.stringMatching(/^Bedroom/)]);
  expect(screen.getAllByLabelText(/, 1 room$/)).toHaveLength(1);
});

test('the no-match state clears the search', async () => {
  await renderHistory();
  await typeText('Search reports', 'garage');
  await press('Clear search');

  expect(getRows()).toHaveLength(2);
});

test('an earlier search does not hide a new report', async () => {
  await renderHistory();
  await typeText('Search reports', 'harbor');
  await press('New');
  await generateReport();
  await press('Back');
  await press('History');

  expect(getRows()).toHaveLength(3);
});

test('the confirmation names the report', async () => {
  await renderHistory();
  await swipeRow(reports[0].id);

  expect(
    screen.getByText(/^The Bedroom report for 7 Harbor Lane/),
  ).toBeOnTheScreen();
});

test('cancelling a swipe keeps the report', async () => {
  await renderHistory();
  await swipeRow(reports[0].id);
  await press('Cancel');

  expect(getRows()).toHaveLength(2);
});

test.each(['longPress', 'accessibilityAction'])(
  '%s deletes without a swipe',
  async eventName => {
    await renderHistory();
    await runAndSettle(() => fireEvent(getRows()[0], eventName));
    await press('Delete');

    expect(getRowLabels()).toEqual([expect.stringMatching(/^Bedroom/)]);
  },
);

test('a failed delete is reported and keeps the row', async () => {
  const { keyValueStore } = await renderHistory();
  failOnce(keyValueStore, 'removeItem');
  await swipeRow(reports[0].id);
  await press('Delete');

  expect(screen.getByText(/couldn’t be deleted/)).toBeOnTheScreen();
  expect(getRows()).toHaveLength(2);
});

test('a corrupt record has a row of its own', async () => {
  const services = createTestServices({ reports });
  services.keyValueStore.values.set(`report:${reports[0].id}`, '{');
  await renderHistory(services);

  expect(screen.getByText('Damaged report')).toBeVisible();
});

describe('after a failed read', () => {
  beforeEach(async () => {
    const services = createTestServices({ reports });
    failOnce(services.keyValueStore, 'getAllKeys');
    await renderHistory(services);
  });

  test('History shows an error and not the empty state', () => {
    expect(
      screen.getByText('Your saved data couldn’t be opened'),
    ).toBeVisible();
    expect(screen.queryByText('No reports yet')).toBeNull();
  });

  test('"Try again" loads the reports', async () => {
    await press('Try again');

    expect(getRows()).toHaveLength(2);
  });
});
