import type { Limits } from '../../model';
import { imbalanceOf, type Gravity, type Vehicle } from '../../rules';
import { gravityOfLayout, type Layout } from './layout';

/** A centre-of-gravity warning counts for this many tandem warnings, which are only estimates. */
export const CG_DEMERITS = 3;

/** A worse warning counts a little more, to show the way. */
function counted(excess: number): number {
  return excess > 0 ? 1 + Math.sqrt(excess) : 0;
}

/** A load's balance warnings as one figure; 0 for none. */
export function demeritsAt(vehicle: Vehicle, gravity: Gravity, limits: Limits): number {
  const { lengthwise, sideways, drives, trailer } = imbalanceOf(vehicle, gravity, limits);
  // Lengthwise counts twice, since it also overloads axles.
  return CG_DEMERITS * (2 * counted(lengthwise) + counted(sideways)) + counted(drives) + counted(trailer);
}

export function demeritsOf(layout: Layout, limits: Limits): number {
  return demeritsAt(layout.rig.supply.vehicle, gravityOfLayout(layout), limits);
}
