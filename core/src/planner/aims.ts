import { countTrucks, type Load, type Plan, type PlanInput } from '../model';
import { evaluateAsItLies } from '../rules';

/** One of Stack's aims: something to have few of. */
export interface Aim {
  noun: string;
  count(plan: Plan, input: PlanInput): number;
}

const loadsThat =
  (test: (load: Load, input: PlanInput) => boolean): Aim['count'] =>
  (plan, input) =>
    plan.loads.filter((load) => test(load, input)).length;

const WARNINGS: Aim = {
  noun: 'unbalanced load',
  count: loadsThat((load, input) => evaluateAsItLies(input, load).warnings.length > 0),
};
const UNASSIGNED: Aim = { noun: 'unassigned piece', count: (plan) => plan.unassigned.length };
const BARGES: Aim = { noun: 'barge', count: loadsThat((load) => load.carrier === 'barge') };
const BROKER_LOADS: Aim = { noun: 'broker load', count: loadsThat((load) => load.carrier === 'broker') };
const TRUCKS: Aim = { noun: 'truck', count: countTrucks };
const PERMITS: Aim = { noun: 'permit', count: loadsThat((load) => load.needsPermit) };

/** The aims that two plans of one job can be told apart by, most important first. */
export function aimsOf({ acceptWarnings }: PlanInput): Aim[] {
  return acceptWarnings
    ? [UNASSIGNED, BARGES, BROKER_LOADS, TRUCKS, PERMITS, WARNINGS]
    : [UNASSIGNED, BARGES, WARNINGS, BROKER_LOADS, TRUCKS, PERMITS];
}

/** Negative where `a` is better, by the first figure in which they differ. */
export function compareAims(a: readonly number[], b: readonly number[]): number {
  const at = a.findIndex((figure, i) => figure !== b[i]);
  return at < 0 ? 0 : a[at] - b[at];
}

/** The first aim on which `after` beats `before`, with both counts; null unless it is the better plan. */
export function improvement(
  input: PlanInput,
  before: Plan,
  after: Plan,
): { noun: string; before: number; after: number } | null {
  for (const { noun, count } of aimsOf(input)) {
    const counts = { noun, before: count(before, input), after: count(after, input) };
    if (counts.after !== counts.before) return counts.after < counts.before ? counts : null;
  }
  return null;
}
