import { act, screen } from '@testing-library/react-native';
import { emitEvent, Event, nativeState } from 'react-native-track-player';

import { createPlayer } from '../../src/platform/player';
import { createJsonFetch, createNewerManifest, createPrayer, getStreamUrl } from '../support/catalogFixtures';
import {
  advanceTime,
  backgroundApp,
  emitAppState,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { createCollection, finishTrack, goBack, listPrayerTitles, openPrayer, searchFor } from '../support/userSteps';

const FIRST_SHLOKA = /कर्मण्येवाधिकारस्ते/;
const FIRST_CHAUPAI = /जय हनुमान ज्ञान गुन सागर/;

test('1. Defaults from skipped onboarding', async () => {
  await renderApp({ settings: null, isOnline: false });

  for (let step = 0; step < 3; step++) await pressControl(/Skip/);
  expect(screen.getByText(FIRST_SHLOKA)).toBeVisible();
  await openPrayer('Hanuman Chalisa');

  expect(screen.getByText(FIRST_CHAUPAI)).toBeVisible();
});

test('2. Favourite deity order', async () => {
  await renderApp({ settings: { favouriteDeityId: 'ganesh', script: 'english' } });

  await pressControl(/^Aarti$/);

  expect(listPrayerTitles().slice(0, 4)).toEqual([
    'Ganesh Aarti',
    'Shendur Lal Chadhayo',
    'Sukhkarta Dukhharta',
    'Aarti Kunj Bihari Ki',
  ]);
});

test('3. Collection playback', async () => {
  const device = await renderApp();
  await createCollection('Morning', ['Shiv Aarti', 'Hanuman Chalisa']);

  await pressControl('Play all');
  await finishTrack(device);
  await finishTrack(device);

  expect(device.player.playedUrls).toEqual([getStreamUrl('shiv-aarti'), getStreamUrl('hanuman-chalisa')]);
  expect(device.player.audio.paused).toBe(true);
});

test('4. Repeat all', async () => {
  const device = await renderApp();
  await createCollection('Morning', ['Shiv Aarti', 'Hanuman Chalisa']);
  await pressControl('Play all');
  await pressControl(/^Open player/);
  await pressControl('Mode: Once');

  await finishTrack(device);
  await finishTrack(device);

  expect(device.player.playedUrls).toEqual(['shiv-aarti', 'hanuman-chalisa', 'shiv-aarti'].map(getStreamUrl));
  expect(screen.getByRole('heading', { name: 'शिव आरती' })).toBeVisible();
});

test('5. Offline audio', async () => {
  const device = await renderApp();
  await openPrayer('Shiv Aarti');
  await pressControl('Download');
  device.network.setOnline(false);

  await pressControl(/^Play ·/);
  await goBack(2);
  await openPrayer('Hanuman Chalisa');
  await pressControl(/^Play ·/);

  expect(device.player.playedUrls).toEqual([expect.stringMatching(/^file:.*shiv-aarti/)]);
  expect(screen.getByText('Download this prayer to listen offline')).toBeOnTheScreen();
});

// test/node/nativeConfig.test.js checks the background audio settings; docs/release.md lists what needs a phone.
test('6. Background audio', async () => {
  await renderApp({ url: 'nityadeep://prayer/shiv-aarti', player: createPlayer() });
  await pressControl(/^Play ·/);
  const nativeStates = [];

  await emitAppState('background');
  nativeStates.push(nativeState.state);
  for (const event of [Event.RemotePause, Event.RemotePlay]) {
    act(() => emitEvent(event));
    await advanceTime(100);
    nativeStates.push(nativeState.state);
  }

  expect(nativeStates).toEqual(['playing', 'paused', 'playing']);
});

// India TV's Panchang for this day names no city and fits Varanasi. Its sunrise 6:45 and sunset 17:27 put the seventh
// eighth of daytime, Tuesday's Rahu Kaal, at 14:46 to 16:07.
test('7. Panchang by city', async () => {
  await renderApp({ now: '2021-01-12T07:00:00+05:30', settings: { cityId: 'varanasi' } });

  await openTab('Panchang');

  expect(screen.getByRole('button', { name: /Sunrise/ })).toHaveTextContent(/6:4[3-7] AM/);
  expect(screen.getByRole('button', { name: /Sunset/ })).toHaveTextContent(/5:2[5-9] PM/);
  expect(screen.getByRole('button', { name: /Rahu Kaal/ })).toHaveTextContent(/2:4[4-8] – 4:0[5-9] PM/);
  expect(screen.getByRole('heading', { name: 'Pausha Krishna Chaturdashi' })).toBeVisible();
});

test('8. Script fallback', async () => {
  const manifest = createNewerManifest({ prayers: [createPrayer({ textRoman: null })] });
  await renderApp({ settings: { script: 'roman' }, fetch: createJsonFetch(manifest) });

  await openPrayer('Ram Dhun');

  expect(screen.getByText('श्री राम जय राम जय जय राम॥')).toBeVisible();
  expect(screen.getByText('Not available in this script')).toBeVisible();
});

test('9. Search', async () => {
  await renderApp();
  await pressControl('Search');

  await searchFor('shiv');

  const shownTexts = screen
    .getAllByText(/^(Aarti|Chalisa)$|Shiv (Aarti|Chalisa)/)
    .map(({ props }) => props.children.split('\n')[0]);
  expect(shownTexts).toEqual(['Aarti', 'Shiv Aarti', 'Chalisa', 'Shri Shiv Chalisa']);
});

test('10. Font size persists', async () => {
  const url = 'nityadeep://prayer/hanuman-chalisa';
  const device = await renderApp({ url });
  expect(screen.getByText(FIRST_CHAUPAI)).toHaveStyle({ fontSize: 21 });

  for (let press = 0; press < 3; press++) await pressControl('Larger text');
  await restartApp(device, url);

  expect(screen.getByText(FIRST_CHAUPAI)).toHaveStyle({ fontSize: 27 });
});

test('11. Festival suggestions', async () => {
  await renderApp({ settings: { script: 'english' } });
  await openTab('Festivals');

  await pressControl(/suggested prayers/);

  expect(screen.getByText('Friday, 15 January 2027')).toBeVisible();
  expect(listPrayerTitles()).toHaveLength(4);
  for (const title of listPrayerTitles()) {
    await pressControl(new RegExp(`^${title},`));
    expect(screen.getByRole('heading', { name: title })).toBeVisible();
    await goBack();
  }
});

test('12. Daily Shloka rotation', async () => {
  await renderApp();
  expect(screen.getByText(FIRST_SHLOKA)).toBeVisible();

  await backgroundApp(31 * 60_000);

  expect(screen.queryByText(FIRST_SHLOKA)).toBeNull();
  expect(screen.getByText('Daily Shloka')).toBeVisible();
});
