import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, size, color, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
