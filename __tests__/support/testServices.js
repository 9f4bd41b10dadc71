import { readFileSync } from 'node:fs';

import { readPhotoBase64 } from '../../dev/provider/files.js';
import { VALID_KEY } from '../../dev/provider/testKeys.js';
import { createMemoryFileSystem } from './memoryFileSystem.js';
import { createMemoryKeyValueStore } from './memoryKeyValueStore.js';
import { REPLY } from './reports.js';

export const PHOTO_BASE64 = readPhotoBase64('kitchen');
export const PICKED_PHOTO = {
  uri: 'file:///cache/picked.heic',
  width: 4032,
  height: 3024,
  fileSize: 2500000,
};

function createMemoryKeystore(initialKey) {
  let apiKey = initialKey;
  return {
    readApiKey: jest.fn(async () => apiKey),
    writeApiKey: jest.fn(async newKey => {
      apiKey = newKey;
    }),
    deleteApiKey: jest.fn(async () => {
      apiKey = null;
    }),
  };
}

/** Stand-ins for an installed app that already holds apiKey, reports and profile. */
export function createTestServices({
  apiKey = VALID_KEY,
  reports = [],
  profile = {},
  ...overrides
} = {}) {
  const fileSystem = createMemoryFileSystem();
  const keyValueStore = createMemoryKeyValueStore({
    formatVersion: '1',
    installationMarker: 'true',
    settings: JSON.stringify(profile),
  });
  for (const report of reports) {
    const photoFileName = `${report.id}.jpg`;
    const record = JSON.stringify({ ...report, photoFileName });
    keyValueStore.values.set(`report:${report.id}`, record);
    fileSystem.files.set(`/documents/photos/${photoFileName}`, PHOTO_BASE64);
  }

  return {
    keyValueStore,
    fileSystem,
    keystore: createMemoryKeystore(apiKey),
    reportClient: {
      generateReport: jest.fn(async () => REPLY),
      testKey: jest.fn(async () => {}),
    },
    photoPicker: {
      pickPhoto: jest.fn(async () => ({
        status: 'picked',
        photo: PICKED_PHOTO,
      })),
      deleteTemporaryFiles: jest.fn(async () => {}),
    },
    imageResizer: {
      resizeToJpeg: jest.fn(async () => {
        fileSystem.files.set('/cache/resized.jpg', PHOTO_BASE64);
        return { path: '/cache/resized.jpg' };
      }),
    },
    network: { isOffline: jest.fn(async () => false) },
    clipboard: { copyText: jest.fn() },
    shareSheet: { shareText: jest.fn(async () => {}) },
    systemLinks: {
      openAppSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
    },
    documentSaver: { savePdf: jest.fn(async () => 'saved') },
    fontLoader: {
      readFontBase64: async fontName =>
        readFileSync(`src/assets/fonts/${fontName}.ttf`, 'base64'),
    },
    ...overrides,
  };
}

export const listStoredPhotos = services =>
  services.fileSystem.listPaths('/documents/photos');

export const listStoredRecords = services =>
  [...services.keyValueStore.values]
    .filter(([key]) => key.startsWith('report:'))
    .map(([, recordText]) => JSON.parse(recordText));

/** Makes the next call of service[methodName] reject. */
export function failOnce(service, methodName) {
  jest
    .spyOn(service, methodName)
    .mockRejectedValueOnce(new Error(`Injected ${methodName} failure.`));
}

/** Leaves the next call of mockFunction pending. Returns { resolve, reject }, usable after that call. */
export function deferOnce(mockFunction) {
  const deferred = {};
  mockFunction.mockImplementationOnce(
    () =>
      new Promise((resolve, reject) =>
        Object.assign(deferred, { resolve, reject }),
      ),
  );
  return deferred;
}
