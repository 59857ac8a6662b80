import { getKaranaId } from './karana';

describe('getKaranaId', () => {
  it.each([
    [1, 'kimstughna'],
    [2, 'bava'],
    [8, 'vishti'],
    [9, 'bava'],
    [57, 'vishti'],
    [58, 'shakuni'],
    [59, 'chatushpada'],
    [60, 'naga'],
  ])('names karana %i %s', (number, expectedId) => {
    expect(getKaranaId(number)).toBe(expectedId);
  });

  it.each([0, 61, 1.5])('rejects %p', (number) => {
    expect(() => getKaranaId(number)).toThrow(RangeError);
  });
});
