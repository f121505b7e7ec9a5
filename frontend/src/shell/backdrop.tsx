import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/ui';

const GLOWS = [
  { color: colors.glowTeal, cx: '25%', cy: '0%', opacity: 0.13 },
  { color: colors.glowWine, cx: '100%', cy: '100%', opacity: 0.14 },
];

export const Backdrop = memo(function Backdrop(): ReactElement {
  // A browser shares ids across the page, and paints no gradient that lies in a hidden screen.
  const id = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%">
        <Defs>
          {GLOWS.map(({ color, cx, cy, opacity }, i) => (
            <RadialGradient key={color} id={`${id}${i}`} cx={cx} cy={cy} r="65%">
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ color }, i) => (
          <Rect key={color} width="100%" height="100%" fill={`url(#${id}${i})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
