import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { findAnchor, getAnchorOffset } from './scrollAnchor';

/** An automatic scroll lasts until its events pause for this long, or until the user drags. */
const SETTLING_MS = 400;

/** Space above the verse being recited, in which the end of the previous verse stays visible. */
const FOLLOW_MARGIN = 64;

/**
 * Keeps the reading position when `layoutKey` changes the verses' heights, and follows `activeIndex` until the user scrolls.
 * `measureBlock(index)` is the onLayout of that verse; index -1 is the introduction. The sticky bar between them is
 * not counted, because it covers exactly its own height of the page.
 */
export function useVerseScroll(activeIndex, layoutKey) {
  const scrollRef = useRef(null);
  const heightsRef = useRef([]);
  const anchorRef = useRef({ blockIndex: 0, fraction: 0 });
  const settledAtRef = useRef(0);
  const [isFollowing, setIsFollowing] = useState(true);
  const isMotionReduced = useReducedMotion();
  const startFollowing = useCallback(() => setIsFollowing(true), []);
  const followedIndex = isFollowing ? activeIndex : -1;

  const scrollToPosition = useCallback(
    (animated) => {
      const heights = heightsRef.current;
      if (followedIndex !== -1) {
        const verseOffset = getAnchorOffset(heights, { blockIndex: followedIndex + 1, fraction: 0 });
        // The first verse is read under the title.
        anchorRef.current = findAnchor(heights, followedIndex === 0 ? 0 : verseOffset - FOLLOW_MARGIN);
      }
      settledAtRef.current = Date.now() + SETTLING_MS;
      scrollRef.current?.scrollTo({ y: getAnchorOffset(heights, anchorRef.current), animated });
    },
    [followedIndex],
  );

  // A re-layout can move the page before the new heights are reported.
  useLayoutEffect(() => {
    settledAtRef.current = Date.now() + SETTLING_MS;
  }, [layoutKey]);

  useEffect(() => {
    if (followedIndex !== -1) scrollToPosition(!isMotionReduced);
  }, [followedIndex, isMotionReduced, scrollToPosition]);

  const measureBlock = (verseIndex) => (event) => {
    const { height } = event.nativeEvent.layout;
    if (heightsRef.current[verseIndex + 1] === height) return;
    heightsRef.current[verseIndex + 1] = height;
    scrollToPosition(false);
  };

  function handleScroll(event) {
    if (Date.now() < settledAtRef.current) {
      settledAtRef.current = Date.now() + SETTLING_MS;
      return;
    }
    anchorRef.current = findAnchor(heightsRef.current, event.nativeEvent.contentOffset.y);
    if (activeIndex !== -1) setIsFollowing(false);
  }

  return {
    isFollowing,
    startFollowing,
    measureBlock,
    scrollViewProps: {
      ref: scrollRef,
      scrollEventThrottle: 32,
      onScroll: handleScroll,
      onScrollBeginDrag: () => (settledAtRef.current = 0),
    },
  };
}
