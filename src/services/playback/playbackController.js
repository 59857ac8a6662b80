import pLimit from 'p-limit';

import { DEFAULT_PLAYBACK } from './playbackRecord';
import { findPlayableIndex } from './queue';

/** Later than this, "previous" restarts the current prayer. */
const RESTART_THRESHOLD_SEC = 3;

const hasSameSources = (tracks, otherTracks) =>
  tracks.length === otherTracks.length &&
  tracks.every(({ id, url }, index) => id === otherTracks[index].id && url === otherTracks[index].url);

/**
 * Drives the `player` adapter from the playback state, and the state from the player's events.
 * The player is given every track that can play, so it advances by itself with the screen off.
 * `createTrack(prayerId)` returns `{ id, url, isLocal, audioPath, durationSec, title, artist }` or null.
 */
export function createPlaybackController({ player, network, createTrack, getState, setState, onFailure }) {
  const runExclusive = pLimit(1);
  /** Tracks that failed since the last command or completed track. Skipping them ends a run of failures. */
  const failedIds = new Set();
  let loadedTracks = [];

  const getCurrentId = () => getState().queue[getState().index];
  const findLoadedTrack = (prayerId) => loadedTracks.find(({ id }) => id === prayerId);
  const hasSourceChanged = (prayerId) => findLoadedTrack(prayerId)?.url !== createTrack(prayerId)?.url;
  const getFailure = (queue) => (queue.length === 1 ? 'downloadToListen' : 'nothingPlayable');

  async function listPlayableTracks(queue) {
    const isOnline = await network.isOnline();
    return queue.map(createTrack).filter((track) => track && (track.isLocal || isOnline));
  }

  const selectTrack = (queue, { id, audioPath, durationSec }, positionSec) => ({
    index: queue.indexOf(id),
    audioPath,
    durationSec,
    positionSec,
  });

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
    setState({ ...changes, ...selectTrack(state.queue, tracks[trackIndex], startSec) });
    setState({ status: 'buffering', failure: null });
    if (!hasSameSources(tracks, loadedTracks)) {
      await player.setTracks(tracks);
      loadedTracks = tracks;
    }
    await player.setOptions({ mode: state.mode, rate: state.rate });
    await player.playTrack(trackIndex, startSec);
    return true;
  }

  async function stopWithFailure() {
    const failure = getFailure(getState().queue);
    loadedTracks = [];
    setState({ status: 'paused', failure });
    onFailure(failure);
    await player.pause();
  }

  async function resumePlayback() {
    const { index, positionSec, failure } = getState();
    const currentId = getCurrentId();
    if (!failure && findLoadedTrack(currentId) && !hasSourceChanged(currentId)) await player.play();
    else if (!(await startFrom(index, { positionSec })) && !(await startFrom(0))) await stopWithFailure();
  }

  async function pausePlayback() {
    setState({ status: 'paused' });
    await player.pause();
  }

  async function seekTo(positionSec) {
    setState({ positionSec });
    if (findLoadedTrack(getCurrentId())) await player.seekTo(positionSec);
  }

  async function skipToNext() {
    const { index, queue } = getState();
    if (!(await startFrom(index + 1)) && index + 1 < queue.length) onFailure('nothingPlayable');
  }

  async function skipToPrevious() {
    const { index, positionSec } = getState();
    if (positionSec > RESTART_THRESHOLD_SEC || !(await startFrom(index - 1, { step: -1 }))) await seekTo(0);
  }

  async function playQueue(queue, queueTitle) {
    if (!(await startFrom(0, { changes: { queue, queueTitle } }))) onFailure(getFailure(queue));
  }

  /** Plays within the queue if it holds the prayer, and otherwise alone. */
  async function playPrayer(prayerId, positionSec = 0) {
    const index = getState().queue.indexOf(prayerId);
    if ((await listPlayableTracks([prayerId])).length === 0) onFailure('downloadToListen');
    else if (index !== -1) await startFrom(index, { positionSec });
    else await startFrom(0, { positionSec, changes: { queue: [prayerId], queueTitle: null } });
  }

  async function setOptions(changes) {
    setState(changes);
    if (loadedTracks.length > 0) await player.setOptions({ mode: getState().mode, rate: getState().rate });
  }

  async function clearQueue() {
    const { mode, rate } = getState();
    loadedTracks = [];
    setState({ ...DEFAULT_PLAYBACK, mode, rate, status: 'paused', failure: null });
    await player.reset();
  }

  async function handleTrackChange({ trackId }) {
    const { queue } = getState();
    if (trackId === getCurrentId() || !findLoadedTrack(trackId)) return;
    failedIds.clear();
    if (queue.includes(trackId) && !hasSourceChanged(trackId)) {
      setState(selectTrack(queue, findLoadedTrack(trackId), 0));
    } else if (!(await startFrom(getState().index + 1))) {
      await stopWithFailure();
    }
  }

  /** A track that was downloaded or deleted after it was loaded is tried from its new source, not skipped. */
  async function handleTrackError({ trackId }) {
    const { index, positionSec } = getState();
    if (trackId !== getCurrentId() || !findLoadedTrack(trackId)) return;
    if (!hasSourceChanged(trackId)) failedIds.add(trackId);
    if (!(await startFrom(index, { positionSec }))) await stopWithFailure();
  }

  async function handleQueueEnd() {
    if (loadedTracks.length === 0) return;
    setState(selectTrack(getState().queue, loadedTracks[0], 0));
    loadedTracks = [];
    await pausePlayback();
  }

  /** Runs tasks in order. A rejection by the player stops playback with the same message as a failed stream. */
  const runTask = (task, ...parameters) =>
    runExclusive(async () => {
      try {
        await task(...parameters);
      } catch (error) {
        console.error(error);
        await stopWithFailure().catch(console.error);
      }
    });

  const createCommand =
    (task) =>
    (...parameters) =>
      runTask(() => {
        failedIds.clear();
        return task(...parameters);
      });

  const commands = {
    playQueue: createCommand(playQueue),
    playPrayer: createCommand(playPrayer),
    resume: createCommand(resumePlayback),
    pause: createCommand(pausePlayback),
    seekTo: createCommand(seekTo),
    skipToNext: createCommand(skipToNext),
    skipToPrevious: createCommand(skipToPrevious),
    setOptions: createCommand(setOptions),
    clearQueue: createCommand(clearQueue),
  };

  player.setListeners({
    commands,
    onTrackChange: (event) => runTask(handleTrackChange, event),
    onError: (event) => runTask(handleTrackError, event),
    onQueueEnd: () => runTask(handleQueueEnd),
    onStatusChange: (status) => runTask(() => loadedTracks.length > 0 && setState({ status })),
    onProgress({ trackId, positionSec, durationSec }) {
      const isSettled = runExclusive.activeCount === 0 && getState().status === 'playing';
      if (isSettled && trackId === getCurrentId()) {
        setState({ positionSec, durationSec: durationSec || getState().durationSec });
      }
    },
  });

  return commands;
}
