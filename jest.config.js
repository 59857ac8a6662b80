const UNTRANSPILED_PACKAGES =
  '.pnpm|react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|standard-navigation|react-error-boundary';

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.js', '<rootDir>/test/app/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.js'],
  // Metro takes these from source, through the "react-native" field that Jest ignores. Their builds hold stale worklets.
  moduleNameMapper: {
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    '^react-native-gesture-handler(/ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`],
});

module.exports = {
  // With an empty cache, the first test of a file also waits for Babel.
  testTimeout: 180_000,
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{scripts,dev,test/node}/**/*.test.js'],
    },
  ],
};
