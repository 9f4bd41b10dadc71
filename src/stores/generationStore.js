import isEqual from 'fast-deep-equal';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { MAX_REPORT_COUNT } from '../constants/limits.js';
import { ReportError } from '../services/provider/reportError.js';
import { findProperty } from '../utils/properties.js';
import {
  findInheritedRoomId,
  getCanonicalPropertyName,
  getGenerationInput,
} from './generationInput.js';

const INITIAL_PROGRESS = {
  isRetry: false,
  partialReport: {},
  activeField: null,
};

/** Tells whether job holds a paid reply for exactly this form state. */
export function hasUnsavedReport(job, form) {
  return (
    job.unsavedReport !== null && isEqual(job.input, getGenerationInput(form))
  );
}

export function createGenerationStore({ network, reportClient, stores }) {
  let abortController = null;

  // The agent pays for a reply, so none is requested that could not be stored.
  async function assertReportCanBeStored() {
    if (stores.reports.getState().status !== 'ready') {
      await stores.reports.getState().loadSummaries();
    }
    const { errorKind, summaries } = stores.reports.getState();
    if (errorKind) {
      throw new ReportError(errorKind);
    }
    if (summaries.length >= MAX_REPORT_COUNT) {
      throw new ReportError('reportLimit');
    }
  }

  async function findPropertyPalette(propertyName) {
    const { properties, findReadableReport } = stores.reports.getState();
    const reports = findProperty(properties, propertyName)?.reports ?? [];
    const oldestFirstIds = reports.map(({ id }) => id).reverse();
    const oldestReport = await findReadableReport(oldestFirstIds);
    return oldestReport?.palette;
  }

  async function requestReport(input, { signal, onProgress }) {
    await assertReportCanBeStored();
    if (await network.isOffline()) {
      throw new ReportError('offline');
    }
    const { roomType, listingType, priceBracket, notes } = input;
    const choices = { roomType, listingType, priceBracket, notes };
    const { apiKey, modelId } = stores.settings.getState();
    const reply = await reportClient.generateReport({
      ...choices,
      apiKey,
      modelId,
      photoBase64: input.photo.base64,
      propertyPalette: await findPropertyPalette(input.propertyName),
      signal,
      onProgress,
    });
    const { properties } = stores.reports.getState();
    return {
      ...reply,
      ...choices,
      id: createUuid(),
      roomId: findInheritedRoomId(input) ?? createUuid(),
      createdAt: new Date().toISOString(),
      propertyName: getCanonicalPropertyName(input, properties),
    };
  }

  return createStore((set, get) => {
    async function saveReport(report, photoPath) {
      set({ unsavedReport: report });
      const savedReport = await stores.reports
        .getState()
        .saveReport(report, photoPath)
        .catch(() => {
          throw new ReportError('saveFailed');
        });
      set({ state: 'done', savedReport, unsavedReport: null });
      stores.form.getState().clearRoom();
    }

    return {
      state: 'idle', // 'idle' | 'sending' | 'done' | 'failed' | 'cancelled'
      errorKind: null,
      input: null,
      progress: INITIAL_PROGRESS,
      // A validated reply, from its arrival until it is stored.
      unsavedReport: null,
      savedReport: null,

      async generateReport() {
        const form = stores.form.getState();
        if (get().state === 'sending' || form.photo === null) {
          return;
        }
        const input = getGenerationInput(form);
        const unsavedReport = hasUnsavedReport(get(), form)
          ? get().unsavedReport
          : null;
        abortController = new AbortController();
        const { signal } = abortController;
        set({
          state: 'sending',
          errorKind: null,
          input,
          progress: INITIAL_PROGRESS,
          unsavedReport,
        });

        try {
          const onProgress = progress => !signal.aborted && set({ progress });
          const report =
            unsavedReport ??
            (await requestReport(input, { signal, onProgress }));
          if (!signal.aborted) {
            await saveReport(report, input.photo.path);
          }
        } catch (error) {
          if (!signal.aborted) {
            const errorKind = error.errorKind ?? 'unexpected';
            set({ state: 'failed', errorKind });
          }
        }
      },

      /** Has no effect once the reply has arrived and is being stored. */
      cancelGeneration() {
        if (get().state === 'sending' && get().unsavedReport === null) {
          abortController.abort();
          set({ state: 'cancelled' });
        }
      },
    };
  });
}
