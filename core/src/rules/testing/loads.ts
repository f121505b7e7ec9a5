import type { Placement, PlanInput } from '../../model';
import { checkLoad, describeViolation, inspectLoad, loadOf, vehicleOf } from '..';

export function at(pieceId: string, xIn: number, yIn: number, more: Partial<Placement> = {}): Placement {
  return { pieceId, unitNo: 1, xIn, yIn, zIn: 4, rotated: false, onTopOf: null, ...more };
}

/** `name` is a truck's description, or a barge's id. */
export function vehicleNamed(input: PlanInput, name: string) {
  const isBarge = name.startsWith('barge');
  return vehicleOf(
    input,
    isBarge ? name : input.equipment.find((entry) => entry.description === name)!.id,
    isBarge,
  );
}

export const loadOn = (input: PlanInput, name: string, placements: Placement[]) =>
  loadOf(input, vehicleNamed(input, name), placements, 1);

export const faultsOn = (input: PlanInput, name: string, placements: Placement[]) =>
  checkLoad(input, loadOn(input, name, placements)).map((fault) =>
    describeViolation(input, fault, 'imperial'),
  );

export const reportOn = (input: PlanInput, name: string, placements: Placement[]) =>
  inspectLoad(input, loadOn(input, name, placements), 'imperial');
