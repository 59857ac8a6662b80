import { createStore } from 'zustand';

import { createCatalogUpdater } from '../services/catalog/catalogUpdater';

export function createCatalogUpdateStore({ network, libraryStore, ...updaterDependencies }) {
  const updater = createCatalogUpdater(updaterDependencies);

  /** Never rejects: a failed check is an ordinary result that leaves the current catalog in use. */
  async function checkCatalog({ isManual }) {
    try {
      if (!isManual && !(await updater.isCheckDue())) return { status: 'idle' };
      if (!(await network.isOnline())) return { status: 'offline' };
      const { isMerged, addedCount } = await updater.updateCatalog();
      if (!isMerged) return { status: 'upToDate' };
      await libraryStore.getState().load();
      return { status: addedCount > 0 ? 'added' : 'updated', addedCount };
    } catch {
      return { status: 'failed' };
    }
  }

  return createStore((set) => ({
    /** Of the manual check only: 'idle', 'checking', 'added', 'updated', 'upToDate', 'offline' or 'failed'. */
    status: 'idle',
    addedCount: 0,

    checkIfDue: () => checkCatalog({ isManual: false }),

    async checkNow() {
      set({ status: 'checking' });
      set(await checkCatalog({ isManual: true }));
    },

    clearResult: () => set(({ status }) => (status === 'checking' ? {} : { status: 'idle' })),
  }));
}
