import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDeviceServices } from '../../../src/services/device/createDeviceServices.js';
import { createReportClient } from '../../../src/services/provider/reportClient.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fileLibraryMock.js'),
);
jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('../../../src/services/provider/reportClient.js', () => ({
  createReportClient: jest.fn(() => ({})),
}));

test('returns every service that App uses', () => {
  const anyService = expect.any(Object);
  expect(createDeviceServices()).toEqual({
    reportClient: anyService,
    keyValueStore: anyService,
    keystore: anyService,
    fileSystem: anyService,
    photoPicker: anyService,
    imageResizer: anyService,
    network: anyService,
    clipboard: anyService,
    shareSheet: anyService,
    systemLinks: anyService,
    documentSaver: anyService,
    fontLoader: anyService,
  });
});

test('creates the report client with its default address and timeout', () => {
  createDeviceServices();
  expect(createReportClient).toHaveBeenLastCalledWith({});
});

test('uses the default async-storage store, which iOS does not back up', () => {
  expect(createDeviceServices().keyValueStore).toBe(AsyncStorage);
});
