import { StyleSheet, View } from 'react-native';

import { accentColors, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { getDeityColor } from './artwork/deityColors';
import { Glow } from './artwork/Glow';
import { LotusMedallion } from './artwork/LotusMedallion';

/** The top of a detail page: the deity's medallion, a title, and lines of `details` under it. */
export function EmblemHeading({ deityId, title, details }) {
  const { dark } = useTheme();
  return (
    <View style={styles.heading}>
      <View style={styles.medallion}>
        <Glow color={dark ? getDeityColor(deityId) : accentColors.gold} opacity={dark ? 0.65 : 0.8} />
        <LotusMedallion deityId={deityId} size={124} />
      </View>
      <AppText role="heading" variant="display" color="primary" align="center">
        {title}
      </AppText>
      {details.filter(Boolean).map((detail) => (
        <AppText key={detail} color="onSurfaceVariant" align="center">
          {detail}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch' },
  medallion: { alignItems: 'center', paddingVertical: spacing.sm },
});
