import { createPhotoStore } from '../../../src/services/storage/photoStore.js';
import { createReportRepository } from '../../../src/services/storage/reportRepository.js';
import { createMemoryFileSystem } from '../../support/memoryFileSystem.js';
import { createMemoryKeyValueStore } from '../../support/memoryKeyValueStore.js';

export const DRAFT_PATH = '/cache/draft.jpg';

/** The storage of a phone, which outlives each launch of the repository. */
export function createDevice({ values, documentsPath } = {}) {
  const fileSystem = createMemoryFileSystem({ documentsPath });
  fileSystem.files.set(DRAFT_PATH, 'cGhvdG8=');
  return { keyValueStore: createMemoryKeyValueStore(values), fileSystem };
}

export function launchRepository({ keyValueStore, fileSystem }) {
  const photoStore = createPhotoStore(fileSystem);
  return createReportRepository({ keyValueStore, photoStore });
}

export async function createDeviceWith(reports) {
  const device = createDevice();
  const repository = launchRepository(device);
  for (const report of reports) {
    await repository.saveReport(report, DRAFT_PATH);
  }
  return device;
}

export async function listIds(repository) {
  return (await repository.listReportSummaries()).map(({ id }) => id);
}

export function takeSnapshot({ keyValueStore, fileSystem }) {
  return [new Map(keyValueStore.values), new Map(fileSystem.files)];
}
