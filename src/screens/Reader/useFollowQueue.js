import { useEffect, useRef } from 'react';

import { usePlayback } from '../../stores/hooks';
import { selectCurrentPrayerId, selectIsActive } from '../../stores/playbackStore';

/** When the player moves on from the prayer that the reader shows, the reader moves with it. */
export function useFollowQueue(navigation, prayerId) {
  const currentId = usePlayback(selectCurrentPrayerId);
  const isActive = usePlayback(selectIsActive);
  const previousIdRef = useRef(currentId);

  useEffect(() => {
    const hasMovedOn = previousIdRef.current === prayerId && currentId !== prayerId;
    previousIdRef.current = currentId;
    if (hasMovedOn && isActive && navigation.isFocused()) navigation.setParams({ prayerId: currentId });
  }, [currentId, isActive, navigation, prayerId]);
}
