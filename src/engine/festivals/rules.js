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

// Each gives the tithi's number from 1 to 30. Purnima is getShuklaTithi(15), and Amavasya getKrishnaTithi(15).
const getShuklaTithi = (tithiInPaksha) => tithiInPaksha;
const getKrishnaTithi = (tithiInPaksha) => 15 + tithiInPaksha;

// Months are amanta, so a Krishna Paksha festival is often known by the next month's name: Diwali as Kartika Amavasya.
const ANNUAL_RULES = [
  { festivalId: 'chaitra-navratri', month: CHAITRA, tithi: getShuklaTithi(1), selectDay: selectFirstSunrise },
  { festivalId: 'gudi-padwa', month: CHAITRA, tithi: getShuklaTithi(1), selectDay: selectFirstSunrise },
  { festivalId: 'gangaur', month: CHAITRA, tithi: getShuklaTithi(3), selectDay: selectLastSunrise },
  { festivalId: 'rama-navami', month: CHAITRA, tithi: getShuklaTithi(9), selectDay: selectLastMadhyahna },
  { festivalId: 'hanuman-jayanti', month: CHAITRA, tithi: getShuklaTithi(15), selectDay: selectFirstSunrise },
  { festivalId: 'akshaya-tritiya', month: VAISHAKHA, tithi: getShuklaTithi(3), selectDay: selectThreeMuhurtas },
  { festivalId: 'parashurama-jayanti', month: VAISHAKHA, tithi: getShuklaTithi(3), selectDay: selectPradosha },
  { festivalId: 'sita-navami', month: VAISHAKHA, tithi: getShuklaTithi(9), selectDay: selectMadhyahna },
  { festivalId: 'narasimha-jayanti', month: VAISHAKHA, tithi: getShuklaTithi(14), selectDay: selectPradosha },
  { festivalId: 'buddha-purnima', month: VAISHAKHA, tithi: getShuklaTithi(15), selectDay: selectFirstSunrise },
  { festivalId: 'vat-savitri', month: VAISHAKHA, tithi: getKrishnaTithi(15), selectDay: selectBegunByAparahna },
  { festivalId: 'ganga-dussehra', month: JYESHTHA, tithi: getShuklaTithi(10), selectDay: selectFirstSunrise },
  { festivalId: 'rath-yatra', month: ASHADHA, tithi: getShuklaTithi(2), selectDay: selectLastSunrise },
  { festivalId: 'guru-purnima', month: ASHADHA, tithi: getShuklaTithi(15), selectDay: selectFirstSunrise },
  { festivalId: 'hariyali-teej', month: SHRAVANA, tithi: getShuklaTithi(3), selectDay: selectLastSunrise },
  { festivalId: 'nag-panchami', month: SHRAVANA, tithi: getShuklaTithi(5), selectDay: selectThreeMuhurtas },
  { festivalId: 'raksha-bandhan', month: SHRAVANA, tithi: getShuklaTithi(15), selectDay: selectThreeMuhurtas },
  { festivalId: 'janmashtami', month: SHRAVANA, tithi: getKrishnaTithi(8), selectDay: selectJanmashtami },
  { festivalId: 'hartalika-teej', month: BHADRAPADA, tithi: getShuklaTithi(3), selectDay: selectLastSunrise },
  { festivalId: 'ganesh-chaturthi', month: BHADRAPADA, tithi: getShuklaTithi(4), selectDay: selectMadhyahna },
  { festivalId: 'radha-ashtami', month: BHADRAPADA, tithi: getShuklaTithi(8), selectDay: selectMadhyahna },
  { festivalId: 'anant-chaturdashi', month: BHADRAPADA, tithi: getShuklaTithi(14), selectDay: selectFirstSunrise },
  { festivalId: 'sarva-pitru-amavasya', month: BHADRAPADA, tithi: getKrishnaTithi(15), selectDay: selectAparahna },
  { festivalId: 'sharad-navratri', month: ASHWINA, tithi: getShuklaTithi(1), selectDay: selectFirstSunrise },
  { festivalId: 'durga-ashtami', month: ASHWINA, tithi: getShuklaTithi(8), selectDay: selectFirstSunrise },
  { festivalId: 'maha-navami', month: ASHWINA, tithi: getShuklaTithi(9), selectDay: selectBegunByMuhurta13 },
  { festivalId: 'dussehra', month: ASHWINA, tithi: getShuklaTithi(10), selectDay: selectDussehra },
  { festivalId: 'sharad-purnima', month: ASHWINA, tithi: getShuklaTithi(15), selectDay: selectNishita },
  { festivalId: 'karwa-chauth', month: ASHWINA, tithi: getKrishnaTithi(4), selectDay: selectMoonrise },
  { festivalId: 'ahoi-ashtami', month: ASHWINA, tithi: getKrishnaTithi(8), selectDay: selectMoonrise },
  { festivalId: 'dhanteras', month: ASHWINA, tithi: getKrishnaTithi(13), selectDay: selectPradosha },
  { festivalId: 'naraka-chaturdashi', month: ASHWINA, tithi: getKrishnaTithi(14), selectDay: selectArunodaya },
  { festivalId: 'diwali', month: ASHWINA, tithi: getKrishnaTithi(15), selectDay: selectPradosha },
  { festivalId: 'govardhan-puja', month: KARTIKA, tithi: getShuklaTithi(1), selectDay: selectDaytime },
  { festivalId: 'bhai-dooj', month: KARTIKA, tithi: getShuklaTithi(2), selectDay: selectAparahna },
  { festivalId: 'chhath-puja', month: KARTIKA, tithi: getShuklaTithi(6), selectDay: selectFirstSunrise },
  { festivalId: 'tulsi-vivah', month: KARTIKA, tithi: getShuklaTithi(12), selectDay: selectFirstSunrise },
  { festivalId: 'dev-diwali', month: KARTIKA, tithi: getShuklaTithi(15), selectDay: selectPradosha },
  { festivalId: 'vivah-panchami', month: MARGASHIRSHA, tithi: getShuklaTithi(5), selectDay: selectFirstSunrise },
  { festivalId: 'gita-jayanti', month: MARGASHIRSHA, tithi: getShuklaTithi(11), selectDay: selectThreeMuhurtas },
  { festivalId: 'dattatreya-jayanti', month: MARGASHIRSHA, tithi: getShuklaTithi(15), selectDay: selectPradosha },
  { festivalId: 'mauni-amavasya', month: PAUSHA, tithi: getKrishnaTithi(15), selectDay: selectFirstSunrise },
  { festivalId: 'vasant-panchami', month: MAGHA, tithi: getShuklaTithi(5), selectDay: selectBegunByNoon },
  { festivalId: 'ratha-saptami', month: MAGHA, tithi: getShuklaTithi(7), selectDay: selectArunodaya },
  { festivalId: 'maha-shivaratri', month: MAGHA, tithi: getKrishnaTithi(14), selectDay: selectNishita },
  { festivalId: 'holika-dahan', month: PHALGUNA, tithi: getShuklaTithi(15), selectDay: selectHolikaDahan },
  { festivalId: 'holi', month: PHALGUNA, tithi: getShuklaTithi(15), selectDay: selectHoli },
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
  { festivalId: `${shuklaName}-ekadashi`, tithi: getShuklaTithi(11), selectDay: selectEkadashi },
  { festivalId: `${krishnaName}-ekadashi`, tithi: getKrishnaTithi(11), selectDay: selectEkadashi },
];

/** Lists the rules that apply in an amanta month. An adhika month has its own two Ekadashis and no annual festival. */
export function listMonthRules({ amanta, isAdhika }) {
  if (isAdhika) return createEkadashiRules(ADHIKA_EKADASHI_NAMES);
  return [...ANNUAL_RULES.filter(({ month }) => month === amanta), ...createEkadashiRules(EKADASHI_NAMES[amanta])];
}
