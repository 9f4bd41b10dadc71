// Usage: npm run screenshots [-- scene names]
import { openApp } from '../browser/appDriver.js';
import { launchChromium } from '../browser/launchChromium.js';
import {
  buildPreview,
  INSTANT_PROVIDER,
  serveBuiltPreview,
} from '../browser/productionPreview.js';
import { findControlProblems } from '../screenshots/findControlProblems.js';
import { FORM_SCENES } from '../screenshots/formScenes.js';
import { HISTORY_SCENES } from '../screenshots/historyScenes.js';
import { REPORT_SCENES } from '../screenshots/reportScenes.js';

const OUTPUT_DIRECTORY = 'output/screenshots';
const SCENES = { ...FORM_SCENES, ...REPORT_SCENES, ...HISTORY_SCENES };
const CONCURRENT_SCENE_COUNT = 4;
const SETTLE_DURATION_MS = 250;
const DEVICES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

/**
 * Returns capture(name, prepare). prepare runs on each device before its
 * pictures are taken, and may return a function that undoes it.
 */
async function createCapture(page, problems) {
  const session = await page.context().newCDPSession(page);

  return async function capture(name, prepare) {
    for (const { width, height, insets } of DEVICES) {
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(SETTLE_DURATION_MS);
      const undo = await prepare?.();
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DURATION_MS);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${colorScheme}-${width}/${name}.png`,
        });
      }
      for (const problem of await page.evaluate(findControlProblems)) {
        problems.push(`${name} at ${width}: ${problem}`);
      }
      await undo?.();
    }
  };
}

await buildPreview();
const server = await serveBuiltPreview(INSTANT_PROVIDER);
const browser = await launchChromium();
const requestedNames = process.argv.slice(2);
const sceneNames =
  requestedNames.length > 0 ? requestedNames : Object.keys(SCENES);
const problems = [];

async function captureScene(sceneName) {
  console.log(sceneName);
  const app = await openApp(browser, server.url, { deviceScaleFactor: 2 });
  try {
    await SCENES[sceneName](app, await createCapture(app.page, problems));
  } catch (error) {
    problems.push(`${sceneName}: ${error.message}`);
  }
  problems.push(...app.errors.map(error => `${sceneName}: ${error}`));
  await app.close();
}

async function captureRemainingScenes() {
  while (sceneNames.length > 0) {
    await captureScene(sceneNames.shift());
  }
}

await Promise.all(
  Array.from({ length: CONCURRENT_SCENE_COUNT }, captureRemainingScenes),
);
await browser.close();
await server.close();

console.log(`Screenshots are in ${OUTPUT_DIRECTORY}.`);
problems.forEach(problem => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
