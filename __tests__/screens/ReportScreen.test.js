import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image, ScrollView } from 'react-native';

import {
  chooseMenuAction,
  emitLayout,
  emitScroll,
  getRows,
  press,
  pressRow,
  renderApp,
  renderReport,
  typeText,
} from '../support/renderApp.js';
import { createReport, REPLY } from '../support/reports.js';
import { failOnce, listStoredRecords } from '../support/testServices.js';

const renderReportWith = overrides =>
  renderReport({ reports: [createReport(0, overrides)] });
const withinSection = key => within(screen.getByTestId(`section-${key}`));
const listTexts = matches =>
  matches.map(text => [text.props.children].flat().join(''));

describe('content', () => {
  test.each([
    ['48 Alder Court', '48 Alder Court'],
    ['', 'Staging report'],
  ])(
    'with propertyName "%s" the title is "%s"',
    async (propertyName, title) => {
      await renderReportWith({ propertyName });

      expect(screen.getByRole('heading', { name: title })).toBeVisible();
    },
  );

  test('the badge shows the stored potential, not one derived from the score', async () => {
    await renderReportWith({ roiScore: 9, potential: 'Low' });

    expect(screen.getByText('Low Impact')).toBeVisible();
  });

  test('furniture is grouped High, Medium, Low', async () => {
    const furniture = ['Low', 'High', 'Medium'].map(priority => ({
      ...REPLY.furniture[0],
      name: `${priority} item`,
      priority,
    }));
    await renderReportWith({ furniture });

    expect(listTexts(screen.getAllByText(/^\w+ (priority|item)$/))).toEqual([
      'High priority',
      'High item',
      'Medium priority',
      'Medium item',
      'Low priority',
      'Low item',
    ]);
  });

  test('photography tips are numbered', async () => {
    await renderReportWith({ photoTips: ['First', 'Second'] });

    expect(screen.getByTestId('section-photoTips')).toHaveTextContent(
      /1First2Second$/,
    );
  });

  test.each([
    [
      'strategy',
      { preparationTasks: ['Wash the windows'] },
      'Wash the windows',
    ],
    [
      'furniture',
      { furniture: [{ ...REPLY.furniture[0], estimatedCostUsd: 1480 }] },
      '$1,480',
    ],
    ['budget', { budgetBasis: 'Rented for 60 days.' }, 'Rented for 60 days.'],
    ['score', {}, /not a promised return/],
  ])(
    'the %s section shows its addition',
    async (sectionKey, overrides, expectedText) => {
      await renderReportWith(overrides);

      expect(withinSection(sectionKey).getByText(expectedText)).toBeVisible();
    },
  );

  test('a report without the additions shows no empty heading or cost', async () => {
    await renderReportWith({
      preparationTasks: undefined,
      budgetBasis: undefined,
      furniture: [{ ...REPLY.furniture[0], estimatedCostUsd: null }],
    });

    expect(screen.queryByText('Do first, at no cost')).toBeNull();
    expect(withinSection('furniture').queryByText(/\$/)).toBeNull();
  });

  test('without a profile there is no footer', async () => {
    await renderReportWith();

    expect(screen.queryByText('Prepared by')).toBeNull();
  });

  test('a missing photo shows a placeholder', async () => {
    await renderReportWith();
    fireEvent(
      within(screen.getByTestId('report-title')).UNSAFE_getByType(Image),
      'error',
    );

    expect(screen.getByText('Photo unavailable')).toBeVisible();
  });
});

