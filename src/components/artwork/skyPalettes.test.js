import { computeContrastRatio } from '../../../test/support/contrast';
import { getSkyPalette } from './skyPalettes';

describe.each(['dawn', 'day', 'dusk', 'night'])('the %s sky', (period) => {
  test.each([
    ['textColor', true],
    ['textColor', false],
    ['secondaryTextColor', true],
    ['secondaryTextColor', false],
  ])('has a contrast of at least 4.5:1 with %s when isDark is %s', (colorName, isDark) => {
    const palette = getSkyPalette(period, isDark);

    for (const gradientColor of palette.gradientColors) {
      expect(computeContrastRatio(palette[colorName], gradientColor)).toBeGreaterThanOrEqual(4.5);
    }
  });
});
