import { drawThumbnail } from '@truckload/core/drawing';
import type { LoadReport } from '@truckload/core/rules';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingSvg } from './drawing-svg';

/** A sketch of the load for its card. The card's figures say the same in words. */
export function DeckThumbnail({ report }: { report: LoadReport }): ReactElement {
  const drawing = useMemo(() => drawThumbnail(report), [report]);
  return (
    <View aria-hidden style={[styles.frame, { aspectRatio: drawing.width / drawing.height }]}>
      <DrawingSvg drawing={drawing} stretch />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 520, alignSelf: 'center' },
});
