import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

const GRADIENT_COMPONENTS = { linear: LinearGradient, radial: RadialGradient };

/**
 * Renders a decorative drawing. Drawings are plain data, so that the icon script can render them without React.
 *
 * @param drawing.gradients Maps a name to `{ type: 'linear' | 'radial', stops, ...coordinates }` in viewBox units.
 * @param drawing.paths Props of each Path, back to front. `fill` and `stroke` are a color or a gradient name.
 * @param style Size and position of the drawing.
 */
export function VectorDrawing({ drawing, style }) {
  const { viewBox, preserveAspectRatio, gradients = {}, paths } = drawing;
  // On the web, ids are global to the document, and url() rejects the punctuation that useId generates.
  const idPrefix = useId().replace(/\W/g, '');
  const resolvePaint = (paint = 'none') => (paint in gradients ? `url(#${idPrefix}-${paint})` : paint);

  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio={preserveAspectRatio}>
        <Defs>
          {Object.entries(gradients).map(([name, { type, stops, ...coordinates }]) => {
            const Gradient = GRADIENT_COMPONENTS[type];
            return (
              <Gradient key={name} id={`${idPrefix}-${name}`} gradientUnits="userSpaceOnUse" {...coordinates}>
                {stops.map(({ offset, color, opacity = 1 }) => (
                  <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
                ))}
              </Gradient>
            );
          })}
        </Defs>
        {paths.map(({ fill, stroke, ...pathProps }, index) => (
          <Path
            key={index}
            fill={resolvePaint(fill)}
            stroke={resolvePaint(stroke)}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...pathProps}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
