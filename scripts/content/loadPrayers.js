import path from 'node:path';
import * as v from 'valibot';
import { ContentError, mapCollectingErrors } from './ContentError';
import { listFileNames, readYamlFile } from './contentFiles';
import { idSchema } from './fieldSchemas';
import { createPrayerSchema } from './prayerSchema';
import { PATHS } from './projectPaths';

/** Returns the fields of a prayer file, plus the id that its name gives. */
export function loadPrayer(rootDirectory, filePath, deityIds) {
  const { name: id, ext: extension } = path.parse(filePath);
  if (extension !== '.yaml' || !v.is(idSchema, id)) {
    throw new ContentError(
      `${filePath}: expected a file name of lowercase words joined by "-", such as shiv-aarti.yaml`,
    );
  }
  return { id, ...readYamlFile(rootDirectory, filePath, createPrayerSchema(deityIds)) };
}

export function loadPrayers(rootDirectory, deityIds) {
  return mapCollectingErrors(listFileNames(rootDirectory, PATHS.prayers), (fileName) =>
    loadPrayer(rootDirectory, `${PATHS.prayers}/${fileName}`, deityIds),
  );
}

export function loadRemovedPrayerIds(rootDirectory) {
  return readYamlFile(rootDirectory, PATHS.removedPrayers, v.nullable(v.array(idSchema), []));
}
