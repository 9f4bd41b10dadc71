import { ignoreError } from '../../utils/promises.js';
import { splitIntoBatches } from './keyBatches.js';
import { isValidListEntry, parseListEntry } from './reportRecord.js';
import { getRecordKey, listRecordIds, REPORT_LIST_KEY } from './storageKeys.js';
import { parseJsonObject } from '../../utils/json.js';

// In memory the list is a Map from report id to list entry. A corrupt record
// maps to null, so that it keeps its photo and can be shown and deleted.

/** Never rejects: the records are authoritative, and the next launch repairs the list. */
export async function writeReportList(keyValueStore, reportList) {
  const validEntries = [...reportList].filter(([, entry]) => entry !== null);
  await keyValueStore
    .setItem(REPORT_LIST_KEY, JSON.stringify(Object.fromEntries(validEntries)))
    .catch(ignoreError);
}

/** Reads the list and reconciles it with the record keys. Rejects if any read fails. */
export async function readReportList(keyValueStore) {
  const storedList = parseJsonObject(
    await keyValueStore.getItem(REPORT_LIST_KEY),
  );
  const recordIds = await listRecordIds(keyValueStore);

  const reportList = new Map();
  const unlistedIds = [];
  for (const id of recordIds) {
    if (isValidListEntry(storedList[id])) {
      reportList.set(id, storedList[id]);
    } else {
      unlistedIds.push(id);
    }
  }

  for (const batchIds of splitIntoBatches(unlistedIds)) {
    const recordTexts = await keyValueStore.getMany(batchIds.map(getRecordKey));
    for (const id of batchIds) {
      reportList.set(id, parseListEntry(recordTexts[getRecordKey(id)]));
    }
  }

  const isStale =
    unlistedIds.some(id => reportList.get(id) !== null) ||
    Object.keys(storedList).some(id => !reportList.has(id));
  if (isStale) {
    await writeReportList(keyValueStore, reportList);
  }
  return reportList;
}
