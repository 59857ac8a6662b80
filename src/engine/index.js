export { computePanchang } from './panchang/computePanchang';
export { computeTithiCalendar } from './panchang/computeTithiCalendar';
export { getKaranaId } from './panchang/karana';
