/** Stands in for react-native-track-player's native side: `nativeState` is what it reports, `emitEvent` what it sends. */
export function createTrackPlayerMock() {
  const constantsPath = 'react-native-track-player/lib/src/constants';
  const { Event, State } = {
    ...jest.requireActual(`${constantsPath}/Event`),
    ...jest.requireActual(`${constantsPath}/State`),
  };
  const listeners = [];
  const nativeState = { state: State.None, trackIndex: 0, playWhenReady: false };
  const emitEvent = (event, payload) => listeners.forEach(([name, listener]) => name === event && listener(payload));

  function changeState(changes) {
    Object.assign(nativeState, changes);
    emitEvent(Event.PlaybackState);
  }

  const trackPlayer = {
    registerPlaybackService: (createService) => createService()(),
    addEventListener: (event, listener) => listeners.push([event, listener]),
    getPlaybackState: async () => ({ state: nativeState.state }),
    getActiveTrackIndex: async () => nativeState.trackIndex,
    getPlayWhenReady: async () => nativeState.playWhenReady,
    play: jest.fn(async () => changeState({ state: State.Playing, playWhenReady: true })),
    pause: jest.fn(async () => changeState({ state: State.Paused, playWhenReady: false })),
    setQueue: jest.fn(async () => changeState({ state: State.Ready, trackIndex: 0 })),
    skip: jest.fn(async (trackIndex) => changeState({ state: State.Loading, trackIndex })),
    ...Object.fromEntries(
      ['setupPlayer', 'updateOptions', 'setRepeatMode', 'setRate', 'seekTo', 'reset'].map((name) => [
        name,
        jest.fn(async () => {}),
      ]),
    ),
  };

  // The package reads these enumerations from its native module.
  const createEnumeration = (...names) => Object.fromEntries(names.map((name) => [name, name]));
  return {
    __esModule: true,
    default: trackPlayer,
    Event,
    State,
    ...jest.requireActual(`${constantsPath}/AppKilledPlaybackBehavior`),
    ...jest.requireActual(`${constantsPath}/AndroidAudioContentType`),
    Capability: createEnumeration('Play', 'Pause', 'SkipToPrevious', 'SkipToNext', 'SeekTo'),
    RepeatMode: createEnumeration('Off', 'Track', 'Queue'),
    PitchAlgorithm: createEnumeration('Voice'),
    nativeState,
    emitEvent,
    changeState,
    resetNativeSide() {
      listeners.length = 0;
      Object.assign(nativeState, { state: State.None, trackIndex: 0, playWhenReady: false });
      Object.values(trackPlayer).forEach((method) => method.mockClear?.());
    },
  };
}
