import { createStore } from 'zustand/vanilla';

export function createFormStore({ photoPreparer, photoStore }) {
  return createStore((set, get) => {
    function replacePhoto(photo) {
      const previousPhoto = get().photo;
      set({ photo, photoErrorKind: null });
      if (previousPhoto) {
        photoPreparer.deleteDraft(previousPhoto);
      }
    }

    function clearRoom() {
      replacePhoto(null);
      set({ roomType: null, notes: '' });
    }

    return {
      // A draft of photoPreparer. After "Run again" it also has sourceReport.
      photo: null,
      isPreparingPhoto: false,
      photoErrorKind: null,
      roomType: null,
      listingType: null,
      priceBracket: null,
      propertyName: '',
      notes: '',

      updateFields: fields => set(fields),
      removePhoto: () => replacePhoto(null),
      deleteLeftoverFiles: photoPreparer.deleteLeftoverFiles,
      clearRoom,

      async pickPhoto() {
        // A second launch of the native picker crashes the app.
        if (get().isPreparingPhoto) {
          return;
        }
        set({ isPreparingPhoto: true, photoErrorKind: null });
        try {
          const draft = await photoPreparer.pickDraft();
          if (draft) {
            replacePhoto(draft);
          }
        } catch (error) {
          set({ photoErrorKind: error.errorKind ?? 'preparationFailed' });
        } finally {
          set({ isPreparingPhoto: false });
        }
      },

      async fillForRerun(report) {
        const { roomType, listingType, priceBracket, roomId } = report;
        const { propertyName = '', notes = '' } = report;
        set({ roomType, listingType, priceBracket, propertyName, notes });
        try {
          const draft = await photoPreparer.createDraft(
            photoStore.getPhotoPath(report.photoFileName),
          );
          replacePhoto({ ...draft, sourceReport: { roomId, propertyName } });
        } catch {
          replacePhoto(null);
          set({ photoErrorKind: 'copyFailed' });
        }
      },

      fillForNewRoom({ propertyName, listingType, priceBracket }) {
        if (get().photo?.sourceReport) {
          clearRoom();
        }
        set({ propertyName, listingType, priceBracket });
      },
    };
  });
}
