import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { FestivalLink } from '../../components/FestivalLink';
import { SectionTitle } from '../../components/SectionTitle';
import { TileRow, WindowTile } from '../../components/WindowTile';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { useLocalize } from '../../hooks/useLocalize';
import { listFestivals } from '../../services/festivals/festivalCalendar';
import { ELEMENTS, WINDOW_TONES } from '../../services/panchang';
import { useAdapters } from '../../stores/hooks';
import { CARD_GAP, spacing } from '../../theme';
import { CalendarCard } from './CalendarCard';
import { ChoghadiyaCard } from './ChoghadiyaCard';
import { ElementRow } from './ElementRow';
import { formatShareText } from './formatShareText';
import { SkyCard } from './SkyCard';
import { Timeline } from './Timeline';

/** Everything about one day. Tapping a term opens its explanation. */
export function DayDetails({ panchang, city, now }) {
  const almanacText = useAlmanacText();
  const { t } = almanacText;
  const localize = useLocalize();
  const { shareText } = useAdapters();
  const [explainedTerm, setExplainedTerm] = useState(null);
  const closeExplanation = () => setExplainedTerm(null);
  const dayProps = { panchang, now, onExplain: setExplainedTerm };
  const festivals = listFestivals(panchang.date, panchang.date);

  function shareDay() {
    const festivalNames = festivals.map((festival) => localize(festival, 'name'));
    shareText(formatShareText(almanacText, { panchang, cityName: localize(city, 'name'), festivalNames }));
  }

  return (
    <>
      <View style={styles.cards}>
        <SkyCard {...dayProps} />
        {festivals.map((festival) => (
          <FestivalLink key={festival.id} festival={festival} overline={t(`festivals.kinds.${festival.kind}`)} />
        ))}
        <RowGroup>
          {Object.keys(ELEMENTS).map((element) => (
            <ElementRow key={element} element={element} {...dayProps} />
          ))}
        </RowGroup>
        <Timeline panchang={panchang} now={now} />
      </View>
      {['auspicious', 'inauspicious'].map((tone) => (
        <View key={tone}>
          <SectionTitle>{t(`panchang.windows.${tone}`)}</SectionTitle>
          <TileRow>
            {Object.keys(WINDOW_TONES)
              .filter((field) => WINDOW_TONES[field] === tone)
              .map((field) => (
                <WindowTile key={field} field={field} {...dayProps} onPress={() => setExplainedTerm(field)} />
              ))}
          </TileRow>
        </View>
      ))}
      <ChoghadiyaCard key={panchang.date} {...dayProps} />
      <SectionTitle>{t('panchang.calendar')}</SectionTitle>
      <CalendarCard {...dayProps} />
      <View style={styles.footer}>
        <Button variant="outlined" icon="share-variant-outline" label={t('panchang.share')} onPress={shareDay} />
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('panchang.footnote')}
        </AppText>
      </View>
      {explainedTerm && (
        <AppDialog
          title={t(`panchang.terms.${explainedTerm}.name`)}
          message={t(`panchang.terms.${explainedTerm}.explanation`)}
          actions={[{ label: t('common.close'), onPress: closeExplanation }]}
          onDismiss={closeExplanation}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP },
  footer: { alignItems: 'center', gap: CARD_GAP, paddingTop: spacing.lg },
});
