import { createSettingsRepository } from '../../../src/services/storage/settingsRepository.js';
import { listStoredPhotos } from '../../support/testServices.js';
// Data that a released app has stored. Never edit it; add a fixture for each new version.
import fixture from './fixtures/formatVersion1.json';
import { createDevice, launchRepository } from './support.js';

const records = Object.entries(fixture.values)
  .filter(([key]) => key.startsWith('report:'))
  .map(([, recordText]) => JSON.parse(recordText));

let device;
beforeEach(() => {
  device = createDevice({ values: fixture.values });
  fixture.files.forEach(path =>
    device.fileSystem.files.set(`/documents/${path}`, ''),
  );
});

test('the reports are listed', async () => {
  expect(await launchRepository(device).listReportSummaries()).toMatchObject([
    { roomType: 'kitchen', propertyName: '' },
    { roomType: 'living room', propertyName: '12 Rue de l’Été' },
  ]);
});

test('each report opens with every stored field', async () => {
  const repository = launchRepository(device);

  expect(
    await Promise.all(records.map(({ id }) => repository.getReport(id))),
  ).toMatchObject(records);
});

test('the photos survive the launch', async () => {
  await launchRepository(device).listReportSummaries();

  expect(listStoredPhotos(device)).toHaveLength(2);
});

test('the profile opens', async () => {
  expect(
    await createSettingsRepository(device.keyValueStore).readSettings(),
  ).toMatchObject({
    agentName: 'Agent Name',
    agency: 'Agency Name',
  });
});
