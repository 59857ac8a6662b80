import { createStore } from 'zustand';

import { createLibraryService } from '../services/library';

/** Holds every prayer's summary; `loadPrayer` reads one prayer with its texts. */
export function createLibraryStore({ database, noticeStore }) {
  const service = createLibraryService(database);
  const { attemptSave } = noticeStore.getState();
  return createStore((set) => ({
    isLoaded: false,
    prayers: [],
    prayersById: new Map(),
    deities: [],
    deitiesById: new Map(),
    recentPrayerIds: [],

    async load() {
      const [catalog, recentPrayerIds] = await Promise.all([service.loadCatalog(), service.loadRecentPrayerIds()]);
      set({ ...catalog, recentPrayerIds, isLoaded: true });
    },

    loadPrayer: service.loadPrayer,

    recordOpening: (prayerId) =>
      attemptSave(async () => {
        await service.recordOpening(prayerId);
        set({ recentPrayerIds: await service.loadRecentPrayerIds() });
      }),

    clearHistory: () =>
      attemptSave(async () => {
        await service.clearHistory();
        set({ recentPrayerIds: [] });
      }),
  }));
}
