import { unitKey, type Placement, type PlanInput, type Stacked } from '../../../model';
import { checkPlan, findVehicle, loadOf } from '../../../rules';
import { stack } from '../../stack';
import { broker } from '../../testing/jobs';
import { withChanges, type Outcome } from '../change';
import { describeConsequences } from '../consequences';
import { describeRefusal } from '../refusal';

export const FLATBED = 'starter-flatbed-48';
export const flatbed = { equipment: [broker('Flatbed 48')] };
export const stackable = true;

export const stacked = (input: PlanInput): Stacked => ({ input, plan: stack(input) });
export const isSound = ({ input, plan }: Stacked) => !checkPlan(input, plan).length;

export const without = (input: PlanInput, id: string): PlanInput => ({
  ...input,
  pieces: input.pieces.map((piece) => (piece.id === id ? { ...piece, included: false } : piece)),
});

export function at(pieceId: string, xIn: number, yIn: number, zIn = 4, base?: string): Placement {
  return { pieceId, unitNo: 1, xIn, yIn, zIn, rotated: false, onTopOf: base ? `${base}#1` : null };
}

/** A plan of just these loads, numbered from 1. */
export function laidOut(input: PlanInput, ...loads: [vehicleId: string, ...Placement[]][]): Stacked {
  const made = loads.map(([id, ...placements], i) =>
    loadOf(input, findVehicle(input, id, false) ?? findVehicle(input, id, true)!, placements, i + 1),
  );
  return { input, plan: { loads: made, unassigned: [], truckLowerBound: 0, elapsedMs: 0 } };
}

/** What the user is told: the refusal, or what will follow. */
export function told({ input }: Stacked, { refusal, changes }: Outcome): string {
  return refusal
    ? describeRefusal(input, refusal, 'imperial')
    : changes.flatMap((change) => describeConsequences(input, change, 'imperial')).join('\n');
}

export function made(before: Stacked, outcome: Outcome): Stacked {
  if (outcome.refusal) throw new Error(told(before, outcome));
  return { ...before, plan: withChanges(before, outcome.changes) };
}

export function placementOf({ plan }: Stacked, pieceId: string): Placement {
  return plan.loads.flatMap((load) => load.placements).find((one) => unitKey(one) === `${pieceId}#1`)!;
}
