/**
 * Returns the first index, from `startIndex` in steps of `step` (1 or -1), whose prayer id satisfies `isPlayable`,
 * or -1. Only repeat all continues past an end of the queue.
 */
export function findPlayableIndex({ queue, mode }, startIndex, step, isPlayable) {
  for (let offset = 0; offset < queue.length; offset++) {
    const unwrappedIndex = startIndex + offset * step;
    const index = (unwrappedIndex + queue.length) % queue.length;
    if (index !== unwrappedIndex && mode !== 'repeatAll') break;
    if (isPlayable(queue[index])) return index;
  }
  return -1;
}

/** Drops the ids that fail `isRetained`. The current prayer keeps its position; if it is dropped, the queue restarts. */
export function filterQueue({ queue, index, positionSec }, isRetained) {
  const retainedQueue = queue.filter(isRetained);
  const retainedIndex = retainedQueue.indexOf(queue[index]);
  return retainedIndex === -1
    ? { queue: retainedQueue, index: 0, positionSec: 0 }
    : { queue: retainedQueue, index: retainedIndex, positionSec };
}

/** Returns the index of the verse being recited at `positionSec`. */
export function findVerseIndex(verseStartsSec, positionSec) {
  // A seek can land slightly before its target, which must not highlight the previous verse.
  const seekToleranceSec = 0.1;
  return Math.max(
    0,
    verseStartsSec.findLastIndex((startSec) => startSec <= positionSec + seekToleranceSec),
  );
}
