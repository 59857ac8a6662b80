import { createSynthesizer } from './espeak';
import { encodeMp3, MP3_DELAY_SAMPLES } from './mp3';
import { renderPhrase } from './renderPhrase';
import { countSamples } from './samples';
import { convertToSampleCount, SETTINGS } from './settings';

const createPause = (pauseType) => new Float32Array(convertToSampleCount(SETTINGS.pauseSec[pauseType]));

/** Returns the decoded position after buffers, rounded down to 10 ms so that a seek does not cut a sound. */
function computePositionSec(buffers) {
  return Math.floor((100 * (countSamples(buffers) + MP3_DELAY_SAMPLES)) / SETTINGS.sampleRateHz) / 100;
}

/** Renders verses, each the result of pronounceVerse, as { mp3, durationSec, verseStartsSec }. */
export async function renderRecitation(verses) {
  const synthesizeWords = await createSynthesizer();
  const buffers = [createPause('leadIn')];
  const verseStartsSec = [];
  for (const phrases of verses) {
    verseStartsSec.push(computePositionSec(buffers));
    for (const { words, pauseType } of phrases) {
      buffers.push(renderPhrase(synthesizeWords(words), pauseType), createPause(pauseType));
    }
  }
  return { mp3: await encodeMp3(buffers), durationSec: Math.round(computePositionSec(buffers)), verseStartsSec };
}
