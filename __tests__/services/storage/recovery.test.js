import fc from 'fast-check';

import { createReports } from '../../support/reports.js';
import { failOnce, listStoredPhotos } from '../../support/testServices.js';
import {
  createDeviceWith,
  DRAFT_PATH,
  launchRepository,
  listIds,
  takeSnapshot,
} from './support.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const [first, second, third] = createReports({}, {}, {});
const corruptTextArbitrary = fc.oneof(fc.string(), fc.json());

let device;
beforeEach(async () => {
  device = await createDeviceWith([first, second]);
});

describe('the list', () => {
  test('is rebuilt from the records, whatever it holds', () =>
    fc.assert(
      fc.asyncProperty(corruptTextArbitrary, async listText => {
        device.keyValueStore.values.set('reportList', listText);

        expect(await listIds(launchRepository(device))).toEqual([
          second.id,
          first.id,
        ]);
      }),
      PROPERTY_OPTIONS,
    ));

  test('has a corrupt entry replaced from its record', async () => {
    const validText = device.keyValueStore.values.get('reportList');
    const list = { ...JSON.parse(validText), [first.id]: { roiScore: 'x' } };
    device.keyValueStore.values.set('reportList', JSON.stringify(list));
    await launchRepository(device).listReportSummaries();

    expect(JSON.parse(device.keyValueStore.values.get('reportList'))).toEqual(
      JSON.parse(validText),
    );
  });

  test('loses an entry that has no record', async () => {
    device.keyValueStore.values.delete(`report:${first.id}`);

    expect(await listIds(launchRepository(device))).toEqual([second.id]);
  });
});

describe.each(['getItem', 'getAllKeys', 'getMany'])(
  'when %s fails',
  methodName => {
    beforeEach(() => {
      device.keyValueStore.values.delete('reportList');
      device.fileSystem.files.set('/documents/photos/orphan.jpg', '');
      failOnce(device.keyValueStore, methodName);
    });

    test.each([
      ['listing', repository => repository.listReportSummaries()],
      ['saving', repository => repository.saveReport(third, DRAFT_PATH)],
      ['deleting', repository => repository.deleteReport(first.id)],
    ])('%s rejects and changes nothing', async (_name, runOperation) => {
      const snapshot = takeSnapshot(device);

      await expect(runOperation(launchRepository(device))).rejects.toThrow();
      expect(takeSnapshot(device)).toEqual(snapshot);
    });

    test('the next read succeeds', async () => {
      const repository = launchRepository(device);
      await expect(repository.listReportSummaries()).rejects.toThrow();

      expect(await listIds(repository)).toEqual([second.id, first.id]);
    });
  },
);

describe('a corrupt record', () => {
  beforeEach(() => {
    device.keyValueStore.values.set(`report:${first.id}`, '{"id":');
    device.keyValueStore.values.delete('reportList');
  });

  test('rejects as damagedReport, whatever it holds', () =>
    fc.assert(
      fc.asyncProperty(corruptTextArbitrary, async recordText => {
        device.keyValueStore.values.set(`report:${first.id}`, recordText);

        await expect(
          launchRepository(device).getReport(first.id),
        ).rejects.toMatchObject({
          errorKind: 'damagedReport',
        });
      }),
      PROPERTY_OPTIONS,
    ));

  test('is damaged when only one section has the wrong type', async () => {
    const recordText = JSON.stringify({ ...first, furniture: [null] });
    device.keyValueStore.values.set(`report:${first.id}`, recordText);

    await expect(
      launchRepository(device).getReport(first.id),
    ).rejects.toMatchObject({
      errorKind: 'damagedReport',
    });
  });

  test('is listed as damaged beside the other reports', async () => {
    expect(await launchRepository(device).listReportSummaries()).toMatchObject([
      { id: second.id, roiScore: second.roiScore },
      { id: first.id, isDamaged: true },
    ]);
  });

  test('keeps its photo', async () => {
    await launchRepository(device).listReportSummaries();

    expect(listStoredPhotos(device)).toHaveLength(2);
  });

  test('can be deleted', async () => {
    await launchRepository(device).deleteReport(first.id);

    expect(await listIds(launchRepository(device))).toEqual([second.id]);
  });
});

test('a report whose photo is missing can be deleted', async () => {
  device.fileSystem.files.delete(`/documents/photos/${first.id}.jpg`);
  await launchRepository(device).deleteReport(first.id);

  expect(await listIds(launchRepository(device))).toEqual([second.id]);
});

test('all reports can be deleted when the list is unreadable', async () => {
  device.keyValueStore.values.set('reportList', 'x'.repeat(3 * 1024 * 1024));
  await launchRepository(device).deleteAllReports();

  expect(await listIds(launchRepository(device))).toEqual([]);
});

test.each([
  ['listReportSummaries', []],
  ['getReport', [first.id]],
  ['saveReport', [third, DRAFT_PATH]],
  ['deleteReport', [first.id]],
  ['deleteAllReports', []],
])(
  '%s leaves data of a newer format untouched',
  async (methodName, parameters) => {
    device.keyValueStore.values.set('formatVersion', '2');
    device.fileSystem.files.set('/documents/photos/thumbnail.webp', '');
    const snapshot = takeSnapshot(device);

    await expect(
      launchRepository(device)[methodName](...parameters),
    ).rejects.toMatchObject({
      errorKind: 'newerFormat',
    });
    expect(takeSnapshot(device)).toEqual(snapshot);
  },
);
