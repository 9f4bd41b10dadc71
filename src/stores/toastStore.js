import { createStore } from 'zustand/vanilla';

export function createToastStore() {
  let lastToastId = 0;

  return createStore(set => ({
    toast: null,
    showToast(message, { isError = false } = {}) {
      lastToastId += 1;
      set({ toast: { id: lastToastId, message, isError } });
    },
    hideToast: () => set({ toast: null }),
  }));
}
