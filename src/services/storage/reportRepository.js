import { createTaskQueue, ignoreError } from '../../utils/promises.js';
import { sortNewestFirst } from '../../utils/summaries.js';
import { ensureFormatVersion } from './formatVersion.js';
import { splitIntoBatches } from './keyBatches.js';
import { readReportList, writeReportList } from './reportList.js';
import { createListEntry, parseRecord } from './reportRecord.js';
import { StorageError } from './storageError.js';
import { getRecordKey, listRecordIds } from './storageKeys.js';

const DAMAGED_ENTRY = {
  isDamaged: true,
  createdAt: '',
  propertyName: '',
};

function getPhotoFileName(reportId) {
  return `${reportId}.jpg`;
}

/**
 * A save writes photo, record, list. A delete removes record, list entry,
 * photo. The record is the commit point of both, and the first read after
 * launch repairs whatever an interruption left around it.
 */
export function createReportRepository({ keyValueStore, photoStore }) {
  const enqueue = createTaskQueue();
  let cachedList = null;

  async function deletePhoto(fileName) {
    try {
      await photoStore.deletePhoto(fileName);
    } catch {
      // The photo has no record, so the next launch deletes it.
    }
  }

  async function deleteOrphanedPhotos(reportList) {
    const usedFileNames = new Set([...reportList.keys()].map(getPhotoFileName));
    for (const fileName of await photoStore.listPhotoFileNames()) {
      if (!usedFileNames.has(fileName)) {
        await deletePhoto(fileName);
      }
    }
  }

  async function loadList() {
    if (cachedList === null) {
      await ensureFormatVersion(keyValueStore);
      cachedList = await readReportList(keyValueStore);
      await deleteOrphanedPhotos(cachedList).catch(ignoreError);
    }
    return cachedList;
  }

  // A failed write may have been applied, so the next call reconciles again.
  async function writeRecords(write) {
    try {
      await write();
    } catch (error) {
      cachedList = null;
      throw error;
    }
  }

  function addPhotoUri(id, fields) {
    const photoUri = photoStore.getPhotoUri(getPhotoFileName(id));
    return { ...fields, id, photoUri };
  }

  async function listReportSummaries() {
    const reportList = await loadList();
    return sortNewestFirst(
      [...reportList].map(([id, entry]) =>
        addPhotoUri(id, entry ?? DAMAGED_ENTRY),
      ),
    );
  }

  /** Resolves to null when no report has this id. */
  async function getReport(id) {
    await ensureFormatVersion(keyValueStore);
    const storedText = await keyValueStore.getItem(getRecordKey(id));
    if (storedText === null) {
      return null;
    }
    const record = parseRecord(storedText);
    if (record === null) {
      throw new StorageError('damagedReport', `Record ${id} is corrupt.`);
    }
    return addPhotoUri(id, record);
  }

  /** Resolves to the report with its photoUri. Saving an id again changes nothing. */
  async function saveReport(report, photoPath) {
    const reportList = await loadList();
    const photoFileName = getPhotoFileName(report.id);
    const record = { ...report, photoUri: undefined, photoFileName };
    if (!reportList.get(report.id)) {
      await writeRecords(async () => {
        await photoStore.savePhoto(photoPath, photoFileName);
        await keyValueStore.setItem(
          getRecordKey(report.id),
          JSON.stringify(record),
        );
      });
      reportList.set(report.id, createListEntry(record));
      await writeReportList(keyValueStore, reportList);
    }
    return addPhotoUri(report.id, record);
  }

  async function deleteReport(id) {
    const reportList = await loadList();
    await writeRecords(() => keyValueStore.removeItem(getRecordKey(id)));
    reportList.delete(id);
    await writeReportList(keyValueStore, reportList);
    await deletePhoto(getPhotoFileName(id));
  }

  // Does not read the list, so it also works when the list is unreadable.
  async function deleteAllReports() {
    await ensureFormatVersion(keyValueStore);
    const recordKeys = (await listRecordIds(keyValueStore)).map(getRecordKey);
    for (const batchKeys of splitIntoBatches(recordKeys)) {
      await writeRecords(() => keyValueStore.removeMany(batchKeys));
    }
    cachedList = new Map();
    await writeReportList(keyValueStore, cachedList);
    await deleteOrphanedPhotos(cachedList).catch(ignoreError);
  }

  return {
    listReportSummaries: () => enqueue(listReportSummaries),
    getReport: id => enqueue(() => getReport(id)),
    saveReport: (report, photoPath) =>
      enqueue(() => saveReport(report, photoPath)),
    deleteReport: id => enqueue(() => deleteReport(id)),
    deleteAllReports: () => enqueue(deleteAllReports),
  };
}
