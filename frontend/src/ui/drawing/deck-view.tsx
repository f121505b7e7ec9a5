import {
  drawKey,
  drawSideView,
  drawTopView,
  panSpan,
  pieceAt,
  READING_SIZE,
  spanLength,
  tierCount,
  wholeSpan,
  zoomSpan,
  type Drawing,
  type TopView,
} from '@truckload/core/drawing';
import { formatCount, type Units } from '@truckload/core/model';
import type { LoadReport } from '@truckload/core/rules';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '../display/text';
import { spacing } from '../theme';
import { DeckOverview } from './deck-overview';
import { DeckToolbar } from './deck-toolbar';
import { DrawingSvg } from './drawing-svg';
import { sidewaysDrag } from './gestures';
import { Measured } from './measured';
import { useViewport } from './use-viewport';

/** Past this, larger text would crowd the drawing out; the table keeps growing. */
const LARGEST_FONT_SCALE = 1.35;
const VIEW_GAP = spacing.sm;

interface Props {
  report: LoadReport;
  units: Units;
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
  /** Says what can be done with the pieces. */
  hint?: string;
  /** What to lay over the two views, from their top left. */
  layer?: (top: TopView) => ReactNode;
}

const Picture = memo(function Picture({ drawing }: { drawing: Drawing }): ReactElement {
  return (
    <View accessible role="img" aria-label={drawing.description}>
      <DrawingSvg drawing={drawing} />
    </View>
  );
});

function SizedDeckView(props: Props & { width: number }): ReactElement {
  const { report, units, width, selectedKey, onSelect } = props;
  const fontSize = READING_SIZE * Math.min(LARGEST_FONT_SCALE, Math.max(1, useWindowDimensions().fontScale));
  const legend = useMemo(() => drawKey(report, { units, width, fontSize }), [report, units, width, fontSize]);
  const base = { units, width, fontSize, selectedKey };
  const viewport = useViewport(report, base);
  const { span, tier, moveTo } = viewport;
  const options = { ...base, span, tier, withAxleWeights: true };
  const top = drawTopView(report, options);
  const side = drawSideView(report, options);
  const isZoomed = spanLength(span) < spanLength(wholeSpan(report));

  const gesture = Gesture.Race(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX }) =>
        moveTo((now) => zoomSpan(report, now, scaleChange, focalX / width)),
      )
      .withTestId('deck-pinch'),
    sidewaysDrag()
      .enabled(isZoomed)
      .onChange(({ changeX }) => moveTo((now) => panSpan(report, now, -changeX / width))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(10)
      .onStart(({ x, y }) => {
        const key = y < top.height ? pieceAt(top, x, y) : pieceAt(side, x, y - top.height - VIEW_GAP);
        onSelect(key === selectedKey ? null : key);
      })
      .withTestId('deck-tap'),
  );

  return (
    <View style={styles.stack}>
      <DeckToolbar report={report} viewport={viewport} hint={props.hint} />
      {isZoomed && <DeckOverview report={report} viewport={viewport} width={width} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.stack}>
          <Picture drawing={top} />
          <Picture drawing={side} />
          {props.layer?.(top)}
        </View>
      </GestureDetector>
      <Picture drawing={legend} />
      {tierCount(report) > 1 && <Text variant="secondary">{props.hint}</Text>}
      {top.unnumbered.length > 0 && (
        <Text variant="caption">Zoom in for {formatCount(top.unnumbered.length, 'more number')}.</Text>
      )}
    </View>
  );
}

/** The top and side views, one above the other at one scale, with zoom, pan, tiers and selection. */
export const DeckView = memo(function DeckView(props: Props): ReactElement {
  return <Measured>{(width) => <SizedDeckView {...props} width={width} />}</Measured>;
});

const styles = StyleSheet.create({
  stack: { gap: VIEW_GAP },
});
