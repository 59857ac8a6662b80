import { CONSONANTS, INHERENT_VOWEL, VOWELS } from './phonemeTables';

const NUKTA = '़';
const VIRAMA = '्';
const MARKS = { 'ं': 'anusvara', 'ँ': 'candrabindu', 'ः': 'visarga' };

/**
 * Splits a word in Unicode NFD into letters: { consonant, hasNukta, vowel, mark }.
 * consonant is null for an independent vowel, and vowel is null after a virama.
 * Throws on a character that has no pronunciation at its position, so that no sound is dropped.
 */
export function parseWord(word) {
  const letters = [];
  for (const character of word) {
    const current = letters.at(-1);
    const acceptsMark = current?.vowel && !current.mark;
    const acceptsSign = acceptsMark && current.consonant && current.vowel === INHERENT_VOWEL;
    const independentVowel = VOWELS.find(({ letter }) => letter === character);
    const dependentVowel = VOWELS.find(({ sign }) => sign === character);

    if (CONSONANTS[character]) letters.push({ consonant: character, vowel: INHERENT_VOWEL });
    else if (independentVowel) letters.push({ consonant: null, vowel: independentVowel });
    else if (dependentVowel && acceptsSign) current.vowel = dependentVowel;
    else if (character === VIRAMA && acceptsSign) current.vowel = null;
    else if (character === NUKTA && acceptsSign) current.hasNukta = true;
    else if (MARKS[character] && acceptsMark) current.mark = MARKS[character];
    else {
      const codePoint = character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0');
      throw new Error(`no pronunciation for U+${codePoint} in the word "${word}"`);
    }
  }
  return letters;
}
