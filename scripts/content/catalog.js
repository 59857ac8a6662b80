import { ContentError, mapCollectingErrors } from './ContentError';
import { PATHS } from './projectPaths';

const EMPTY_CATALOG = { version: 0, prayers: [] };

const isSameJson = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** Installed apps only delete the prayers in removedPrayerIds, so a deleted file must be listed there. */
function checkRemovals(prayers, removedPrayerIds, previousPrayers) {
  const currentIds = prayers.map(({ id }) => id);
  const knownIds = new Set([...currentIds, ...previousPrayers.map(({ id }) => id)]);
  mapCollectingErrors([...knownIds], (id) => {
    const hasFile = currentIds.includes(id);
    const isRemoved = removedPrayerIds.includes(id);
    if (hasFile && isRemoved) {
      throw new ContentError(`${PATHS.removedPrayers}: ${id}: ${PATHS.prayers}/${id}.yaml still exists`);
    }
    if (!hasFile && !isRemoved) {
      throw new ContentError(
        `${PATHS.prayers}/${id}.yaml: missing; restore it or list ${id} in ${PATHS.removedPrayers}`,
      );
    }
  });
}

/**
 * Returns previousCatalog if the content is unchanged, and otherwise a catalog with the next version.
 * A prayer's catalogVersion is the version in which that prayer last changed.
 */
export function createCatalog({ prayers, removedPrayerIds, deities }, previousCatalog) {
  const previous = previousCatalog ?? EMPTY_CATALOG;
  checkRemovals(prayers, removedPrayerIds, previous.prayers);

  const version = previous.version + 1;
  const versionedPrayers = prayers.map((prayer) => {
    const previousPrayer = previous.prayers.find(({ id }) => id === prayer.id);
    const isUnchanged = isSameJson({ ...prayer, catalogVersion: previousPrayer?.catalogVersion }, previousPrayer);
    return isUnchanged ? previousPrayer : { ...prayer, catalogVersion: version };
  });
  const catalog = { version, prayers: versionedPrayers, removedPrayerIds, deities };
  return isSameJson({ ...catalog, version: previous.version }, previous) ? previous : catalog;
}
