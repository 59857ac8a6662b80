import * as v from 'valibot';

const NON_DEVANAGARI_PATTERN = /[^\u0900-\u097f\u200c\u200d\n ,-]/u;
const NON_ASCII_PATTERN = /[^\n -~]/u;

/** Trims each line and collapses each run of white space. */
const normalizeWhitespace = (text) =>
  text
    .trim()
    .split(/\r\n?|\n/)
    .map((line) => line.trim().replace(/\s+/g, ' '))
    .join('\n');

function describeCharacter(character) {
  return `"${character}" (U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')})`;
}

const forbidCharacters = (pattern, expectation) =>
  v.check(
    (text) => !pattern.test(text),
    ({ input }) => `expected ${expectation}, received ${describeCharacter(input.match(pattern)[0])}`,
  );

function describeObjectIssue({ expected, received }) {
  if (expected === 'never') return 'unknown field';
  return expected === 'Object' ? `expected a mapping, received ${received}` : 'missing field';
}

/** An object that rejects unknown fields, so that a misspelled optional field is not silently dropped. */
export const createObjectSchema = (entries) => v.strictObject(entries, describeObjectIssue);

export const createIdReferenceSchema = (ids, sourcePath) =>
  v.picklist(ids, ({ received }) => `${received} is not an id in ${sourcePath}`);

export const idSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, ({ received }) => `expected lowercase words joined by "-", received ${received}`),
);

const textSchema = v.pipe(v.string(), v.transform(normalizeWhitespace), v.nonEmpty('expected non-empty text'));

/** Text on one line, however it is wrapped in the source file. */
export const lineSchema = v.pipe(
  textSchema,
  v.transform((text) => text.replace(/\n+/g, ' ')),
);

export const verseSchema = v.pipe(
  textSchema,
  v.excludes('\n\n', 'contains a blank line, which is reserved as the verse separator'),
  v.check((text) => !text.startsWith('['), 'starts with "[", which is reserved for headings'),
);

export const devanagariVerseSchema = v.pipe(
  verseSchema,
  forbidCharacters(NON_DEVANAGARI_PATTERN, 'Devanagari, "," or "-"'),
);

export const romanVerseSchema = v.pipe(verseSchema, forbidCharacters(NON_ASCII_PATTERN, 'ASCII'));

export const bilingualSchema = createObjectSchema({ hi: lineSchema, en: lineSchema });
