import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath() {
  const directories = process.env.PATH.split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(existsSync);
}

/**
 * Launches a headless browser from CHROMIUM_PATH, else from PATH, else the one
 * that `npx playwright-core install chromium` downloads.
 */
export function launchChromium(launchOptions = {}) {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH || findChromiumOnPath(),
    ...launchOptions,
  });
}
