import { SETTINGS } from './settings';

const CADENCE_PAUSE_TYPES = ['danda', 'verse'];
const MIN_CADENCE_SYLLABLE_COUNT = 4;

/** A phrase rises to the reciting tone, and one that closes a half-verse ends high, low, middle. */
export function selectTone(syllableIndex, syllableCount, pauseType) {
  if (syllableCount < MIN_CADENCE_SYLLABLE_COUNT) return 'middle';
  if (syllableIndex === 0) return 'low';
  if (!CADENCE_PAUSE_TYPES.includes(pauseType)) return 'middle';
  if (syllableIndex === syllableCount - 3) return 'high';
  return syllableIndex === syllableCount - 2 ? 'low' : 'middle';
}

/**
 * Divides a syllable's time in the metre. The vowel takes what the following consonants leave, within limits
 * that keep short and long vowels distinct; spareSec is the remainder. A phrase's last syllable gains a mora.
 */
export function computeSyllableTiming({ moraCount, isLong }, { consonantSec, isLastSyllable }) {
  const { min, max } = SETTINGS.vowelSec[isLong ? 'long' : 'short'];
  const availableSec = (moraCount + (isLastSyllable ? 1 : 0)) * SETTINGS.moraSec - consonantSec;
  const vowelSec = Math.min(Math.max(availableSec, min), max);
  return { vowelSec, spareSec: Math.max(0, availableSec - vowelSec) };
}
