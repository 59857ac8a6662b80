module.exports = {
  displayName: 'browser',
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/browser/*.test.js'],
  // Functions are sent to the page as source text, so they must not be rewritten to call Babel's helpers.
  transform: { '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }] },
  // The first start bundles the app, and the first request for a recitation synthesizes it.
  testTimeout: 300_000,
};
