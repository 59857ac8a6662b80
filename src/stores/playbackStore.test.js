import {
  createJsonFetch,
  createNewerManifest,
  findBundledPrayer,
  getStreamUrl,
} from '../../test/support/catalogFixtures';
import { flushPromises, startStores } from '../../test/support/startStores';
import { createTestDevice, restartDevice } from '../../test/support/testDevice';

const QUEUE = ['shiv-aarti', 'gayatri-mantra', 'lingashtakam'];

async function startPlayer({ downloadedIds = [], brokenIds = [], mode = 'once', isOnline = true } = {}) {
  const device = createTestDevice({ fetch: jest.fn() });
  const app = await startStores(device);
  await app.downloads.downloadPrayers(downloadedIds);
  await flushPromises();
  device.network.setOnline(isOnline);
  device.player.isBroken = (url) => brokenIds.map(getStreamUrl).includes(url);
  await app.playback.setOptions({ mode });

  const runAndSettle = async (action) => {
    await action();
    await flushPromises();
  };
  return {
    app,
    device,
    runAndSettle,
    playQueue: (queue = QUEUE) => runAndSettle(() => app.playback.playQueue(queue, 'Morning')),
    finishTrack: () => runAndSettle(device.player.finishTrack),
    listPlayedIds: () => device.player.playedUrls.map((url) => QUEUE.find((prayerId) => url.includes(prayerId))),
  };
}

test('repeat one plays the same prayer again', async () => {
  const { playQueue, finishTrack, listPlayedIds } = await startPlayer({ mode: 'repeatOne' });
  await playQueue();
  await finishTrack();
  expect(listPlayedIds()).toEqual(['shiv-aarti', 'shiv-aarti']);
});

test('Play after the end of the queue starts it again', async () => {
  const { app, playQueue, finishTrack, listPlayedIds } = await startPlayer();
  await playQueue(['shiv-aarti']);
  await finishTrack();
  await app.playback.togglePlayback();
  expect(listPlayedIds()).toEqual(['shiv-aarti', 'shiv-aarti']);
});

test.each([
  [2, 0],
  [10, 1],
])('Previous at %i s into the second prayer leads to index %i', async (positionSec, expectedIndex) => {
  const { app, device, playQueue, finishTrack } = await startPlayer();
  await playQueue();
  await finishTrack();
  device.player.advanceTo(positionSec);

  await app.playback.skipToPrevious();

  expect(app.playback).toMatchObject({ index: expectedIndex, positionSec: 0 });
});

test('a prayer of the playing queue is played within it', async () => {
  const { app, playQueue } = await startPlayer();
  await playQueue();
  await app.playback.playPrayer('lingashtakam');
  expect(app.playback).toMatchObject({ queue: QUEUE, index: 2, queueTitle: 'Morning' });
});

test('a prayer of a paused queue is played alone', async () => {
  const { app, playQueue } = await startPlayer();
  await playQueue();
  await app.playback.pause();
  await app.playback.playPrayer('gayatri-mantra');
  expect(app.playback.queue).toEqual(['gayatri-mantra']);
});

describe('offline', () => {
  test('a playlist says that it will skip prayers', async () => {
    const { app, playQueue } = await startPlayer({ downloadedIds: ['lingashtakam'], isOnline: false });
    await playQueue();
    expect(app.notice.notice.messageKey).toBe('playback.skippingOffline');
  });

  test('a playlist skips what is not downloaded', async () => {
    const { playQueue, finishTrack, listPlayedIds } = await startPlayer({
      downloadedIds: ['shiv-aarti', 'lingashtakam'],
      isOnline: false,
    });
    await playQueue();
    await finishTrack();
    expect(listPlayedIds()).toEqual(['shiv-aarti', 'lingashtakam']);
  });

  test('a playlist with nothing downloaded says so', async () => {
    const { app, playQueue } = await startPlayer({ isOnline: false, mode: 'repeatAll' });
    await playQueue();
    expect(app.notice.notice.messageKey).toBe('playback.nothingPlayable');
  });

  test('a refused prayer leaves the current one playing', async () => {
    const { app, playQueue } = await startPlayer({ downloadedIds: ['shiv-aarti'], isOnline: false });
    await playQueue();
    await app.playback.playPrayer('hanuman-chalisa');
    expect(app.playback).toMatchObject({ queue: QUEUE, status: 'playing' });
  });

  test('prayers that were skipped play once the network is back', async () => {
    const { device, playQueue, finishTrack, listPlayedIds } = await startPlayer({
      downloadedIds: ['shiv-aarti'],
      isOnline: false,
    });
    await playQueue();
    device.network.setOnline(true);
    await finishTrack();
    expect(listPlayedIds()).toEqual(['shiv-aarti', 'gayatri-mantra']);
  });
});

