import { createStore } from 'zustand';

import { createSettingsRecord, DEFAULT_SETTINGS, stepFontScale } from '../services/settings';
import { getNextShlokaId } from '../services/shlokas';

export function createSettingsStore({ storage, noticeStore }) {
  const record = createSettingsRecord(storage);
  return createStore((set, get) => ({
    ...DEFAULT_SETTINGS,
    isLoaded: false,

    async load() {
      set({ ...(await record.load()), isLoaded: true });
    },

    updateSettings(changes) {
      set(changes);
      return noticeStore.getState().attemptSave(() => record.save(get()));
    },

    changeFontScale: (stepCount) => get().updateSettings({ fontScale: stepFontScale(get().fontScale, stepCount) }),

    advanceShloka: () => get().updateSettings({ lastShlokaId: getNextShlokaId(get().lastShlokaId) }),
  }));
}
