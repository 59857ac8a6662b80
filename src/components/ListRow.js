import { StyleSheet, View } from 'react-native';

import { CARD_GAP, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Beyond this system text scale, a long name no longer fits between the emblem and the controls at 320 dp. */
const MAX_FONT_SCALE = 1.4;

/**
 * A title and subtitle between an `icon` name or a `leading` element and a `trailing` element. With `onPress` all of
 * that is one button; `action` is a separate control beside it.
 */
export function ListRow({ icon, leading, title, titleVariant, titleColor, subtitle, trailing, action, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <View style={styles.container}>
      <Container style={[styles.row, action && styles.rowBeforeAction]} {...props}>
        {icon ? <Icon name={icon} size={22} color="primary" /> : leading}
        <View style={styles.texts}>
          <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant={titleVariant} color={titleColor}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption" color="onSurfaceVariant">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </Container>
      {action}
    </View>
  );
}

export const Chevron = () => <Icon name="chevron-right" size={22} color="onSurfaceVariant" />;

export const RadioMark = ({ isSelected }) => (
  <Icon name={isSelected ? 'check-circle' : 'circle-outline'} color={isSelected ? 'primary' : 'onSurfaceVariant'} />
);

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  rowBeforeAction: { paddingRight: spacing.xs },
  texts: { flex: 1 },
});
