import { failRequests, findPrayer, holdRequests, openPath, RECENT_CATALOG_CHECK, serveManifest } from './steps';

const MANTRA_PATH = '/prayer/gayatri-mantra';
const AUDIO_URLS = '**/audio/*';
const QUEUE = ['gayatri-mantra', 'hanuman-chalisa', 'shiv-aarti'];

const storePlayback = (changes) => ({
  playback: { queue: QUEUE, queueTitle: 'Morning', index: 1, positionSec: 62, ...changes },
});

const pressPlay = (app) => app.pressControl(new RegExp(`^${app.t('playback.play')}( ·|$)`));
const pressDownload = (app) => app.pressControl(app.t('downloads.download'));

async function playUntilAudible(app) {
  await pressPlay(app);
  await app.page.waitForFunction(() => document.querySelector('audio').played.length > 0);
}

async function createMorning(app) {
  await app.pressControl(app.t('collections.suggestions.morning.description'));
  await app.getControl(app.t('common.playAll')).waitFor();
}

async function enterCollectionName(app, name) {
  await app.pressControl(app.t('collections.create'));
  await app.typeText(app.t('collections.name'), name);
  await app.pressControl(app.t('common.save'));
}

/** Returns a state that opens the suggested Morning collection, and then runs `act`. */
const inMorning = (act, options) => ({
  path: '/collections',
  ...options,
  async act(app) {
    await createMorning(app);
    await act?.(app);
  },
});

export const listeningStates = {
  'reader-playing': { path: '/prayer/hanuman-chalisa', stored: storePlayback(), act: playUntilAudible },
  'reader-offline': {
    path: MANTRA_PATH,
    async act(app) {
      await app.waitForText('॥ इति ॥');
      await app.page.context().setOffline(true);
      await pressPlay(app);
    },
  },
  'reader-downloading': { path: MANTRA_PATH, prepare: holdRequests(AUDIO_URLS), act: pressDownload },
  'reader-download-failed': {
    path: MANTRA_PATH,
    prepare: failRequests(AUDIO_URLS),
    async act(app) {
      await pressDownload(app);
      await app.getText(app.t('downloads.states.failed')).scrollIntoViewIfNeeded();
    },
  },
  'reader-low-storage': {
    path: MANTRA_PATH,
    prepare: (page) => page.addInitScript('navigator.storage.estimate = async () => ({ quota: 1, usage: 0 })'),
    act: pressDownload,
  },
  'reader-add-to-collection': inMorning(async (app) => {
    await app.pressControl(/Gayatri|गायत्री/);
    await app.pressControl(app.t('collections.addTo'));
  }),

  'player-playing': { path: '/player', stored: storePlayback({ mode: 'repeatAll' }), act: playUntilAudible },
  'player-paused': { path: '/player', stored: storePlayback({ index: 2, positionSec: 20 }) },
  'player-buffering': {
    path: '/player',
    stored: storePlayback({ index: 0, positionSec: 0, mode: 'repeatOne', rate: 0.75 }),
    prepare: holdRequests(AUDIO_URLS),
    act: pressPlay,
  },
  'player-queue': { path: '/player', stored: storePlayback(), act: (app) => app.pressControl(app.t('playback.queue')) },
  'player-stream-failed': {
    path: '/player',
    stored: storePlayback({ queue: ['shiv-aarti'], queueTitle: null, index: 0 }),
    prepare: failRequests(AUDIO_URLS),
    act: pressPlay,
  },

  'collections-none': { path: '/collections' },
  'collections-list': inMorning(
    async (app) => {
      await app.pressControl(app.t('common.back'));
      await enterCollectionName(app, 'मंगलवार');
      await app.waitForText(app.t('collections.noItems'));
      await app.pressControl(app.t('common.back'));
    },
    { stored: storePlayback() },
  ),
  'collection-items': inMorning(),
  'collection-empty': { path: '/collections', act: (app) => enterCollectionName(app, 'Tuesday') },
  'collection-add-prayers': inMorning((app) => app.pressControl(app.t('collections.addPrayers'))),
  'collection-dragging': inMorning(async (app) => {
    const handle = app.getControl(app.t('collections.reorder'));
    await handle.hover();
    const { x, y } = await handle.boundingBox();
    await app.page.mouse.down();
    await app.page.waitForTimeout(600);
    await app.page.mouse.move(x + 24, y - 90, { steps: 12 });
  }),
  'collection-item-unavailable': inMorning(
    async (app) => {
      const collectionPath = new URL(app.page.url()).pathname;
      await openPath(app, '/settings');
      await app.pressControl(app.t('catalogUpdate.check'));
      await app.waitForText(app.t('catalogUpdate.updated'));
      await openPath(app, collectionPath);
      await app.getText(app.t('collections.unavailable')).scrollIntoViewIfNeeded();
    },
    { stored: RECENT_CATALOG_CHECK, prepare: serveManifest({ removedPrayerIds: ['vakratunda-mahakaya'] }) },
  ),
  'collection-name-error': {
    path: '/collections',
    act: (app) => enterCollectionName(app, 'Prayers for every Tuesday and Saturday morning'),
  },
  'collection-delete': inMorning((app) => app.pressControl(app.t('collections.delete'))),

  'downloads-none': { path: '/downloads' },
  // The first download fails and the second completes; two then stall, which leaves the rest queued.
  'downloads-mixed': {
    path: '/prayer/shiv-aarti',
    async prepare(page) {
      await holdRequests(AUDIO_URLS)(page);
      await failRequests(`**/${findPrayer('shiv-aarti').audioPath}`)(page);
      await page.route(`**/${findPrayer('karagre-vasate').audioPath}`, (route) => route.continue());
    },
    async act(app) {
      await pressDownload(app);
      await app.waitForText(app.t('downloads.states.failed'));
      await openPath(app, '/collections');
      await createMorning(app);
      await app.pressControl(app.t('collections.downloadAll'));
      await app.pressControl(app.t('collections.downloadProgress', { doneCount: 1, total: 4 }));
    },
  },
};
