import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useActiveVerseIndex } from '../../hooks/useActiveVerseIndex';
import { resolveScript } from '../../services/prayers/scripts';
import { listVerses } from '../../services/prayers/verses';
import { usePlayback, useSettings } from '../../stores/hooks';
import { selectIsActive } from '../../stores/playbackStore';
import { shadows, spacing } from '../../theme';
import { PrayerIntroduction } from './PrayerIntroduction';
import { ScriptBar } from './ScriptBar';
import { useVerseScroll } from './useVerseScroll';
import { Verse } from './Verse';

/** The scrolling page. A script chosen here applies to this reading only. */
export function PrayerText({ prayer }) {
  const { t } = useTranslation();
  const defaultScript = useSettings((state) => state.script);
  const fontScale = useSettings((state) => state.fontScale);
  const isMeaningShown = useSettings((state) => state.isMeaningShown);
  const skipToPrayer = usePlayback((state) => state.skipToPrayer);
  const isPlaying = usePlayback(selectIsActive);
  const [chosenScript, setChosenScript] = useState(null);

  const requestedScript = chosenScript ?? defaultScript;
  const script = resolveScript(prayer, requestedScript);
  const verses = useMemo(() => listVerses(prayer, script), [prayer, script]);
  const layoutKey = [script, fontScale, isMeaningShown].join();
  const activeIndex = useActiveVerseIndex(prayer, verses.length);
  const { scrollViewProps, measureBlock, isFollowing, startFollowing } = useVerseScroll(activeIndex, layoutKey);

  useEffect(() => {
    if (isPlaying) startFollowing();
  }, [isPlaying, startFollowing]);

  function seekToVerse(verseIndex) {
    startFollowing();
    skipToPrayer(prayer.id, prayer.verseStartsSec[verseIndex]);
  }

  return (
    <View style={styles.page}>
      <ScrollView stickyHeaderIndices={[1]} contentContainerStyle={styles.content} {...scrollViewProps}>
        <View onLayout={measureBlock(-1)}>
          <PrayerIntroduction prayer={prayer} script={script} isFallback={script !== requestedScript} />
        </View>
        <ScriptBar
          prayer={prayer}
          script={script}
          hasMeaning={verses.some(({ meaning }) => meaning)}
          onScriptChange={setChosenScript}
        />
        {verses.map((verse, index) => (
          <View key={index} onLayout={measureBlock(index)}>
            <Verse
              verse={verse}
              script={script}
              fontScale={fontScale}
              isMeaningShown={isMeaningShown}
              isActive={index === activeIndex}
              onPress={activeIndex === -1 ? undefined : () => seekToVerse(index)}
            />
          </View>
        ))}
        <AppText aria-hidden variant="quote" color="primary" align="center" style={styles.ending}>
          ॥ इति ॥
        </AppText>
      </ScrollView>
      {activeIndex !== -1 && !isFollowing && (
        <Button icon="crosshairs" label={t('library.follow')} onPress={startFollowing} style={styles.followButton} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { paddingBottom: 72 },
  ending: { marginTop: spacing.md },
  followButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center', ...shadows.raised },
});
