import { drawOverview } from '@truckload/core/drawing';
import type { LoadReport } from '@truckload/core/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingSvg } from './drawing-svg';

const WIDTH = 340;

/** The whole deck, small, with one piece lit: for when the full drawing has scrolled away. */
export function PieceLocator({ report, pieceKey }: { report: LoadReport; pieceKey: string }): ReactElement {
  const drawing = drawOverview(report, { width: WIDTH, selectedKey: pieceKey });
  return (
    <View aria-hidden style={[styles.frame, { aspectRatio: drawing.width / drawing.height }]}>
      <DrawingSvg drawing={drawing} stretch />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxHeight: 72 },
});
