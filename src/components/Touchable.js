import { selectionAsync } from 'expo-haptics';
import { Pressable, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../theme';

const SELECTION_ROLES = ['radio', 'checkbox', 'switch', 'tab'];

/** Base of every control: minimum target height, press feedback, and a light haptic on selection. */
export function Touchable({ role = 'button', disabled, onPress, style, ...pressableProps }) {
  function handlePress() {
    if (SELECTION_ROLES.includes(role)) selectionAsync();
    onPress?.();
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
