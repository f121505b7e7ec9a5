import {
  countTrucks,
  includedUnits,
  unitKey,
  type Load,
  type PlanInput,
  type Stacked,
  type UnitRef,
} from '../../model';
import {
  checkLoad,
  findVehicle,
  loadFrom,
  remaining,
  rulesOf,
  unitsLeft,
  unplannedUnits,
  vehicleUnder,
} from '../../rules';
import { withReasons } from '../advice/unassigned';
import { reloaded, truckLowerBoundOf } from '../assemble';
import { runToEnd } from '../effort';
import { addToBarges } from '../barges/add-to-barges';
import { refit } from './refit';

/** Fill barges runs between two frames, so it searches far less than Stack. */
const WORK_TO_FILL = 100_000;

export interface FillOffer {
  stacked: Stacked;
  moved: number;
  trucksSaved: number;
}

export interface Fill {
  stacked: Stacked;
  added: number;
  /** The plan with truck pieces moved aboard as well, if any would fit. */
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

function withBargesFilled(
  input: PlanInput,
  today: PlanInput,
  loads: readonly Load[],
  units: readonly UnitRef[],
): { loads: Load[]; restowed: number[] } {
  const hulls = rulesOf(input).hulls.filter(({ id }) => findVehicle(today, id, true));
  if (!hulls.length) return { loads: [...loads], restowed: [] };
  const open = loads.filter(
    (load) => load.carrier === 'barge' && !load.locked && !checkLoad(today, load).length,
  );
  return addToBarges(input, hulls, loads, open, units, WORK_TO_FILL);
}

function stackedOf(input: PlanInput, loads: Load[], wereUnassigned: readonly UnitRef[]): Stacked {
  const rules = rulesOf(input);
  const were = new Set(wereUnassigned.map(unitKey));
  const isStillUnassigned = (unit: UnitRef): boolean => {
    const piece = rules.pieces.get(unit.pieceId);
    return (
      were.has(unitKey(unit)) &&
      !!piece &&
      rules.properSeats(piece).every((seat) => unitsLeft(seat.truck, loads) <= 0)
    );
  };
  const waiting = unplannedUnits(input, { loads, unassigned: [] }).filter(isStillUnassigned);
  const unassigned = runToEnd(withReasons(input, loads, waiting));
  return {
    input,
    plan: { loads, unassigned, truckLowerBound: truckLowerBoundOf(input, loads), elapsedMs: 0 },
  };
}

function keysAfloat(loads: readonly Load[]): Set<string> {
  return new Set(loads.flatMap((load) => (load.carrier === 'barge' ? load.placements.map(unitKey) : [])));
}

/** The truck without the units that went afloat: null if it is then empty, undefined if the rest cannot ride on it. */
function lightened(input: PlanInput, load: Load, afloat: Set<string>): Load | null | undefined {
  const rest = load.placements.filter((placement) => !afloat.has(unitKey(placement)));
  if (rest.length === load.placements.length) return load;
  if (!rest.length) return null;
  const standing = remaining(rest, () => true);
  const vehicle = vehicleUnder(input, load);
  const fit = refit(
    input,
    vehicle,
    standing,
    rest.filter((placement) => !standing.includes(placement)),
  );
  return fit ? { ...load, ...loadFrom(fit, load.index) } : undefined;
}

function offerFor(today: PlanInput, { input, plan }: Stacked): FillOffer | null {
  let givers = plan.loads.filter((load) => load.carrier !== 'barge' && !load.locked);
  for (;;) {
    const { loads: filled } = withBargesFilled(
      input,
      today,
      plan.loads,
      givers.flatMap((load) => load.placements),
    );
    const afloat = keysAfloat(filled);
    const moved = afloat.size - keysAfloat(plan.loads).size;
    if (!moved) return null;
    const after = new Map(givers.map((load) => [load, lightened(input, load, afloat)]));
    const able = givers.filter((load) => after.get(load) !== undefined);
    if (able.length === givers.length) {
      const loads = filled.flatMap((load) => (after.has(load) ? (after.get(load) ?? []) : load));
      return {
        stacked: stackedOf(input, loads, plan.unassigned),
        moved,
        trucksSaved: countTrucks(plan) - countTrucks({ loads }),
      };
    }
    givers = able;
  }
}

/** Takes left-out pieces off every load, then adds units that have no place to the barges, hardest first. */
export function fillBarges(today: PlanInput, previous: Stacked | null): Fill {
  const included = new Set(includedUnits(today.pieces).map(unitKey));
  const trimmed = (previous?.plan.loads ?? [])
    .map((load) => ({ ...load, placements: remaining(load.placements, (key) => included.has(key)) }))
    .filter((load) => load.placements.length);
  const input = previous ? snapshotFor(today, previous, trimmed) : today;
  const kept = trimmed.map((load) => reloaded(input, load, vehicleUnder(input, load), load.placements));
  const { loads } = withBargesFilled(
    input,
    today,
    kept,
    unplannedUnits(input, { loads: kept, unassigned: [] }),
  );
  const stacked = stackedOf(input, loads, previous?.plan.unassigned ?? []);
  return { stacked, added: keysAfloat(loads).size - keysAfloat(kept).size, offer: offerFor(today, stacked) };
}
