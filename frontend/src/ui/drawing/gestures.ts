import { Gesture, type PanGesture } from 'react-native-gesture-handler';

/** A one-finger drag along the deck that leaves upward and downward drags to the page. */
export function sidewaysDrag(): PanGesture {
  return Gesture.Pan().runOnJS(true).maxPointers(1).activeOffsetX([-8, 8]).failOffsetY([-14, 14]);
}
