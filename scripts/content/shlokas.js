import * as v from 'valibot';
import { readYamlFile } from './contentFiles';
import { createObjectSchema, devanagariVerseSchema, lineSchema, romanVerseSchema } from './fieldSchemas';
import { PATHS } from './projectPaths';

const shlokasSchema = v.pipe(
  v.array(
    createObjectSchema({
      source: lineSchema,
      sourceHi: lineSchema,
      devanagari: devanagariVerseSchema,
      roman: romanVerseSchema,
      meaningEn: lineSchema,
      meaningHi: lineSchema,
    }),
  ),
  v.nonEmpty('expected at least one shloka'),
);

export function loadShlokas(rootDirectory) {
  const shlokas = readYamlFile(rootDirectory, PATHS.shlokaSource, shlokasSchema);
  return shlokas.map((shloka, index) => ({ id: index + 1, ...shloka }));
}
