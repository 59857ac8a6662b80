import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { getDeityColor } from '../../components/artwork/deityColors';
import { mixColors } from '../../components/artwork/mixColors';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { useCurrentPrayer } from '../../hooks/useCurrentPrayer';
import { usePlayback } from '../../stores/hooks';
import { accentColors, COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE, spacing, useTheme } from '../../theme';
import { NowPlaying } from './NowPlaying';
import { PlayerControls } from './PlayerControls';
import { QueueList } from './QueueList';

export function PlayerScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const { top } = useSafeAreaInsets();
  const prayer = useCurrentPrayer();
  const queueTitle = usePlayback((state) => state.queueTitle);
  const [isQueueShown, setIsQueueShown] = useState(false);
  const tintColor = mixColors(colors.background, dark ? getDeityColor(prayer?.deityId) : accentColors.gold, 0.6);
  const textProps = { align: 'center', numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };
  return (
    <>
      <LinearGradient colors={[tintColor, colors.background]} locations={[0, 0.7]} style={StyleSheet.absoluteFill} />
      <View style={[styles.header, { marginTop: top }]}>
        <IconButton icon="chevron-down" size={28} label={t('common.back')} onPress={navigation.goBack} />
        <View style={styles.headerTexts}>
          <AppText variant="small" {...textProps}>
            {t(queueTitle ? 'playback.playingFrom' : 'playback.nowPlaying')}
          </AppText>
          {queueTitle && (
            <AppText variant="bodyStrong" {...textProps}>
              {queueTitle}
            </AppText>
          )}
        </View>
        <IconButton
          icon="playlist-music"
          color={isQueueShown ? 'primary' : 'onSurface'}
          label={t('playback.queue')}
          aria-expanded={isQueueShown}
          disabled={!prayer}
          onPress={() => setIsQueueShown(!isQueueShown)}
        />
      </View>
      {prayer ? (
        <>
          {isQueueShown ? <QueueList /> : <NowPlaying prayer={prayer} />}
          <PlayerControls prayer={prayer} />
        </>
      ) : (
        <EmptyState
          title={t('playback.empty.title')}
          message={t('playback.empty.message')}
          action={{ label: t('library.browse'), onPress: () => navigation.popTo('Tabs', { screen: 'Prayers' }) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  headerTexts: { flex: 1 },
});
