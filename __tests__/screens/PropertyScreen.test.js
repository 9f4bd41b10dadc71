import { screen } from '@testing-library/react-native';

import {
  chooseMenuAction,
  getRowLabels,
  getRows,
  press,
  pressRow,
  renderApp,
} from '../support/renderApp.js';
import { createReports } from '../support/reports.js';
import { swipeRow } from '../support/swipeRow.js';
import { failOnce } from '../support/testServices.js';

const house = {
  propertyName: '48 Alder Court',
  listingType: 'rent',
  priceBracket: 'upper',
};
const reports = createReports(
  {
    ...house,
    roomType: 'kitchen',
    roomId: 'kitchen',
    roiScore: 2,
    budgetMinUsd: 1,
    budgetRecommendedUsd: 2,
  },
  {
    ...house,
    roomType: 'bedroom',
    roiScore: 8,
    budgetMinUsd: 100,
    budgetRecommendedUsd: 1000,
  },
  {
    ...house,
    roomType: 'kitchen',
    roomId: 'kitchen',
    roiScore: 5,
    budgetMinUsd: 20,
    budgetRecommendedUsd: 200,
  },
);

async function renderProperty(propertyReports = reports) {
  const services = await renderApp({ reports: propertyReports });
  await press('History');
  await press(/, \d+ rooms?$/);
  return services;
}

async function deleteRoom(report) {
  await swipeRow(report.id);
  await press('Delete');
}

test('rooms are ranked by score, and a room run again appears once', async () => {
  await renderProperty();

  expect(getRowLabels()).toEqual([
    expect.stringMatching(/^1\. Bedroom.*score 8/),
    expect.stringMatching(/^2\. Kitchen.*score 5/),
  ]);
});

test('the totals sum the counted rooms', async () => {
  await renderProperty();

  expect(screen.getByText('$120')).toBeVisible();
  expect(screen.getByText('$1,200')).toBeVisible();
});

test('History keeps every report of a room', async () => {
  await renderProperty();
  await press('Back');

  expect(getRows()).toHaveLength(3);
});

test('deleting the newest report of a room brings back the earlier one', async () => {
  await renderProperty();
  await deleteRoom(reports[2]);

  expect(screen.getByText('$1,002')).toBeVisible();
});

test('deleting the last room shows the empty state', async () => {
  await renderProperty([reports[0]]);
  await deleteRoom(reports[0]);

  expect(screen.getByText('No rooms left')).toBeVisible();
});

test('"Add room" opens the form with the property, listing type and bracket', async () => {
  await renderProperty();
  await press('Add room');

  expect(screen.getByLabelText('Property')).toHaveDisplayValue(
    house.propertyName,
  );
  expect(screen.getByText('For Rent')).toBeVisible();
  expect(screen.getByText('Upper ($750K–$1.5M)')).toBeVisible();
});

test('Back from a room returns to the property', async () => {
  await renderProperty();
  await pressRow(0);
  await press('Back');

  expect(screen.getByText('Stage in this order')).toBeVisible();
});

test('Back skips a report that was deleted meanwhile', async () => {
  await renderApp({ reports });
  await press('History');
  await pressRow(0);
  await chooseMenuAction('View property');
  await deleteRoom(reports[2]);
  await press('Back');

  expect(screen.getByLabelText('Search reports')).toBeVisible();
});

test('a character that the font lacks is named before the PDF is saved', async () => {
  const { documentSaver } = await renderProperty(
    createReports({ propertyName: '東 House' }),
  );
  await press('Save PDF');

  expect(await screen.findByText(/prints instead: 東/)).toBeOnTheScreen();
  expect(documentSaver.savePdf).not.toHaveBeenCalled();
});

test('"Save anyway" saves a PDF with such a character', async () => {
  await renderProperty(createReports({ propertyName: '東 House' }));
  await press('Save PDF');
  await screen.findByLabelText('Save anyway');
  await press('Save anyway');

  expect(screen.getByText('PDF saved')).toBeOnTheScreen();
});

test('a failed PDF write can be retried', async () => {
  const { documentSaver } = await renderProperty();
  failOnce(documentSaver, 'savePdf');
  await press('Save PDF');
  await screen.findByText('The PDF couldn’t be saved');
  await press('Retry');

  expect(await screen.findByText('PDF saved')).toBeOnTheScreen();
});
