import { addDays } from '../../engine/istDate';
import { getPanchang } from '../panchang';

const MAKARA_SIGN = 10;

/** These fasts end with the sight of the Moon. */
const MOONRISE_FESTIVAL_IDS = ['karwa-chauth', 'ahoi-ashtami'];

/**
 * Returns the festival's `tithi` interval, its `skyEvents` in `city`, and for Makar Sankranti the Sun's `transit`.
 * The date is set at New Delhi and some rites precede sunrise, so the adjacent days are searched too.
 */
export function getFestivalTimings({ festivalId, date, lunarDate }, city) {
  const days = [0, -1, 1].map((dayCount) => getPanchang(addDays(date, dayCount), city));
  const [{ tithis, sunrise, sunset, moonrise }] = days;
  const skyEvents = { sunrise, sunset, ...(MOONRISE_FESTIVAL_IDS.includes(festivalId) && moonrise && { moonrise }) };
  if (!lunarDate) {
    const transitDay = days.find(({ sunSigns }) => sunSigns[1]?.number === MAKARA_SIGN);
    return { tithi: tithis[0], transit: transitDay.sunSigns[0].end, skyEvents };
  }
  const tithi = days.flatMap((day) => day.tithis).find(({ number }) => number === lunarDate.tithi);
  return { tithi, transit: null, skyEvents };
}
