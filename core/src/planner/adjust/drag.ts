import { isOver, MM_PER_IN, type Units } from '../../model';
import { longestSegmentIn, poseOf, type Box } from '../../rules';
import { pieceOf } from './pile';
import { baseOf, tryAt, type Grip, type Trial } from './place';
import { within, type Range } from './rooms';

/** Between snaps, a piece lands on a figure that a tape can find. */
const STEP_IN: Record<Units, number> = { imperial: 1, metric: 10 / MM_PER_IN };

/** How far the finger has gone from where it picked the piece up. */
export interface Pull {
  aftIn: number;
  rightIn: number;
  /** The piece snaps to a line that is this near. */
  snapIn: number;
}

export interface DragStep extends Trial {
  /** The lines that it has snapped to, from the front and from the left. */
  guides: { xIn: number | null; yIn: number | null };
}

/** A position of the piece's corner, and the line that it then lies on. */
type Stop = [cornerIn: number, lineIn: number | null];

function snapped(wantedIn: number, range: Range, stops: Stop[], snapIn: number, stepIn: number): Stop {
  const heldIn = within(range, wantedIn);
  let best: Stop = [within(range, Math.round(heldIn / stepIn) * stepIn), null];
  let nearestIn = snapIn;
  for (const stop of stops) {
    const offIn = Math.abs(stop[0] - heldIn);
    if (offIn > nearestIn || isOver(range.fromIn, stop[0]) || isOver(stop[0], range.toIn)) continue;
    best = stop;
    nearestIn = offIn;
  }
  return best;
}

/** Inside an edge to either side, with `gapIn` to spare. */
function stopsWithin(fromIn: number, toIn: number, sizeIn: number, gapIn: number): Stop[] {
  return [
    [fromIn + gapIn, fromIn],
    [toIn - gapIn - sizeIn, toIn],
  ];
}

/** In line with a neighbour's edges, or against them with the air between. The later of two equals wins. */
function stopsAround(fromIn: number, toIn: number, sizeIn: number, airIn: number): Stop[] {
  return [
    ...stopsWithin(fromIn, toIn, sizeIn, 0),
    [toIn + 2 * airIn, toIn + airIn],
    [fromIn - 2 * airIn - sizeIn, fromIn - airIn],
  ];
}

function rangeOf([[fromIn], [toIn]]: Stop[]): Range {
  // A piece that is too wide for the deck has only the middle.
  return toIn < fromIn ? { fromIn: (fromIn + toIn) / 2, toIn: (fromIn + toIn) / 2 } : { fromIn, toIn };
}

/**
 * The held pile under the finger. It keeps its tier, stops at the edges of the deck or of its base, and snaps to them,
 * to steps in the deck, to the centre line, to its neighbours and to where it lay.
 */
export function dragTo(grip: Grip, { aftIn, rightIn, snapIn }: Pull, units: Units): DragStep {
  const { vehicle } = grip;
  const { airIn } = vehicle;
  const [foot] = grip.pile;
  const { alongIn, acrossIn } = poseOf(pieceOf(grip.input, foot), foot.rotated);
  const base = baseOf(grip, foot.onTopOf);
  const reaches = vehicle.kind === 'truck' && isOver(alongIn + 2 * airIn, longestSegmentIn(vehicle));
  const ends = base
    ? stopsWithin(base.xIn, base.xIn + base.alongIn, alongIn, 0)
    : stopsWithin(0, vehicle.lengthIn + (reaches ? vehicle.maxOverhangIn : 0), alongIn, airIn);
  const sides = base
    ? stopsWithin(base.yIn, base.yIn + base.acrossIn, acrossIn, 0)
    : stopsWithin(0, vehicle.widthIn, acrossIn, airIn);
  const [along, across] = [rangeOf(ends), rangeOf(sides)];
  const [xIn, yIn] = [within(along, foot.xIn + aftIn), within(across, foot.yIn + rightIn)];

  // Far pieces would give a crowded barge a line at every inch.
  const nearIn = 2 * (airIn + snapIn);
  const isNear = (box: Box): boolean =>
    box.xIn < xIn + alongIn + nearIn &&
    xIn < box.xIn + box.alongIn + nearIn &&
    box.yIn < yIn + acrossIn + nearIn &&
    yIn < box.yIn + box.acrossIn + nearIn;
  const neighbours = (grip.tiers.get(base) ?? []).filter(isNear);
  const steps = base ? [] : vehicle.segments;
  const middleIn = base ? base.yIn + base.acrossIn / 2 : vehicle.widthIn / 2;
  const stopsAlong: Stop[] = [
    [foot.xIn, null],
    ...ends,
    ...steps.flatMap(({ startIn, endIn }) => stopsWithin(startIn, endIn, alongIn, airIn)),
    ...neighbours.flatMap((box) => stopsAround(box.xIn, box.xIn + box.alongIn, alongIn, airIn)),
  ];
  const stopsAcross: Stop[] = [
    [foot.yIn, null],
    ...sides,
    ...neighbours.flatMap((box) => stopsAround(box.yIn, box.yIn + box.acrossIn, acrossIn, airIn)),
    [middleIn - acrossIn / 2, middleIn],
  ];
  // A finger that goes along the deck wanders across it, and a wide piece has only inches to each side.
  const steadyYIn = Math.abs(rightIn) < snapIn ? foot.yIn : yIn;
  const x = snapped(xIn, along, stopsAlong, snapIn, STEP_IN[units]);
  const y = snapped(steadyYIn, across, stopsAcross, snapIn, STEP_IN[units]);
  return { ...tryAt(grip, { ...foot, xIn: x[0], yIn: y[0] }), guides: { xIn: x[1], yIn: y[1] } };
}
