import { createStore } from 'zustand';

import { seedBundledCatalog } from '../services/catalog/mergeCatalog';

/** A longer stay in the background counts as a new opening of the app. */
const REOPEN_THRESHOLD_MS = 30 * 60_000;

/** Loads the other stores in order, and tells them when the app is opened. */
export function createLifecycleStore({ database, stores }) {
  const { settings, library, collections, downloads, playback, catalogUpdate } = stores;
  let backgroundedAt = null;

  async function loadStores() {
    if (!settings.getState().isLoaded) {
      await settings.getState().load();
      settings.getState().advanceShloka();
    }
    await seedBundledCatalog(database);
    await library.getState().load();
    await collections.getState().load();
    await downloads.getState().load();
    await playback.getState().load();
  }

  return createStore((set, get) => ({
    /** 'idle', 'loading', 'ready' or 'failed'. */
    status: 'idle',

    /** Does nothing while loading or when ready, so it also serves as Retry. */
    async start() {
      if (get().status === 'loading' || get().status === 'ready') return;
      set({ status: 'loading' });
      try {
        await loadStores();
      } catch (error) {
        console.error(error);
        set({ status: 'failed' });
        return;
      }
      set({ status: 'ready' });
      await catalogUpdate.getState().checkIfDue();
    },

    /** `appState` is a value of React Native's AppState. */
    handleAppStateChange(appState) {
      if (appState === 'background') backgroundedAt ??= Date.now();
      if (appState !== 'active' || backgroundedAt === null) return;
      const isReopened = Date.now() - backgroundedAt > REOPEN_THRESHOLD_MS;
      backgroundedAt = null;
      if (isReopened && get().status === 'ready') {
        settings.getState().advanceShloka();
        catalogUpdate.getState().checkIfDue();
      }
    },
  }));
}
