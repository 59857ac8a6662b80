import { findVerseIndex } from '../services/playback/queue';
import { usePlayback } from '../stores/hooks';
import { selectCurrentPrayerId } from '../stores/playbackStore';

/**
 * Returns the index of the verse being recited, or -1 when the player holds another prayer or recording, or when the
 * timings do not fit `verseCount`. It re-renders only when that index changes.
 */
export function useActiveVerseIndex(prayer, verseCount) {
  return usePlayback((state) => {
    const isCurrent = selectCurrentPrayerId(state) === prayer.id && state.audioPath === prayer.audioPath;
    const hasTimings = prayer.verseStartsSec?.length === verseCount;
    return isCurrent && hasTimings ? findVerseIndex(prayer.verseStartsSec, state.positionSec) : -1;
  });
}
