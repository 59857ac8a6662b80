import * as v from 'valibot';
import { CATEGORIES } from '../../src/services/prayers/categories';
import {
  bilingualSchema,
  createIdReferenceSchema,
  createObjectSchema,
  devanagariVerseSchema,
  lineSchema,
  romanVerseSchema,
  verseSchema,
} from './fieldSchemas';
import { PATHS } from './projectPaths';

const LANGUAGES = ['hi', 'sa', 'awa', 'bra', 'mr', 'gu'];

const countLines = (text) => text.split('\n').length;

const titleSchema = createObjectSchema({ hi: lineSchema, roman: lineSchema, en: lineSchema });

const prayerVerseSchema = v.pipe(
  createObjectSchema({
    heading: v.optional(titleSchema),
    hi: devanagariVerseSchema,
    roman: v.optional(romanVerseSchema),
    en: v.optional(verseSchema),
  }),
  v.forward(
    v.check(
      ({ hi, roman }) => !roman || countLines(roman) === countLines(hi),
      ({ input }) => `expected ${countLines(input.hi)} lines as in hi, received ${countLines(input.roman)}`,
    ),
    ['roman'],
  ),
);

const requireInAllVersesOrNone = (field) =>
  v.checkItems(
    (verse, _index, verses) => field in verse || verses.every((otherVerse) => !(field in otherVerse)),
    `missing field ${field}, which other verses have`,
  );

export const createPrayerSchema = (deityIds) =>
  createObjectSchema({
    category: v.picklist(CATEGORIES),
    deity: createIdReferenceSchema(deityIds, PATHS.deities),
    language: v.picklist(LANGUAGES),
    title: titleSchema,
    alternativeTitles: v.optional(v.array(lineSchema), []),
    author: v.optional(bilingualSchema),
    occasion: bilingualSchema,
    verses: v.pipe(
      v.array(prayerVerseSchema),
      v.nonEmpty('expected at least one verse'),
      requireInAllVersesOrNone('roman'),
      requireInAllVersesOrNone('en'),
    ),
  });
