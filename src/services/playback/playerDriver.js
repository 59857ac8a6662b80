import { findPlayableIndex } from './queue';

const hasSameSources = (tracks, otherTracks) =>
  tracks.length === otherTracks.length &&
  tracks.every(({ id, url }, index) => id === otherTracks[index].id && url === otherTracks[index].url);

const getFailure = (queue) => (queue.length === 1 ? 'downloadToListen' : 'nothingPlayable');

const describeTrack = (queue, { id, audioPath, durationSec }, positionSec) => ({
  index: queue.indexOf(id),
  audioPath,
  durationSec,
  positionSec,
});

/**
 * Keeps the `player` adapter and the playback state in agreement. Its functions must not run concurrently.
 * The player is given every track that can play, so it advances by itself with the screen off.
 * `createTrack(prayerId)` returns `{ id, url, isLocal, audioPath, durationSec, title, artist }` or null.
 */
export function createPlayerDriver({ player, network, createTrack, getState, setState, onNotice }) {
  /** Tracks that failed since the last command or completed track. Skipping them ends a run of failures. */
  const failedIds = new Set();
  let loadedTracks = [];

  const getCurrentId = () => getState().queue[getState().index];
  const findLoadedTrack = (prayerId) => loadedTracks.find(({ id }) => id === prayerId);

  /** False also when the current prayer was downloaded, deleted or re-recorded after it was loaded. */
  function isCurrentTrackLoaded() {
    const loadedTrack = findLoadedTrack(getCurrentId());
    return Boolean(loadedTrack) && loadedTrack.url === createTrack(loadedTrack.id)?.url;
  }

  async function listPlayableTracks(queue) {
    const isOnline = await network.isOnline();
    return queue.map(createTrack).filter((track) => track && (track.isLocal || isOnline));
  }

  /**
   * Plays the first playable prayer from `startIndex`, and resolves to whether there was one; otherwise nothing
   * changes. `changes` replaces parts of the state, such as the queue. `positionSec` applies to `startIndex` only.
   */
  async function startFrom(startIndex, { step = 1, positionSec = 0, changes } = {}) {
    const state = { ...getState(), ...changes };
    const tracks = await listPlayableTracks(state.queue);
    const trackIndexes = new Map(tracks.map(({ id }, trackIndex) => [id, trackIndex]));
    const index = findPlayableIndex(state, startIndex, step, (id) => trackIndexes.has(id) && !failedIds.has(id));
    if (index === -1) return false;

    const trackIndex = trackIndexes.get(state.queue[index]);
    const startSec = index === startIndex ? positionSec : 0;
    setState({
      ...changes,
      ...describeTrack(state.queue, tracks[trackIndex], startSec),
      status: 'buffering',
      failure: null,
    });
    if (!hasSameSources(tracks, loadedTracks)) {
      await player.setTracks(tracks);
      loadedTracks = tracks;
    }
    await player.setOptions({ mode: state.mode, rate: state.rate });
    await player.playTrack(trackIndex, startSec);
    return true;
  }

  async function stopPlayback(changes) {
    loadedTracks = [];
    setState({ status: 'paused', failure: null, ...changes });
    await player.pause();
  }

  const reportFailure = (queue) => onNotice(getFailure(queue));

  async function stopWithFailure() {
    reportFailure(getState().queue);
    await stopPlayback({ failure: getFailure(getState().queue) });
  }

  /** The player has moved on by itself. If the network or the downloads have changed, so has what comes next. */
  async function followTrackChange(trackId, status) {
    const { queue, index } = getState();
    failedIds.clear();
    if (hasSameSources(await listPlayableTracks(queue), loadedTracks)) {
      setState(describeTrack(queue, findLoadedTrack(trackId), 0));
      await followStatus(status);
    } else if (!(await startFrom(index + 1))) {
      await stopWithFailure();
    }
  }

  async function followStatus(status) {
    const { queue, index, positionSec } = getState();
    if (status === 'failed') {
      // A track with a new source is tried again from it, not skipped.
      if (isCurrentTrackLoaded()) failedIds.add(getCurrentId());
      if (!(await startFrom(index, { positionSec }))) await stopWithFailure();
    } else if (status === 'ended') {
      // Prayers that were left out offline may be playable by now.
      if (!(await startFrom(index + 1))) await stopPlayback(describeTrack(queue, createTrack(queue[0]), 0));
    } else {
      setState({ status });
    }
  }

  /** Reads the player afresh, because its events can describe a step in the middle of a command. */
  async function followPlayer() {
    if (loadedTracks.length === 0) return;
    const { trackIndex, status } = await player.getState();
    const trackId = loadedTracks[trackIndex]?.id ?? getCurrentId();
    await (trackId === getCurrentId() ? followStatus(status) : followTrackChange(trackId, status));
  }

  function followProgress({ trackIndex, positionSec, durationSec }) {
    if (getState().status === 'playing' && loadedTracks[trackIndex]?.id === getCurrentId()) {
      setState({ positionSec, durationSec: durationSec || getState().durationSec });
    }
  }

  return {
    startFrom,
    stopPlayback,
    stopWithFailure,
    reportFailure,
    followPlayer,
    followProgress,
    isCurrentTrackLoaded,
    hasLoadedTracks: () => loadedTracks.length > 0,
    areAllPlayable: async (prayerIds) => (await listPlayableTracks(prayerIds)).length === prayerIds.length,
    clearFailedTracks: () => failedIds.clear(),
  };
}
