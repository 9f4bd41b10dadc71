import { ERROR_MESSAGES } from '../../src/constants/messages.js';
import { TEST_KEYS } from '../provider/testKeys.js';
import { LONG_NAME, PROFILE, scrollToSection } from './sceneSteps.js';

// Only the Report screen shows this kind.
const GENERATION_ERROR_KINDS = Object.keys(ERROR_MESSAGES).filter(
  errorKind => errorKind !== 'damagedReport',
);

async function captureReport(
  app,
  capture,
  { name, keyName, sectionKeys, form },
) {
  await app.saveSettings({ ...PROFILE, apiKey: TEST_KEYS[keyName]?.key });
  await app.generateReport(form);
  await capture(name);
  for (const sectionKey of sectionKeys) {
    await capture(`${name}-${sectionKey}`, () =>
      scrollToSection(app, sectionKey),
    );
  }
}

export const REPORT_SCENES = {
  async streaming(app, capture) {
    await app.saveSettings({ apiKey: TEST_KEYS.timeout.key });
    await app.fillForm();
    await app.tap('Generate');
    await capture('generating-waiting');
    await app.tap('Cancel');
    await app.saveSettings({ apiKey: TEST_KEYS.cancelled.key });
    await app.tap('Generate');
    await app.waitForText('Staging ROI score');
    await capture('generating-streaming');
    await app.tap('Cancel');
    await app.page.evaluate(() => {
      window.preview.services.reportClient.generateReport = ({ onProgress }) =>
        new Promise(() =>
          onProgress({ isRetry: true, partialReport: {}, activeField: null }),
        );
    });
    await app.tap('Generate');
    await capture('generating-retry');
  },

  async renderingError(app, capture) {
    await app.saveSettings();
    await app.fillForm();
    await app.page.evaluate(() => {
      window.preview.services.reportClient.generateReport = ({ onProgress }) =>
        new Promise(() => onProgress({ partialReport: null }));
    });
    await app.tap('Generate');
    await app.waitForText('Something went wrong');
    await capture('recovery');
    // React reports the injected error, which is expected here.
    app.errors.length = 0;
  },

  async errors(app, capture) {
    await app.saveSettings();
    await app.fillForm({ photo: 'kitchen.jpg', roomType: 'kitchen' });
    for (const errorKind of GENERATION_ERROR_KINDS) {
      await app.failService('reportClient', 'generateReport', { errorKind });
      await app.tap('Generate');
      await capture(`error-${errorKind}`);
      await app.tap('Back');
    }
  },

  async typicalReport(app, capture) {
    await captureReport(app, capture, {
      name: 'report',
      sectionKeys: ['strategy', 'palette', 'furniture', 'photoTips', 'budget'],
      form: { propertyName: '48 Alder Court' },
    });
    await app.tap('Copy');
    await capture('report-toast', () => app.getButton('Copy').click());
    await app.tap('More options');
    await capture('report-menu');
    await app.tap('Delete');
    await capture('report-delete');
  },

  flaggedReport: (app, capture) =>
    captureReport(app, capture, {
      name: 'report-flagged',
      keyName: 'flaggedWording',
      sectionKeys: ['description'],
    }),

  shortestReport: (app, capture) =>
    captureReport(app, capture, {
      name: 'report-shortest',
      keyName: 'shortestReport',
      sectionKeys: ['furniture', 'budget'],
    }),

  longestReport: (app, capture) =>
    captureReport(app, capture, {
      name: 'report-longest',
      keyName: 'longestReport',
      sectionKeys: ['palette', 'furniture', 'budget'],
      form: { propertyName: LONG_NAME },
    }),
};
