import pLimit from 'p-limit';

import { DEFAULT_PLAYBACK } from './playbackRecord';
import { createPlayerDriver } from './playerDriver';

/** Later than this, "previous" restarts the current prayer. */
const RESTART_THRESHOLD_SEC = 3;

function defineCommands(driver, { player, getState, setState, onNotice }) {
  const { startFrom } = driver;

  async function seekTo(positionSec) {
    setState({ positionSec });
    if (driver.hasLoadedTracks()) await player.seekTo(positionSec);
  }

  async function playIfAvailable(prayerId, index, options) {
    if (await driver.areAllPlayable([prayerId])) await startFrom(index, options);
    else driver.reportFailure([prayerId]);
  }

  return {
    seekTo,

    async playQueue(queue, queueTitle) {
      if (!(await startFrom(0, { changes: { queue, queueTitle } }))) driver.reportFailure(queue);
      else if (!(await driver.areAllPlayable(queue))) onNotice('skippingOffline');
    },

    /** Plays a prayer of the queue, and goes on from there. */
    skipToPrayer: (prayerId, positionSec) =>
      playIfAvailable(prayerId, getState().queue.indexOf(prayerId), { positionSec }),

    /** Plays the prayer alone, unless it is part of a queue that is playing. */
    playPrayer(prayerId) {
      const { queue, status } = getState();
      return status !== 'paused' && queue.includes(prayerId)
        ? playIfAvailable(prayerId, queue.indexOf(prayerId))
        : playIfAvailable(prayerId, 0, { changes: { queue: [prayerId], queueTitle: null } });
    },

    async resume() {
      const { index, positionSec } = getState();
      if (driver.isCurrentTrackLoaded()) await player.play();
      else if (!(await startFrom(index, { positionSec })) && !(await startFrom(0))) await driver.stopWithFailure();
    },

    async pause() {
      setState({ status: 'paused' });
      await player.pause();
    },

    async skipToNext() {
      const { index, queue } = getState();
      if (!(await startFrom(index + 1)) && index + 1 < queue.length) driver.reportFailure(queue);
    },

    async skipToPrevious() {
      const { index, positionSec } = getState();
      if (positionSec > RESTART_THRESHOLD_SEC || !(await startFrom(index - 1, { step: -1 }))) await seekTo(0);
    },

    /** `changes` holds `mode` or `rate`. */
    async setOptions(changes) {
      setState(changes);
      if (driver.hasLoadedTracks()) await player.setOptions({ mode: getState().mode, rate: getState().rate });
    },

    async clearQueue() {
      const { mode, rate } = getState();
      await driver.stopPlayback({ ...DEFAULT_PLAYBACK, mode, rate });
      await player.reset();
    },
  };
}

/**
 * Returns the playback commands, which the screens and the lock screen share. Commands and the player's events run
 * one at a time, in order. `dependencies` are those of `createPlayerDriver`.
 */
export function createPlaybackController(dependencies) {
  const driver = createPlayerDriver(dependencies);
  const runExclusive = pLimit(1);

  /** A rejection by the player stops playback with the same message as a failed stream. */
  const runTask = (task) =>
    runExclusive(() =>
      task().catch((error) => {
        console.error(error);
        return driver.stopWithFailure().catch(console.error);
      }),
    );

  const toQueuedCommand =
    (command) =>
    (...parameters) =>
      runTask(() => {
        driver.clearFailedTracks();
        return command(...parameters);
      });

  const commands = Object.fromEntries(
    Object.entries(defineCommands(driver, dependencies)).map(([name, command]) => [name, toQueuedCommand(command)]),
  );

  dependencies.player.setListeners({
    commands,
    onChange: () => runTask(driver.followPlayer),
    // A tick that arrives during a command describes the position before it.
    onProgress: (progress) => runExclusive.activeCount === 0 && driver.followProgress(progress),
  });

  return commands;
}
