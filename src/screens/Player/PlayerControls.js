import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { DownloadButton } from '../../components/DownloadButton';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { InlineNotice } from '../../components/InlineNotice';
import { PlayPauseButton } from '../../components/PlayPauseButton';
import { Touchable } from '../../components/Touchable';
import { PLAYBACK_MODES, PLAYBACK_RATES } from '../../services/playback/playbackRecord';
import { useNotice, usePlayback } from '../../stores/hooks';
import { selectHasNext } from '../../stores/playbackStore';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, radii, shadows, spacing } from '../../theme';
import { SeekBar } from './SeekBar';

const MODE_ICONS = { once: 'repeat-off', repeatAll: 'repeat', repeatOne: 'repeat-once' };

const getNextValue = (values, value) => values[(values.indexOf(value) + 1) % values.length];

/** A control that cycles through values, with its name or value written under it. */
function CycleButton({ label, caption, color, onPress, children }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.cycleButton}>
      {children}
      <AppText variant="small" color={color} align="center" maxFontSizeMultiplier={1}>
        {caption}
      </AppText>
    </Touchable>
  );
}

export function PlayerControls({ prayer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const mode = usePlayback((state) => state.mode);
  const rate = usePlayback((state) => state.rate);
  const failure = usePlayback((state) => state.failure);
  const hasNext = usePlayback(selectHasNext);
  const setOptions = usePlayback((state) => state.setOptions);
  const skipToNext = usePlayback((state) => state.skipToNext);
  const skipToPrevious = usePlayback((state) => state.skipToPrevious);
  const dismissNotice = useNotice((state) => state.dismissNotice);

  // This screen shows a failure in the page, so the notice that repeats it would only cover the controls.
  useEffect(() => {
    if (failure) dismissNotice();
  }, [failure, dismissNotice]);

  const modeColor = mode === 'once' ? 'onSurfaceVariant' : 'primary';
  const rateColor = rate === 1 ? 'onSurfaceVariant' : 'primary';
  return (
    <View style={styles.controls}>
      {failure && <InlineNotice isError icon="cloud-off-outline" message={t(`playback.${failure}`)} />}
      <SeekBar />
      <View style={styles.transport}>
        <CycleButton
          label={t('playback.modeLabel', { mode: t(`playback.modes.${mode}`) })}
          caption={t(`playback.modes.${mode}`)}
          color={modeColor}
          onPress={() => setOptions({ mode: getNextValue(PLAYBACK_MODES, mode) })}
        >
          <Icon name={MODE_ICONS[mode]} color={modeColor} />
        </CycleButton>
        <IconButton icon="skip-previous" size={38} label={t('playback.previous')} onPress={skipToPrevious} />
        <PlayPauseButton iconSize={40} color="onPrimary" style={styles.playButton} />
        <IconButton icon="skip-next" size={38} label={t('playback.next')} disabled={!hasNext} onPress={skipToNext} />
        <CycleButton
          label={`${t('playback.speed')}: ${rate}×`}
          caption={t('playback.speed')}
          color={rateColor}
          onPress={() => setOptions({ rate: getNextValue(PLAYBACK_RATES, rate) })}
        >
          <AppText variant="bodyStrong" color={rateColor} maxFontSizeMultiplier={1}>{`${rate}×`}</AppText>
        </CycleButton>
      </View>
      <View style={styles.links}>
        <Chip
          icon="book-open-variant"
          label={t('playback.readAlong')}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          onPress={() => navigation.popTo('Reader', { prayerId: prayer.id })}
        />
        <DownloadButton hasLabel prayerId={prayer.id} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  cycleButton: { width: 60, alignItems: 'center', justifyContent: 'center' },
  playButton: { width: 72, height: 72, borderRadius: radii.pill, backgroundColor: colors.primary, ...shadows.glow },
  links: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, marginTop: 12 },
}));
