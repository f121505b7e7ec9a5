import { drawHeldPile, rectOf, type TopView } from '@truckload/core/drawing';
import type { Units } from '@truckload/core/model';
import { dragTo, type Grip } from '@truckload/core/planner';
import type { Box } from '@truckload/core/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/ui';
import { DragHandle, DrawingSvg } from '@/ui/drawing';

import { heldNow, setHeld, useHeld } from './held';
import { keep } from './keep';

/** In pixels, so that zooming in places a piece more finely. */
const SNAP = 6;

interface Props {
  jobId: string;
  units: Units;
  grip: Grip;
  /** The selected piece as it lies. */
  box: Box;
  top: TopView;
}

function HeldPile({ grip, box, top }: Pick<Props, 'grip' | 'box' | 'top'>): ReactElement | null {
  const held = useHeld(grip);
  // A spot that is refused for the plan's sake, and breaks no rule of its own, has nothing to point at.
  if (!held || (held.phase === 'refused' && held.trial.breaches.length === 0)) return null;
  return (
    <View aria-hidden style={styles.cover}>
      {held.phase !== 'refused' && <View style={[styles.cover, styles.veil]} />}
      <View testID="held-pile">
        <DrawingSvg drawing={drawHeldPile(top, held.trial, held.phase === 'refused' ? null : box)} />
      </View>
    </View>
  );
}

/** Over the two views: the selected piece's handle, and its pile while that is held or refused. */
export function DragLayer({ jobId, units, grip, box, top }: Props): ReactElement {
  const { scale } = top.projection;
  const drag = (x: number, y: number): void => {
    // The vehicle's right side is at the top of the view.
    const pull = { aftIn: x / scale, rightIn: -y / scale, snapIn: SNAP / scale };
    setHeld({ trial: dragTo(grip, pull, units), phase: 'dragged' });
  };
  const end = (isDropped: boolean): void => {
    const held = heldNow();
    if (isDropped && held?.phase === 'dragged') keep(jobId, 'drag', held.trial);
    else setHeld(null);
  };
  return (
    <>
      <HeldPile grip={grip} box={box} top={top} />
      <DragHandle rect={rectOf(top, box)} frame={top} onDrag={drag} onEnd={end} />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // The views beneath still show the load as it lay.
  veil: { backgroundColor: colors.card, opacity: 0.45 },
});
