import { getKaranaId } from '../engine';
import { AMAVASYA, PURNIMA } from '../services/panchang';

export function createAlmanacNames(t, monthReckoning) {
  const getListedName = (list, number) => t(`almanac.${list}.${number - 1}`);

  const getPakshaName = (tithi) => t(tithi <= PURNIMA ? 'almanac.shukla' : 'almanac.krishna');

  /** Without the paksha: "Tritiya". */
  const getTithiName = (tithi) =>
    tithi === AMAVASYA ? t('almanac.amavasya') : getListedName('tithis', tithi > PURNIMA ? tithi - PURNIMA : tithi);

  /** "Shukla Tritiya"; Purnima and Amavasya imply their paksha. */
  const getFullTithiName = (tithi) =>
    tithi === PURNIMA || tithi === AMAVASYA ? getTithiName(tithi) : `${getPakshaName(tithi)} ${getTithiName(tithi)}`;

  function getMonthName(lunarMonth, reckoning = monthReckoning) {
    const month = getListedName('months', lunarMonth[reckoning]);
    return lunarMonth.isAdhika ? t('almanac.adhika', { month }) : month;
  }

  const nameGetters = {
    tithi: getFullTithiName,
    nakshatra: (number) => getListedName('nakshatras', number),
    yoga: (number) => getListedName('yogas', number),
    karana: (number) => t(`almanac.karanas.${getKaranaId(number)}`),
    sign: (number) => getListedName('signs', number),
  };

  return {
    getPakshaName,
    getTithiName,
    getMonthName,
    /** `element` is 'tithi', 'nakshatra', 'yoga', 'karana' or 'sign'. */
    getElementName: (element, number) => nameGetters[element](number),
    /** "Pausha Shukla Tritiya" */
    getLunarDateName: (lunarMonth, tithi) => `${getMonthName(lunarMonth)} ${getFullTithiName(tithi)}`,
  };
}
