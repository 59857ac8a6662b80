export const darkColors = {
  background: '#14100A',
  surface: '#1F1810',
  surfaceVariant: '#2B2114',
  outline: '#43361B',
  primary: '#E0BA5E',
  onPrimary: '#231803',
  onSurface: '#F7EEDA',
  onSurfaceVariant: '#BDAB88',
  auspicious: '#93D6A2',
  auspiciousContainer: '#17271A',
  inauspicious: '#F5A294',
  inauspiciousContainer: '#301713',
  highlight: '#54431F',
  backdrop: '#000000B3',
};

export const lightColors = {
  background: '#FAF7F0',
  surface: '#FFFFFF',
  surfaceVariant: '#F6EDD6',
  outline: '#E3D2A6',
  primary: '#7F5F00',
  onPrimary: '#FFFFFF',
  onSurface: '#21170A',
  onSurfaceVariant: '#6A5A3D',
  auspicious: '#1F6B2E',
  auspiciousContainer: '#E8F4E8',
  inauspicious: '#A8231A',
  inauspiciousContainer: '#FCE9E5',
  highlight: '#E6D198',
  backdrop: '#21170A80',
};

/** Fills of illustrations and charts, the same in both themes. */
export const accentColors = {
  gold: '#F3D488',
  glow: '#C8901E',
  daytime: '#D9B25A',
  nighttime: '#3D3160',
  auspicious: '#2B8A4B',
  inauspicious: '#C0392B',
  aarti: '#7E2F10',
  chalisa: '#6E1F45',
  mantra: '#1C3C63',
  hymn: '#1E5038',
};
