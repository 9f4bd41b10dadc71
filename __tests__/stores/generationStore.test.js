import { VALID_KEY } from '../../dev/provider/testKeys.js';
import { DEFAULT_MODEL_ID } from '../../src/constants/models.js';
import { ReportError } from '../../src/services/provider/reportError.js';
import { createReport, REPLY } from '../support/reports.js';
import {
  deferOnce,
  failOnce,
  listStoredRecords,
  PHOTO_BASE64,
} from '../support/testServices.js';
import {
  fillFormStore,
  launchStores,
  waitForPendingPromises,
} from '../support/testStores.js';

let app;
let generateReport;
beforeEach(async () => {
  app = await launchStores();
  ({ generateReport } = app.services.reportClient);
  await fillFormStore(app, {
    notes: ' Vacant. ',
    propertyName: '48 Alder Court',
  });
});

async function startPendingJob() {
  const reply = deferOnce(generateReport);
  const job = app.generation.generateReport();
  await waitForPendingPromises();
  return { reply, job, request: generateReport.mock.lastCall[0] };
}

test('the request holds the key, model, photo, choices and notes, and no property name', async () => {
  await app.generation.generateReport();

  expect(generateReport).toHaveBeenCalledWith({
    apiKey: VALID_KEY,
    modelId: DEFAULT_MODEL_ID,
    photoBase64: PHOTO_BASE64,
    roomType: 'kitchen',
    listingType: 'sale',
    priceBracket: 'mid',
    notes: 'Vacant.',
    signal: expect.any(AbortSignal),
    onProgress: expect.any(Function),
  });
});

test('the stored record holds the reply and the form’s values', async () => {
  await app.generation.generateReport();

  expect(listStoredRecords(app.services)).toMatchObject([
    {
      ...REPLY,
      roomType: 'kitchen',
      notes: 'Vacant.',
      propertyName: '48 Alder Court',
    },
  ]);
});

test('a double tap sends one request', async () => {
  await Promise.all([
    app.generation.generateReport(),
    app.generation.generateReport(),
  ]);

  expect(generateReport).toHaveBeenCalledTimes(1);
});

test('a success keeps the listing type, bracket and property and clears the rest', async () => {
  await app.generation.generateReport();

  expect(app.form).toMatchObject({
    listingType: 'sale',
    priceBracket: 'mid',
    propertyName: '48 Alder Court',
    photo: null,
    roomType: null,
    notes: '',
  });
});

test('a failure leaves the form unchanged', async () => {
  const formBefore = app.form;
  generateReport.mockRejectedValue(new ReportError('serviceBusy'));
  await app.generation.generateReport();

  expect(app.form).toBe(formBefore);
});

describe('Cancel', () => {
  test('aborts the request', async () => {
    const { request } = await startPendingJob();
    app.generation.cancelGeneration();

    expect(request.signal.aborted).toBe(true);
  });

  test('saves nothing even if the reply still arrives', async () => {
    const { reply, job } = await startPendingJob();
    app.generation.cancelGeneration();
    reply.resolve(REPLY);
    await job;

    expect(listStoredRecords(app.services)).toEqual([]);
  });

  test('keeps the cancelled job’s failure out of the next job', async () => {
    const { reply, job } = await startPendingJob();
    app.generation.cancelGeneration();
    await startPendingJob();
    reply.reject(new ReportError('cancelled'));
    await job;

    expect(app.generation.state).toBe('sending');
  });
});

describe('when saving fails', () => {
  beforeEach(async () => {
    failOnce(app.services.fileSystem, 'copyFile');
    await app.generation.generateReport();
  });

  test('the job fails as saveFailed', () => {
    expect(app.generation).toMatchObject({
      state: 'failed',
      errorKind: 'saveFailed',
    });
  });

  test('Retry saves the reply without a new request, even offline', async () => {
    app.services.network.isOffline.mockResolvedValue(true);
    await app.generation.generateReport();

    expect(listStoredRecords(app.services)).toHaveLength(1);
    expect(generateReport).toHaveBeenCalledTimes(1);
  });

  test('a changed form sends a new request', async () => {
    app.form.updateFields({ roomType: 'bedroom' });
    await app.generation.generateReport();

    expect(generateReport).toHaveBeenCalledTimes(2);
  });
});

test.each([
  [2999, null, 1],
  [3000, 'reportLimit', 0],
])(
  'with %d reports, errorKind is %s after %d requests',
  async (reportCount, errorKind, requestCount) => {
    app = await launchStores({
      reports: Array.from({ length: reportCount }, (_, index) =>
        createReport(index),
      ),
    });
    await fillFormStore(app);
    await app.generation.generateReport();

    expect(app.generation.errorKind).toBe(errorKind);
    expect(app.services.reportClient.generateReport).toHaveBeenCalledTimes(
      requestCount,
    );
  },
);

test('no request is sent while the reports cannot be read', async () => {
  jest
    .spyOn(app.services.keyValueStore, 'getAllKeys')
    .mockRejectedValue(new Error());
  failOnce(app.services.keyValueStore, 'removeItem');
  await expect(app.reports.deleteReport('any')).rejects.toThrow();
  await app.generation.generateReport();

  expect(app.generation.errorKind).toBe('storageUnavailable');
  expect(generateReport).not.toHaveBeenCalled();
});
