import fc from 'fast-check';

import { createReport } from '../../support/reports.js';
import { listStoredPhotos } from '../../support/testServices.js';
import {
  createDeviceWith,
  DRAFT_PATH,
  launchRepository,
  listIds,
} from './support.js';

const REPORTS = Array.from({ length: 6 }, (_, index) => createReport(index));
const INITIAL_REPORTS = REPORTS.slice(0, 3);
const ASYNC_METHOD_NAMES = {
  keyValueStore: [
    'getItem',
    'getMany',
    'getAllKeys',
    'setItem',
    'removeItem',
    'removeMany',
  ],
  fileSystem: [
    'createPrivateDirectory',
    'copyFile',
    'deleteFile',
    'listFileNames',
  ],
};

const operationsArbitrary = fc.array(
  fc.oneof(
    {
      weight: 8,
      arbitrary: fc.record({
        type: fc.constantFrom('save', 'delete'),
        report: fc.constantFrom(...REPORTS),
      }),
    },
    { weight: 1, arbitrary: fc.constant({ type: 'deleteAll' }) },
  ),
  { minLength: 1, maxLength: 5 },
);

/** Routes each storage call of device through intercept(runCall). */
function interceptCalls(device, intercept) {
  const wrapService = ([serviceName, methodNames]) => {
    const service = { ...device[serviceName] };
    for (const name of methodNames) {
      service[name] = (...parameters) =>
        intercept(() => device[serviceName][name](...parameters));
    }
    return [serviceName, service];
  };
  return Object.fromEntries(
    Object.entries(ASYNC_METHOD_NAMES).map(wrapService),
  );
}

/** Starts all operations at once. Resolves to their settled results. */
function runOperations(repository, operations) {
  const runners = {
    save: report => repository.saveReport(report, DRAFT_PATH),
    delete: report => repository.deleteReport(report.id),
    deleteAll: () => repository.deleteAllReports(),
  };
  return Promise.allSettled(
    operations.map(({ type, report }) => runners[type](report)),
  );
}

/** Maps each id to true (stored), false (absent) or null (a failed operation allows either). */
function predictPresence(operations, results) {
  const presence = new Map(
    REPORTS.map(report => [report.id, INITIAL_REPORTS.includes(report)]),
  );
  operations.forEach(({ type, report }, index) => {
    const isStored = type === 'save';
    const hasFailed = results[index].status === 'rejected';
    for (const { id } of report ? [report] : REPORTS) {
      const isUncertain = hasFailed && presence.get(id) !== isStored;
      presence.set(id, isUncertain ? null : isStored);
    }
  });
  return presence;
}

async function expectWholeAfterRelaunch(device, presence) {
  const repository = launchRepository(device);
  const ids = await listIds(repository);
  const expectedReports = REPORTS.filter(
    ({ id }) => presence.get(id) ?? ids.includes(id),
  );

  expect(ids).toEqual(expectedReports.map(({ id }) => id).reverse());
  expect(
    await Promise.all(
      expectedReports.map(({ id }) => repository.getReport(id)),
    ),
  ).toMatchObject(expectedReports);
  expect(listStoredPhotos(device).sort()).toEqual(
    expectedReports.map(({ id }) => `/documents/photos/${id}.jpg`),
  );
}

/** Resolves to whether the operations made enough storage calls to reach faultIndex. */
async function runWithFault(operations, faultIndex, { isApplied, isFatal }) {
  const device = await createDeviceWith(INITIAL_REPORTS);
  let callCount = 0;
  const faultyDevice = interceptCalls(device, async runCall => {
    const callIndex = callCount++;
    if (callIndex === faultIndex && isApplied) {
      await runCall();
    }
    if (callIndex === faultIndex || (isFatal && callIndex > faultIndex)) {
      throw new Error(`Injected fault at callIndex ${callIndex}.`);
    }
    return runCall();
  });
  const results = await runOperations(
    launchRepository(faultyDevice),
    operations,
  );
  await expectWholeAfterRelaunch(device, predictPresence(operations, results));
  return callCount > faultIndex;
}

test.each([
  ['a failed call', { isApplied: false, isFatal: false }],
  [
    'a call that fails after it was applied',
    { isApplied: true, isFatal: false },
  ],
  ['a process kill', { isApplied: false, isFatal: true }],
])(
  '%s at each step loses no other report and orphans no photo',
  (_name, fault) =>
    fc.assert(
      fc.asyncProperty(operationsArbitrary, async operations => {
        let faultIndex = 0;
        while (await runWithFault(operations, faultIndex, fault)) {
          faultIndex += 1;
        }
        expect(faultIndex).toBeGreaterThan(2);
      }),
      { seed: 1, numRuns: 15 },
    ),
);

test('overlapping saves and deletes lose nothing, in any order of completion', () =>
  fc.assert(
    fc.asyncProperty(
      operationsArbitrary,
      fc.scheduler(),
      async (operations, scheduler) => {
        const device = await createDeviceWith(INITIAL_REPORTS);
        const scheduledDevice = interceptCalls(device, runCall =>
          scheduler.schedule(Promise.resolve()).then(runCall),
        );
        const results = await scheduler.waitFor(
          runOperations(launchRepository(scheduledDevice), operations),
        );

        expect(results.filter(({ status }) => status === 'rejected')).toEqual(
          [],
        );
        await expectWholeAfterRelaunch(
          device,
          predictPresence(operations, results),
        );
      },
    ),
    { seed: 1, numRuns: 50 },
  ));
