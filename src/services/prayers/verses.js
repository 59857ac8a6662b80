import { getPrayerText, resolveScript } from './scripts';

const HEADING_PATTERN = /^\[(.+)\]$/;
const VERSE_NUMBER_PATTERN = /\s*॥\s*([०-९\d]+)\s*॥$/;
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

const toLatinDigits = (digits) => digits.replace(/[०-९]/g, (digit) => DEVANAGARI_DIGITS.indexOf(digit));

function parseVerse(verseText) {
  const allLines = verseText.split('\n').map((line) => line.trim());
  const heading = allLines[0].match(HEADING_PATTERN)?.[1] ?? null;
  const lines = heading ? allLines.slice(1) : allLines;
  const numberIndex = lines.findLastIndex((line) => VERSE_NUMBER_PATTERN.test(line));
  if (numberIndex === -1) return { heading, lines, number: null, refrainLines: [] };
  return {
    heading,
    lines: [...lines.slice(0, numberIndex), lines[numberIndex].replace(VERSE_NUMBER_PATTERN, '')],
    number: lines[numberIndex].match(VERSE_NUMBER_PATTERN)[1],
    refrainLines: lines.slice(numberIndex + 1),
  };
}

const parseText = (text) => (text ? text.split(/\n\s*\n/).map(parseVerse) : []);

/** Only the Hindi text marks verse numbers and refrains, so the other scripts take them from it. */
function applyHindiStructure(verse, hindiVerse) {
  if (verse.number || !hindiVerse.number) return verse;
  const hasSameLines = verse.lines.length === hindiVerse.lines.length + hindiVerse.refrainLines.length;
  const lineCount = hasSameLines ? hindiVerse.lines.length : verse.lines.length;
  return {
    ...verse,
    number: toLatinDigits(hindiVerse.number),
    lines: verse.lines.slice(0, lineCount),
    refrainLines: verse.lines.slice(lineCount),
  };
}

/**
 * Returns `{ heading, lines, number, refrainLines, meaning }` for each verse in `preferredScript`, or in the fallback
 * script. `meaning` is the English translation, and is null in English or when the verse counts differ.
 */
export function listVerses(prayer, preferredScript) {
  const script = resolveScript(prayer, preferredScript);
  const verses = parseText(getPrayerText(prayer, script));
  const parseParallelText = (otherScript) => {
    const otherVerses = otherScript === script ? [] : parseText(getPrayerText(prayer, otherScript));
    return otherVerses.length === verses.length ? otherVerses : null;
  };
  const hindiVerses = parseParallelText('hindi');
  const englishVerses = parseParallelText('english');
  return verses.map((verse, index) => ({
    ...(hindiVerses ? applyHindiStructure(verse, hindiVerses[index]) : verse),
    meaning: englishVerses?.[index].lines.join(' ') ?? null,
  }));
}

/** Returns the first line of `text` that is not a heading. */
export const getFirstLine = (text) => text?.match(/^(?!\[).*\S.*$/m)?.[0].trim() ?? null;
