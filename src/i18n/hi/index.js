import almanac from './almanac.json';
import catalogUpdate from './catalogUpdate.json';
import collections from './collections.json';
import common from './common.json';
import downloads from './downloads.json';
import festivals from './festivals.json';
import home from './home.json';
import library from './library.json';
import onboarding from './onboarding.json';
import panchang from './panchang.json';
import playback from './playback.json';
import settings from './settings.json';

export const hi = {
  almanac,
  catalogUpdate,
  collections,
  common,
  downloads,
  festivals,
  home,
  library,
  onboarding,
  panchang,
  playback,
  settings,
};
