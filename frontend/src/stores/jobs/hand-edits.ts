import { describeChangedInputs } from '@truckload/core/jobs';
import type { Load, PlanInput, Stacked, UnitRef } from '@truckload/core/model';
import * as planner from '@truckload/core/planner';
import type { MoveTarget, Outcome, Spot } from '@truckload/core/planner';
import { vehicleOf } from '@truckload/core/rules';

import { requireOpen } from './edits';
import { replacePlan } from './plan-edits';
import { todaysInput } from './today';

/** The number of the load that took the piece or was changed, null if none needed to be; or the rule that refuses. */
export type HandResult = { loadIndex: number | null } | { refusal: string };

/** What Undo calls each way of placing a piece on its own load. */
export type PlacingAction = 'drag' | 'turn' | 'end for end' | 'new position';

/** A plan is judged on its snapshot, so nothing is changed by hand once that is not today's. No full stop. */
export function whyNotByHand({ input }: Stacked, today: PlanInput): string | null {
  const changed = describeChangedInputs(input, today);
  return changed && `${changed} Re-stack before you change it by hand`;
}

/** Judges the change on the plan as it is at this moment, whatever a screen last showed. */
function editByHand(id: string, action: string, judge: (stacked: Stacked) => Outcome): HandResult {
  const { job } = requireOpen(id);
  const { stacked } = job;
  if (!stacked) return { refusal: 'This job has no plan yet' };
  const outOfDate = whyNotByHand(stacked, todaysInput(job));
  if (outOfDate) return { refusal: outOfDate };
  const { refusal, changes } = judge(stacked);
  if (refusal) return { refusal: planner.describeRefusal(stacked.input, refusal, job.units) };
  if (changes.length === 0) return { loadIndex: null };
  replacePlan(id, action, { ...stacked, plan: planner.withChanges(stacked, changes) });
  return { loadIndex: changes[0].index };
}

const GONE: Outcome = { refusal: { rule: 'notInPlan' } };

function editLoad(
  id: string,
  action: string,
  index: number,
  judge: (stacked: Stacked, load: Load) => Outcome | null,
): HandResult {
  return editByHand(id, action, (stacked) => {
    const load = stacked.plan.loads.find((other) => other.index === index);
    return (load && judge(stacked, load)) ?? GONE;
  });
}

/** With `balances`, a load that would get a warning is re-settled in the same step. */
export function movePiece(id: string, unit: UnitRef, target: MoveTarget, balances = false): HandResult {
  return editByHand(id, 'move', (stacked) => {
    const outcome = planner.moveUnit(stacked, unit, target);
    const changes = balances && outcome.changes && planner.balancedChanges(stacked.input, outcome.changes);
    return changes ? { refusal: null, changes } : outcome;
  });
}

/** `key` is the piece's `unitKey`. */
export function placePiece(
  id: string,
  action: PlacingAction,
  index: number,
  key: string,
  spot: Spot,
): HandResult {
  return editLoad(id, action, index, ({ input }, load) => {
    const grip = planner.gripOf(input, load, key);
    return grip.pile.length > 0 ? planner.outcomeOf(planner.tryAt(grip, spot)) : null;
  });
}

export function changeTrailer(id: string, index: number, vehicleId: string): HandResult {
  return editLoad(id, 'change of trailer', index, (stacked, load) =>
    planner.changeTrailer(stacked, load, vehicleOf(stacked.input, vehicleId, load.carrier === 'barge')),
  );
}

export function balanceLoad(id: string, index: number): HandResult {
  return editLoad(id, 'Balance load', index, ({ input }, load) => planner.balanceLoad(input, load));
}