describe('a failed stream', () => {
  test('is skipped in a playlist', async () => {
    const { playQueue, finishTrack, listPlayedIds } = await startPlayer({ brokenIds: ['gayatri-mantra'] });
    await playQueue();
    await finishTrack();
    expect(listPlayedIds()).toEqual(['shiv-aarti', 'lingashtakam']);
  });

  test('of a single prayer asks for a download', async () => {
    const { app, playQueue } = await startPlayer({ brokenIds: ['shiv-aarti'] });
    await playQueue(['shiv-aarti']);
    expect(app.playback).toMatchObject({ status: 'paused', failure: 'downloadToListen' });
  });

  test.each(['once', 'repeatAll', 'repeatOne'])('of every prayer stops playback in mode %s', async (mode) => {
    const { app, playQueue } = await startPlayer({ brokenIds: QUEUE, mode });
    await playQueue();
    expect(app.playback).toMatchObject({ status: 'paused', failure: 'nothingPlayable' });
  });

  test('is tried again by Play', async () => {
    const { app, device, playQueue, runAndSettle } = await startPlayer({ brokenIds: ['shiv-aarti'] });
    await playQueue(['shiv-aarti']);
    device.player.isBroken = () => false;
    await runAndSettle(app.playback.togglePlayback);
    expect(app.playback).toMatchObject({ status: 'playing', failure: null });
  });

  test('continues from a file that was downloaded meanwhile', async () => {
    const { app, device, playQueue, runAndSettle } = await startPlayer();
    await playQueue();
    device.player.advanceTo(40);
    await runAndSettle(() => app.downloads.downloadPrayers(['shiv-aarti']));

    await runAndSettle(device.player.audio.onerror);

    expect(device.player.audio).toMatchObject({ src: expect.stringMatching(/^file:.*shiv-aarti/), currentTime: 40 });
  });
});

test('a prayer that was downloaded after the queue started plays from its file', async () => {
  const { app, device, playQueue, finishTrack, runAndSettle } = await startPlayer();
  await playQueue();
  await runAndSettle(() => app.downloads.downloadPrayers(['gayatri-mantra']));
  await finishTrack();
  expect(device.player.audio.src).toMatch(/^file:.*gayatri-mantra/);
});

describe('after a restart', () => {
  async function restartDuringPlayback() {
    const { device, playQueue, finishTrack } = await startPlayer({ mode: 'repeatAll' });
    await playQueue();
    await finishTrack();
    device.player.advanceTo(11);
    const restartedDevice = restartDevice(device);
    return { device: restartedDevice, app: await startStores(restartedDevice) };
  }

  test('the queue, index, mode and position are back, paused', async () => {
    const { app } = await restartDuringPlayback();
    expect(app.playback).toMatchObject({
      queue: QUEUE,
      index: 1,
      mode: 'repeatAll',
      positionSec: 11,
      status: 'paused',
    });
  });

  test('Play continues at that position', async () => {
    const { app, device } = await restartDuringPlayback();
    await app.playback.togglePlayback();
    expect(device.player.audio).toMatchObject({ src: getStreamUrl('gayatri-mantra'), currentTime: 11 });
  });
});

describe('a catalog update', () => {
  async function updateDuringPlayback(changes) {
    const player = await startPlayer();
    await player.playQueue();
    player.device.fetch.mockImplementation(createJsonFetch(createNewerManifest(changes)));
    await player.runAndSettle(player.app.catalogUpdate.checkNow);
    return player;
  }

  test('that removes the current prayer stops playback', async () => {
    const { device } = await updateDuringPlayback({ removedPrayerIds: ['shiv-aarti'] });
    expect(device.player.audio.paused).toBe(true);
  });

  test('that removes the next prayer skips it', async () => {
    const { device, finishTrack } = await updateDuringPlayback({ removedPrayerIds: ['gayatri-mantra'] });
    await finishTrack();
    expect(device.player.audio.src).toBe(getStreamUrl('lingashtakam'));
  });

  test('that replaces the next recording plays the new one', async () => {
    const prayers = [{ ...findBundledPrayer('gayatri-mantra'), audioPath: 'audio/new.mp3' }];
    const { device, finishTrack } = await updateDuringPlayback({ prayers });
    await finishTrack();
    expect(device.player.audio.src).toBe('https://catalog.test/catalog/audio/new.mp3');
  });
});
