import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePlayback } from '../stores/hooks';
import { MIN_TARGET_SIZE, useTheme } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function PlayPauseButton({ iconSize, color, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = usePlayback((state) => state.status);
  const togglePlayback = usePlayback((state) => state.togglePlayback);
  const action = status === 'paused' ? 'play' : 'pause';
  return (
    <Touchable
      aria-label={t(`playback.${action}`)}
      aria-busy={status === 'buffering'}
      onPress={togglePlayback}
      style={[styles.button, style]}
    >
      {status === 'buffering' ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={action} size={iconSize} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
