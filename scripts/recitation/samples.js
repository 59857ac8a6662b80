export const countSamples = (buffers) => buffers.reduce((sum, buffer) => sum + buffer.length, 0);

export function concatenateSamples(buffers) {
  const output = new Float32Array(countSamples(buffers));
  let offset = 0;
  for (const buffer of buffers) {
    output.set(buffer, offset);
    offset += buffer.length;
  }
  return output;
}

/** Scales samples to targetRms, or less where the peak would exceed maxPeak. */
export function normalizeLevel(samples, { targetRms, maxPeak }) {
  const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const gain = Math.min(targetRms / rms, maxPeak / peak);
  return samples.map((sample) => sample * gain);
}

export function applyFadeOut(samples, fadeSampleCount) {
  return samples.map((sample, offset) => sample * Math.min(1, (samples.length - 1 - offset) / fadeSampleCount));
}
