import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  PitchAlgorithm,
  RepeatMode,
  State,
} from 'react-native-track-player';

import { registerPlaybackService } from './playbackService';

const REPEAT_MODES = { once: RepeatMode.Off, repeatOne: RepeatMode.Track, repeatAll: RepeatMode.Queue };
const STATUSES = { [State.Playing]: 'playing', [State.Error]: 'failed', [State.Ended]: 'ended' };
const PREPARING_STATES = [State.Loading, State.Buffering, State.Ready];
const PROGRESS_INTERVAL_SEC = 0.5;

const PLAYER_OPTIONS = {
  // iOS pauses for an interruption by itself; there this option would also start a paused prayer after a call.
  autoHandleInterruptions: Platform.OS === 'android',
  // Android pauses speech when another app takes the audio focus, where it would only lower music.
  androidAudioContentType: AndroidAudioContentType.Speech,
};

/** Android allows this only in the foreground. Resolves to the URI of the lock-screen artwork. */
async function setUpNativePlayer() {
  // A JavaScript reload leaves the native player running.
  await TrackPlayer.setupPlayer(PLAYER_OPTIONS).catch((error) => {
    if (error.code !== 'player_already_initialized') throw error;
  });
  const transportControls = [Capability.Play, Capability.Pause, Capability.SkipToPrevious, Capability.SkipToNext];
  await TrackPlayer.updateOptions({
    android: {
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

async function getState() {
  const { state } = await TrackPlayer.getPlaybackState();
  const isPreparing = PREPARING_STATES.includes(state) && (await TrackPlayer.getPlayWhenReady());
  return {
    trackIndex: await TrackPlayer.getActiveTrackIndex(),
    status: STATUSES[state] ?? (isPreparing ? 'buffering' : 'paused'),
  };
}

/** The player adapter on react-native-track-player; docs/architecture.md describes the interface. */
export function createPlayer() {
  let listeners = null;
  // Null until the first `setTracks` has started the native player.
  let artworkUri = null;

  registerPlaybackService(() => listeners?.commands);
  [Event.PlaybackState, Event.PlaybackPlayWhenReadyChanged, Event.PlaybackActiveTrackChanged].forEach((event) =>
    TrackPlayer.addEventListener(event, () => listeners?.onChange()),
  );
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ track, position, duration }) =>
    listeners?.onProgress({ trackIndex: track, positionSec: position, durationSec: Math.max(0, duration) }),
  );

  return {
    getState,

    setListeners(nextListeners) {
      listeners = nextListeners;
    },

    async setTracks(tracks) {
      artworkUri ??= await setUpNativePlayer();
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
    },

    async setOptions({ mode, rate }) {
      await TrackPlayer.setRepeatMode(REPEAT_MODES[mode]);
      await TrackPlayer.setRate(rate);
    },

    async playTrack(trackIndex, positionSec) {
      await TrackPlayer.skip(trackIndex, positionSec);
      await TrackPlayer.play();
      // A skip within a track that is already playing raises no event.
      listeners.onChange();
    },

    play: () => TrackPlayer.play(),
    seekTo: (positionSec) => TrackPlayer.seekTo(positionSec),
    pause: async () => artworkUri && TrackPlayer.pause(),
    reset: async () => artworkUri && TrackPlayer.reset(),
  };
}
