import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatPosition } from '../../i18n/quantities';
import { usePlayback } from '../../stores/hooks';
import { COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE, spacing, useTheme } from '../../theme';

export function SeekBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const positionSec = usePlayback((state) => state.positionSec);
  const durationSec = usePlayback((state) => state.durationSec);
  const seekTo = usePlayback((state) => state.seekTo);
  // Progress ticks must not pull the thumb from under the finger.
  const [draggedSec, setDraggedSec] = useState(null);
  const isDraggingRef = useRef(false);
  const shownSec = Math.min(draggedSec ?? positionSec, durationSec);

  // TalkBack changes the value without starting or completing a slide.
  const changeValue = (valueSec) => (isDraggingRef.current ? setDraggedSec(valueSec) : seekTo(valueSec));

  async function finishDrag(targetSec) {
    isDraggingRef.current = false;
    await seekTo(targetSec);
    setDraggedSec(null);
  }

  return (
    <View>
      <Slider
        tapToSeek
        accessibilityLabel={t('playback.seek')}
        accessibilityValue={{ text: `${formatPosition(shownSec)} / ${formatPosition(durationSec)}` }}
        value={shownSec}
        maximumValue={Math.max(1, durationSec)}
        onSlidingStart={() => (isDraggingRef.current = true)}
        onValueChange={changeValue}
        onSlidingComplete={finishDrag}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.highlight}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <View aria-hidden style={styles.times}>
        {[shownSec, durationSec].map((seconds, index) => (
          <AppText
            key={index}
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {formatPosition(seconds)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -12,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'none',
  },
});
