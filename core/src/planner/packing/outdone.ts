import { cgWindowOf } from '../../rules';
import type { Floor, Rig } from './rig';

function covers(floor: Floor, small: Floor): boolean {
  return (
    floor.length >= small.length &&
    floor.width >= small.width &&
    floor.headroom >= small.headroom &&
    floor.stackRoom >= small.stackRoom
  );
}

function windowLength({ supply }: Rig, cargoLb: number): number {
  const { fromIn, toIn } = cgWindowOf(supply.vehicle, cargoLb);
  return toIn - fromIn;
}

function governingFloor({ floors, governor }: Rig): number {
  return floors.findIndex((floor) => floor.segment === governor?.seat.segment);
}

function hasAllFloorsOf(rig: Rig, other: Rig): boolean {
  if (other.floors.length === 1) {
    const hosts = rig.governor ? [rig.floors[governingFloor(rig)]] : rig.floors;
    return hosts.some((floor) => covers(floor, other.floors[0]));
  }
  return (
    governingFloor(rig) === governingFloor(other) &&
    other.floors.every((floor, i) => i < rig.floors.length && covers(rig.floors[i], floor))
  );
}

/** In room, in payload, and in how freely a full load's centre of gravity may lie. */
function outdoes(rig: Rig, other: Rig): boolean {
  return (
    (rig.supply === other.supply || (rig.isBroker && other.isBroker)) &&
    rig.payload >= other.payload &&
    rig.overhang >= other.overhang &&
    rig.governor?.seat.pose.rotated === other.governor?.seat.pose.rotated &&
    hasAllFloorsOf(rig, other) &&
    windowLength(rig, other.cleanPayload) >= windowLength(other, other.cleanPayload)
  );
}

/** Leaves out each rig that another, as freely had, outdoes. The search spends no time on those. */
export function withoutOutdone(rigs: readonly Rig[]): Rig[] {
  let kept: Rig[] = [];
  for (const rig of rigs) {
    if (!kept.some((other) => outdoes(other, rig)))
      kept = [...kept.filter((other) => !outdoes(rig, other)), rig];
  }
  return kept;
}
