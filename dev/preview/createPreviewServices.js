import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createReportClient } from '../../src/services/provider/reportClient.js';
import { FONT_URLS } from './assetUrls.js';
import { fetchBlob, readBlobBase64 } from './blobs.js';
import { createBrowserFileSystem } from './browserFileSystem.js';
import { createBrowserGallery } from './browserGallery.js';
import { showSystemSheet } from './systemSheet.js';

const KEYSTORE_ITEM = 'apiKey';

const showText = (title, text) => showSystemSheet(title, () => <p>{text}</p>);

async function downloadPdf({ fileName, base64 }) {
  const blob = await fetchBlob(`data:application/pdf;base64,${base64}`);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  return 'saved';
}

/** The browser's stand-ins for createDeviceServices. */
export async function createPreviewServices(switches) {
  const fileSystem = await createBrowserFileSystem();

  return {
    reportClient: createReportClient({
      baseUrl: window.location.origin,
      // A browser refuses to set this header.
      headers: { 'accept-encoding': null },
    }),
    keyValueStore: createAsyncStorage('stagebrief'),
    keystore: {
      readApiKey: async () => localStorage.getItem(KEYSTORE_ITEM),
      writeApiKey: async apiKey => localStorage.setItem(KEYSTORE_ITEM, apiKey),
      deleteApiKey: async () => localStorage.removeItem(KEYSTORE_ITEM),
    },
    fileSystem,
    ...createBrowserGallery({ fileSystem, switches }),
    network: { isOffline: async () => switches.isOffline || !navigator.onLine },
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    shareSheet: { shareText: text => showText('Share sheet', text) },
    systemLinks: {
      openAppSettings: () =>
        showText('System settings', 'A phone opens StageBrief’s page here.'),
      openUrl: url => showText('Browser', `A phone opens ${url} here.`),
    },
    documentSaver: { savePdf: downloadPdf },
    fontLoader: {
      readFontBase64: async fontName =>
        readBlobBase64(await fetchBlob(FONT_URLS[`${fontName}.ttf`])),
    },
  };
}
