import { FestivalLink } from '../../components/FestivalLink';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { useToday } from '../../hooks/useClock';
import { findNextFestival } from '../../services/festivals/festivalCalendar';

export function NextFestivalCard() {
  const { t, formatCountdown } = useAlmanacText();
  const today = useToday();
  const festival = findNextFestival(today);
  if (!festival) return null;
  const overline =
    festival.date === today
      ? t('home.festivalToday')
      : `${t('home.nextFestival')} · ${formatCountdown(today, festival.date)}`;
  return <FestivalLink festival={festival} overline={overline} />;
}
