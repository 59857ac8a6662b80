import { Appearance, Share } from 'react-native';

import { createAudioFiles } from './audioFiles';
import { DatePicker } from './DatePicker';
import { createNetwork } from './network';
import { portableAdapters } from './portableAdapters';
import { createPlayer } from './player';

/** `config` is `{ catalogUrl, holidayFeedUrl }`. Call this at the top level of an entry point. */
export function createPhoneAdapters(config) {
  return {
    ...portableAdapters,
    config,
    network: createNetwork(),
    audioFiles: createAudioFiles(),
    player: createPlayer(),
    shareText: (message) => Share.share({ message }),
    // System dialogs and bars follow the app's theme, not the phone's.
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
    DatePicker,
  };
}
