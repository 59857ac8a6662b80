import TrackPlayer, { Event } from 'react-native-track-player';

/** Routes the lock-screen, notification and headset controls to the playback commands from `getCommands()`. */
export function registerPlaybackService(getCommands) {
  TrackPlayer.registerPlaybackService(() => async () => {
    TrackPlayer.addEventListener(Event.RemotePlay, () => getCommands()?.resume());
    TrackPlayer.addEventListener(Event.RemotePause, () => getCommands()?.pause());
    TrackPlayer.addEventListener(Event.RemoteStop, () => getCommands()?.pause());
    TrackPlayer.addEventListener(Event.RemoteNext, () => getCommands()?.skipToNext());
    TrackPlayer.addEventListener(Event.RemotePrevious, () => getCommands()?.skipToPrevious());
    TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) => getCommands()?.seekTo(position));
  });
}
