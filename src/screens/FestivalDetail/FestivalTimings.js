import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Chevron, ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { ValueRow } from '../../components/ValueRow';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { useCity } from '../../hooks/useClock';
import { useLocalize } from '../../hooks/useLocalize';
import { isDeviceInIst } from '../../i18n/dateFormats';
import { clampDate, getSelectableRange } from '../../services/calendarDates';
import { getFestivalTimings } from '../../services/festivals/festivalTimings';
import { spacing } from '../../theme';

export function FestivalTimings({ festival, today }) {
  const { t, formatDateTime, formatTime, getTithiName } = useAlmanacText();
  const navigation = useNavigation();
  const localize = useLocalize();
  const city = useCity();
  const { date } = festival;
  const { tithi, transit, skyEvents } = useMemo(() => getFestivalTimings(festival, city), [festival, city]);
  const tithiName = getTithiName(tithi.number);
  const title = t('festivals.timingsFor', { city: localize(city, 'name') });
  return (
    <>
      <SectionTitle>{isDeviceInIst() ? title : `${title} · ${t('panchang.timesInIst')}`}</SectionTitle>
      <RowGroup>
        {transit && <ValueRow label={t('festivals.transit')} value={formatDateTime(transit)} />}
        <ValueRow label={t('festivals.tithiBegins', { tithi: tithiName })} value={formatDateTime(tithi.start)} />
        <ValueRow label={t('festivals.tithiEnds', { tithi: tithiName })} value={formatDateTime(tithi.end)} />
        {Object.entries(skyEvents).map(([field, instant]) => (
          <ValueRow key={field} label={t(`panchang.terms.${field}.name`)} value={formatTime(instant, date)} />
        ))}
        {clampDate(date, getSelectableRange(today)) === date && (
          <ListRow
            title={t('festivals.openPanchang')}
            titleVariant="bodyStrong"
            titleColor="primary"
            trailing={<Chevron />}
            onPress={() => navigation.push('FestivalPanchang', { date })}
          />
        )}
      </RowGroup>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.note}>
        {t(festival.kind === 'ekadashi' ? 'festivals.ekadashiFollowsSmarta' : 'festivals.datesFollowDelhi')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ note: { marginTop: spacing.sm } });
