import { createStore } from 'zustand/vanilla';

export function createConfirmationStore() {
  return createStore((set, get) => ({
    confirmation: null,

    /** Shows { title, message, confirmLabel } and resolves to the agent's answer. */
    requestConfirmation(content) {
      get().answerConfirmation(false);
      return new Promise(resolve =>
        set({ confirmation: { ...content, resolve } }),
      );
    },

    answerConfirmation(isConfirmed) {
      get().confirmation?.resolve(isConfirmed);
      set({ confirmation: null });
    },
  }));
}
