import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Drawings are laid out in pixels, so they wait for their width. */
export function Measured({ children }: { children: (width: number) => ReactNode }): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="measured"
      // A screen under another measures 0 in a browser; keeping its width keeps its zoom.
      onLayout={({ nativeEvent }) => setWidth((known) => Math.floor(nativeEvent.layout.width) || known)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
