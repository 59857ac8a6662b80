import { computeMuhurtas } from './muhurtas';

// An eighth of this daytime is 150, and a muhurta of the day or the night is 80.
const DAY = { previousSunset: -1200, sunrise: 0, sunset: 1200 };
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

describe('computeMuhurtas', () => {
  it.each([
    ['rahuKaal', [1050, 150, 900, 600, 750, 450, 300]],
    ['yamaganda', [600, 450, 300, 150, 0, 900, 750]],
    ['gulika', [900, 750, 600, 450, 300, 150, 0]],
  ])('starts %s at the eighth of each weekday', (field, expectedStarts) => {
    expect(WEEKDAYS.map((weekday) => computeMuhurtas(DAY, weekday)[field].start)).toEqual(expectedStarts);
  });

  it('centres Abhijit on midday', () => {
    expect(computeMuhurtas(DAY, 0).abhijit).toEqual({ start: 560, end: 640 });
  });

  it('has no Abhijit on Wednesday', () => {
    expect(computeMuhurtas(DAY, 3).abhijit).toBeNull();
  });

  it('ends Brahma Muhurta one muhurta before sunrise', () => {
    expect(computeMuhurtas(DAY, 0).brahmaMuhurta).toEqual({ start: -160, end: -80 });
  });
});
