import { FestivalLink } from '../../components/FestivalLink';
import { useAlmanacText } from '../../hooks/useAlmanacText';

export function NextFestivalCard({ festival, today }) {
  const { t, formatCountdown, formatDate } = useAlmanacText();
  const overline =
    festival.date === today
      ? t('home.festivalToday')
      : `${t('home.nextFestival')} · ${formatCountdown(today, festival.date)}`;
  return (
    <FestivalLink festival={festival} overline={overline} subtitle={formatDate(festival.date, 'weekdayAndDate')} />
  );
}
