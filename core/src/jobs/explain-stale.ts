import { dequal } from 'dequal';

import { isNamedHull } from '../catalog';
import { formatCount, type Load, type PlanInput, type Stacked, type Units } from '../model';
import { checkLoad, describeViolation, inspectLoad, unplannedUnits } from '../rules';
import { describeChangedInputs } from './changed-inputs';
import { keepsTheRules } from './staleness';
import { stoppedTow } from './stopped-tow';

const MOST_LOADS_EXPLAINED = 3;

function explainLoad(input: PlanInput, load: Load, units: Units): string {
  const [fault] = checkLoad(input, load);
  const mayLackPermit = fault.rule === 'figuresChanged' && !load.needsPermit;
  const [permit] = mayLackPermit ? inspectLoad(input, load, units).permitReasons : [];
  return permit
    ? `Load ${load.index} needs a permit that it was planned without. ${permit}`
    : `Load ${load.index} breaks a rule. ${describeViolation(input, fault, units)}.`;
}

/** Fill barges can leave such loads, since it plans no truck again, and so can an earlier release. */
function explainBrokenLoads({ input, plan }: Stacked, units: Units): string[] {
  const broken = plan.loads.filter((load) => !keepsTheRules(input)(load));
  const lines = broken.slice(0, MOST_LOADS_EXPLAINED).map((load) => explainLoad(input, load, units));
  const more = broken.length - lines.length;
  return more > 0
    ? [...lines, `${formatCount(more, 'more load breaks', 'more loads break')} a rule.`]
    : lines;
}

/** Each slot of a snapshot has an id of its own, so a hull is known by the rest of it. */
function explainRepeatedHull({ barges }: PlanInput, today: PlanInput): string | false {
  const hulls = barges.filter(isNamedHull).map((barge) => ({ ...barge, id: '' }));
  const countIn = (tow: PlanInput['barges'], hull: object): number =>
    tow.filter((barge) => dequal({ ...barge, id: '' }, hull)).length;
  const repeated = hulls.find((hull) => countIn(barges, hull) > 1 && countIn(today.barges, hull) === 1);
  return !!repeated && `${repeated.name} is one barge, and this plan's tow has it more than once.`;
}

/** Why a stale plan is stale, for its banner: a line for each cause. */
export function explainStale(stacked: Stacked, today: PlanInput, units: Units): string {
  const { input, plan } = stacked;
  const repeatedHull = explainRepeatedHull(input, today);
  const unplanned = unplannedUnits(input, plan).length;
  const causes = [
    describeChangedInputs(repeatedHull ? { ...input, barges: today.barges } : input, today),
    repeatedHull,
    ...explainBrokenLoads(stacked, units),
    unplanned > 0 && `${formatCount(unplanned, 'piece is', 'pieces are')} not planned yet.`,
  ].filter(Boolean);
  if (causes.length === 0) causes.push('It uses more trucks or barges than there are.');
  // Re-stack is offered under these words, and would plan without those barges.
  return [...causes, stoppedTow(today, units)?.message].filter(Boolean).join('\n');
}
