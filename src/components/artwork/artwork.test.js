import { render, screen } from '@testing-library/react-native';
import { Path, RadialGradient } from 'react-native-svg';

import { DeityEmblem } from './DeityEmblem';
import { Glow } from './Glow';
import { LotusMedallion } from './LotusMedallion';
import { MoonPhase } from './MoonPhase';
import { SkyScene } from './SkyScene';

describe.each([
  ['DeityEmblem', DeityEmblem, { deityId: 'shiv', size: 40 }],
  ['LotusMedallion', LotusMedallion, { size: 200 }],
  ['Glow', Glow, { color: '#8C3410', opacity: 0.5 }],
  ['MoonPhase', MoonPhase, { elongationDegrees: 36, size: 48 }],
  ['SkyScene at dawn', SkyScene, { period: 'dawn', isDark: true }],
  ['SkyScene at night', SkyScene, { period: 'night', isDark: false }],
])('%s', (_, Artwork, props) => {
  test('is hidden from screen readers', () => {
    render(<Artwork {...props} />);

    expect(screen.toJSON().props['aria-hidden']).toBe(true);
  });

  test('lets touches through', () => {
    render(<Artwork {...props} />);

    expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
  });

  test('resolves each paint to a color or a gradient', () => {
    render(<Artwork {...props} />);

    const paints = screen.UNSAFE_getAllByType(Path).flatMap((path) => [path.props.fill, path.props.stroke]);
    for (const paint of paints) expect(paint).toMatch(/^(none|#[\dA-F]{6}|url\(#[\w-]+\))$/);
  });
});

test('two instances have different gradient ids', () => {
  render(
    <>
      <DeityEmblem deityId="shiv" size={40} />
      <DeityEmblem deityId="ram" size={40} />
    </>,
  );

  const [firstId, secondId] = screen.UNSAFE_getAllByType(RadialGradient).map((gradient) => gradient.props.id);
  expect(firstId).not.toBe(secondId);
});

test('Glow is transparent at its edge', () => {
  render(<Glow color="#8C3410" opacity={0.5} />);

  const stops = screen.UNSAFE_getByType(RadialGradient).props.children;
  expect(stops.at(-1).props).toMatchObject({ offset: 1, stopOpacity: 0 });
});
