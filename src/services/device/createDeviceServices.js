import { createReportClient } from '../provider/reportClient.js';
import { clipboard } from './clipboard.js';
import { documentSaver } from './documentSaver.js';
import { fileSystem } from './fileSystem.js';
import { fontLoader } from './fontLoader.js';
import { imageResizer } from './imageResizer.js';
import { keystore } from './keystore.js';
import { keyValueStore } from './keyValueStore.js';
import { network } from './network.js';
import { photoPicker } from './photoPicker.js';
import { shareSheet } from './shareSheet.js';
import { systemLinks } from './systemLinks.js';

/** Returns the `services` prop of App, backed by the native modules. */
export function createDeviceServices() {
  return {
    reportClient: createReportClient({}),
    keyValueStore,
    keystore,
    fileSystem,
    photoPicker,
    imageResizer,
    network,
    clipboard,
    shareSheet,
    systemLinks,
    documentSaver,
    fontLoader,
  };
}
