import { useCallback } from 'react';

import { ROOM_TYPE_LABELS } from '../constants/options.js';
import { formatDate } from '../utils/format.js';
import { useConfirmedAction } from './useConfirmedAction.js';
import { useReportsStore } from './useStores.js';

function describeReport({ isDamaged, roomType, propertyName, createdAt }) {
  if (isDamaged) {
    return 'The damaged report';
  }
  const property = propertyName ? ` for ${propertyName}` : '';
  return `The ${ROOM_TYPE_LABELS[roomType]} report${property} from ${formatDate(createdAt)}`;
}

/** Returns confirmAndDelete(summary), which resolves to whether the report was deleted. */
export function useDeleteReport() {
  const runConfirmedAction = useConfirmedAction();
  const deleteReport = useReportsStore(state => state.deleteReport);

  return useCallback(
    summary =>
      runConfirmedAction({
        confirmation: {
          title: 'Delete this report?',
          message: `${describeReport(summary)} and its photo will be deleted. This can’t be undone.`,
          confirmLabel: 'Delete',
        },
        action: () => deleteReport(summary.id),
        successMessage: 'Report deleted',
        failureMessage: 'The report couldn’t be deleted. Try again.',
      }),
    [runConfirmedAction, deleteReport],
  );
}
