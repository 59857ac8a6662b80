import { findBundledPrayer } from '../support/catalogFixtures';
import { setUpPreview } from './setUpPreview';

const openApp = setUpPreview();

const VERSE_20 = /दुर्गम काज|Durgam kaa?j/;
const SETTLING_MS = 800;

/** The part of the 844 dp window that is just under the script bar. */
const isNearTop = (top) => top > 60 && top < 260;

async function measureVerseTop(app) {
  await app.page.waitForTimeout(SETTLING_MS);
  return (await app.getText(VERSE_20).boundingBox()).y;
}

async function scrollBy(app, distance) {
  await app.page.mouse.move(195, 500);
  await app.page.mouse.wheel(0, distance);
}

async function openAtVerse20() {
  const app = await openApp({ path: '/prayer/hanuman-chalisa' });
  await app.waitForText(VERSE_20);
  await scrollBy(app, (await measureVerseTop(app)) - 130);
  await app.page.waitForTimeout(SETTLING_MS);
  return app;
}

async function openPausedAtVerse20() {
  const positionSec = findBundledPrayer('hanuman-chalisa').verseStartsSec[21];
  const app = await openApp({
    path: '/prayer/hanuman-chalisa',
    stored: { playback: { queue: ['hanuman-chalisa'], positionSec } },
  });
  await app.getControl(/^Open player/).waitFor();
  await app.page.waitForTimeout(2 * SETTLING_MS);
  return app;
}

test.each([
  ['script', [['Roman', 'radio']]],
  ['size', [['Larger text'], ['Larger text'], ['Larger text']]],
  ['meaning', [['Meaning', 'switch']]],
])('the reading position survives a change of %s', async (_description, controls) => {
  const app = await openAtVerse20();
  for (const control of controls) await app.pressControl(...control);
  expect(isNearTop(await measureVerseTop(app))).toBe(true);
});

test('the page follows the verse being recited', async () => {
  const app = await openPausedAtVerse20();
  expect(isNearTop(await measureVerseTop(app))).toBe(true);
});

test('after the user scrolls away, Follow along returns to that verse', async () => {
  const app = await openPausedAtVerse20();
  await scrollBy(app, -1200);

  await app.pressControl('Follow along');
  await app.page.waitForTimeout(SETTLING_MS);

  expect(isNearTop(await measureVerseTop(app))).toBe(true);
});
