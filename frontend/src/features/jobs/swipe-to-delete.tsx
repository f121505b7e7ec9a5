import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, Icon, radii, tones } from '@/ui';

const HINT_WIDTH = 88;
const RETURN_MS = 150;

interface Props {
  /** From the start of a swipe until the row is back in place. */
  onSwiping: (isSwiping: boolean) => void;
  /** The row stays aside until this settles. */
  onDelete: () => Promise<unknown>;
  children: ReactNode;
}

/** Gesture Handler's own Swipeable mounts two gestures and six animated views a row, which slows a list. */
export function SwipeToDelete({ onSwiping, onDelete, children }: Props): ReactElement {
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  async function release(isFarEnough: boolean): Promise<void> {
    if (isFarEnough) {
      offset.set(withTiming(-HINT_WIDTH));
      await onDelete();
    }
    offset.set(withTiming(0, { duration: RETURN_MS }));
    setTimeout(() => onSwiping(false), RETURN_MS);
  }
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-10)
    .failOffsetY([-14, 14])
    .onStart(() => onSwiping(true))
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, -HINT_WIDTH, 0)))
    .onEnd(({ translationX }, isComplete) => void release(isComplete && translationX < -HINT_WIDTH / 2));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.track}>
        <View aria-hidden style={styles.hint}>
          <Icon name="trash-outline" color={tones.danger.color} />
        </View>
        <Animated.View style={[styles.cover, slide]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  cover: { backgroundColor: colors.ground, borderRadius: radii.row },
  hint: {
    position: 'absolute',
    top: 1,
    right: 1,
    bottom: 1,
    width: HINT_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.danger.fill,
    borderRadius: radii.row,
  },
});
