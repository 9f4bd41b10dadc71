import { createStore } from 'zustand/vanilla';

const IDLE_STATE = {
  state: 'idle', // 'idle' | 'building' | 'confirming' | 'saving' | 'failed'
  request: null,
  completedRoomCount: 0,
  // { base64, fileName, unsupportedCharacters, skippedRoomCount }
  pdfFile: null,
};

export function createPdfStore({
  documentSaver,
  fontLoader,
  photoStore,
  stores,
}) {
  /** Skips damaged reports, and gives a room without its photo a null photoBase64. */
  async function readRooms(reportIds) {
    const rooms = [];
    for (const id of reportIds) {
      const report = await stores.reports.getState().findReadableReport([id]);
      if (report) {
        const photoBase64 = await photoStore
          .readPhotoBase64(report.photoFileName)
          .catch(() => null);
        rooms.push({ report, photoBase64 });
      }
    }
    return rooms;
  }

  async function readFonts(fontNames) {
    const fonts = {};
    for (const fontName of fontNames) {
      fonts[fontName] = await fontLoader.readFontBase64(fontName);
    }
    return fonts;
  }

  async function buildPdfFile({ reportIds, ...planOptions }, onProgress) {
    // jsPDF is large, so it is evaluated on first use and not at launch.
    const { buildStagingPlan, PLAN_FONT_NAMES } =
      await import('../services/pdf/stagingPlan.js');
    const rooms = await readRooms(reportIds);
    if (rooms.length === 0) {
      throw new Error('None of reportIds has a readable record.');
    }
    const { agentName, agency } = stores.settings.getState();
    const pdfFile = await buildStagingPlan({
      plan: { ...planOptions, agentName, agency, rooms },
      fonts: await readFonts(PLAN_FONT_NAMES),
      onProgress,
    });
    return { ...pdfFile, skippedRoomCount: reportIds.length - rooms.length };
  }

  return createStore((set, get) => ({
    ...IDLE_STATE,

    /** options is { reportIds, propertyName, createdAt, hasSummaryPage }. */
    async exportPdf(options) {
      if (get().state === 'building' || get().state === 'saving') {
        return;
      }
      const request = { ...options };
      const isCurrent = () => get().request === request;
      set({ ...IDLE_STATE, state: 'building', request });

      const pdfFile = await buildPdfFile(
        request,
        ({ completedRoomCount }) => isCurrent() && set({ completedRoomCount }),
      ).catch(() => null);
      if (!isCurrent()) {
        return;
      }
      if (pdfFile === null) {
        set({ state: 'failed' });
        return;
      }
      set({ state: 'confirming', pdfFile });
      const isComplete =
        pdfFile.unsupportedCharacters.length === 0 &&
        pdfFile.skippedRoomCount === 0;
      if (isComplete) {
        await get().savePdfFile();
      }
    },

    async savePdfFile() {
      if (get().state !== 'confirming') {
        return;
      }
      set({ state: 'saving' });
      try {
        const { fileName, base64 } = get().pdfFile;
        const outcome = await documentSaver.savePdf({ fileName, base64 });
        set(IDLE_STATE);
        if (outcome === 'saved') {
          stores.toast.getState().showToast('PDF saved');
        }
      } catch {
        set({ state: 'failed' });
      }
    },

    /** Has no effect while the system's save dialog is open. */
    dismissPdf() {
      if (get().state !== 'saving') {
        set(IDLE_STATE);
      }
    },
  }));
}
