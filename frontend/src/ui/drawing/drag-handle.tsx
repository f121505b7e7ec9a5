import type { Rect } from '@truckload/core/drawing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { sizes } from '../theme';

/**
 * The first gesture to start keeps the touch. This is under the deck's own pan (8), Android's scroll (8 dp) and iOS's
 * (about 10), and a child's handler is asked before its parent's. A touch that stays within it is still the deck's tap.
 */
const STARTS_AFTER = 4;

interface Props {
  /** The piece in the drawing. */
  rect: Rect;
  frame: { width: number; height: number };
  /** In pixels from where the drag started, rightwards and downwards. */
  onDrag: (x: number, y: number) => void;
  /** `isDropped` is false if the system took the touch or, off iOS, a second finger came down. */
  onEnd: (isDropped: boolean) => void;
}

/** At least a thumb's width about the middle, and within the drawing, outside which a phone sends it no touch. */
function reachOf(from: number, to: number, most: number): [start: number, size: number] {
  const spare = Math.max(0, sizes.target - (to - from)) / 2;
  const start = Math.max(0, from - spare);
  return [start, Math.max(0, Math.min(most, to + spare) - start)];
}

/** An unseen grip over one piece. Only here does a drag neither pan the deck nor scroll the page. */
export function DragHandle({ rect, frame, onDrag, onEnd }: Props): ReactElement {
  const [left, width] = reachOf(rect.left, rect.right, frame.width);
  const [top, height] = reachOf(rect.top, rect.bottom, frame.height);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(STARTS_AFTER)
    .onUpdate(({ translationX, translationY }) => onDrag(translationX, translationY))
    .onEnd((_event, isDropped) => onEnd(isDropped))
    .withTestId('piece-drag');
  return (
    <GestureDetector gesture={drag} touchAction="none">
      <View
        aria-hidden
        testID="drag-handle"
        collapsable={false}
        style={[styles.handle, { left, top, width, height }]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', cursor: 'pointer' },
});
