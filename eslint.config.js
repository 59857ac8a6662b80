const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const HERMES_MESSAGE = 'Hermes does not provide this.';
const MISSING_IN_HERMES = ['toSorted', 'groupBy', 'Segmenter', 'ListFormat', 'RelativeTimeFormat'];

const UI_DIRECTORIES = ['navigation', 'screens', 'components', 'hooks'];

/** Forbids modules in src/<target> to import from src/<source>. */
const forbidImports = (targets, sources) => ({
  target: targets.map((directory) => `./src/${directory}`),
  from: sources.map((directory) => `./src/${directory}`),
  message: 'Imports point one way: screens, stores, services, then db and engine.',
});

module.exports = defineConfig([
  { ignores: ['.cache/', 'dist/', 'site/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './scripts', './test'], message: 'src/ ships without tooling.' },
            {
              target: './src/!(platform){,/**/*}',
              from: './src/platform',
              message: 'Only entry points import platform/.',
            },
            forbidImports(['engine'], [...UI_DIRECTORIES, 'stores', 'services', 'db', 'data']),
            forbidImports(['db'], [...UI_DIRECTORIES, 'stores', 'services']),
            forbidImports(['services'], [...UI_DIRECTORIES, 'stores']),
            forbidImports(['stores'], UI_DIRECTORIES),
            forbidImports(UI_DIRECTORIES, ['db']),
          ],
        },
      ],
    },
  },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.js', 'plugins/**', 'scripts/**', 'bench/**', 'dev/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
]);
