import { setStringAsync } from 'expo-clipboard';

import { portableAdapters } from '../../src/platform/portableAdapters';
import { createQueuePlayer } from '../queuePlayer';
import { browserAudioFiles, resolveAudioUrl } from './audioFiles';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserNetwork } from './network';

export function createBrowserAdapters(config) {
  return {
    ...portableAdapters,
    config,
    network: browserNetwork,
    audioFiles: browserAudioFiles,
    player: createQueuePlayer(document.body.appendChild(new Audio()), resolveAudioUrl),
    shareText: setStringAsync,
    setColorScheme: (scheme) => void (document.documentElement.style.colorScheme = scheme),
    DatePicker: BrowserDatePicker,
  };
}
