import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentPrayer } from '../hooks/useCurrentPrayer';
import { usePrayerLabels } from '../hooks/usePrayerLabels';
import { usePlayback } from '../stores/hooks';
import { selectHasNext, selectIsActive } from '../stores/playbackStore';
import { CARD_GAP, COMPACT_MAX_FONT_SCALE, createThemedStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { DeityEmblem } from './artwork/DeityEmblem';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { PlayPauseButton } from './PlayPauseButton';
import { ProgressLine } from './ProgressLine';
import { Touchable } from './Touchable';

function PlaybackProgress() {
  const fraction = usePlayback(({ positionSec, durationSec }) => (durationSec > 0 ? positionSec / durationSec : 0));
  return <ProgressLine fraction={fraction} />;
}

/** Next while playing a queue that has more; otherwise the control that closes the player. */
function SecondaryButton() {
  const { t } = useTranslation();
  const offersNext = usePlayback((state) => selectIsActive(state) && selectHasNext(state));
  const skipToNext = usePlayback((state) => state.skipToNext);
  const clearQueue = usePlayback((state) => state.clearQueue);
  return offersNext ? (
    <IconButton icon="skip-next" size={28} label={t('playback.next')} onPress={skipToNext} />
  ) : (
    <IconButton icon="close" size={22} color="onSurfaceVariant" label={t('playback.close')} onPress={clearQueue} />
  );
}

function MiniPlayerBar({ prayer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { title, deityName } = usePrayerLabels(prayer);
  const queueTitle = usePlayback((state) => state.queueTitle);
  const number = usePlayback((state) => state.index + 1);
  const total = usePlayback((state) => state.queue.length);
  const subtitle = [queueTitle ?? deityName, total > 1 && t('playback.position', { number, total })]
    .filter(Boolean)
    .join(' · ');
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${t('playback.open')}: ${title}, ${subtitle}`}
          onPress={() => navigation.navigate('Player')}
          style={styles.summary}
        >
          <DeityEmblem deityId={prayer.deityId} size={42} />
          <View style={styles.texts}>
            <AppText variant="heading" {...textProps}>
              {title}
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant" {...textProps}>
              {subtitle}
            </AppText>
          </View>
        </Touchable>
        <PlayPauseButton iconSize={30} color="primary" />
        <SecondaryButton />
      </View>
      <PlaybackProgress />
    </Card>
  );
}

/** Takes its own space below a screen's content while the queue is not empty, so it never covers anything. */
export function MiniPlayer() {
  const prayer = useCurrentPrayer();
  return prayer ? <MiniPlayerBar prayer={prayer} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginHorizontal: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: 6,
    backgroundColor: colors.surfaceVariant,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    paddingLeft: spacing.sm,
    paddingVertical: 5,
  },
  texts: { flex: 1 },
}));
