import fs from 'node:fs';
import path from 'node:path';
import { createCatalog } from './content/catalog';
import { createCatalogPrayer } from './content/catalogPrayer';
import { readJsonFile } from './content/contentFiles';
import { reportError } from './content/ContentError';
import { loadPrayers, loadRemovedPrayerIds } from './content/loadPrayers';
import { findStalePaths, formatJson } from './content/outputFiles';
import { PATHS, PROJECT_DIRECTORY as root } from './content/projectPaths';
import { loadShlokas } from './content/shlokas';

const NO_AUDIO = {
  audioPath: null,
  audioBytes: 0,
  durationSec: 0,
  verseStartsSec: null,
  audioCredit: null,
  isAudioGenerated: false,
};

async function buildContent() {
  const deities = readJsonFile(root, PATHS.deities);
  const prayers = loadPrayers(
    root,
    deities.map(({ id }) => id),
  ).map((prayer) => createCatalogPrayer(prayer, NO_AUDIO));
  const catalog = createCatalog(
    { prayers, removedPrayerIds: loadRemovedPrayerIds(root), deities },
    readJsonFile(root, PATHS.catalog),
  );
  const outputs = {
    [PATHS.catalog]: formatJson(catalog),
    [PATHS.catalogVersion]: formatJson({ version: catalog.version }),
    [PATHS.shlokas]: formatJson(fs.existsSync(PATHS.shlokaSource) ? loadShlokas(root) : []),
    [PATHS.festivals]: formatJson([]),
    [PATHS.festivalDetails]: formatJson({}),
  };
  for (const filePath of findStalePaths(root, outputs)) fs.writeFileSync(path.join(root, filePath), outputs[filePath]);
  console.log(`Catalog version ${catalog.version}: ${prayers.length} prayers`);
}

buildContent().catch(reportError);
