import { useLibrary, usePlayback } from '../stores/hooks';
import { selectCurrentPrayerId } from '../stores/playbackStore';

/** Returns the summary of the prayer in the player, or undefined. */
export function useCurrentPrayer() {
  const prayerId = usePlayback(selectCurrentPrayerId);
  return useLibrary((state) => state.prayersById.get(prayerId));
}
