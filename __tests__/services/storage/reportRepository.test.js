import { createReport, createReports } from '../../support/reports.js';
import { listStoredPhotos } from '../../support/testServices.js';
import {
  createDevice,
  createDeviceWith,
  DRAFT_PATH,
  launchRepository,
  listIds,
} from './support.js';

const [first, second] = createReports({}, { roomType: 'kitchen' });

test('a saved report opens whole after a relaunch', async () => {
  const device = await createDeviceWith([first]);

  expect(await launchRepository(device).getReport(first.id)).toEqual({
    ...first,
    photoFileName: `${first.id}.jpg`,
    photoUri: `file:///documents/photos/${first.id}.jpg`,
  });
});

test('an unknown id opens as null', async () => {
  expect(await launchRepository(createDevice()).getReport(first.id)).toBeNull();
});

test('summaries are newest first, whatever the order of saving', async () => {
  const device = await createDeviceWith([second, first]);

  expect(await listIds(launchRepository(device))).toEqual([
    second.id,
    first.id,
  ]);
});

test('the stored list is keyed by id and holds only the summary fields', async () => {
  const { keyValueStore } = await createDeviceWith([first]);
  const storedList = JSON.parse(keyValueStore.values.get('reportList'));

  expect(Object.keys(storedList[first.id]).sort()).toEqual([
    'budgetMinUsd',
    'budgetRecommendedUsd',
    'createdAt',
    'listingType',
    'potential',
    'propertyName',
    'roiScore',
    'roomId',
    'roomType',
  ]);
});

test('listing reads no record and writes nothing', async () => {
  const device = await createDeviceWith([first, second]);
  const spies = ['getItem', 'getMany', 'setItem'].map(methodName =>
    jest.spyOn(device.keyValueStore, methodName),
  );
  await launchRepository(device).listReportSummaries();

  expect(spies.flatMap(spy => spy.mock.calls)).toEqual([
    ['formatVersion'],
    ['reportList'],
  ]);
});

test('saving leaves the source photo in place', async () => {
  const { fileSystem } = await createDeviceWith([first]);

  expect(fileSystem.files.has(DRAFT_PATH)).toBe(true);
});

test('saving an id again does not edit the report', async () => {
  const device = await createDeviceWith([first, { ...first, notes: 'Edited' }]);

  expect(await launchRepository(device).getReport(first.id)).toMatchObject(
    first,
  );
});

test('photos resolve after the documents directory moves', async () => {
  const { keyValueStore } = await createDeviceWith([first]);
  const { fileSystem } = createDevice({ documentsPath: '/moved' });
  const repository = launchRepository({ keyValueStore, fileSystem });
  const photoUri = `file:///moved/photos/${first.id}.jpg`;

  expect(await repository.getReport(first.id)).toMatchObject({ photoUri });
  expect(await repository.listReportSummaries()).toMatchObject([{ photoUri }]);
});

test('deleting a report removes its record and photo and no other', async () => {
  const device = await createDeviceWith([first, second]);
  await launchRepository(device).deleteReport(first.id);

  expect(listStoredPhotos(device)).toEqual([
    `/documents/photos/${second.id}.jpg`,
  ]);
  expect(await listIds(launchRepository(device))).toEqual([second.id]);
});

test('deleting all reports removes every photo and keeps the other values', async () => {
  const device = await createDeviceWith([first, second]);
  device.keyValueStore.values.set('settings', '{"agency":"Agency Name"}');
  await launchRepository(device).deleteAllReports();

  expect(listStoredPhotos(device)).toEqual([]);
  expect(Object.fromEntries(device.keyValueStore.values)).toEqual({
    formatVersion: '1',
    reportList: '{}',
    settings: '{"agency":"Agency Name"}',
  });
});

test('a report without the optional fields opens', async () => {
  const report = createReport(0, {
    propertyName: undefined,
    preparationTasks: undefined,
    budgetBasis: undefined,
    furniture: [{ name: 'Sofa', spec: '', purpose: '', priority: 'High' }],
  });
  const device = await createDeviceWith([report]);

  expect(await launchRepository(device).getReport(report.id)).toMatchObject({
    furniture: report.furniture,
  });
});
