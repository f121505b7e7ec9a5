import { countTrucks, unitKey, type Load, type PlanInput, type Stacked } from '../../../model';
import { remaining, vehicleUnder, type Evaluation } from '../../../rules';
import { isSound, WORK_TO_FIT } from '../../stow';
import { bestBalanced } from '../balance-load';
import { newWarnings, restated } from '../change';
import { filledWith, keysAfloat, withBargesFilled, type Filled } from './load-barges';
import { loosePile, placementsIn } from '../pile';
import { leftBehind, withPile } from '../refit';

export interface FillOffer extends Filled {
  moved: number;
  trucksSaved: number;
  /** The numbers of the trucks that get a warning by giving up pieces. */
  warned: number[];
}

/** The truck without the units that went afloat: null if it is then empty, undefined if the rest cannot ride on it. */
function lightened(input: PlanInput, load: Load, afloat: Set<string>): Evaluation | null | undefined {
  const rest = load.placements.filter((placement) => !afloat.has(unitKey(placement)));
  if (!rest.length) return null;
  const vehicle = vehicleUnder(input, load);
  const standing = remaining(rest, () => true);
  let after = standing.length ? leftBehind(input, vehicle, standing) : null;
  for (const unit of rest.filter((placement) => !standing.includes(placement))) {
    const fit = withPile(input, vehicle, after ? placementsIn(after) : [], loosePile(unit));
    if ('rule' in fit) return undefined;
    after = fit;
  }
  if (!after || !isSound(after)) return undefined;
  return after.warnings.length ? bestBalanced(input, after, WORK_TO_FIT) : after;
}

/** The plan with truck pieces moved aboard as well; null if none would fit. */
export function offerFor(today: PlanInput, stacked: Stacked, workToRestow: number): FillOffer | null {
  const { input, plan } = stacked;
  let givers = plan.loads.filter((load) => load.carrier !== 'barge' && !load.locked);
  while (givers.length) {
    const offered = givers.flatMap((load) => load.placements);
    const filled = withBargesFilled(today, stacked, offered, workToRestow);
    const afloat = keysAfloat(filled);
    const moved = afloat.size - keysAfloat(plan.loads).size;
    if (!moved) break;
    const changes = givers
      .filter((load) => load.placements.some((placement) => afloat.has(unitKey(placement))))
      .map((before) => ({
        index: before.index,
        before,
        after: lightened(input, before, afloat),
        shifted: [],
      }));
    const unable = changes.filter(({ after }) => after === undefined).map(({ before }) => before);
    if (unable.length) {
      givers = givers.filter((load) => !unable.includes(load));
      continue;
    }
    const loads = filled.flatMap((load) => {
      const change = changes.find(({ before }) => before === load);
      return !change ? load : change.after ? restated(load, change.after) : [];
    });
    const warned = changes
      .filter(({ after = null, ...change }) => newWarnings(input, { ...change, after }).length)
      .map(({ index }) => index);
    const trucksSaved = countTrucks(plan) - countTrucks({ loads });
    return { ...filledWith(stacked, loads), moved, trucksSaved, warned };
  }
  return null;
}
