import { Platform } from 'react-native';
import TrackPlayer, { changeState, emitEvent, Event, resetNativeSide, State } from 'react-native-track-player';

import { getStreamUrl } from '../../test/support/catalogFixtures';
import { flushPromises, startStores } from '../../test/support/startStores';
import { createTestDevice } from '../../test/support/testDevice';
import { createPlayer } from './player';

const QUEUE = ['shiv-aarti', 'gayatri-mantra', 'lingashtakam'];

async function startApp() {
  resetNativeSide();
  return startStores(createTestDevice({ player: createPlayer() }));
}

async function startPlaying() {
  const app = await startApp();
  await app.playback.playQueue(QUEUE, 'Morning');
  await flushPromises();
  return app;
}

test('the native player is not started before the first play', async () => {
  await startApp();
  expect(TrackPlayer.setupPlayer).not.toHaveBeenCalled();
});

test('Android pauses on focus loss, and iOS does not start by itself after a call', async () => {
  await startPlaying();
  expect(TrackPlayer.setupPlayer).toHaveBeenCalledWith({
    autoHandleInterruptions: { android: true, ios: false }[Platform.OS],
    androidAudioContentType: 'speech',
  });
});

test('the native player holds the whole queue, with titles and artwork', async () => {
  await startPlaying();
  const [tracks] = TrackPlayer.setQueue.mock.lastCall;
  expect(tracks.map(({ url }) => url)).toEqual(QUEUE.map(getStreamUrl));
  expect(tracks[0]).toMatchObject({ title: 'शिव आरती', artist: 'Shiva', artwork: 'file:///artwork.png' });
});

test('events from the middle of loading do not reset the position', async () => {
  const app = await startApp();
  app.stores.playback.setState({ queue: QUEUE, index: 2, positionSec: 30 });

  await app.playback.resume();
  await flushPromises();

  expect(app.playback).toMatchObject({ index: 2, positionSec: 30, status: 'playing' });
});

test.each([
  ['advancing by itself', { trackIndex: 1 }, { index: 1, status: 'playing' }],
  ['pausing for an unplugged headphone', { state: State.Paused, playWhenReady: false }, { status: 'paused' }],
  ['buffering', { state: State.Buffering }, { status: 'buffering' }],
  ['failing', { state: State.Error }, { index: 1, status: 'playing' }],
])('the app follows the native player %s', async (_description, nativeChanges, expectedState) => {
  const app = await startPlaying();
  changeState(nativeChanges);
  await flushPromises();
  expect(app.playback).toMatchObject(expectedState);
});

test.each([
  [Event.RemotePause, undefined, { status: 'paused' }],
  [Event.RemoteStop, undefined, { status: 'paused' }],
  [Event.RemoteNext, undefined, { index: 1 }],
  [Event.RemotePrevious, undefined, { index: 0, positionSec: 0 }],
  [Event.RemoteSeek, { position: 42 }, { positionSec: 42 }],
])('the lock-screen event %s is obeyed', async (event, payload, expectedState) => {
  const app = await startPlaying();
  emitEvent(Event.PlaybackProgressUpdated, { track: 0, position: 20, duration: 120 });

  emitEvent(event, payload);
  await flushPromises();

  expect(app.playback).toMatchObject(expectedState);
});

test('the end of the native queue leaves the app paused at its start', async () => {
  const app = await startPlaying();
  changeState({ trackIndex: 2, state: State.Ended });
  await flushPromises();
  expect(app.playback).toMatchObject({ index: 0, status: 'paused' });
});
