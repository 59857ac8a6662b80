import { NASAL_SYMBOLS } from './phonemeTables';
import { computeSyllableTiming, selectTone } from './prosody';
import { resizeVoicedSound } from './psola';
import { applyFadeOut, concatenateSamples, countSamples, normalizeLevel } from './samples';
import { convertToSampleCount, SETTINGS } from './settings';

const listBuffers = (segments) => segments.flatMap(({ sound, tail }) => [sound, tail]);

function resizeSegment(segment, sampleCount, tone) {
  const sound = resizeVoicedSound(segment.sound, {
    sampleCount,
    inputPeriodSamples: SETTINGS.pitchPeriodSamples.middle,
    outputPeriodSamples: SETTINGS.pitchPeriodSamples[tone],
  });
  return { ...segment, sound };
}

/** Renders a vowel and the consonants up to the next vowel. A nasal that closes the syllable is hummed to fill it. */
function renderSyllable([vowel, ...consonants], tone, isLastSyllable) {
  const consonantSec = countSamples([vowel.tail, ...listBuffers(consonants)]) / SETTINGS.sampleRateHz;
  const { vowelSec, spareSec } = computeSyllableTiming(vowel, { consonantSec, isLastSyllable });
  const renderedConsonants = consonants.map((consonant, index) => {
    const isNasalCoda = index === 0 && vowel.moraCount > 1 && NASAL_SYMBOLS.includes(consonant.symbol);
    return isNasalCoda
      ? resizeSegment(consonant, consonant.sound.length + convertToSampleCount(spareSec), tone)
      : consonant;
  });
  return [resizeSegment(vowel, convertToSampleCount(vowelSec), tone), ...renderedConsonants];
}

/** Turns the monotone segments of one phrase into a measured recitation at the target level. */
export function renderPhrase(segments, pauseType) {
  const vowelIndexes = segments.flatMap(({ isVowel }, index) => (isVowel ? [index] : []));
  const syllables = vowelIndexes.flatMap((vowelIndex, syllableIndex) =>
    renderSyllable(
      segments.slice(vowelIndex, vowelIndexes[syllableIndex + 1]),
      selectTone(syllableIndex, vowelIndexes.length, pauseType),
      syllableIndex === vowelIndexes.length - 1,
    ),
  );
  const buffers = listBuffers([...segments.slice(0, vowelIndexes[0]), ...syllables]);
  // The last tail is eSpeak's closing silence.
  const samples = concatenateSamples(buffers.slice(0, -1));
  const endsInVoicedSound = segments.at(-1).isVowel || NASAL_SYMBOLS.includes(segments.at(-1).symbol);
  const fadedSamples = endsInVoicedSound ? applyFadeOut(samples, convertToSampleCount(SETTINGS.fadeOutSec)) : samples;
  return normalizeLevel(fadedSamples, SETTINGS);
}
