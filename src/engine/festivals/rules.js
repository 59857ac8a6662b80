import {
  selectAparahna,
  selectArunodaya,
  selectBegunByAparahna,
  selectBegunByMuhurta13,
  selectBegunByNoon,
  selectDaytime,
  selectFirstSunrise,
  selectLastMadhyahna,
  selectLastSunrise,
  selectMadhyahna,
  selectMoonrise,
  selectNishita,
  selectPradosha,
  selectThreeMuhurtas,
} from './selectors';
import { selectDussehra, selectEkadashi, selectHoli, selectHolikaDahan, selectJanmashtami } from './specialSelectors';

const CHAITRA = 1;
const VAISHAKHA = 2;
const JYESHTHA = 3;
const ASHADHA = 4;
const SHRAVANA = 5;
const BHADRAPADA = 6;
const ASHWINA = 7;
const KARTIKA = 8;
const MARGASHIRSHA = 9;
const PAUSHA = 10;
const MAGHA = 11;
const PHALGUNA = 12;

// Each gives the tithi's number from 1 to 30. Purnima is shukla(15), and Amavasya krishna(15).
const shukla = (tithiInPaksha) => tithiInPaksha;
const krishna = (tithiInPaksha) => 15 + tithiInPaksha;

// Months are amanta, so a Krishna Paksha festival is often known by the next month's name: Diwali as Kartika Amavasya.
const ANNUAL_RULES = [
  { festivalId: 'chaitra-navratri', month: CHAITRA, tithi: shukla(1), selectDay: selectFirstSunrise },
  { festivalId: 'gudi-padwa', month: CHAITRA, tithi: shukla(1), selectDay: selectFirstSunrise },
  { festivalId: 'gangaur', month: CHAITRA, tithi: shukla(3), selectDay: selectLastSunrise },
  { festivalId: 'rama-navami', month: CHAITRA, tithi: shukla(9), selectDay: selectLastMadhyahna },
  { festivalId: 'hanuman-jayanti', month: CHAITRA, tithi: shukla(15), selectDay: selectFirstSunrise },
  { festivalId: 'akshaya-tritiya', month: VAISHAKHA, tithi: shukla(3), selectDay: selectThreeMuhurtas },
  { festivalId: 'parashurama-jayanti', month: VAISHAKHA, tithi: shukla(3), selectDay: selectPradosha },
  { festivalId: 'sita-navami', month: VAISHAKHA, tithi: shukla(9), selectDay: selectMadhyahna },
  { festivalId: 'narasimha-jayanti', month: VAISHAKHA, tithi: shukla(14), selectDay: selectPradosha },
  { festivalId: 'buddha-purnima', month: VAISHAKHA, tithi: shukla(15), selectDay: selectFirstSunrise },
  { festivalId: 'vat-savitri', month: VAISHAKHA, tithi: krishna(15), selectDay: selectBegunByAparahna },
  { festivalId: 'ganga-dussehra', month: JYESHTHA, tithi: shukla(10), selectDay: selectFirstSunrise },
  { festivalId: 'rath-yatra', month: ASHADHA, tithi: shukla(2), selectDay: selectLastSunrise },
  { festivalId: 'guru-purnima', month: ASHADHA, tithi: shukla(15), selectDay: selectFirstSunrise },
  { festivalId: 'hariyali-teej', month: SHRAVANA, tithi: shukla(3), selectDay: selectLastSunrise },
  { festivalId: 'nag-panchami', month: SHRAVANA, tithi: shukla(5), selectDay: selectThreeMuhurtas },
  { festivalId: 'raksha-bandhan', month: SHRAVANA, tithi: shukla(15), selectDay: selectThreeMuhurtas },
  { festivalId: 'janmashtami', month: SHRAVANA, tithi: krishna(8), selectDay: selectJanmashtami },
  { festivalId: 'hartalika-teej', month: BHADRAPADA, tithi: shukla(3), selectDay: selectLastSunrise },
  { festivalId: 'ganesh-chaturthi', month: BHADRAPADA, tithi: shukla(4), selectDay: selectMadhyahna },
  { festivalId: 'radha-ashtami', month: BHADRAPADA, tithi: shukla(8), selectDay: selectMadhyahna },
  { festivalId: 'anant-chaturdashi', month: BHADRAPADA, tithi: shukla(14), selectDay: selectFirstSunrise },
  { festivalId: 'sarva-pitru-amavasya', month: BHADRAPADA, tithi: krishna(15), selectDay: selectAparahna },
  { festivalId: 'sharad-navratri', month: ASHWINA, tithi: shukla(1), selectDay: selectFirstSunrise },
  { festivalId: 'durga-ashtami', month: ASHWINA, tithi: shukla(8), selectDay: selectFirstSunrise },
  { festivalId: 'maha-navami', month: ASHWINA, tithi: shukla(9), selectDay: selectBegunByMuhurta13 },
  { festivalId: 'dussehra', month: ASHWINA, tithi: shukla(10), selectDay: selectDussehra },
  { festivalId: 'sharad-purnima', month: ASHWINA, tithi: shukla(15), selectDay: selectNishita },
  { festivalId: 'karwa-chauth', month: ASHWINA, tithi: krishna(4), selectDay: selectMoonrise },
  { festivalId: 'ahoi-ashtami', month: ASHWINA, tithi: krishna(8), selectDay: selectMoonrise },
  { festivalId: 'dhanteras', month: ASHWINA, tithi: krishna(13), selectDay: selectPradosha },
  { festivalId: 'naraka-chaturdashi', month: ASHWINA, tithi: krishna(14), selectDay: selectArunodaya },
  { festivalId: 'diwali', month: ASHWINA, tithi: krishna(15), selectDay: selectPradosha },
  { festivalId: 'govardhan-puja', month: KARTIKA, tithi: shukla(1), selectDay: selectDaytime },
  { festivalId: 'bhai-dooj', month: KARTIKA, tithi: shukla(2), selectDay: selectAparahna },
  { festivalId: 'chhath-puja', month: KARTIKA, tithi: shukla(6), selectDay: selectFirstSunrise },
  { festivalId: 'tulsi-vivah', month: KARTIKA, tithi: shukla(12), selectDay: selectFirstSunrise },
  { festivalId: 'dev-diwali', month: KARTIKA, tithi: shukla(15), selectDay: selectPradosha },
  { festivalId: 'vivah-panchami', month: MARGASHIRSHA, tithi: shukla(5), selectDay: selectFirstSunrise },
  { festivalId: 'gita-jayanti', month: MARGASHIRSHA, tithi: shukla(11), selectDay: selectThreeMuhurtas },
  { festivalId: 'dattatreya-jayanti', month: MARGASHIRSHA, tithi: shukla(15), selectDay: selectPradosha },
  { festivalId: 'mauni-amavasya', month: PAUSHA, tithi: krishna(15), selectDay: selectFirstSunrise },
  { festivalId: 'vasant-panchami', month: MAGHA, tithi: shukla(5), selectDay: selectBegunByNoon },
  { festivalId: 'ratha-saptami', month: MAGHA, tithi: shukla(7), selectDay: selectArunodaya },
  { festivalId: 'maha-shivaratri', month: MAGHA, tithi: krishna(14), selectDay: selectNishita },
  { festivalId: 'holika-dahan', month: PHALGUNA, tithi: shukla(15), selectDay: selectHolikaDahan },
  { festivalId: 'holi', month: PHALGUNA, tithi: shukla(15), selectDay: selectHoli },
];

