import { BOW_AND_ARROW } from './bowAndArrow';
import { BOWL_AND_LADLE } from './bowlAndLadle';
import { CHAKRA } from './chakra';
import { DIYA } from './diya';
import { FLUTE_AND_FEATHER } from './fluteAndFeather';
import { GADA } from './gada';
import { HIBISCUS } from './hibiscus';
import { KALASH } from './kalash';
import { KAMANDALU } from './kamandalu';
import { LOTUS } from './lotus';
import { MODAK } from './modak';
import { NINE_ORBS } from './nineOrbs';
import { OM } from './om';
import { PADUKAS } from './padukas';
import { RINGED_PLANET } from './ringedPlanet';
import { RIVER_AND_CRESCENT } from './riverAndCrescent';
import { SUN } from './sun';
import { SUNRISE_OVER_BOOK } from './sunriseOverBook';
import { SWORDS_AND_SHIELD } from './swordsAndShield';
import { TRISHUL } from './trishul';
import { TULSI_PLANTER } from './tulsiPlanter';
import { VEENA } from './veena';

const DEITY_EMBLEMS = {
  ganesh: MODAK,
  shiv: TRISHUL,
  hanuman: GADA,
  ram: BOW_AND_ARROW,
  krishna: FLUTE_AND_FEATHER,
  vishnu: CHAKRA,
  durga: SWORDS_AND_SHIELD,
  lakshmi: LOTUS,
  saraswati: VEENA,
  parvati: KALASH,
  kali: HIBISCUS,
  surya: SUN,
  shani: RINGED_PLANET,
  gayatri: SUNRISE_OVER_BOOK,
  ganga: RIVER_AND_CRESCENT,
  tulsi: TULSI_PLANTER,
  annapurna: BOWL_AND_LADLE,
  dattatreya: KAMANDALU,
  navagraha: NINE_ORBS,
  guru: PADUKAS,
  universal: OM,
};

/**
 * Returns the layers of the deity's emblem, back to front; an unknown or missing `deityId` gives the diya.
 * A layer is `{ style, d }`: a style from drawings/emblemDrawing.js, and path data within about 40 of the origin.
 */
export function getEmblemLayers(deityId) {
  return DEITY_EMBLEMS[deityId] ?? DIYA;
}
