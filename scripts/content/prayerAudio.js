import fs from 'node:fs';
import path from 'node:path';
import { listVerses } from '../../src/services/prayers/verses';
import { pronounceVerse } from '../recitation/pronounceVerse';
import { computeHash, getRecitation } from '../recitation/recitationCache';
import { ContentError } from './ContentError';
import { PATHS } from './projectPaths';

const formatAudioPath = (prayerId, contentHash) => `audio/${prayerId}-${contentHash}.mp3`;

/** Returns the pronunciation of a catalog record's verses, as the reader divides them. Headings are not spoken. */
export function pronouncePrayer(prayer) {
  return listVerses(prayer, 'hindi').map(({ lines, refrainLines }, index) => {
    try {
      return pronounceVerse(`${lines.join('\n')}॥\n${refrainLines.join('\n')}`, prayer.language);
    } catch (error) {
      throw new ContentError(`${PATHS.prayers}/${prayer.id}.yaml: verses[${index + 1}].hi: ${error.message}`);
    }
  });
}

export function getCachedRecitation(rootDirectory, verses, signal) {
  return getRecitation(verses, { cacheDirectory: path.join(rootDirectory, PATHS.audioCache), signal });
}

export function readRecordingFile(rootDirectory, prayerId) {
  return fs.readFileSync(path.join(rootDirectory, PATHS.recordings, `${prayerId}.mp3`));
}

export function createAudioMetadata({ mp3, durationSec, verseStartsSec }) {
  return { contentHash: computeHash(mp3), audioBytes: mp3.length, durationSec, verseStartsSec };
}

/** Adds the audio fields to a catalog record. Only a recording's metadata has an audioCredit. */
export function addAudioFields(prayer, { contentHash, audioCredit = null, ...metadata }) {
  const audioPath = formatAudioPath(prayer.id, contentHash);
  return { ...prayer, audioPath, ...metadata, audioCredit, isAudioGenerated: audioCredit === null };
}

/** Returns the MP3 of a catalog record, and throws unless it has the size and hash that the record states. */
export async function loadPrayerMp3(rootDirectory, prayer, signal) {
  const mp3 = prayer.isAudioGenerated
    ? (await getCachedRecitation(rootDirectory, pronouncePrayer(prayer), signal)).mp3
    : readRecordingFile(rootDirectory, prayer.id);
  const audioPath = formatAudioPath(prayer.id, computeHash(mp3));
  if (audioPath !== prayer.audioPath || mp3.length !== prayer.audioBytes) {
    throw new ContentError(
      `${PATHS.catalog}: expected ${prayer.audioPath} (${prayer.audioBytes} bytes), received ${audioPath} ` +
        `(${mp3.length} bytes). If the synthesis code changed, increment SETTINGS.revision. Then run npm run content.`,
    );
  }
  return mp3;
}
