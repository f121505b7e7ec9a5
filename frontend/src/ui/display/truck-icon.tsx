import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CAB = 'M22.5 15.5V12l-3-5H15v8.5z';
const CARGO = 'M2.5 6h9v6.5h-9z';
const DECK = 'M1.5 15.5H15';
const WHEELS = 'M4 18.5a2 2 0 1 0 4 0a2 2 0 1 0-4 0M16.5 18.5a2 2 0 1 0 4 0a2 2 0 1 0-4 0';

interface Props {
  size: number;
  color: string;
  filled: boolean;
}

/** A loaded flatbed in the line weight of Ionicons, which has a bus but no truck. */
export function TruckIcon({ size, color, filled }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={CAB + CARGO + DECK + WHEELS}
          fill={filled ? color : 'none'}
          stroke={color}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
