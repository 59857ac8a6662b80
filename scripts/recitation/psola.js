// Time-domain pitch-synchronous overlap-add (TD-PSOLA): changes duration and pitch, and keeps the formants.
// Only arithmetic that IEEE 754 defines exactly is used, so that the output is the same on every machine.

const MARK_SEARCH_RADIUS_SAMPLES = 6;
// The share of a sound, at each end, that holds the transition to the adjacent consonant and is not stretched.
const TRANSITION_RATIO = 0.3;

function findPeakOffset(samples, centerOffset, radius) {
  let peakOffset = centerOffset;
  for (let offset = centerOffset - radius; offset <= centerOffset + radius; offset++) {
    if (samples[offset] > samples[peakOffset]) peakOffset = offset;
  }
  return peakOffset;
}

/** Returns the offset of each period's peak, searching outward from the center of samples. */
export function findPitchMarks(samples, periodSamples) {
  const marks = [findPeakOffset(samples, Math.floor(samples.length / 2), Math.floor(periodSamples / 2))];
  while (marks[0] - periodSamples >= 0) {
    marks.unshift(findPeakOffset(samples, marks[0] - periodSamples, MARK_SEARCH_RADIUS_SAMPLES));
  }
  while (marks.at(-1) + periodSamples < samples.length) {
    marks.push(findPeakOffset(samples, marks.at(-1) + periodSamples, MARK_SEARCH_RADIUS_SAMPLES));
  }
  return marks;
}

/** Returns outputCount marks. Only the steady center is repeated, since slowed transitions blur the consonants. */
export function selectMarks(marks, outputCount) {
  const transitionCount = Math.floor(Math.min(marks.length, outputCount) * TRANSITION_RATIO);
  const centerMarks = marks.slice(transitionCount, marks.length - transitionCount);
  const centerCount = outputCount - 2 * transitionCount;
  const resampledCenter = Array.from(
    { length: centerCount },
    (_, index) => centerMarks[Math.round((index * (centerMarks.length - 1)) / (centerCount - 1))],
  );
  return [...marks.slice(0, transitionCount), ...resampledCenter, ...marks.slice(marks.length - transitionCount)];
}

/** Smoothstep from 1 at distance 0 to 0 at distance radius: a polynomial equivalent of the Hann window. */
function computeWindowGain(distance, radius) {
  const ratio = Math.min(1, distance / radius);
  return 1 - ratio * ratio * (3 - 2 * ratio);
}

/** Returns a voiced sound with the period outputPeriodSamples, and sampleCount samples to the nearest period. */
export function resizeVoicedSound(samples, { sampleCount, inputPeriodSamples, outputPeriodSamples }) {
  const marks = findPitchMarks(samples, inputPeriodSamples);
  const head = samples.subarray(0, marks[0]);
  const tail = samples.subarray(marks.at(-1));
  const periodCount = Math.max(1, Math.round((sampleCount - head.length - tail.length) / outputPeriodSamples));
  const selectedMarks = selectMarks(marks, periodCount + 1);
  const windowRadius = Math.min(inputPeriodSamples, outputPeriodSamples);

  const output = new Float32Array(head.length + periodCount * outputPeriodSamples + tail.length);
  output.set(head);
  output.set(tail, output.length - tail.length);
  for (let period = 0; period < periodCount; period++) {
    for (let offset = 0; offset < outputPeriodSamples; offset++) {
      const remainder = outputPeriodSamples - offset;
      const fadingOut = (samples[selectedMarks[period] + offset] ?? 0) * computeWindowGain(offset, windowRadius);
      const fadingIn =
        (samples[selectedMarks[period + 1] - remainder] ?? 0) * computeWindowGain(remainder, windowRadius);
      output[head.length + period * outputPeriodSamples + offset] = fadingOut + fadingIn;
    }
  }
  return output;
}
