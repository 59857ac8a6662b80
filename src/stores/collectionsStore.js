import { createStore } from 'zustand';

import { createCollectionService, findNameError, insertPrayerId, normalizeName } from '../services/collections';

export function createCollectionsStore({ database, createUuid, noticeStore }) {
  const service = createCollectionService(database);
  const { attemptSave } = noticeStore.getState();

  return createStore((set, get) => {
    const findCollection = (collectionId) => get().collections.find(({ id }) => id === collectionId);

    /** Shows the new items at once, as a drag needs, and shows the stored ones again if the write fails. */
    async function updateItems(collectionId, getPrayerIds) {
      const previous = findCollection(collectionId);
      if (!previous) return false;
      const collection = { ...previous, prayerIds: getPrayerIds(previous.prayerIds) };
      set({ collections: get().collections.map((other) => (other === previous ? collection : other)) });
      const isSaved = await attemptSave(() => service.save(collection));
      if (!isSaved) await attemptSave(get().load);
      return isSaved;
    }

    /** Resolves to `{ collection }`, or to `{ error }` with a result of `findNameError` or 'saveFailed'. */
    async function saveWithName(draft, name) {
      const error = findNameError(name, get().collections, draft.id);
      if (error) return { error };
      const collection = { ...draft, name: normalizeName(name) };
      const isSaved = await attemptSave(() => service.save(collection).then(get().load));
      return isSaved ? { collection } : { error: 'saveFailed' };
    }

    return {
      isLoaded: false,
      /** `[{ id, name, prayerIds }]`. An id stays when its prayer leaves the catalog. */
      collections: [],

      load: async () => set({ collections: await service.list(), isLoaded: true }),

      createCollection: (name, prayerIds = []) =>
        saveWithName({ id: createUuid(), prayerIds: [...new Set(prayerIds)] }, name),

      renameCollection: (collectionId, name) => saveWithName(findCollection(collectionId), name),

      deleteCollection: (collectionId) => attemptSave(() => service.delete(collectionId).then(get().load)),

      addPrayer: (collectionId, prayerId) =>
        updateItems(collectionId, (prayerIds) => [...new Set([...prayerIds, prayerId])]),

      /** Moves the prayer to `index`, adding it if the collection lacks it. */
      movePrayer: (collectionId, prayerId, index) =>
        updateItems(collectionId, (prayerIds) => insertPrayerId(prayerIds, prayerId, index)),

      removePrayer: (collectionId, prayerId) =>
        updateItems(collectionId, (prayerIds) => prayerIds.filter((id) => id !== prayerId)),
    };
  });
}
