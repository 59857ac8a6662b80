import deities from '../../../data/deities.json';
import { getDeityColor } from '../deityColors';
import { getEmblemLayers } from '../emblems';
import { createEmblemDrawing } from './emblemDrawing';

const APP_MARK_ID = undefined;
const EMBLEM_IDS = [APP_MARK_ID, ...deities.map(({ id }) => id)];

test('each deity and the app mark have a distinct emblem', () => {
  expect(new Set(EMBLEM_IDS.map(getEmblemLayers)).size).toBe(EMBLEM_IDS.length);
});

test('each deity and the app mark have a distinct color', () => {
  expect(new Set(EMBLEM_IDS.map(getDeityColor)).size).toBe(EMBLEM_IDS.length);
});

test('an unknown deityId gives the app mark', () => {
  expect(createEmblemDrawing('unknown', 40)).toEqual(createEmblemDrawing(APP_MARK_ID, 40));
});

test('hairline detail is omitted at list size', () => {
  expect(createEmblemDrawing('shiv', 40).paths.length).toBeLessThan(createEmblemDrawing('shiv', 300).paths.length);
});

describe.each(EMBLEM_IDS)('the emblem of %s', (deityId) => {
  test('has at most 8 paths at list size', () => {
    expect(createEmblemDrawing(deityId, 40).paths.length).toBeLessThanOrEqual(8);
  });

  test('uses only absolute path commands and finite coordinates', () => {
    for (const { d } of getEmblemLayers(deityId)) expect(d).toMatch(/^M[MLQCZ\d. -]+$/);
  });
});
