import { longestSegmentIn, type Truck } from '../../rules';
import { SLACK } from './fleet';
import type { Kind } from './kinds';
import type { Rig } from './rigs';

/** Lengths that may leave their segment. Such a piece still covers all but `lostIn` of itself on one, or `coveredIn`. */
export interface Reach {
  fromIn: number;
  toIn: number;
  lostIn: number;
  coveredIn: number;
}

export function noReach(): Reach {
  return { fromIn: Infinity, toIn: 0, lostIn: 0, coveredIn: Infinity };
}

function widen(reach: Reach, fromIn: number, toIn: number, lostIn: number, coveredIn: number): void {
  if (toIn <= fromIn) return;
  if (fromIn < reach.fromIn) reach.fromIn = fromIn;
  if (toIn > reach.toIn) reach.toIn = toIn;
  if (lostIn > reach.lostIn) reach.lostIn = lostIn;
  if (coveredIn < reach.coveredIn) reach.coveredIn = coveredIn;
}

function addReaches(rig: Rig, truck: Truck): void {
  if (truck.roof) return;
  const { segments, lengthIn, equipment } = truck;
  const fromIn = longestSegmentIn(truck);
  const endIn = Math.min(rig.allowed.lengthIn, lengthIn + truck.maxOverhangIn) + SLACK;
  widen(rig.bearing, fromIn, endIn, 0, Infinity);
  if (equipment.type === 'doubleDrop') return;
  widen(rig.reach, fromIn, endIn - segments[segments.length - 1].startIn, endIn - lengthIn, Infinity);
  if (equipment.levellers && segments.length > 1)
    widen(
      rig.reach,
      fromIn,
      endIn,
      segments[0].endIn + SLACK,
      segments[1].endIn - segments[1].startIn - SLACK,
    );
}

/** Sets how much of each kind is sure to lie on one segment, and marks the rigs on which that is not all of it. */
export function settleReaches(kinds: readonly Kind[], rigs: readonly Rig[]): void {
  for (const rig of rigs) for (const truck of rig.deck.trucks) addReaches(rig, truck);
  const reachesFromIn = Math.min(...rigs.map((rig) => rig.reach.fromIn));
  for (let k = 0; k < kinds.length; k++) {
    const kind = kinds[k];
    const { alongIn, bearingIn } = kind;
    const wholeIn = alongIn + kind.playIn;
    kind.onDeckIn = alongIn;
    if (wholeIn <= reachesFromIn && bearingIn === Infinity) continue;
    for (let i = 0; i < rigs.length; i++) {
      const { reach, bearing } = rigs[i];
      const reaches = wholeIn > reach.fromIn && alongIn <= reach.toIn;
      const bears = bearingIn < Infinity && wholeIn > bearing.fromIn && alongIn <= bearing.toIn;
      if (reaches)
        kind.onDeckIn = Math.max(0, Math.min(kind.onDeckIn, alongIn - reach.lostIn, reach.coveredIn));
      if (bears) kind.onDeckIn = Math.max(0, Math.min(kind.onDeckIn, bearingIn - 2 * SLACK));
      if (reaches || bears) rigs[i].isBridged = kind.overhangs = true;
    }
  }
}
