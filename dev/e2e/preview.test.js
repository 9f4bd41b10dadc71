import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, afterEach, beforeEach, test } from 'node:test';
import jpeg from 'jpeg-js';
import { createServer } from 'vite';

import { runAppointment } from '../benchmark/appointment.js';
import { enablePaintTiming } from '../benchmark/timing.js';
import { openApp } from '../browser/appDriver.js';
import { launchChromium } from '../browser/launchChromium.js';
import { INSTANT_PROVIDER } from '../browser/productionPreview.js';
import { createFakeProvider } from '../provider/fakeProvider.js';
import { TEST_KEYS } from '../provider/testKeys.js';
import { createViteConfig } from '../viteConfig.js';

// The development server, as `npm run dev` starts it.
const fakeProvider = createFakeProvider(INSTANT_PROVIDER);
const server = await createServer(createViteConfig({ fakeProvider }));
await server.listen();
const [url] = server.resolvedUrls.local;
const browser = await launchChromium();

let app;
beforeEach(async () => {
  app = await openApp(browser, url, { viewport: { width: 1280, height: 900 } });
  await app.saveSettings();
});
afterEach(async () => {
  await app.close();
  assert.deepEqual(app.errors, []);
});
after(() => Promise.all([browser.close(), server.close()]));

function createJpegFile(width, height) {
  const data = Buffer.alloc(width * height * 4, 180);
  const buffer = jpeg.encode({ width, height, data }).data;
  return { name: 'room.jpg', mimeType: 'image/jpeg', buffer };
}

function getSentPhotoSize() {
  const [imageBlock] = fakeProvider.requests.at(-1).body.messages[0].content;
  const { width, height } = jpeg.decode(
    Buffer.from(imageBlock.source.data, 'base64'),
  );
  return [width, height];
}

test('a report from a JPEG on disk is first in History after a reload', async () => {
  await app.loadSampleHistory({ reportCount: 3 });
  await app.generateReport({
    photo: createJpegFile(800, 600),
    roomType: 'bathroom',
  });
  await app.reload();
  await app.openTab('History');

  assert.match(
    await app.getRows().first().getAttribute('aria-label'),
    /^Bathroom/,
  );
});

for (const [pickedSize, expectedSize] of [
  [
    [1500, 2000],
    [1176, 1568],
  ],
  [
    [640, 480],
    [640, 480],
  ],
]) {
  test(`a photo of ${pickedSize.join(' × ')} is sent at ${expectedSize.join(' × ')}`, async () => {
    await app.generateReport({ photo: createJpegFile(...pickedSize) });

    assert.deepEqual(getSentPhotoSize(), expectedSize);
  });
}

test('sections show before the reply is complete', async () => {
  await app.saveSettings({ apiKey: TEST_KEYS.cancelled.key });
  await app.fillForm();
  await app.tap('Generate');
  await app.waitForText('Staging ROI score');

  assert.equal(fakeProvider.requests.at(-1).finishedAtMs, null);
});

test('the panel’s switch makes the app offline', async () => {
  await app.page.getByLabel('Offline').check();
  await app.fillForm();
  await app.tap('Generate');

  assert.equal(
    await app.getText('No connection').textContent(),
    'No connection.',
  );
});

test('Copy puts the description on the clipboard', async () => {
  await app.generateReport();
  await app.tap('Copy');
  const copiedText = await app.page.evaluate(() =>
    navigator.clipboard.readText(),
  );

  assert.equal(await app.getText(copiedText).textContent(), copiedText);
});

test('a swipe asks for confirmation and does not open the report', async () => {
  await app.loadSampleHistory({ reportCount: 2 });
  await app.openTab('History');
  await app.startSwipe(app.getRows().first());
  await app.page.mouse.up();
  await app.tap('Delete');
  await app.waitForText('Report deleted');

  assert.equal(await app.getRows().count(), 1);
});

test('the PDF code loads on first use', async () => {
  const hasLoadedPdfCode = () =>
    app.page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .some(({ name }) => name.includes('jspdf')),
    );
  await app.generateReport();
  await app.page.evaluate(() => performance.clearResourceTimings());
  await app.chooseMenuAction('Save PDF');
  await app.waitForText('PDF saved');

  assert.equal(await hasLoadedPdfCode(), true);
});

test('Save PDF downloads a PDF', async () => {
  await app.generateReport();
  const download = app.page.waitForEvent('download');
  await app.chooseMenuAction('Save PDF');

  assert.match(readFileSync(await (await download).path(), 'latin1'), /^%PDF-/);
});

test('a listing appointment leaves one property with five rooms', async () => {
  await enablePaintTiming(app);
  await runAppointment(app);
  await app.openTab('History');

  assert.equal(
    await app.getText(/^\d+ reports/).textContent(),
    '6 reports · 1 property',
  );
  assert.equal(await app.getButton('7 Juniper Way, 5 rooms').count(), 1);
});
