import { applyFadeOut, normalizeLevel } from './samples';

test('a quiet phrase is raised to targetRms', () => {
  const output = normalizeLevel(Float32Array.of(0.125, -0.125), { targetRms: 0.5, maxPeak: 1 });

  expect([...output]).toEqual([0.5, -0.5]);
});

test('maxPeak limits the gain', () => {
  const output = normalizeLevel(Float32Array.of(-0.5, 0, 0, 0), { targetRms: 0.5, maxPeak: 0.75 });

  expect([...output]).toEqual([-0.75, 0, 0, 0]);
});

test('a fade-out ends at zero', () => {
  expect([...applyFadeOut(Float32Array.of(1, 1, 1, 1), 2)]).toEqual([1, 1, 0.5, 0]);
});
