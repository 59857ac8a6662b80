import fs from 'node:fs';
import path from 'node:path';
import { readJsonFile } from './contentFiles';
import { loadPrayerMp3 } from './prayerAudio';
import { PATHS } from './projectPaths';

/** Replaces the static site with the generated catalog and its audio, and returns that catalog. */
export async function writeCatalogSite(rootDirectory) {
  const catalog = readJsonFile(rootDirectory, PATHS.catalog);
  const siteDirectory = path.join(rootDirectory, PATHS.site);
  fs.rmSync(siteDirectory, { recursive: true, force: true });
  fs.mkdirSync(path.join(siteDirectory, 'audio'), { recursive: true });
  await Promise.all(
    catalog.prayers.map(async (prayer) => {
      fs.writeFileSync(path.join(siteDirectory, prayer.audioPath), await loadPrayerMp3(rootDirectory, prayer));
    }),
  );
  // Written last, so that a failed build leaves no manifest to publish.
  fs.writeFileSync(path.join(siteDirectory, 'manifest.json'), JSON.stringify(catalog));
  return catalog;
}