describe('wording check', () => {
  const flaggedText = 'Tall windows. Perfect for young couples.';

  test.each([
    ['description', 'listingDescription'],
    ['buyerProfile', 'buyerProfile'],
  ])(
    'a finding in the %s is highlighted with its reason',
    async (sectionKey, field) => {
      await renderReportWith({ [field]: flaggedText });

      expect(
        withinSection(sectionKey).getByText('Perfect for young couples'),
      ).toBeVisible();
      expect(withinSection(sectionKey).getByText(/fair housing/)).toBeVisible();
    },
  );

  test('highlighting leaves the displayed description whole', async () => {
    await renderReportWith({ listingDescription: flaggedText });

    expect(screen.getByText(flaggedText)).toBeVisible();
  });

  test('a clean description shows its length and that nothing was flagged', async () => {
    await renderReportWith({ listingDescription: 'Tall windows.' });

    expect(screen.getByText('13 characters')).toBeVisible();
    expect(screen.getByText('No flagged wording found')).toBeVisible();
  });

  test('a flagged description is copied unchanged', async () => {
    const { clipboard } = await renderReportWith({
      listingDescription: flaggedText,
    });
    await press('Copy');

    expect(clipboard.copyText).toHaveBeenCalledWith(flaggedText);
  });
});

describe('actions', () => {
  test('a swatch copies its hex code', async () => {
    const { clipboard } = await renderReportWith();
    const { hex } = REPLY.palette[2];
    await press(new RegExp(`^Copy ${hex}`));

    expect(clipboard.copyText).toHaveBeenCalledWith(hex);
  });

  test('a share sheet that fails to open is reported', async () => {
    const { shareSheet } = await renderReportWith();
    failOnce(shareSheet, 'shareText');
    await press('Share');

    expect(screen.getByText(/Sharing didn’t open/)).toBeOnTheScreen();
  });

  test('the solid bar jumps to the description', async () => {
    await renderReportWith();
    emitLayout(screen.getByTestId('report-title'), { height: 400 });
    screen
      .getAllByTestId(/^section-/)
      .forEach(section => emitLayout(section, { height: 300 }));
    emitScroll('saved-report', 600);
    await press('Jump to the listing description');

    const [barHeight, margin] = [60, 16];
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: 400 + 8 * 300 - barHeight - margin,
      animated: false,
    });
  });

  test('Delete removes the report after confirmation and returns to History', async () => {
    await renderReportWith();
    await chooseMenuAction('Delete');
    await press('Delete');

    expect(screen.getByText('No reports yet')).toBeVisible();
  });

  test('cancelling Delete keeps the report', async () => {
    const services = await renderReportWith();
    await chooseMenuAction('Delete');
    await press('Cancel');

    expect(listStoredRecords(services)).toHaveLength(1);
  });

  test('"Run again" opens a complete form with the report’s values', async () => {
    await renderReportWith({
      notes: 'Vacant.',
      propertyName: '48 Alder Court',
    });
    await chooseMenuAction('Run again');

    expect(screen.getByLabelText('Generate')).toBeEnabled();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Vacant.');
    expect(screen.getByLabelText('Property')).toHaveDisplayValue(
      '48 Alder Court',
    );
  });

  test('"Run again" asks before it replaces typed notes', async () => {
    await renderApp({ reports: [createReport(0)] });
    await typeText('Notes', 'Typed for another room.');
    await press('History');
    await pressRow(0);
    await chooseMenuAction('Run again');

    expect(screen.getByText('Replace your notes?')).toBeOnTheScreen();
  });

  test('Save PDF opens the save dialog and not the share sheet', async () => {
    const { shareSheet } = await renderReportWith();
    await chooseMenuAction('Save PDF');

    expect(await screen.findByText('PDF saved')).toBeOnTheScreen();
    expect(shareSheet.shareText).not.toHaveBeenCalled();
  });
});

describe('a report that does not open', () => {
  const report = createReport(0);
  let keyValueStore;
  beforeEach(async () => {
    ({ keyValueStore } = await renderApp({ reports: [report] }));
    await press('History');
  });

  test('can be deleted when it is damaged', async () => {
    keyValueStore.values.set(`report:${report.id}`, '{');
    await pressRow(0);
    await press('Delete report');
    await press('Delete');

    expect(screen.getByText('No reports yet')).toBeVisible();
    expect(getRows()).toEqual([]);
  });

  test('opens on the second try after a failed read', async () => {
    failOnce(keyValueStore, 'getItem');
    await pressRow(0);
    await press('Try again');

    expect(screen.getByLabelText('More options')).toBeVisible();
  });
});
