import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';

/** The stand-in host runs on the machine that served this bundle. */
function createConfig(hostname) {
  const hostUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_STAND_IN_PORT}`;
  return { catalogUrl: hostUrl, holidayFeedUrl: hostUrl };
}

// The phone's adapters read native modules on import, so each platform evaluates only its own.
// Metro still resolves both branches, which is why dev/package.json lists track-player's peer shaka-player.
if (Platform.OS === 'web') {
  const { createBrowserAdapters } = require('./browser/createBrowserAdapters');
  registerApp(createBrowserAdapters(createConfig(window.location.hostname)));
} else {
  const { createPhoneAdapters } = require('../src/platform/createPhoneAdapters');
  registerApp(createPhoneAdapters(createConfig(Constants.expoConfig.hostUri.split(':')[0])));
}
