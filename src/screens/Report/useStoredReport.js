import { useCallback, useEffect, useState } from 'react';

import { useGenerationStore, useReportsStore } from '../../hooks/useStores.js';

/** Returns { report, errorKind, reloadReport }. Both values are unset while loading. */
export function useStoredReport(reportId) {
  const getReport = useReportsStore(state => state.getReport);
  // A new report is already in memory, so no spinner interrupts the agent's reading.
  const newReport = useGenerationStore(job =>
    job.savedReport?.id === reportId ? job.savedReport : null,
  );
  const [result, setResult] = useState({ report: newReport });

  const reloadReport = useCallback(async () => {
    try {
      const report = await getReport(reportId);
      setResult(report ? { report } : { errorKind: 'damagedReport' });
    } catch (error) {
      setResult({ errorKind: error.errorKind ?? 'storageUnavailable' });
    }
  }, [getReport, reportId]);

  useEffect(() => {
    if (newReport === null) {
      reloadReport();
    }
  }, [newReport, reloadReport]);

  return { ...result, reloadReport };
}
