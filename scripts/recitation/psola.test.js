import { findPitchMarks, resizeVoicedSound, selectMarks } from './psola';

function createPulseTrain(length, pulseOffsets) {
  return Float32Array.from({ length }, (_, offset) => (pulseOffsets.includes(offset) ? 1 : 0));
}

const findPulseOffsets = (samples) => [...samples.keys()].filter((offset) => samples[offset] !== 0);

test('pitch marks follow a period that drifts', () => {
  expect(findPitchMarks(createPulseTrain(400, [20, 123, 221, 325]), 100)).toEqual([20, 123, 221, 325]);
});

test('stretching repeats the center marks and not the transitions', () => {
  expect(selectMarks([0, 1, 2, 3, 4, 5, 6], 11)).toEqual([0, 1, 2, 2, 3, 3, 3, 4, 4, 5, 6]);
});

test('shortening keeps the first and last marks', () => {
  expect(selectMarks([0, 1, 2, 3, 4, 5, 6], 3)).toEqual([0, 3, 6]);
});

test('a resized sound has the requested period and length', () => {
  const samples = createPulseTrain(300, [50, 150, 250]);

  const output = resizeVoicedSound(samples, { sampleCount: 550, inputPeriodSamples: 100, outputPeriodSamples: 90 });

  expect(output).toHaveLength(550);
  expect(findPulseOffsets(output)).toEqual([50, 140, 230, 320, 410, 500]);
});
