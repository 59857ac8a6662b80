import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { LotusMedallion } from '../../components/artwork/LotusMedallion';
import { ScrollPage } from '../../components/ScrollPage';
import { useActiveVerseIndex } from '../../hooks/useActiveVerseIndex';
import { usePrayer } from '../../hooks/usePrayer';
import { usePrayerLabels } from '../../hooks/usePrayerLabels';
import { listVerses } from '../../services/prayers/verses';
import { useSettings } from '../../stores/hooks';
import { spacing, typography } from '../../theme';

const VERSE_LINE_COUNT = 4;
const MAX_MEDALLION_SIZE = 300;

/** Height of everything on the screen but the medallion, which takes what is left. */
const RESERVED_HEIGHT = 580;
const MIN_MEDALLION_SIZE = 110;

function CurrentVerse({ prayer }) {
  const script = useSettings((state) => state.script);
  const verses = useMemo(() => listVerses(prayer, script), [prayer, script]);
  const verse = verses[useActiveVerseIndex(prayer, verses.length)];
  return (
    <AppText variant="quote" align="center" numberOfLines={VERSE_LINE_COUNT} style={styles.verseText}>
      {verse?.lines.join('\n')}
    </AppText>
  );
}

export function NowPlaying({ prayer }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { title, deityName } = usePrayerLabels(prayer);
  const prayerWithTexts = usePrayer(prayer.id);
  const credit = prayer.isAudioGenerated ? t('playback.generated') : prayer.audioCredit;
  return (
    <ScrollPage contentStyle={styles.content}>
      <LotusMedallion
        deityId={prayer.deityId}
        size={Math.min(MAX_MEDALLION_SIZE, Math.max(MIN_MEDALLION_SIZE, height - RESERVED_HEIGHT))}
      />
      <AppText role="heading" variant="display" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {[deityName, credit].filter(Boolean).join(' · ')}
      </AppText>
      <View style={styles.verse}>{prayerWithTexts && <CurrentVerse prayer={prayerWithTexts} />}</View>
    </ScrollPage>
  );
}

const VERSE_LINE_HEIGHT = typography.heading.lineHeight + 2;

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingBottom: 0 },
  title: { marginTop: spacing.md },
  // A fixed height keeps the page still when the verse changes.
  verse: { minHeight: VERSE_LINE_COUNT * VERSE_LINE_HEIGHT, justifyContent: 'center', marginTop: spacing.sm },
  verseText: { fontSize: typography.heading.fontSize, lineHeight: VERSE_LINE_HEIGHT },
});
