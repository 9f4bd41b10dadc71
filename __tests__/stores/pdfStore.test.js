import { createReports } from '../support/reports.js';
import { failOnce } from '../support/testServices.js';
import { launchStores } from '../support/testStores.js';

const reports = createReports({}, { roomType: 'kitchen' });
const OPTIONS = {
  reportIds: reports.map(({ id }) => id),
  propertyName: '48 Alder Court',
  createdAt: reports[0].createdAt,
  hasSummaryPage: true,
};

let app;
let savePdf;
beforeEach(async () => {
  app = await launchStores({ reports });
  ({ savePdf } = app.services.documentSaver);
});

test('the save dialog receives a PDF named after the property', async () => {
  await app.pdf.exportPdf(OPTIONS);
  const { fileName, base64 } = savePdf.mock.lastCall[0];

  expect(fileName).toMatch(/48 Alder Court.*\.pdf$/);
  expect(atob(base64.slice(0, 8))).toMatch(/^%PDF/);
});

test('progress counts the rooms', async () => {
  const counts = new Set();
  app.stores.pdf.subscribe(pdf => counts.add(pdf.completedRoomCount));
  await app.pdf.exportPdf(OPTIONS);

  expect([...counts]).toEqual([0, 1, 2]);
});

test('a double tap opens one save dialog', async () => {
  await Promise.all([app.pdf.exportPdf(OPTIONS), app.pdf.exportPdf(OPTIONS)]);

  expect(savePdf).toHaveBeenCalledTimes(1);
});

test('Cancel during the build opens no save dialog', async () => {
  const job = app.pdf.exportPdf(OPTIONS);
  app.pdf.dismissPdf();
  await job;

  expect(savePdf).not.toHaveBeenCalled();
});

test('a cancelled save dialog ends with no message', async () => {
  savePdf.mockResolvedValue('cancelled');
  await app.pdf.exportPdf(OPTIONS);

  expect([app.pdf.state, app.toast.toast]).toEqual(['idle', null]);
});

test('a missing photo does not prevent the PDF', async () => {
  app.services.fileSystem.files.clear();
  await app.pdf.exportPdf(OPTIONS);

  expect(app.toast.toast.message).toBe('PDF saved');
});

test('a corrupt record is skipped, and the agent is asked first', async () => {
  app.services.keyValueStore.values.set(`report:${reports[0].id}`, '{');
  await app.pdf.exportPdf(OPTIONS);

  expect(app.pdf).toMatchObject({
    state: 'confirming',
    pdfFile: { skippedRoomCount: 1 },
  });
});

test.each([
  ['fontLoader', 'readFontBase64'],
  ['documentSaver', 'savePdf'],
])('a failure of %s.%s fails the export', async (serviceName, methodName) => {
  failOnce(app.services[serviceName], methodName);
  await app.pdf.exportPdf(OPTIONS);

  expect(app.pdf.state).toBe('failed');
});
