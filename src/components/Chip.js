import { View } from 'react-native';

import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A pill. With `isSelected` it is a choice (a radio unless `role` says otherwise); without, a button. */
export function Chip({ label, icon, isSelected, maxFontSizeMultiplier, ...touchableProps }) {
  const styles = useStyles();
  const isChoice = isSelected !== undefined;
  const color = isSelected ? 'onPrimary' : isChoice ? 'onSurfaceVariant' : 'primary';
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flexShrink: 1, minWidth: MIN_TARGET_SIZE, justifyContent: 'center', paddingVertical: spacing.xs },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedPill: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
