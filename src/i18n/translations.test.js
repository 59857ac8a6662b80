import { en } from './en';
import { hi } from './hi';

const flattenEntries = (value, path = '') =>
  typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, child]) => flattenEntries(child, `${path}.${key}`));

const listPlaceholders = (translations) =>
  flattenEntries(translations).map(([key, text]) => [key, ...(text.match(/{{\w+}}/g) ?? []).sort()].join(' '));

test('both languages have the same keys and placeholders', () => {
  expect(listPlaceholders(hi)).toEqual(listPlaceholders(en));
});

test.each([
  ['en', en, /\.(\s|$)/g],
  ['hi', hi, /।/g],
])('each Panchang term is explained in two sentences in %s', (_language, translations, sentenceEnd) => {
  const sentenceCounts = Object.values(translations.panchang.terms).map(
    ({ explanation }) => explanation.match(sentenceEnd).length,
  );
  expect(new Set(sentenceCounts)).toEqual(new Set([2]));
});
