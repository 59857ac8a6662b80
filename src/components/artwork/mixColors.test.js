import { mixColors } from './mixColors';

test.each([
  [0, '#000A20'],
  [0.5, '#800A10'],
  [1, '#FF0A00'],
])('mixColors interpolates each channel at ratio %d', (ratio, expected) => {
  expect(mixColors('#000A20', '#FF0A00', ratio)).toBe(expected);
});
