// These keys are part of the stored format. See docs/architecture.md.
export const FORMAT_VERSION_KEY = 'formatVersion';
export const INSTALLATION_MARKER_KEY = 'installationMarker';
export const SETTINGS_KEY = 'settings';
export const REPORT_LIST_KEY = 'reportList';

const RECORD_KEY_PREFIX = 'report:';

export function getRecordKey(reportId) {
  return `${RECORD_KEY_PREFIX}${reportId}`;
}

export async function listRecordIds(keyValueStore) {
  const keys = await keyValueStore.getAllKeys();
  return keys
    .filter(key => key.startsWith(RECORD_KEY_PREFIX))
    .map(key => key.slice(RECORD_KEY_PREFIX.length));
}
