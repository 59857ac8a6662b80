import { parseWord } from './parseWord';
import { CONSONANTS, INHERENT_VOWEL, NUKTA_CONSONANTS, STOP_CLASSES } from './phonemeTables';

const DIPHTHONG_LANGUAGES = ['sa', 'mr', 'gu'];
const OM_MORA_COUNT = 5;

const findStopClass = (letter) =>
  STOP_CLASSES.find(({ letters }) => letters.includes(letter?.consonant) && !letter.hasNukta);

/** Rewrites the signs whose sound is not the sum of their letters. */
const respellWord = (word, language) => word.replaceAll('ॐ', 'ओम्').replaceAll('ज्ञ', language === 'mr' ? 'द्न्य' : 'ग्य');

/** Outside Sanskrit a final inherent vowel is silent (राम is "raam"), except after a conjunct (सत्य) or alone (न). */
function hasSilentFinalVowel(letters, language) {
  const [previous, last] = letters.slice(-2);
  if (language === 'sa' || !last || !previous.vowel) return false;
  return last.consonant && last.vowel === INHERENT_VOWEL && !last.mark;
}

/** A doubled stop (त्त, द्ध) is one closure held longer, not two releases. */
const startsGeminate = (letter, next) =>
  letter && !letter.vowel && findStopClass(letter) && findStopClass(letter) === findStopClass(next);

function pronounceConsonant(letter, previous, next) {
  if (!letter.consonant || startsGeminate(letter, next)) return [];
  const [symbol, ...aspiration] =
    (letter.hasNukta && NUKTA_CONSONANTS[letter.consonant]) || CONSONANTS[letter.consonant];
  return [startsGeminate(previous, letter) ? `${symbol}:` : symbol, ...aspiration];
}

/** Returns the consonant of an anusvara, or null where it only nasalizes the vowel. */
function getAnusvaraSymbol({ vowel }, next, language) {
  const stopClass = findStopClass(next);
  if (stopClass) return stopClass.nasalSymbol;
  if (language === 'sa') return 'm';
  if (!next) return vowel === INHERENT_VOWEL ? 'm' : null;
  return vowel.isLong ? null : 'n';
}

function getCodaSymbol(letter, next, language) {
  if (letter.mark === 'visarga') return 'H';
  return letter.mark === 'anusvara' ? getAnusvaraSymbol(letter, next, language) : null;
}

function getOralVowelSymbol(vowel, next, language) {
  // Hindi too keeps the diphthong before य, as in मैया.
  const isDiphthong = DIPHTHONG_LANGUAGES.includes(language) || (vowel.letter === 'ऐ' && next?.consonant === 'य');
  return (isDiphthong && vowel.diphthongSymbol) || vowel.symbol;
}

function pronounceLetter(letter, previous, next, language) {
  const onset = pronounceConsonant(letter, previous, next).map((symbol) => ({ symbol }));
  const { vowel } = letter;
  if (!vowel) return onset;

  const codaSymbol = getCodaSymbol(letter, next, language);
  const isNasalized = letter.mark && !codaSymbol;
  const isHeavy = vowel.isLong || codaSymbol || next?.vowel === null;
  return [
    ...onset,
    ...(vowel.onset ? [{ symbol: vowel.onset }] : []),
    {
      symbol: isNasalized ? vowel.nasalSymbol : getOralVowelSymbol(vowel, next, language),
      isVowel: true,
      isLong: vowel.isLong,
      moraCount: isHeavy ? 2 : 1,
    },
    ...(codaSymbol ? [{ symbol: codaSymbol }] : []),
  ];
}

/**
 * Returns the phonemes of a word: { symbol } for a consonant, { symbol, isVowel, isLong, moraCount } for a vowel.
 * moraCount is the length of the syllable in the metre: 1 if light (laghu), 2 if heavy (guru).
 * Medial inherent vowels are kept in every language, as they are when verse is sung.
 */
export function pronounceWord(word, language) {
  const letters = parseWord(respellWord(word.normalize('NFD'), language));
  const phonemes = letters.flatMap((letter, index) =>
    pronounceLetter(letter, letters[index - 1], letters[index + 1], language),
  );
  if (word === 'ॐ') phonemes[0].moraCount = OM_MORA_COUNT;
  if (hasSilentFinalVowel(letters, language)) {
    // The preceding syllable takes the silent vowel's mora, which preserves the metre.
    phonemes.pop();
    phonemes.findLast(({ isVowel }) => isVowel).moraCount += 1;
  }
  return phonemes;
}
