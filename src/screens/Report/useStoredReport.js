import { startTransition, useCallback, useEffect, useState } from 'react';

import { useReportsStore } from '../../hooks/useStores.js';

/** Returns { report, errorKind, reloadReport }. Both values are unset while loading. */
export function useStoredReport(reportId) {
  const getReport = useReportsStore(state => state.getReport);
  const [result, setResult] = useState({});

  const reloadReport = useCallback(async () => {
    try {
      const report = await getReport(reportId);
      // A transition splits the render of the nine sections into short tasks.
      startTransition(() =>
        setResult(report ? { report } : { errorKind: 'damagedReport' }),
      );
    } catch (error) {
      setResult({ errorKind: error.errorKind ?? 'storageUnavailable' });
    }
  }, [getReport, reportId]);

  useEffect(() => {
    reloadReport();
  }, [reloadReport]);

  return { ...result, reloadReport };
}
