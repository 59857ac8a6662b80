const DARK_TEXT_COLORS = { textColor: '#FFF6E2', secondaryTextColor: '#EEDDBB' };
const LIGHT_TEXT_COLORS = { textColor: '#21170A', secondaryTextColor: '#54432A' };

const DARK_PALETTES = {
  dawn: {
    gradientColors: ['#1E1838', '#4B2342', '#8A4022'],
    sunColor: '#FFE3A0',
    glowColor: '#FFA94D',
    skylineColor: '#1A0F0C',
    accentColor: '#C98040',
  },
  day: {
    gradientColors: ['#0F2C4A', '#1F4860', '#6A5A34'],
    sunColor: '#FFF2C4',
    glowColor: '#FFD470',
    skylineColor: '#15130F',
    accentColor: '#B89A56',
  },
  dusk: {
    gradientColors: ['#28132F', '#5A1C2C', '#8E3414'],
    sunColor: '#FFC277',
    glowColor: '#FF7E33',
    skylineColor: '#190C09',
    accentColor: '#C96C34',
  },
  night: {
    gradientColors: ['#0A0D24', '#161A42', '#322C5E'],
    glowColor: '#9A78B4',
    skylineColor: '#0B0912',
    accentColor: '#6E62A0',
    starColor: '#FFF3D0',
    lampColor: '#FFC95E',
  },
};

const LIGHT_PALETTES = {
  dawn: {
    gradientColors: ['#FDF0E8', '#FEE4CE', '#FCD2A2'],
    sunColor: '#F7992E',
    glowColor: '#FFB24D',
    skylineColor: '#C4834C',
    accentColor: '#FFE9C8',
  },
  day: {
    gradientColors: ['#FFFAE8', '#FEF0C8', '#FBE0A0'],
    sunColor: '#F7AC28',
    glowColor: '#FFC84A',
    skylineColor: '#C99844',
    accentColor: '#FFF3D0',
  },
  dusk: {
    gradientColors: ['#F5E4EC', '#FBD6C6', '#F9BE92'],
    sunColor: '#EE7430',
    glowColor: '#FF9248',
    skylineColor: '#A55F48',
    accentColor: '#FFD9B8',
  },
  night: {
    gradientColors: ['#E4E4F8', '#D2D1F0', '#C2BCE4'],
    glowColor: '#FFE6C4',
    skylineColor: '#524C86',
    accentColor: '#B9B2E4',
    starColor: '#6A62AC',
    lampColor: '#FFD678',
  },
};

/**
 * Returns the colors of SkyScene for `period` ('dawn', 'day', 'dusk' or 'night'). `gradientColors` runs from top
 * to bottom; `textColor` and `secondaryTextColor` have a contrast of at least 4.5:1 against each of them.
 */
export function getSkyPalette(period, isDark) {
  return isDark
    ? { ...DARK_TEXT_COLORS, ...DARK_PALETTES[period] }
    : { ...LIGHT_TEXT_COLORS, ...LIGHT_PALETTES[period] };
}
