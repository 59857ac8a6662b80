import { createCollection, setUpPreview } from './setUpPreview';

const openApp = setUpPreview();

const MANTRAS = ['Asato Ma', 'Guru Brahma'];

async function openCollection(prayerTitles, options) {
  const app = await openApp({ path: '/collections', settings: { script: 'english' }, ...options });
  await createCollection(app, 'Morning', prayerTitles);
  return app;
}

/** Presses Play all, and resolves to the source and the decoded length of each track that played to its end. */
async function playToEnd(app) {
  await app.page.evaluate(() => {
    const audio = document.querySelector('audio');
    window.endedTracks = [];
    audio.addEventListener('playing', () => (audio.playbackRate = 8));
    audio.addEventListener(
      'pause',
      () => audio.ended && window.endedTracks.push({ src: audio.src, durationSec: audio.duration }),
    );
  });
  await app.pressControl('Play all');
  await app.page.waitForFunction((trackCount) => window.endedTracks.length === trackCount, MANTRAS.length);
  await app.getControl(/^Play$/).waitFor();
  return app.page.evaluate(() => window.endedTracks);
}

const listTitles = async (app) =>
  (
    await app.page
      .getByRole('button', { name: /Has audio/ })
      .filter({ visible: true })
      .allInnerTexts()
  ).map((text) => text.split('\n')[0]);

async function dragFrom(app, locator, { offsetX = 0, offsetY = 0, holdMs = 0 }) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await app.page.mouse.down();
  await app.page.waitForTimeout(holdMs);
  for (let step = 1; step <= 20; step++) {
    await app.page.mouse.move(x + width / 2 + (offsetX * step) / 20, y + height / 2 + (offsetY * step) / 20);
    await app.page.waitForTimeout(20);
  }
  await app.page.mouse.up();
}

test('a collection streams real MP3s from the host in order, then stops', async () => {
  const tracks = await playToEnd(await openCollection(MANTRAS));

  expect(tracks.map(({ src }) => src)).toEqual([
    expect.stringMatching(/asato-ma.*\.mp3$/),
    expect.stringMatching(/guru-brahma.*\.mp3$/),
  ]);
  expect(Math.min(...tracks.map(({ durationSec }) => durationSec))).toBeGreaterThan(5);
});

test('a downloaded collection plays through after a restart with no network', async () => {
  const app = await openCollection(MANTRAS);
  await app.pressControl('Download all');
  await app.getControl(/^Downloaded$/).waitFor();
  await app.page.reload();
  await app.getControl(/^Downloaded$/).waitFor();
  await app.page.context().setOffline(true);

  const tracks = await playToEnd(app);

  expect(tracks.map(({ src }) => src.split(':')[0])).toEqual(['blob', 'blob']);
});

test('dragging an item reorders the collection', async () => {
  const app = await openCollection(['Shiv Aarti', 'Tulsi Aarti']);

  await dragFrom(app, app.getControl('Reorder'), { offsetY: -100, holdMs: 600 });
  await app.page.waitForFunction(() => /Tulsi Aarti.*Shiv Aarti/s.test(document.body.innerText));

  expect(await listTitles(app)).toEqual(['Tulsi Aarti', 'Shiv Aarti']);
});

test('swiping an item to the left removes it', async () => {
  const app = await openCollection(['Shiv Aarti', 'Tulsi Aarti']);

  await dragFrom(app, app.getControl('Reorder'), { offsetX: -260 });
  await app.waitForText('Removed from the collection');

  expect(await listTitles(app)).toEqual(['Shiv Aarti']);
});

test('a full tour sends only GETs for the catalog, audio and holidays, with nothing about the user', async () => {
  const requests = [];
  const app = await openCollection(MANTRAS, {
    settings: { script: 'english', cityId: 'varanasi', favouriteDeityId: 'krishna' },
    prepare: (page) => page.context().on('request', (request) => requests.push(request)),
  });
  await playToEnd(app);
  await app.pressControl('Download all');
  await app.getControl(/^Downloaded$/).waitFor();
  await app.pressControl(/^Asato Ma/);
  await app.pressControl('Back');
  await app.pressControl('Back');
  for (const tab of ['Panchang', 'Prayers', 'Festivals', 'Home']) await app.pressControl(tab, 'tab');
  await app.pressControl('Settings');
  await app.pressControl('Check for new prayers');
  await app.waitForText('Your library is up to date');

  const outgoing = requests.filter((request) => /^http/.test(request.url()) && !request.url().startsWith(app.appUrl));
  const describeRequest = (request) =>
    `${request.method()} ${request
      .url()
      .replace(app.hostUrl, '')
      .replace(/-\w+\.mp3$/, '.mp3')}`;
  expect([...new Set(outgoing.map(describeRequest))].sort()).toEqual([
    'GET /api/v3/PublicHolidays/2027/IN',
    'GET /api/v3/PublicHolidays/2028/IN',
    'GET /catalog/audio/asato-ma-sadgamaya.mp3',
    'GET /catalog/audio/guru-brahma.mp3',
    'GET /catalog/manifest.json',
  ]);
  expect(JSON.stringify(outgoing.map((request) => request.headers()))).not.toMatch(/cookie|varanasi|krishna|morning/i);
});
