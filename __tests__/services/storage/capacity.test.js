import { MAX_REPORT_COUNT } from '../../../src/constants/limits.js';
import { createReport } from '../../support/reports.js';
import { listStoredPhotos } from '../../support/testServices.js';
import { createDeviceWith, launchRepository, listIds } from './support.js';

// Every list field has its longest value, and the name has three bytes a character.
const reports = Array.from({ length: MAX_REPORT_COUNT }, (_, index) =>
  createReport(index, {
    propertyName: '家'.repeat(80),
    roomType: 'primary bedroom',
    listingType: 'short-term rental',
    roiScore: 10,
    potential: 'Medium',
    budgetMinUsd: 100000,
    budgetRecommendedUsd: 900000,
  }),
);

let device;
let savedValues;
let savedFiles;

beforeAll(async () => {
  device = await createDeviceWith(reports);
  savedValues = new Map(device.keyValueStore.values);
  savedFiles = new Map(device.fileSystem.files);
});

afterEach(() => {
  savedValues.forEach((value, key) =>
    device.keyValueStore.values.set(key, value),
  );
  savedFiles.forEach((content, path) =>
    device.fileSystem.files.set(path, content),
  );
});

describe('at the report limit, under the limits of Android', () => {
  test('all reports are listed', async () => {
    expect(await listIds(launchRepository(device))).toHaveLength(3000);
  });

  test('the list can be rebuilt', async () => {
    device.keyValueStore.values.delete('reportList');

    expect(await listIds(launchRepository(device))).toHaveLength(3000);
  });

  test('a report opens', async () => {
    const report = reports[1500];

    expect(await launchRepository(device).getReport(report.id)).toMatchObject(
      report,
    );
  });

  test('a report can be deleted', async () => {
    await launchRepository(device).deleteReport(reports[0].id);

    expect(await listIds(launchRepository(device))).toHaveLength(2999);
  });

  test('all reports can be deleted', async () => {
    await launchRepository(device).deleteAllReports();

    expect(await listIds(launchRepository(device))).toEqual([]);
    expect(listStoredPhotos(device)).toEqual([]);
  });
});
