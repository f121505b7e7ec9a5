import { centreSpan, drawOverview, panSpan, spanLength, wholeSpan } from '@truckload/core/drawing';
import type { LoadReport } from '@truckload/core/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '../controls/button';
import { sizes, spacing } from '../theme';
import { DrawingSvg } from './drawing-svg';
import { sidewaysDrag } from './gestures';
import type { Viewport } from './use-viewport';

const PAGE = 0.8;
const WIDEST = 300;

interface Props {
  report: LoadReport;
  viewport: Viewport;
  width: number;
}

/** Where the zoomed views are on the whole deck. Tap or drag it, or use the arrows, to go elsewhere. */
export function DeckOverview({ report, viewport: { span, moveTo }, width }: Props): ReactElement {
  const whole = wholeSpan(report);
  const drawing = drawOverview(report, {
    width: Math.min(WIDEST, width - 3 * (sizes.target + spacing.xs)),
    span,
  });
  const centreAt = ({ x }: { x: number }): void =>
    moveTo((now) => centreSpan(report, now, whole.fromIn + (x / drawing.width) * spanLength(whole)));
  const gesture = Gesture.Race(
    sidewaysDrag().onChange(centreAt),
    Gesture.Tap().runOnJS(true).onStart(centreAt),
  );
  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-back"
        label="Pan toward the front"
        repeats
        disabled={span.fromIn <= whole.fromIn + 1}
        onPress={() => moveTo((now) => panSpan(report, now, -PAGE))}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View aria-hidden collapsable={false} style={styles.map}>
          <DrawingSvg drawing={drawing} />
        </View>
      </GestureDetector>
      <IconButton
        icon="arrow-forward"
        label="Pan toward the rear"
        repeats
        disabled={span.toIn >= whole.toIn - 1}
        onPress={() => moveTo((now) => panSpan(report, now, PAGE))}
      />
      <IconButton icon="scan-outline" label="Show the whole load" onPress={() => moveTo(() => whole)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  map: { minHeight: sizes.target, justifyContent: 'center' },
});
