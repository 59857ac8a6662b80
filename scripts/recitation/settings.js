/** Part of every recitation's key: a change here regenerates all of them. */
export const SETTINGS = {
  // Increment after a change to the rendering code that alters its output.
  revision: 1,
  sampleRateHz: 22050,
  bitrateKbps: 40,
  // A pitch range of 0 gives a monotone, whose period at this pitch is pitchPeriodSamples.middle.
  espeak: { voice: 'hi', wordsPerMinute: 130, pitch: 70, pitchRange: 0 },
  // 99, 112 and 126 Hz: the reciting tone, and a whole tone below and above it.
  pitchPeriodSamples: { low: 222, middle: 197, high: 175 },
  moraSec: 0.21,
  vowelSec: { short: { min: 0.09, max: 0.17 }, long: { min: 0.25, max: 0.6 } },
  pauseSec: { leadIn: 0.3, comma: 0.18, line: 0.3, danda: 0.55, verse: 1.1 },
  fadeOutSec: 0.04,
  targetRms: 0.125,
  maxPeak: 0.84,
};

export const convertToSampleCount = (seconds) => Math.round(seconds * SETTINGS.sampleRateHz);
