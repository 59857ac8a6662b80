const { version } = require('./package.json');

const BACKGROUND_COLOR = '#14100A';
const APPLICATION_ID = 'app.nityadeep';

const catalogUrl = process.env.EXPO_PUBLIC_CATALOG_URL;
const isReleaseBuild = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE);
if ((isReleaseBuild || catalogUrl) && !catalogUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_CATALOG_URL must be an https:// URL, received ${catalogUrl}`);
}

module.exports = {
  name: 'Nityadeep',
  slug: 'nityadeep',
  scheme: 'nityadeep',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: '#7F5F00',
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  plugins: [
    './plugins/withoutIosBackup',
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR }],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: '#7F5F00', dark: '#B8923A' } } } },
    ],
  ],
};
