import { computeContrastRatio } from '../../test/support/contrast';
import { accentColors } from './colors';
import { themes } from './themes';
import { typography } from './typography';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceVariant'].flatMap((ground) =>
    ['onSurface', 'onSurfaceVariant', 'primary', 'auspicious', 'inauspicious'].map((text) => [text, ground]),
  ),
  ['onPrimary', 'primary'],
  ['onSurface', 'highlight'],
  ['auspicious', 'auspiciousContainer'],
  ['onSurface', 'auspiciousContainer'],
  ['inauspicious', 'inauspiciousContainer'],
  ['onSurface', 'inauspiciousContainer'],
  ['primary', 'inauspiciousContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

describe.each(Object.entries(themes))('the %s theme', (_name, { colors }) => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (text, ground) => {
    expect(computeContrastRatio(colors[text], colors[ground])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(['aarti', 'chalisa', 'mantra', 'hymn'])('the gold icon is readable on the %s tile', (groupId) => {
  expect(computeContrastRatio(accentColors.gold, accentColors[groupId])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(Object.entries(typography))(
  'the %s line leaves room for vowel signs',
  (_variant, { fontSize, lineHeight }) => {
    expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.5);
  },
);
