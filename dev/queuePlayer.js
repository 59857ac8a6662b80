/**
 * The player adapter on anything shaped like an HTML audio element, for the browser preview and for tests.
 * `resolveUrl` maps a track's URL to one that the element can play.
 */
export function createQueuePlayer(audio, resolveUrl = async (url) => url) {
  let listeners = null;
  let tracks = [];
  let trackIndex = 0;
  let mode = 'once';

  const getTrackId = () => tracks[trackIndex]?.id;
  // A failure also raises the element's "error" event, and an interrupted play() needs no handling.
  const startAudio = () => void audio.play().catch(() => {});

  async function playTrack(nextTrackIndex, positionSec) {
    trackIndex = nextTrackIndex;
    audio.src = await resolveUrl(tracks[trackIndex].url);
    audio.currentTime = positionSec;
    listeners.onTrackChange({ trackId: getTrackId() });
    startAudio();
  }

  function handleTrackEnd() {
    if (mode === 'repeatOne') playTrack(trackIndex, 0);
    else if (mode === 'repeatAll' || trackIndex + 1 < tracks.length) playTrack((trackIndex + 1) % tracks.length, 0);
    else listeners.onQueueEnd();
  }

  audio.onplaying = () => listeners.onStatusChange('playing');
  audio.onwaiting = () => listeners.onStatusChange('buffering');
  audio.onpause = () => audio.ended || audio.error || listeners.onStatusChange('paused');
  audio.onended = handleTrackEnd;
  audio.onerror = () => listeners.onError({ trackId: getTrackId() });
  audio.ontimeupdate = () =>
    listeners.onProgress({ trackId: getTrackId(), positionSec: audio.currentTime, durationSec: audio.duration || 0 });

  return {
    setListeners: (nextListeners) => void (listeners = nextListeners),
    setTracks: async (nextTracks) => void (tracks = nextTracks),
    async setOptions(options) {
      mode = options.mode;
      audio.defaultPlaybackRate = options.rate;
      audio.playbackRate = options.rate;
    },
    playTrack,
    play: async () => startAudio(),
    pause: async () => audio.pause(),
    seekTo: async (positionSec) => void (audio.currentTime = positionSec),
    async reset() {
      audio.pause();
      tracks = [];
    },
  };
}
