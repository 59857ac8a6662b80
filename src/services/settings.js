import * as v from 'valibot';

import { createStoredRecord } from '../db/storedRecord';
import { DEFAULT_CITY_ID, findCity } from './cities';
import { SCRIPTS } from './prayers/scripts';

export const LANGUAGES = ['en', 'hi'];
export const THEME_NAMES = ['dark', 'light'];
export const MONTH_RECKONINGS = ['purnimanta', 'amanta'];
export const MIN_FONT_SCALE = 0.8;
export const MAX_FONT_SCALE = 2;

const FONT_SCALE_STEPS_PER_UNIT = 10;

const settingsSchema = v.object({
  onboarded: v.fallback(v.boolean(), false),
  script: v.fallback(v.picklist(SCRIPTS), 'hindi'),
  language: v.fallback(v.picklist(LANGUAGES), 'en'),
  theme: v.fallback(v.picklist(THEME_NAMES), 'dark'),
  cityId: v.fallback(
    v.pipe(
      v.string(),
      v.check((cityId) => Boolean(findCity(cityId))),
    ),
    DEFAULT_CITY_ID,
  ),
  monthReckoning: v.fallback(v.picklist(MONTH_RECKONINGS), 'purnimanta'),
  favouriteDeityId: v.fallback(v.nullable(v.string()), null),
  fontScale: v.fallback(v.pipe(v.number(), v.minValue(MIN_FONT_SCALE), v.maxValue(MAX_FONT_SCALE)), 1),
  isMeaningShown: v.fallback(v.boolean(), false),
  lastShlokaId: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0)), 0),
});

export const DEFAULT_SETTINGS = v.getFallbacks(settingsSchema);

export const createSettingsRecord = (storage) => createStoredRecord(storage, 'settings', settingsSchema);

/** Returns `fontScale` moved by `stepCount` tenths, within the limits. */
export function stepFontScale(fontScale, stepCount) {
  const nextScale = (Math.round(fontScale * FONT_SCALE_STEPS_PER_UNIT) + stepCount) / FONT_SCALE_STEPS_PER_UNIT;
  return Math.min(MAX_FONT_SCALE, Math.max(MIN_FONT_SCALE, nextScale));
}
