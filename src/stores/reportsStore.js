import { createStore } from 'zustand/vanilla';

import { createListEntry } from '../services/storage/reportRecord.js';
import { groupByProperty } from '../utils/properties.js';
import { sortNewestFirst } from '../utils/summaries.js';

export function createReportsStore(reportRepository) {
  return createStore((set, get) => {
    function setSummaries(summaries) {
      const properties = groupByProperty(summaries);
      set({ status: 'ready', errorKind: null, summaries, properties });
    }

    const getSummariesExcept = id =>
      get().summaries.filter(summary => summary.id !== id);

    async function loadSummaries() {
      try {
        setSummaries(await reportRepository.listReportSummaries());
      } catch (error) {
        const errorKind = error.errorKind ?? 'storageUnavailable';
        set({ status: 'failed', errorKind });
      }
    }

    // A failed delete may have removed some records, so the list is read again.
    async function reloadAndRethrow(error) {
      await loadSummaries();
      throw error;
    }

    return {
      status: 'loading', // 'loading' | 'ready' | 'failed'
      errorKind: null,
      summaries: [],
      properties: [],

      loadSummaries,
      getReport: reportRepository.getReport,

      /** Resolves to the first report of reportIds whose record opens, or to null. */
      async findReadableReport(reportIds) {
        for (const id of reportIds) {
          const report = await reportRepository.getReport(id).catch(() => null);
          if (report) {
            return report;
          }
        }
        return null;
      },

      /** Resolves to the report as getReport returns it. */
      async saveReport(report, photoPath) {
        const savedReport = await reportRepository.saveReport(
          report,
          photoPath,
        );
        const { id, photoUri } = savedReport;
        const summary = { ...createListEntry(savedReport), id, photoUri };
        setSummaries(sortNewestFirst([summary, ...getSummariesExcept(id)]));
        return savedReport;
      },

      async deleteReport(id) {
        await reportRepository.deleteReport(id).catch(reloadAndRethrow);
        if (get().status === 'ready') {
          setSummaries(getSummariesExcept(id));
        }
      },

      async deleteAllReports() {
        await reportRepository.deleteAllReports().catch(reloadAndRethrow);
        setSummaries([]);
      },
    };
  });
}
