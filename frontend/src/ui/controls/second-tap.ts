import type { GestureResponderEvent } from 'react-native';

import { raiseShield } from './tap-shield';

/** Longer than a double tap, and shorter than it takes to see a new control and aim at it. */
const DOUBLE_TAP_MS = 350;
/** How far a finger strays between two taps. The middle of the next target is at least 44 away. */
const REACH = 32;

let last = { x: 0, y: 0, time: -Infinity };

/**
 * Whether a press should act. The second half of a double tap should not: it would repeat the action, or
 * press whatever the first brought under the finger. A control that `repeats` lets the next tap through.
 */
export function takeTap(event: GestureResponderEvent | undefined, repeats = false): boolean {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  // A key or a screen reader presses at no place.
  if (!event || !x || !y) return true;
  // A phone aims a tap while JavaScript is still busy with the first, before the shield is up.
  const time = timestamp ?? event.timeStamp;
  const isNear = Math.abs(x - last.x) < REACH && Math.abs(y - last.y) < REACH;
  if (isNear && time - last.time < DOUBLE_TAP_MS) return false;
  if (!repeats) {
    last = { x, y, time };
    raiseShield({ left: x - REACH, top: y - REACH, width: 2 * REACH, height: 2 * REACH }, DOUBLE_TAP_MS);
  }
  return true;
}
