import * as v from 'valibot';

import { CATEGORIES } from '../prayers/categories';

export const MAX_PRAYER_COUNT = 5000;

// Ids and audio paths become file names and URLs, so neither may contain a dot segment, a scheme or a backslash.
const ID_PATTERN = /^[a-z0-9][a-z0-9_-]{0,99}$/i;
const AUDIO_PATH_PATTERN = /^(?:[a-z0-9][a-z0-9_.-]{0,150}\/){0,8}[a-z0-9][a-z0-9_.-]{0,150}$/i;

const idSchema = v.pipe(v.string(), v.regex(ID_PATTERN));
const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const optionalTextSchema = v.pipe(
  v.nullish(v.string(), ''),
  v.transform((text) => text.trim() || null),
);

const prayerSchema = v.pipe(
  v.object({
    id: idSchema,
    category: v.picklist(CATEGORIES),
    deityId: idSchema,
    language: optionalTextSchema,
    titleHi: textSchema,
    titleEn: textSchema,
    titleRoman: textSchema,
    alternativeTitles: v.nullish(v.array(textSchema), []),
    authorHi: optionalTextSchema,
    authorEn: optionalTextSchema,
    occasionHi: optionalTextSchema,
    occasionEn: optionalTextSchema,
    textHi: optionalTextSchema,
    textRoman: optionalTextSchema,
    textEn: optionalTextSchema,
    audioPath: v.nullish(v.pipe(v.string(), v.regex(AUDIO_PATH_PATTERN)), null),
    audioBytes: v.nullish(countSchema, 0),
    durationSec: v.nullish(countSchema, 0),
    verseStartsSec: v.nullish(v.array(v.pipe(v.number(), v.minValue(0))), null),
    audioCredit: optionalTextSchema,
    isAudioGenerated: v.nullish(v.boolean(), false),
    catalogVersion: v.nullish(countSchema, null),
  }),
  v.check(({ textHi, textRoman, textEn }) => Boolean(textHi ?? textRoman ?? textEn), 'Expected at least one text'),
);

const deitySchema = v.object({
  id: idSchema,
  nameHi: textSchema,
  nameEn: textSchema,
  sortOrder: countSchema,
  aliases: v.nullish(v.array(textSchema), []),
});

const manifestSchema = v.object({
  version: countSchema,
  prayers: v.pipe(
    v.array(v.unknown()),
    v.maxLength(MAX_PRAYER_COUNT),
    v.array(prayerSchema),
    v.check((prayers) => new Set(prayers.map(({ id }) => id)).size === prayers.length, 'Expected unique ids'),
  ),
  removedPrayerIds: v.nullish(v.array(idSchema), []),
  deities: v.nullish(v.array(deitySchema), []),
});

/** Returns the manifest with defaults applied and unknown fields dropped, or throws with the first invalid path. */
export function parseManifest(value) {
  const { success, output, issues } = v.safeParse(manifestSchema, value, { abortEarly: true });
  if (success) return output;
  throw new TypeError(`Invalid manifest at ${v.getDotPath(issues[0]) ?? 'root'}: ${issues[0].message}`);
}
