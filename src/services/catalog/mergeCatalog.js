import bundledCatalogVersion from '../../data/catalogVersion.json';
import { getCatalogVersion, saveCatalog } from '../../db/catalogRepository';
import { getFirstLine } from '../prayers/verses';

/** Stores a manifest that `parseManifest` accepts, if it is newer. Resolves to `{ isMerged, addedCount }`. */
export function mergeCatalog(database, manifest) {
  const prayers = manifest.prayers.map((prayer) => ({
    ...prayer,
    catalogVersion: prayer.catalogVersion ?? manifest.version,
    firstLineHi: getFirstLine(prayer.textHi),
    firstLineRoman: getFirstLine(prayer.textRoman),
  }));
  return saveCatalog(database, { ...manifest, prayers });
}

/** Evaluates the bundled catalog only when it is newer than the stored one, so most starts load no prayer text. */
export async function seedBundledCatalog(database) {
  if (bundledCatalogVersion.version > (await getCatalogVersion(database))) {
    await mergeCatalog(database, require('../../data/catalog.json'));
  }
}
