import { createCatalog } from './catalog';
import { createCatalogPrayer } from './catalogPrayer';
import { checkManifest } from './checkManifest';
import { readJsonFile } from './contentFiles';
import { listFestivalDates, loadFestivalDetails } from './festivals';
import { loadPrayers, loadRemovedPrayerIds } from './loadPrayers';
import { formatJson, formatJsonEntries, formatJsonRows } from './outputFiles';
import { addAudioFields } from './prayerAudio';
import { PATHS } from './projectPaths';
import { resolveRecitations } from './recitations';
import { loadRecordings } from './recordings';
import { loadShlokas } from './shlokas';

/** Validates content/ and returns the text of every generated file by its path. */
export async function generateOutputs(rootDirectory, { computeFestivalDates, canSynthesize }) {
  const deities = readJsonFile(rootDirectory, PATHS.deities);
  const deityIds = deities.map(({ id }) => id);
  const prayerFiles = loadPrayers(rootDirectory, deityIds);
  const removedPrayerIds = loadRemovedPrayerIds(rootDirectory);
  const recordings = loadRecordings(rootDirectory, prayerFiles);
  const shlokas = loadShlokas(rootDirectory);
  const festivalDetails = loadFestivalDetails(rootDirectory, { deityIds, prayerIds: prayerFiles.map(({ id }) => id) });
  const festivalDates = listFestivalDates(computeFestivalDates, festivalDetails);

  const textPrayers = prayerFiles.map(createCatalogPrayer);
  const unrecordedPrayers = textPrayers.filter(({ id }) => !recordings.some(({ prayerId }) => prayerId === id));
  const recitations = await resolveRecitations(rootDirectory, unrecordedPrayers, { canSynthesize });
  const audioMetadata = new Map([...recordings, ...recitations].map(({ prayerId, metadata }) => [prayerId, metadata]));
  const prayers = textPrayers.map((prayer) => addAudioFields(prayer, audioMetadata.get(prayer.id)));

  const catalog = createCatalog({ prayers, removedPrayerIds, deities }, readJsonFile(rootDirectory, PATHS.catalog));
  checkManifest(catalog);

  return {
    [PATHS.recitations]: formatJsonEntries(new Map(recitations.map(({ key, metadata }) => [key, metadata]))),
    [PATHS.catalog]: formatJson(catalog),
    [PATHS.catalogVersion]: formatJson({ version: catalog.version }),
    [PATHS.shlokas]: formatJson(shlokas),
    [PATHS.festivals]: formatJsonRows(festivalDates),
    [PATHS.festivalDetails]: formatJson(festivalDetails),
  };
}
