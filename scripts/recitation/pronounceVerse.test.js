import { formatPhonemeInput } from './espeak';
import { pronounceVerse } from './pronounceVerse';

const listInputs = (verseText) => pronounceVerse(verseText, 'sa').map(({ words }) => formatPhonemeInput(words));

test('punctuation and line ends select the pauses', () => {
  const phrases = pronounceVerse('राम, राम\nराम।\nराम', 'hi');

  expect(phrases.map(({ pauseType }) => pauseType)).toEqual(['comma', 'line', 'danda', 'verse']);
});

test('a verse number is not spoken', () => {
  expect(listInputs('हरे ॥१२॥')).toEqual(["[[H|'V|r|'e:]]"]);
});

test('a hyphen separates words without a pause', () => {
  expect(listInputs('मा-मा')).toEqual(["[[m|'a: m|'a:]]"]);
});

test('an avagraha is silent', () => {
  expect(listInputs('सोऽहम्')).toEqual(["[[s|'o:|H|'V|m]]"]);
});

test('a visarga echoes its vowel only before a pause', () => {
  expect(listInputs('हरिः हरिः')).toEqual(["[[H|'V|r|'I|H H|'V|r|'I|H|'I]]"]);
});

test('a glottal pause separates vowels across a word boundary', () => {
  expect(listInputs('न इति')).toEqual(["[[n|'V _! 'I|t|'I]]"]);
});

test('a verse without words is an error', () => {
  expect(() => pronounceVerse('॥१॥', 'sa')).toThrow('no word to pronounce');
});
