import { createStore } from 'zustand';

/** The one short message that the focused screen shows at its bottom edge. */
export function createNoticeStore() {
  let nextNoticeId = 1;
  return createStore((set, get) => ({
    notice: null,

    /** `messageKey` and `action.labelKey` are translation keys; `action.onPress` runs when the label is tapped. */
    showNotice: (messageKey, { values, action } = {}) =>
      set({ notice: { id: nextNoticeId++, messageKey, values, action } }),

    dismissNotice: () => set({ notice: null }),

    /** Runs the async `write` and resolves to whether it succeeded; a failure becomes a notice. */
    async attemptSave(write) {
      try {
        await write();
        return true;
      } catch (error) {
        console.error(error);
        get().showNotice('common.saveFailed');
        return false;
      }
    },
  }));
}
