import { convertToSampleCount, SETTINGS } from './settings';

const INT16_RANGE = 32768;
const GLOTTAL_PAUSE = '_!';

/** Every vowel is marked as stressed, because eSpeak deletes or reduces unstressed ones. */
function formatWord(phonemes) {
  const symbols = phonemes.map(({ symbol, isVowel }) => (isVowel ? `'${symbol}` : symbol));
  return symbols.join('|');
}

/** Formats words in eSpeak's phoneme syntax. A glottal pause separates two vowels that meet at a word boundary. */
export function formatPhonemeInput(words) {
  const formattedWords = words.map((word, index) => {
    const isHiatus = word[0].isVowel && words[index - 1]?.at(-1).isVowel;
    return isHiatus ? `${GLOTTAL_PAUSE} ${formatWord(word)}` : formatWord(word);
  });
  return `[[${formattedWords.join(' ')}]]`;
}

/** Cuts samples at the phoneme events. Events without an id are pauses and glides, which join the preceding tail. */
function splitSegments(samples, events) {
  const getOffset = (event) => (event ? convertToSampleCount(event.audio_position / 1000) : samples.length);
  const phonemeEvents = events.filter(({ id }) => id);
  return phonemeEvents.map((event, index) => {
    const sound = samples.subarray(getOffset(event), getOffset(events[events.indexOf(event) + 1]));
    // eSpeak counts the silent closure of a stop as part of the preceding phoneme.
    const soundLength = sound.findLastIndex((sample) => sample !== 0) + 1;
    return {
      ipa: event.id,
      sound: sound.subarray(0, soundLength),
      tail: samples.subarray(getOffset(event) + soundLength, getOffset(phonemeEvents[index + 1])),
    };
  });
}

/**
 * Returns synthesizeWords(words), which gives one segment for each phoneme: its fields plus { ipa, sound, tail }.
 * An eSpeak instance carries state from one utterance to the next, so each recitation needs its own.
 */
export async function createSynthesizer() {
  const { default: createModule } = await import('@echogarden/espeak-ng-emscripten');
  const { eSpeakNGWorker } = await createModule();
  const engine = new eSpeakNGWorker();
  engine.set_voice(SETTINGS.espeak.voice);
  engine.set_rate(SETTINGS.espeak.wordsPerMinute);
  engine.set_pitch(SETTINGS.espeak.pitch);
  engine.set_range(SETTINGS.espeak.pitchRange);

  return function synthesizeWords(words) {
    const input = formatPhonemeInput(words);
    const integerSamples = [];
    const events = [];
    engine.synthesize(input, (chunk, chunkEvents) => {
      integerSamples.push(...chunk);
      events.push(...chunkEvents.filter(({ type }) => type === 'phoneme'));
    });

    const phonemes = words.flat();
    const samples = Float32Array.from(integerSamples).map((sample) => sample / INT16_RANGE);
    const segments = splitSegments(samples, events);
    if (segments.length !== phonemes.length) {
      const ipa = segments.map((segment) => segment.ipa).join(' ');
      throw new Error(
        `expected ${phonemes.length} phonemes from eSpeak for ${input}, received ${segments.length}: ${ipa}`,
      );
    }
    return segments.map((segment, index) => ({ ...phonemes[index], ...segment }));
  };
}
