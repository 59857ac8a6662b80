import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = { filled: 'onPrimary', outlined: 'primary', text: 'primary', destructive: 'inauspicious' };

/** `variant` is 'filled', 'outlined', 'text' or 'destructive'. */
export function Button({ label, icon, variant = 'filled', maxFontSizeMultiplier, style, ...touchableProps }) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...touchableProps}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  filled: { paddingHorizontal: spacing.lg, backgroundColor: colors.primary },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  label: { flexShrink: 1 },
}));
