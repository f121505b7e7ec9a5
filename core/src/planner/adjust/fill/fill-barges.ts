import { includedUnits, unitKey, type Load, type PlanInput, type Stacked } from '../../../model';
import { evaluateAsItLies, findVehicle, remaining } from '../../../rules';
import { lastIndexOf, restated } from '../change';
import { offerFor, type FillOffer } from './offer';
import { stowagesToRemember, withWaitingAboard } from './fuller-barges';
import { filledWith, keysAfloat, type Filled } from './load-barges';

const WORK_TO_OFFER = 10_000;

export interface Fill extends Filled {
  added: number;
  /** Included pieces that a barge had to give up, to stay upright, level, under the bridge and within its draft. */
  putAshore: number;
  offer: FillOffer | null;
}

/** Today's input, plus any vehicle that a load is on and today's lacks, so that the load can still be drawn. */
function snapshotFor(today: PlanInput, previous: Stacked, loads: readonly Load[]): PlanInput {
  const isMissing = (id: string, isBarge: boolean): boolean =>
    !findVehicle(today, id, isBarge) &&
    loads.some((load) => load.equipmentId === id && (load.carrier === 'barge') === isBarge);
  const equipment = previous.input.equipment.filter(({ id }) => isMissing(id, false));
  const barges = previous.input.barges.filter(({ id }) => isMissing(id, true));
  if (!equipment.length && !barges.length) return today;
  return { ...today, equipment: [...today.equipment, ...equipment], barges: [...today.barges, ...barges] };
}

/** The previous plan on today's inputs, without the pieces that are left out and what rested on them. */
function trimmed(today: PlanInput, previous: Stacked | null): Stacked {
  const empty = { loads: [], unassigned: [], truckLowerBound: 0, elapsedMs: 0 };
  if (!previous) return { input: today, plan: empty };
  const included = new Set(includedUnits(today.pieces).map(unitKey));
  const kept = previous.plan.loads
    .map((load) => ({ ...load, placements: remaining(load.placements, (key) => included.has(key)) }))
    .filter((load) => load.placements.length);
  const input = snapshotFor(today, previous, kept);
  const loads = kept.map((load) => restated(load, evaluateAsItLies(input, load)));
  const { plan } = previous;
  const fullerBarges = stowagesToRemember(today, plan);
  return { input, plan: { ...plan, loads, lastLoadIndex: lastIndexOf(plan), fullerBarges } };
}

/** Takes left-out pieces off every load, then adds units that have no place to the barges, hardest first. */
export function fillBarges(today: PlanInput, previous: Stacked | null): Fill {
  const start = trimmed(today, previous);
  const filled = filledWith(start, withWaitingAboard(today, start, previous?.plan.fullerBarges));
  const [before, after] = [start, filled.stacked].map(({ plan }) => keysAfloat(plan.loads));
  const added = [...after].filter((key) => !before.has(key)).length;
  const putAshore = before.size + added - after.size;
  // Stack has searched far harder for room for the truck pieces, unless a barge has since given some up.
  const hasNewRoom = [...keysAfloat(previous?.plan.loads ?? [])].some((key) => !after.has(key));
  const offer = offerFor(today, filled.stacked, hasNewRoom ? WORK_TO_OFFER : 0);
  return { ...filled, added, putAshore, offer };
}
