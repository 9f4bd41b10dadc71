import { VALID_KEY } from '../provider/testKeys.js';

// Chromium logs every HTTP error response, which the test keys cause on purpose.
const EXPECTED_CONSOLE_ERROR = /status of [45]/;

/** Wraps a Playwright page with the actions that an agent takes in the app. */
function createAppDriver(page) {
  const getButton = name =>
    page.getByRole('button', { name, exact: typeof name === 'string' });
  const getField = label =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });
  const getText = text =>
    page
      .locator('body > div')
      .getByText(text)
      .filter({ visible: true })
      .first();
  const getTab = name => page.locator(`[role=tab][aria-label=${name}]`);
  const getRows = () => getButton(/ROI score \d+ out of 10$/);

  const app = {
    page,
    getButton,
    getField,
    getText,
    getTab,
    getRows,
    tap: name => getButton(name).last().click(),
    openTab: name => getTab(name).click(),
    openProperty: () =>
      getButton(/, \d+ rooms?$/)
        .first()
        .click(),
    waitForText: text => getText(text).waitFor(),
    waitForReport: () => getButton('More options').waitFor(),

    async reload() {
      await page.reload();
      await getTab('New').waitFor();
    },

    async saveSettings({ apiKey = VALID_KEY, agentName, agency } = {}) {
      await app.openTab('Settings');
      await getField('API key').fill(apiKey);
      await getField('Agent name').fill(agentName ?? '');
      await getField('Agency').fill(agency ?? '');
      await app.tap('Save');
      await getText('unsaved changes').waitFor({ state: 'hidden' });
      await app.openTab('New');
    },

    /** photo is a sample's file name, or a Playwright file payload. */
    async pickPhoto(photo) {
      await app.tap(/^(Choose a room photo|Replace)$/);
      await (typeof photo === 'string'
        ? app.tap(photo)
        : page.locator('input[type=file]').setInputFiles(photo));
      await getText('Preparing your photo').waitFor({ state: 'hidden' });
    },

    async fillForm({
      photo = 'living-room-empty.jpg',
      roomType = 'living room',
      propertyName,
      notes = '',
    } = {}) {
      await app.pickPhoto(photo);
      await getField('Room type').selectOption(roomType);
      await getField('Listing type').selectOption('sale');
      await getField('Price bracket').selectOption('mid');
      if (propertyName !== undefined) {
        await getField('Property').fill(propertyName);
      }
      await getField('Notes').fill(notes);
    },

    async generateReport(formValues) {
      await app.fillForm(formValues);
      await app.tap('Generate');
      await app.waitForReport();
    },

    async chooseMenuAction(title) {
      await app.tap('More options');
      await app.tap(title);
    },

    /** Drags row to the left and leaves the pointer down. */
    async startSwipe(row) {
      const { x, y, width, height } = await row.boundingBox();
      const [startX, centerY] = [x + width - 24, y + height / 2];
      await page.mouse.move(startX, centerY);
      await page.mouse.down();
      await page.mouse.move(startX - 130, centerY, { steps: 10 });
    },

    stallService: (serviceName, methodName) =>
      page.evaluate(
        ([service, method]) => {
          window.preview.services[service][method] = () =>
            new Promise(() => {});
        },
        [serviceName, methodName],
      ),

    failService: (serviceName, methodName, errorFields) =>
      page.evaluate(
        ([service, method, fields]) => {
          window.preview.services[service][method] = () =>
            Promise.reject(Object.assign(new Error('Injected fault.'), fields));
        },
        [serviceName, methodName, errorFields],
      ),

    setStoredValue: (...keyAndValue) =>
      page.evaluate(
        ([key, value]) =>
          window.preview.services.keyValueStore.setItem(key, value),
        keyAndValue,
      ),

    async loadSampleHistory(options) {
      await page.evaluate(
        sampleOptions => window.preview.loadSampleHistory(sampleOptions),
        options,
      );
      await app.reload();
    },
  };
  return app;
}

/** Opens url as a fresh installation. app.errors collects page and console errors. */
export async function openApp(browser, url, contextOptions) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    const isError = message.type() === 'error';
    if (isError && !EXPECTED_CONSOLE_ERROR.test(message.text())) {
      errors.push(message.text());
    }
  });
  await page.goto(url);
  const app = createAppDriver(page);
  await app.getTab('New').waitFor();
  return { ...app, errors, close: () => context.close() };
}
