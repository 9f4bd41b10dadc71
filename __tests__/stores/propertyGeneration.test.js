import { createReports, REPLY } from '../support/reports.js';
import { listStoredPhotos } from '../support/testServices.js';
import { fillFormStore, launchStores } from '../support/testStores.js';

const propertyName = '48 Alder Court';
const createPalette = name => REPLY.palette.map(color => ({ ...color, name }));
const [oldest, newest] = createReports(
  { propertyName, palette: createPalette('Oldest') },
  { propertyName, palette: createPalette('Newest') },
);

let app;
beforeEach(async () => {
  app = await launchStores({ reports: [oldest, newest] });
});

const getSentPalette = () =>
  app.services.reportClient.generateReport.mock.lastCall[0].propertyPalette;
const getSavedSummary = () => app.reports.summaries[0];

async function generateFor(typedName) {
  await fillFormStore(app, { propertyName: typedName });
  await app.generation.generateReport();
}

describe('a further room', () => {
  test('carries the palette of the oldest report', async () => {
    await generateFor(propertyName);

    expect(getSentPalette()).toEqual(oldest.palette);
  });

  test('carries the next palette once the oldest report is deleted', async () => {
    await app.reports.deleteReport(oldest.id);
    await generateFor(propertyName);

    expect(getSentPalette()).toEqual(newest.palette);
  });

  test('carries the next palette when the oldest record is corrupt', async () => {
    app.services.keyValueStore.values.set(`report:${oldest.id}`, '{');
    await generateFor(propertyName);

    expect(getSentPalette()).toEqual(newest.palette);
  });

  test('takes the property’s existing spelling', async () => {
    await generateFor('  48 alder   COURT ');

    expect(getSavedSummary().propertyName).toBe(propertyName);
  });
});

test.each(['', '7 Harbor Lane'])(
  'a room of property "%s" carries no palette',
  async typedName => {
    await generateFor(typedName);

    expect(getSentPalette()).toBeUndefined();
  },
);

describe('"Run again"', () => {
  beforeEach(async () => {
    await app.form.fillForRerun(await app.reports.getReport(newest.id));
  });

  test('inherits the roomId, even with other choices', async () => {
    app.form.updateFields({ priceBracket: 'luxury' });
    await app.generation.generateReport();

    expect(getSavedSummary()).toMatchObject({
      id: app.generation.savedReport.id,
      roomId: newest.roomId,
    });
  });

  test.each([
    ['photo', () => app.form.pickPhoto()],
    [
      'property',
      () => app.form.updateFields({ propertyName: '7 Harbor Lane' }),
    ],
  ])('takes a new roomId with another %s', async (_name, changeForm) => {
    await changeForm();
    await app.generation.generateReport();

    expect(getSavedSummary().roomId).not.toBe(newest.roomId);
  });

  test('keeps its photo when the first report is deleted', async () => {
    await app.generation.generateReport();
    await app.reports.deleteReport(newest.id);

    expect(listStoredPhotos(app.services)).toContain(
      `/documents/photos/${app.generation.savedReport.id}.jpg`,
    );
  });
});
