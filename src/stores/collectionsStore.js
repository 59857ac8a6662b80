import { createStore } from 'zustand';

import { createCollectionService, findNameError, insertPrayerId, normalizeName } from '../services/collections';

export function createCollectionsStore({ database, createUuid, noticeStore }) {
  const service = createCollectionService(database);
  const { attemptSave } = noticeStore.getState();

  return createStore((set, get) => {
    const findCollection = (collectionId) => get().collections.find(({ id }) => id === collectionId);

    /**
     * Shows `collections` at once, as a drag needs and so that the next edit builds on this one. If `write` fails, it
     * shows the stored collections again. Resolves to whether it succeeded.
     */
    async function applyEdit(collections, write) {
      set({ collections });
      const isSaved = await attemptSave(write);
      if (!isSaved) await attemptSave(get().load);
      return isSaved;
    }

    function saveCollection(collection) {
      const collectionsById = new Map(get().collections.map((other) => [other.id, other]));
      return applyEdit([...collectionsById.set(collection.id, collection).values()], () => service.save(collection));
    }

    async function updateItems(collectionId, getPrayerIds) {
      const collection = findCollection(collectionId);
      return Boolean(collection) && saveCollection({ ...collection, prayerIds: getPrayerIds(collection.prayerIds) });
    }

    /** Resolves to `{ collection }`, or to `{ error }` with a result of `findNameError` or 'saveFailed'. */
    async function saveWithName(draft, name) {
      const error = findNameError(name, get().collections, draft.id);
      if (error) return { error };
      const collection = { ...draft, name: normalizeName(name) };
      return (await saveCollection(collection)) ? { collection } : { error: 'saveFailed' };
    }

    return {
      /** `[{ id, name, prayerIds }]`. An id stays when its prayer leaves the catalog. */
      collections: [],

      load: async () => set({ collections: await service.list() }),

      createCollection: (name, prayerIds = []) =>
        saveWithName({ id: createUuid(), prayerIds: [...new Set(prayerIds)] }, name),

      renameCollection: (collectionId, name) => saveWithName(findCollection(collectionId), name),

      deleteCollection: (collectionId) =>
        applyEdit(
          get().collections.filter(({ id }) => id !== collectionId),
          () => service.delete(collectionId),
        ),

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
