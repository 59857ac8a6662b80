import { DIYA } from './diya';

const DEITY_EMBLEMS = {};

export function getEmblemLayers(deityId) {
  return DEITY_EMBLEMS[deityId] ?? DIYA;
}
