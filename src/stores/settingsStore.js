import { createStore } from 'zustand/vanilla';

import { DEFAULT_MODEL_ID } from '../constants/models.js';
import { ReportError } from '../services/provider/reportError.js';
import { createTaskQueue } from '../utils/promises.js';

export function createSettingsStore({
  settingsRepository,
  apiKeyRepository,
  network,
  reportClient,
}) {
  const enqueue = createTaskQueue();

  return createStore((set, get) => {
    async function loadApiKey() {
      try {
        const apiKey = await apiKeyRepository.readApiKey();
        set({ apiKey, isApiKeyUnreadable: false });
      } catch {
        set({ apiKey: null, isApiKeyUnreadable: true });
      }
    }

    return {
      status: 'loading', // 'loading' | 'ready' | 'failed'
      errorKind: null,
      apiKey: null,
      isApiKeyUnreadable: false,
      agentName: '',
      agency: '',
      modelId: DEFAULT_MODEL_ID,

      async loadSettings() {
        try {
          // The format version is checked here, before the keystore is touched.
          const settings = await settingsRepository.readSettings();
          await loadApiKey();
          set({ ...settings, status: 'ready', errorKind: null });
        } catch (error) {
          const errorKind = error.errorKind ?? 'storageUnavailable';
          set({ status: 'failed', errorKind });
        }
      },

      async retryUnreadableApiKey() {
        if (get().isApiKeyUnreadable) {
          await loadApiKey();
        }
      },

      /** changes holds any of agentName, agency and modelId. */
      updateSettings: changes =>
        enqueue(async () => {
          await settingsRepository.writeSettings({ ...get(), ...changes });
          set(changes);
        }),

      async saveApiKey(apiKey) {
        try {
          await apiKeyRepository.writeApiKey(apiKey);
          set({ apiKey, isApiKeyUnreadable: false });
        } catch (error) {
          // iOS deletes the old key before it inserts the new one.
          await loadApiKey();
          throw error;
        }
      },

      async removeApiKey() {
        await apiKeyRepository.deleteApiKey();
        set({ apiKey: null, isApiKeyUnreadable: false });
      },

      /** Rejects with a ReportError when apiKey cannot be used. */
      async testApiKey(apiKey, signal) {
        if (await network.isOffline()) {
          throw new ReportError('offline');
        }
        await reportClient.testKey({ apiKey, modelId: get().modelId, signal });
      },
    };
  });
}
