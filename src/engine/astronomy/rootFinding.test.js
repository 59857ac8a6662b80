import { findCrossing, findRoot } from './rootFinding';

describe('findRoot', () => {
  it('finds the root of a curve that is flat at both ends', () => {
    expect(findRoot((ms) => -Math.cos((Math.PI * ms) / 3000) - 0.5, 0, 3000)).toBeCloseTo(2000, 1);
  });

  it('finds a root at the start of the bracket', () => {
    expect(findRoot((ms) => ms, 0, 1000)).toBe(0);
  });

  it('returns null when the value stays negative', () => {
    expect(findRoot((ms) => ms - 2000, 0, 1000)).toBeNull();
  });

  it('returns null when the value falls through zero', () => {
    expect(findRoot((ms) => 500 - ms, 0, 1000)).toBeNull();
  });
});

describe('findCrossing', () => {
  it.each([0, 9e8])('returns the first millisecond past the target from nearMs=%i', (nearMs) => {
    expect(findCrossing((ms) => ms / 1e6, 300.0000005, nearMs)).toBe(300_000_001);
  });
});
