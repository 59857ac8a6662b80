import { createCatalogPrayer } from '../../scripts/content/catalogPrayer';
import { readJsonFile } from '../../scripts/content/contentFiles';
import { loadPrayer } from '../../scripts/content/loadPrayers';
import {
  addAudioFields,
  createAudioMetadata,
  getCachedRecitation,
  loadPrayerMp3,
  pronouncePrayer,
} from '../../scripts/content/prayerAudio';
import { PATHS, PROJECT_DIRECTORY } from '../../scripts/content/projectPaths';
import { pronounceVerse } from '../../scripts/recitation/pronounceVerse';

const ADDITIONAL_PRAYER_ID = 'kayena-vacha';
const SAMPLE_AUDIO_PATH = 'audio/sample.mp3';
const SAMPLE_TEXT = 'जय श्री राम';

// Read on every request, so that a running host follows `npm run content`.
const readBundledManifest = () => readJsonFile(PROJECT_DIRECTORY, PATHS.catalog);

async function createNewerManifest(signal) {
  const manifest = readBundledManifest();
  const deityIds = manifest.deities.map(({ id }) => id);
  const prayer = createCatalogPrayer(loadPrayer(__dirname, `${ADDITIONAL_PRAYER_ID}.yaml`, deityIds));
  const recitation = await getCachedRecitation(PROJECT_DIRECTORY, pronouncePrayer(prayer), signal);
  const version = manifest.version + 1;
  const additionalPrayer = { ...addAudioFields(prayer, createAudioMetadata(recitation)), catalogVersion: version };
  return { ...manifest, version, prayers: [...manifest.prayers, additionalPrayer] };
}

async function getSampleMp3(signal) {
  const [phrase] = pronounceVerse(SAMPLE_TEXT, 'hi');
  // The short closing pause keeps tests that play the sample quick.
  const { mp3 } = await getCachedRecitation(PROJECT_DIRECTORY, [[{ ...phrase, pauseType: 'comma' }]], signal);
  return mp3;
}

/** Returns the manifest that the manifest switch selects. */
export async function getManifest(selection, signal) {
  if (selection === 'bundled') return readBundledManifest();
  return selection === 'newer' ? createNewerManifest(signal) : selection;
}

/** Returns the MP3 at audioPath, or null. The additional prayer is served whichever manifest is selected. */
export async function getMp3(audioPath, signal) {
  if (audioPath === SAMPLE_AUDIO_PATH) return getSampleMp3(signal);
  const isAdditionalPrayer = audioPath.startsWith(`audio/${ADDITIONAL_PRAYER_ID}-`);
  const { prayers } = await getManifest(isAdditionalPrayer ? 'newer' : 'bundled', signal);
  const prayer = prayers.find((candidate) => candidate.audioPath === audioPath);
  return prayer ? loadPrayerMp3(PROJECT_DIRECTORY, prayer, signal) : null;
}
