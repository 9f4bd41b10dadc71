import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { TEST_KEYS } from '../../dev/provider/testKeys.js';
import { CONSOLE_LINKS } from '../../src/constants/links.js';
import { ERROR_MESSAGES } from '../../src/constants/messages.js';
import { ReportError } from '../../src/services/provider/reportError.js';
import { setUpFakeProvider } from '../support/fakeProvider.js';
import {
  emitLayout,
  emitScroll,
  generateReport,
  press,
  renderApp,
  runAndSettle,
} from '../support/renderApp.js';
import { REPLY } from '../support/reports.js';
import { deferOnce, listStoredRecords } from '../support/testServices.js';

const withinSection = key => within(screen.getByTestId(`section-${key}`));

function layOutSections(height) {
  screen
    .getAllByTestId(/^section-/)
    .forEach(section => emitLayout(section, { height }));
}

describe('while the reply arrives', () => {
  let services;
  let reply;

  beforeEach(async () => {
    services = await renderApp();
    reply = deferOnce(services.reportClient.generateReport);
    await generateReport();
  });

  function emitProgress(progress) {
    const { onProgress } =
      services.reportClient.generateReport.mock.lastCall[0];
    return runAndSettle(() =>
      onProgress({
        isRetry: false,
        activeField: null,
        partialReport: {},
        ...progress,
      }),
    );
  }

  test('all nine sections start as placeholders', () => {
    expect(screen.getAllByTestId('placeholder')).toHaveLength(9);
  });

  test('a later section fills in while an earlier one is a placeholder', async () => {
    await emitProgress({ partialReport: { strategy: 'Float one seating' } });

    expect(
      withinSection('strategy').getByText('Float one seating'),
    ).toBeVisible();
    expect(withinSection('condition').getByTestId('placeholder')).toBeVisible();
  });

  test('the header names the section being written', async () => {
    await emitProgress({
      partialReport: { roiScore: 9, condition: 'Bright.', strategy: 'Float' },
      activeField: 'strategy',
    });

    expect(screen.getByText('Strategy · 3 of 9')).toBeVisible();
  });

  test('an unvalidated report is not saved and cannot be copied', async () => {
    await emitProgress({ partialReport: REPLY });

    expect(listStoredRecords(services)).toEqual([]);
    expect(screen.queryByLabelText('Copy')).toBeNull();
  });

  test('a retry clears the partial report and says so', async () => {
    await emitProgress({ partialReport: { condition: 'Bright.' } });
    await emitProgress({ isRetry: true });

    expect(screen.queryByText('Bright.')).toBeNull();
    expect(screen.getByText('Trying again')).toBeVisible();
  });

  test('Cancel returns to the filled form', async () => {
    await press('Cancel');

    expect(screen.getByLabelText('Generate')).toBeEnabled();
  });

  test('the Report opens at the position that the agent was reading', async () => {
    const [titleHeight, barHeight, listPadding] = [400, 60, 16];
    layOutSections(200);
    emitScroll('live-report', listPadding + 2 * 200 + 50);
    await runAndSettle(() => reply.resolve(REPLY));
    emitLayout(screen.getByTestId('report-title'), { height: titleHeight });
    layOutSections(300);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: titleHeight + 2 * 300 + 50 - barHeight,
      animated: false,
    });
  });

  test('the Report opens at its top when the agent has not scrolled', async () => {
    await runAndSettle(() => reply.resolve(REPLY));
    ScrollView.prototype.scrollTo.mockClear();
    emitLayout(screen.getByTestId('report-title'), { height: 400 });
    layOutSections(300);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

describe('over HTTP', () => {
  const provider = setUpFakeProvider();

  test.each([
    ['rateLimited', 'Rate limited — wait and retry.'],
    ['serviceBusy', 'Service busy.'],
    ['notARoom', "This photo doesn't look like a room"],
    ['connectionLost', 'The connection dropped'],
    ['noCredit', 'Your account needs credit'],
    ['spendLimit', 'Spending limit reached'],
    ['workspaceRequired', 'This key needs a workspace'],
    ['accessDenied', 'Anthropic denied access'],
    ['modelUnavailable', 'This model isn’t available'],
    ['refused', 'The AI declined this request'],
    ['requestRejected', 'Anthropic rejected the request'],
  ])(
    '%s shows "%s" with its advice, and saves nothing',
    async (errorKind, heading) => {
      const services = await renderApp({
        apiKey: TEST_KEYS[errorKind].key,
        reportClient: provider.reportClient,
      });
      await generateReport();

      expect(await screen.findByText(heading)).toBeVisible();
      expect(screen.getByText(ERROR_MESSAGES[errorKind].advice)).toBeVisible();
      expect(listStoredRecords(services)).toEqual([]);
    },
  );
});

describe('after a failure', () => {
  async function failWith(errorKind) {
    const services = await renderApp();
    services.reportClient.generateReport.mockRejectedValueOnce(
      new ReportError(errorKind),
    );
    await generateReport();
    return services;
  }

  test('a timeout shows "Took too long."', async () => {
    await failWith('timeout');

    expect(screen.getByText('Took too long.')).toBeVisible();
  });

  test('Retry sends the request again and opens the Report', async () => {
    await failWith('serviceBusy');
    await press('Retry');

    expect(screen.getByLabelText('More options')).toBeVisible();
  });

  test('an invalid key links to Settings', async () => {
    await failWith('invalidKey');
    await press('Go to Settings');

    expect(screen.getByLabelText('API key')).toBeVisible();
  });

  test('a retired model leads to the model choice', async () => {
    await failWith('modelUnavailable');
    await press('Go to Settings');
    await runAndSettle(() =>
      emitLayout(screen.getByTestId('model-card'), { y: 516 }),
    );

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: 500,
      animated: false,
    });
  });

  test('a photo with no room leads straight to the gallery', async () => {
    const { photoPicker } = await failWith('notARoom');
    await press('Choose another photo');

    expect(photoPicker.pickPhoto).toHaveBeenCalledTimes(2);
  });

  test('missing credit links to the billing page', async () => {
    const { systemLinks } = await failWith('noCredit');
    await press('Add credit');

    expect(systemLinks.openUrl).toHaveBeenCalledWith(CONSOLE_LINKS.billing);
  });
});
