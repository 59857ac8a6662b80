/**
 * The player adapter on anything shaped like an HTML audio element, for the browser preview and for tests.
 * `resolveUrl` maps a track's URL to one that the element can play.
 */
export function createQueuePlayer(audio, resolveUrl = async (url) => url) {
  let listeners = null;
  let tracks = [];
  let trackIndex = 0;
  let mode = 'once';
  let status = 'paused';

  function setStatus(nextStatus) {
    status = nextStatus;
    listeners.onChange();
  }

  // A failure also raises the element's "error" event, and an interrupted play() needs no handling.
  const startAudio = () => void audio.play().catch(() => {});

  async function playTrack(nextTrackIndex, positionSec) {
    audio.src = await resolveUrl(tracks[nextTrackIndex].url);
    trackIndex = nextTrackIndex;
    audio.currentTime = positionSec;
    setStatus('buffering');
    startAudio();
  }

  function handleTrackEnd() {
    if (mode === 'repeatOne') playTrack(trackIndex, 0);
    else if (mode === 'repeatAll' || trackIndex + 1 < tracks.length) playTrack((trackIndex + 1) % tracks.length, 0);
    else setStatus('ended');
  }

  audio.onplaying = () => setStatus('playing');
  audio.onwaiting = () => setStatus('buffering');
  audio.onpause = () => audio.ended || audio.error || setStatus('paused');
  audio.onended = handleTrackEnd;
  audio.onerror = () => setStatus('failed');
  audio.ontimeupdate = () =>
    listeners.onProgress({ trackIndex, positionSec: audio.currentTime, durationSec: audio.duration || 0 });

  return {
    setListeners: (nextListeners) => void (listeners = nextListeners),
    setTracks: async (nextTracks) => void (tracks = nextTracks),
    async setOptions(options) {
      mode = options.mode;
      audio.defaultPlaybackRate = options.rate;
      audio.playbackRate = options.rate;
    },
    getState: async () => ({ trackIndex, status }),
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
