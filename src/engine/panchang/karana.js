import { assertIntegerInRange } from '../validation';
import { KARANA } from './elements';

const FIXED_KARANA_IDS = { 1: 'kimstughna', 58: 'shakuni', 59: 'chatushpada', 60: 'naga' };
const MOVABLE_KARANA_IDS = ['bava', 'balava', 'kaulava', 'taitila', 'gara', 'vanija', 'vishti'];

/** Names karana 1 to 60. Four fixed karanas surround the new moon; seven movable ones repeat from number 2. */
export function getKaranaId(number) {
  assertIntegerInRange('number', number, 1, KARANA.count);
  return FIXED_KARANA_IDS[number] ?? MOVABLE_KARANA_IDS[(number - 2) % MOVABLE_KARANA_IDS.length];
}