// The names in Shukla and Krishna Paksha.
const EKADASHI_NAMES = {
  [CHAITRA]: ['kamada', 'varuthini'],
  [VAISHAKHA]: ['mohini', 'apara'],
  [JYESHTHA]: ['nirjala', 'yogini'],
  [ASHADHA]: ['devshayani', 'kamika'],
  [SHRAVANA]: ['shravana-putrada', 'aja'],
  [BHADRAPADA]: ['parsva', 'indira'],
  [ASHWINA]: ['papankusha', 'rama'],
  [KARTIKA]: ['devutthana', 'utpanna'],
  [MARGASHIRSHA]: ['mokshada', 'saphala'],
  [PAUSHA]: ['pausha-putrada', 'shattila'],
  [MAGHA]: ['jaya', 'vijaya'],
  [PHALGUNA]: ['amalaki', 'papamochani'],
};
const ADHIKA_EKADASHI_NAMES = ['padmini', 'parama'];

const createEkadashiRules = ([shuklaName, krishnaName]) => [
  { festivalId: `${shuklaName}-ekadashi`, tithi: shukla(11), selectDay: selectEkadashi },
  { festivalId: `${krishnaName}-ekadashi`, tithi: krishna(11), selectDay: selectEkadashi },
];

/** Lists the rules that apply in an amanta month. An adhika month has its own two Ekadashis and no annual festival. */
export function listMonthRules({ amanta, isAdhika }) {
  if (isAdhika) return createEkadashiRules(ADHIKA_EKADASHI_NAMES);
  return [...ANNUAL_RULES.filter(({ month }) => month === amanta), ...createEkadashiRules(EKADASHI_NAMES[amanta])];
}
