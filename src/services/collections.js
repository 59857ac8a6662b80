import { deleteCollection, listCollections, saveCollection } from '../db/collectionRepository';

export const MAX_NAME_LENGTH = 40;

/** Trims, reduces each run of spaces (zero-width ones too) to one, and composes characters. */
export const normalizeName = (name) =>
  name
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();

const getNameKey = (name) => normalizeName(name).toLowerCase();

/** Counts letters and emoji as people do: up to three vowel signs, other marks or joiners add nothing to one. */
export const getNameLength = (name) =>
  normalizeName(name)
    .replace(/^[\u200c\u200d ]+/, '')
    .match(/.[\p{M}\u200c\u200d]{0,3}/gu)?.length ?? 0;

/** Returns 'empty', 'tooLong', 'duplicate' or null. `collectionId` is the collection being renamed, if any. */
export function findNameError(name, collections, collectionId) {
  const length = getNameLength(name);
  if (length === 0) return 'empty';
  if (length > MAX_NAME_LENGTH) return 'tooLong';
  const nameKey = getNameKey(name);
  return collections.some((other) => other.id !== collectionId && getNameKey(other.name) === nameKey)
    ? 'duplicate'
    : null;
}

/** Returns a copy with `prayerId` at `index`, and nowhere else. */
export function insertPrayerId(prayerIds, prayerId, index) {
  const otherIds = prayerIds.filter((id) => id !== prayerId);
  return [...otherIds.slice(0, index), prayerId, ...otherIds.slice(index)];
}

export function createCollectionService(database) {
  return {
    list: () => listCollections(database),
    save: (collection) =>
      saveCollection(database, { ...collection, nameKey: getNameKey(collection.name), savedAt: Date.now() }),
    delete: (collectionId) => deleteCollection(database, collectionId),
  };
}
