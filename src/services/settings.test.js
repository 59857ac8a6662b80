import { createMemoryStorage } from '../../test/support/testDevice';
import { createSettingsRecord, DEFAULT_SETTINGS, stepFontScale } from './settings';

const loadSettings = (storedText) => createSettingsRecord(createMemoryStorage({ settings: storedText })).load();

test.each(['{"theme":', 'null', '[]', '7', ''])('the stored text "%s" gives the defaults', async (storedText) => {
  expect(await loadSettings(storedText)).toEqual(DEFAULT_SETTINGS);
});

test.each([
  ['fontScale', 9, 1],
  ['fontScale', '1.5', 1],
  ['cityId', 'atlantis', 'new-delhi'],
  ['script', 'tamil', 'hindi'],
  ['lastShlokaId', -3, 0],
])('%s=%j falls back to %j and leaves the other fields', async (field, storedValue, expectedValue) => {
  const settings = await loadSettings(JSON.stringify({ theme: 'light', [field]: storedValue }));
  expect(settings).toMatchObject({ theme: 'light', [field]: expectedValue });
});

test.each([
  [1.2, 1, 1.3],
  [0.8, -1, 0.8],
  [2, 1, 2],
])('fontScale %d stepped by %d is %d', (fontScale, stepCount, expectedScale) => {
  expect(stepFontScale(fontScale, stepCount)).toBe(expectedScale);
});
