import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmblemHeading } from '../../components/EmblemHeading';
import { InlineNotice } from '../../components/InlineNotice';
import { NotFound } from '../../components/NotFound';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollPage } from '../../components/ScrollPage';
import { isValidDate } from '../../engine/istDate';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { useToday } from '../../hooks/useClock';
import { useFestivalLabels } from '../../hooks/useFestivalLabels';
import { useLocalize } from '../../hooks/useLocalize';
import { findFestival, findOtherDate } from '../../services/festivals/festivalCalendar';
import { CARD_GAP, spacing } from '../../theme';
import { FestivalTimings } from './FestivalTimings';
import { SuggestedPrayers } from './SuggestedPrayers';

function FestivalDetail({ festival, today }) {
  const { t, formatDate, formatCountdown } = useAlmanacText();
  const localize = useLocalize();
  const { name, dayDescription } = useFestivalLabels(festival);
  const otherDate = findOtherDate(festival);
  return (
    <ScrollPage>
      <EmblemHeading
        deityId={festival.deityId}
        title={name}
        details={[
          formatDate(festival.date, 'full'),
          [dayDescription, formatCountdown(today, festival.date)].filter(Boolean).join(' · '),
        ]}
      />
      <View style={styles.description}>
        {otherDate && (
          <InlineNotice
            icon="calendar-question"
            message={t('festivals.otherDate', { date: formatDate(otherDate, 'weekdayAndDate') })}
          />
        )}
        <AppText>{localize(festival, 'description')}</AppText>
      </View>
      <FestivalTimings festival={festival} today={today} />
      <SuggestedPrayers prayerIds={festival.suggestedPrayerIds} festivalName={name} />
    </ScrollPage>
  );
}

/** Without a `date` parameter, as from a link, it shows the festival's next occurrence. */
export function FestivalDetailScreen({ route }) {
  const { festivalId, date } = route.params;
  const today = useToday();
  const festival = findFestival(festivalId, isValidDate(date) ? date : today);
  if (!festival) return <NotFound subject="festival" />;
  return (
    <>
      <ScreenHeader hasBackButton />
      <FestivalDetail festival={festival} today={today} />
    </>
  );
}

const styles = StyleSheet.create({ description: { gap: CARD_GAP, marginTop: spacing.md } });
