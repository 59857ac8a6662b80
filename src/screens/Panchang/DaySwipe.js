import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 56;
const DRAG_RATIO = 0.35;

/** Calls `onSwipe(1)` for a swipe to the left and `onSwipe(-1)` for one to the right. */
export function DaySwipe({ onSwipe, children }) {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const pan = Gesture.Pan()
    .withTestId('day-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) scheduleOnRN(onSwipe, -Math.sign(translationX));
      offsetX.set(withTiming(0, { duration: 160 }));
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
