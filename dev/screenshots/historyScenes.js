import { LONG_NAME } from './sceneSteps.js';

async function openHistory(app, sampleOptions) {
  await app.loadSampleHistory(sampleOptions);
  await app.openTab('History');
  await app.getRows().first().waitFor();
}

/** Makes getAllKeys reject or stall from the moment that dev/main.js creates the services. */
async function launchWithKeyListingFault(app, fault) {
  await app.page.addInitScript(({ shouldReject }) => {
    let preview;
    Object.defineProperty(window, 'preview', {
      get: () => preview,
      set(value) {
        preview = value;
        preview.services.keyValueStore.getAllKeys = () =>
          new Promise((resolve, reject) => shouldReject && reject(new Error()));
      },
    });
  }, fault);
  await app.reload();
  await app.openTab('History');
}

export const HISTORY_SCENES = {
  async history(app, capture) {
    await app.openTab('History');
    await capture('history-empty');
    await openHistory(app, { reportCount: 8 });
    await capture('history');
    await capture('history-swipe', async () => {
      // Swipeable measures its panel once, so each width needs a new launch.
      await app.reload();
      await app.openTab('History');
      await app.startSwipe(app.getRows().nth(1));
      return async () => {
        await app.page.mouse.up();
        await app.tap('Cancel');
      };
    });
    await app.getField('Search reports').fill('kitchen');
    await capture('history-search');
    await app.getField('Search reports').fill('garage');
    await capture('history-no-match');
  },

  async historyLoading(app, capture) {
    await launchWithKeyListingFault(app, { shouldReject: false });
    await capture('history-loading');
  },

  async historyUnreadable(app, capture) {
    await launchWithKeyListingFault(app, { shouldReject: true });
    await capture('history-unreadable');
  },

  async damagedData(app, capture) {
    await app.setStoredValue('report:damaged', '{');
    await openHistory(app, { reportCount: 2 });
    await app.page.evaluate(() =>
      window.preview.services.fileSystem.deleteFile('/documents/photos'),
    );
    await app.reload();
    await app.openTab('History');
    await capture('history-damaged');
    await app.getRows().first().click();
    await capture('report-missing-photo');
    await app.tap('Back');
    await app.tap(/^Damaged report/);
    await capture('report-damaged');
  },

  async property(app, capture) {
    await openHistory(app, { reportCount: 4 });
    await app.openProperty();
    await capture('property');
    await app.failService('documentSaver', 'savePdf');
    await app.tap('Save PDF');
    await app.waitForText('couldn’t be saved');
    await capture('pdf-failed');
    await app.stallService('fontLoader', 'readFontBase64');
    await app.tap('Retry');
    await capture('pdf-progress');
  },

  async longestProperty(app, capture) {
    await openHistory(app, {
      reportCount: 20,
      overrides: {
        propertyName: `東京 ${LONG_NAME}`.slice(0, 80),
        listingType: 'short-term rental',
        budgetMinUsd: 12500,
        budgetRecommendedUsd: 58000,
      },
    });
    await capture('history-longest');
    await app.openProperty();
    await capture('property-longest');
    await app.tap('Save PDF');
    await app.waitForText('won’t print');
    await capture('pdf-unsupported-characters');
  },

  async emptiedProperty(app, capture) {
    await openHistory(app, { reportCount: 1 });
    await app.openProperty();
    await app.startSwipe(app.getRows().first());
    await app.page.mouse.up();
    await app.tap('Delete');
    await capture('property-empty');
  },
};
