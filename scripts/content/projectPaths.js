import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Paths relative to the project directory, as error messages print them. */
export const PATHS = {
  prayers: 'content/prayers',
  recordings: 'content/recordings',
  recitations: 'content/recitations.json',
  removedPrayers: 'content/removedPrayers.yaml',
  shlokaSource: 'content/shlokas.yaml',
  festivalSource: 'content/festivals.yaml',
  deities: 'src/data/deities.json',
  catalog: 'src/data/catalog.json',
  catalogVersion: 'src/data/catalogVersion.json',
  shlokas: 'src/data/shlokas.json',
  festivals: 'src/data/festivals.json',
  festivalDetails: 'src/data/festivalDetails.json',
  audioCache: '.cache/recitations',
  site: 'site/catalog',
};
