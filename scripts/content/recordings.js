import path from 'node:path';
import * as v from 'valibot';
import { ContentError, mapCollectingErrors } from './ContentError';
import { listFileNames, readYamlFile } from './contentFiles';
import { createObjectSchema, lineSchema } from './fieldSchemas';
import { createAudioMetadata, readRecordingFile } from './prayerAudio';
import { PATHS } from './projectPaths';

const RECORDING_EXTENSIONS = ['.mp3', '.yaml'];

const secondsSchema = v.pipe(
  v.string(),
  v.regex(/^\d+(\.\d+)?$/, ({ received }) => `expected seconds such as 83.5, received ${received}`),
  v.transform(Number),
);

const createVerseStartsSchema = (verseCount) =>
  v.pipe(
    v.array(secondsSchema),
    v.length(verseCount, ({ received }) => `expected ${verseCount} start times, one per verse, received ${received}`),
    v.checkItems((startSec, index, all) => index === 0 || startSec > all[index - 1], 'expected ascending times'),
  );

const createRecordingSchema = (verseCount) =>
  v.pipe(
    createObjectSchema({
      credit: lineSchema,
      licence: lineSchema,
      durationSec: v.pipe(secondsSchema, v.minValue(1)),
      verseStartsSec: v.optional(createVerseStartsSchema(verseCount)),
    }),
    v.forward(
      v.check(
        ({ durationSec, verseStartsSec = [] }) => verseStartsSec.every((startSec) => startSec < durationSec),
        'expected times below durationSec',
      ),
      ['verseStartsSec'],
    ),
  );

function loadRecording(rootDirectory, prayer) {
  const schema = createRecordingSchema(prayer.verses.length);
  const details = readYamlFile(rootDirectory, `${PATHS.recordings}/${prayer.id}.yaml`, schema);
  const metadata = createAudioMetadata({
    mp3: readRecordingFile(rootDirectory, prayer.id),
    durationSec: Math.round(details.durationSec),
    verseStartsSec: details.verseStartsSec ?? null,
  });
  return { prayerId: prayer.id, metadata: { ...metadata, audioCredit: `${details.credit} · ${details.licence}` } };
}

function checkFileName(fileName, fileNames, prayers) {
  const { name: prayerId, ext: extension } = path.parse(fileName);
  if (!RECORDING_EXTENSIONS.includes(extension) || !prayers.some(({ id }) => id === prayerId)) {
    throw new ContentError(`${PATHS.recordings}/${fileName}: expected the name <prayer id>.mp3 or <prayer id>.yaml`);
  }
  const missingExtension = RECORDING_EXTENSIONS.find((candidate) => !fileNames.includes(prayerId + candidate));
  if (missingExtension) {
    throw new ContentError(`${PATHS.recordings}/${fileName}: ${prayerId}${missingExtension} is missing`);
  }
}

/** Returns { prayerId, metadata } for each loaded prayer file that has a recording. */
export function loadRecordings(rootDirectory, prayers) {
  const fileNames = listFileNames(rootDirectory, PATHS.recordings).filter((fileName) => fileName !== 'README.md');
  mapCollectingErrors(fileNames, (fileName) => checkFileName(fileName, fileNames, prayers));
  const recordedPrayers = prayers.filter(({ id }) => fileNames.includes(`${id}.mp3`));
  return mapCollectingErrors(recordedPrayers, (prayer) => loadRecording(rootDirectory, prayer));
}
