import { DEFAULT_MODEL_ID, MODELS } from '../../constants/models.js';
import { ensureFormatVersion } from './formatVersion.js';
import { SETTINGS_KEY } from './storageKeys.js';
import { parseJsonObject } from '../../utils/json.js';

function getText(value) {
  return typeof value === 'string' ? value : '';
}

export function createSettingsRepository(keyValueStore) {
  return {
    async readSettings() {
      await ensureFormatVersion(keyValueStore);
      const stored = parseJsonObject(await keyValueStore.getItem(SETTINGS_KEY));
      const isOfferedModel = MODELS.some(({ id }) => id === stored.modelId);
      return {
        agentName: getText(stored.agentName),
        agency: getText(stored.agency),
        modelId: isOfferedModel ? stored.modelId : DEFAULT_MODEL_ID,
      };
    },

    async writeSettings({ agentName, agency, modelId }) {
      await ensureFormatVersion(keyValueStore);
      const updatedAt = new Date().toISOString();
      await keyValueStore.setItem(
        SETTINGS_KEY,
        JSON.stringify({ agentName, agency, modelId, updatedAt }),
      );
    },
  };
}
