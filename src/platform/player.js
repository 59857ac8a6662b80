import { Asset } from 'expo-asset';
import pLimit from 'p-limit';
import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  PitchAlgorithm,
  RepeatMode,
  State,
} from 'react-native-track-player';

import { registerPlaybackService } from './playbackService';

const REPEAT_MODES = { once: RepeatMode.Off, repeatOne: RepeatMode.Track, repeatAll: RepeatMode.Queue };
const PREPARING_STATES = [State.Loading, State.Buffering, State.Ready];
const PROGRESS_INTERVAL_SEC = 0.5;

/** Android allows this only in the foreground. Resolves to the URI of the lock-screen artwork. */
async function setUpNativePlayer() {
  // A JavaScript reload leaves the native player running.
  await TrackPlayer.setupPlayer({ autoHandleInterruptions: true }).catch((error) => {
    if (error.code !== 'player_already_initialized') throw error;
  });
  const transportControls = [Capability.Play, Capability.Pause, Capability.SkipToPrevious, Capability.SkipToNext];
  await TrackPlayer.updateOptions({
    android: {
      alwaysPauseOnInterruption: true,
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
    },
    capabilities: [...transportControls, Capability.SeekTo],
    compactCapabilities: transportControls,
    progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
    icon: require('../../assets/notification-icon.png'),
  });
  // In an Android release the bundled image is a resource name, which the notification cannot load as a URL.
  const [artwork] = await Asset.loadAsync(require('../../assets/lock-screen-artwork.png'));
  return artwork.localUri;
}

/** The player adapter on react-native-track-player; docs/architecture.md describes the interface. */
export function createPlayer() {
  const runExclusive = pLimit(1);
  let listeners = null;
  let artworkUri = null;
  let trackIds = [];

  /** Calls before the first `setTracks` have no player to act on. */
  const runCommand = (command) => runExclusive(() => artworkUri && command());

  // Native events can describe a step in the middle of a command, so each one triggers a fresh read after it.
  const reportState = () =>
    runCommand(async () => {
      const { state } = await TrackPlayer.getPlaybackState();
      const trackId = trackIds[await TrackPlayer.getActiveTrackIndex()];
      const isPreparing = PREPARING_STATES.includes(state) && (await TrackPlayer.getPlayWhenReady());
      listeners.onTrackChange({ trackId });
      if (state === State.Error) listeners.onError({ trackId });
      else if (state === State.Playing) listeners.onStatusChange('playing');
      else listeners.onStatusChange(isPreparing ? 'buffering' : 'paused');
    });

  registerPlaybackService(() => listeners?.commands);
  [Event.PlaybackState, Event.PlaybackPlayWhenReadyChanged, Event.PlaybackActiveTrackChanged].forEach((event) =>
    TrackPlayer.addEventListener(event, reportState),
  );
  TrackPlayer.addEventListener(Event.PlaybackQueueEnded, () =>
    runCommand(async () => {
      if ((await TrackPlayer.getPlaybackState()).state === State.Ended) listeners.onQueueEnd();
    }),
  );
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ track, position, duration }) =>
    listeners?.onProgress({ trackId: trackIds[track], positionSec: position, durationSec: Math.max(0, duration) }),
  );

  return {
    setListeners(nextListeners) {
      listeners = nextListeners;
    },

    setTracks: (tracks) =>
      runExclusive(async () => {
        artworkUri ??= await setUpNativePlayer();
        trackIds = tracks.map(({ id }) => id);
        await TrackPlayer.pause();
        await TrackPlayer.setQueue(
          tracks.map(({ url, title, artist, durationSec }) => ({
            url,
            title,
            artist,
            duration: durationSec || undefined,
            artwork: artworkUri,
            pitchAlgorithm: PitchAlgorithm.Voice,
          })),
        );
      }),

    setOptions: ({ mode, rate }) =>
      runCommand(async () => {
        await TrackPlayer.setRepeatMode(REPEAT_MODES[mode]);
        await TrackPlayer.setRate(rate);
      }),

    async playTrack(trackIndex, positionSec) {
      await runCommand(async () => {
        await TrackPlayer.skip(trackIndex, positionSec);
        await TrackPlayer.play();
      });
      // A skip within a track that is already playing raises no state event.
      reportState();
    },

    play: () => runCommand(TrackPlayer.play),
    pause: () => runCommand(TrackPlayer.pause),
    seekTo: (positionSec) => runCommand(() => TrackPlayer.seekTo(positionSec)),
    reset: () => runCommand(TrackPlayer.reset),
  };
}
