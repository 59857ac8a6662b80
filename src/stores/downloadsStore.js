import { createStore } from 'zustand';

import { createDownloadManager, isCurrentRecording } from '../services/downloads/downloadManager';

export const selectUsedBytes = ({ downloadsByPrayerId }) =>
  Object.values(downloadsByPrayerId).reduce((sum, { bytes }) => sum + bytes, 0);

export function createDownloadsStore({ libraryStore, noticeStore, ...managerDependencies }) {
  const { audioFiles, network } = managerDependencies;
  const { attemptSave, showNotice } = noticeStore.getState();
  const getPrayersById = () => libraryStore.getState().prayersById;

  return createStore((set, get) => {
    const manager = createDownloadManager({
      ...managerDependencies,
      listeners: {
        onChange: (downloadsByPrayerId) => set({ downloadsByPrayerId }),
        onProgress: (prayerId, fraction) =>
          set({ progressByPrayerId: { ...get().progressByPrayerId, [prayerId]: fraction } }),
        onLowStorage: () => showNotice('downloads.lowStorage'),
      },
    });

    libraryStore.subscribe(({ prayersById }, previous) => {
      if (get().isLoaded && prayersById !== previous.prayersById) attemptSave(() => manager.applyCatalog(prayersById));
    });

    return {
      isLoaded: false,
      /** Values are `{ prayerId, audioPath, fileName, state, bytes }`. */
      downloadsByPrayerId: {},
      /** From 0 to 1. It is apart from the records so that a tick re-renders only what shows progress. */
      progressByPrayerId: {},

      async load() {
        await manager.restore(getPrayersById());
        set({ isLoaded: true });
      },

      downloadPrayers: (prayerIds) =>
        attemptSave(async () => {
          const queuedCount = await manager.start(prayerIds.map((id) => getPrayersById().get(id)).filter(Boolean));
          if (queuedCount > 0 && !(await network.isOnline())) showNotice('downloads.waitingForNetwork');
        }),

      removeDownloads: (prayerIds) => attemptSave(() => manager.remove(prayerIds)),

      /** Returns the URI of the prayer's complete and current file, or null. */
      getFileUri(prayer) {
        const download = get().downloadsByPrayerId[prayer.id];
        const isUsable = download?.state === 'done' && isCurrentRecording(download, prayer);
        return isUsable ? audioFiles.getFileUri(download.fileName) : null;
      },
    };
  });
}
