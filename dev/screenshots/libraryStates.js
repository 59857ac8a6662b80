import { failRequests, findPrayer, holdRequests, RECENT_CATALOG_CHECK, scrollToText, serveManifest } from './steps';

const FRESH_INSTALL = { onboarded: false, cityId: 'new-delhi' };
const CHALISA_PATH = '/prayer/hanuman-chalisa';

const pressContinue = (app) => app.pressControl(app.t('onboarding.continue'));

const searchFor = (query) => ({
  path: '/search',
  act: (app) => app.typeText(app.t('library.search.placeholder'), query),
});

const readChangedPrayer = (changes, noticeKey) => ({
  path: '/prayer/shiv-aarti',
  prepare: serveManifest({ prayers: [{ ...findPrayer('shiv-aarti'), ...changes }] }),
  act: (app) => app.getText(app.t(noticeKey)).scrollIntoViewIfNeeded(),
});

const checkCatalog = (prepare) => ({
  path: '/settings',
  stored: RECENT_CATALOG_CHECK,
  prepare,
  act: (app) => app.pressControl(app.t('catalogUpdate.check')),
});

export const libraryStates = {
  'first-launch-script': { settings: { ...FRESH_INSTALL, script: 'hindi' } },
  'first-launch-city': { settings: FRESH_INSTALL, act: pressContinue },
  'first-launch-no-city': {
    settings: FRESH_INSTALL,
    async act(app) {
      await pressContinue(app);
      await app.typeText(app.t('settings.cities.search'), 'Toronto');
    },
  },
  'first-launch-deity': {
    settings: { ...FRESH_INSTALL, favouriteDeityId: 'shiv' },
    async act(app) {
      await pressContinue(app);
      await app.pressControl(/New Delhi/, 'radio');
    },
  },

  prayers: { path: '/prayers' },
  'prayers-favourite-first': { path: '/prayers/list?groupId=aarti', settings: { favouriteDeityId: 'ganesh' } },
  'prayers-filtered': {
    path: '/prayers/list?groupId=hymn',
    settings: { script: 'hindi' },
    act: (app) => app.pressControl(/Shiva|शिव/, 'radio'),
  },
  'prayers-of-deity': { path: '/prayers/list?deityId=krishna' },

  'reader-hindi': { path: CHALISA_PATH, settings: { script: 'hindi' } },
  'reader-roman': { path: '/prayer/ganesh-aarti', settings: { script: 'roman' } },
  'reader-english': { path: '/prayer/rudrashtakam', settings: { script: 'english' } },
  'reader-meaning': {
    path: CHALISA_PATH,
    settings: { script: 'hindi', isMeaningShown: true },
    act: (app) => scrollToText(app, 'बुद्धिहीन'),
  },
  'reader-smallest': { path: '/prayer/shiva-tandava-stotram', settings: { fontScale: 0.8 } },
  'reader-largest': {
    path: CHALISA_PATH,
    settings: { script: 'hindi', fontScale: 2 },
    act: (app) => scrollToText(app, 'चौपाई'),
  },
  'reader-script-fallback': {
    ...readChangedPrayer({ textRoman: null }, 'library.scriptFallback'),
    settings: { script: 'roman' },
  },
  'reader-no-audio': readChangedPrayer({ audioPath: null }, 'library.noAudio'),

  'search-before-typing': { path: '/search' },
  'search-results': searchFor('shiv'),
  'search-no-match': searchFor('xyz'),

  settings: { path: '/settings' },
  'settings-checking': checkCatalog(holdRequests('**/manifest.json')),
  'settings-added': checkCatalog(serveManifest({ prayers: [{ ...findPrayer('shiv-aarti'), id: 'new-aarti' }] })),
  'settings-up-to-date': checkCatalog(),
  'settings-check-failed': checkCatalog(failRequests('**/manifest.json')),
  'settings-deity': { path: '/settings/deity' },
  'settings-about': { path: '/settings/about' },
};
