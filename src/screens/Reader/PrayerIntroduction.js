import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DownloadStatus } from '../../components/DownloadStatus';
import { EmblemHeading } from '../../components/EmblemHeading';
import { InlineNotice } from '../../components/InlineNotice';
import { useLocalize } from '../../hooks/useLocalize';
import { usePrayerLabels } from '../../hooks/usePrayerLabels';
import { getPrayerTitle } from '../../services/prayers/scripts';
import { usePlayback } from '../../stores/hooks';
import { selectCurrentPrayerId, selectIsActive } from '../../stores/playbackStore';
import { spacing } from '../../theme';

function PlayButton({ prayer, duration }) {
  const { t } = useTranslation();
  const isCurrent = usePlayback((state) => selectCurrentPrayerId(state) === prayer.id && !state.failure);
  const isPlaying = usePlayback(selectIsActive) && isCurrent;
  const playPrayer = usePlayback((state) => state.playPrayer);
  const togglePlayback = usePlayback((state) => state.togglePlayback);
  return (
    <Button
      variant="outlined"
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? t('playback.pause') : [t('playback.play'), duration].filter(Boolean).join(' · ')}
      onPress={() => (isCurrent ? togglePlayback() : playPrayer(prayer.id))}
      style={styles.playButton}
    />
  );
}

export function PrayerIntroduction({ prayer, script, isFallback }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { deityName, duration } = usePrayerLabels(prayer);
  const occasion = localize(prayer, 'occasion');
  const byline = [deityName, localize(prayer, 'author')].filter(Boolean).join(' · ');
  return (
    <View style={styles.introduction}>
      <EmblemHeading deityId={prayer.deityId} title={getPrayerTitle(prayer, script)} details={[byline]} />
      {occasion && (
        <AppText variant="caption" color="onSurfaceVariant" align="center" style={styles.occasion}>
          {occasion}
        </AppText>
      )}
      {prayer.audioPath ? (
        <PlayButton prayer={prayer} duration={duration} />
      ) : (
        <InlineNotice icon="headphones-off" message={t('library.noAudio')} />
      )}
      <DownloadStatus prayerId={prayer.id} />
      {isFallback && <InlineNotice icon="translate" message={t('library.scriptFallback')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  occasion: { paddingHorizontal: spacing.md },
  playButton: { alignSelf: 'center', minWidth: 150, marginTop: spacing.xs },
});
