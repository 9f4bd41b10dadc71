import { useCallback } from 'react';

import { useConfirmationStore, useToastStore } from './useStores.js';

/**
 * Returns runConfirmedAction, which asks for confirmation, runs action, shows
 * the outcome as a toast, and resolves to whether action ran and succeeded.
 */
export function useConfirmedAction() {
  const requestConfirmation = useConfirmationStore(
    state => state.requestConfirmation,
  );
  const showToast = useToastStore(state => state.showToast);

  return useCallback(
    async ({ confirmation, action, successMessage, failureMessage }) => {
      if (!(await requestConfirmation(confirmation))) {
        return false;
      }
      try {
        await action();
        showToast(successMessage);
        return true;
      } catch {
        showToast(failureMessage, { isError: true });
        return false;
      }
    },
    [requestConfirmation, showToast],
  );
}
