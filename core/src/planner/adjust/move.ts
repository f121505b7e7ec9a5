import {
  loadCarrying,
  unitKey,
  type Carrier,
  type Load,
  type Plan,
  type Stacked,
  type UnitRef,
  type Units,
} from '../../model';
import {
  carrierOf,
  describeViolation,
  evaluateLoad,
  loadFrom,
  lowestFirst,
  remaining,
  rulesOf,
  unitsLeft,
  vehicleOf,
  vehicleUnder,
  type Evaluation,
  type Permit,
  type Vehicle,
} from '../../rules';
import { inPlanOrder, truckLowerBoundOf } from '../assemble';
import { refit } from './refit';
import { packingRefusal, plainRefusal } from './refusal';

export type MoveTarget =
  { kind: 'load'; index: number } | { kind: 'new'; carrier: Carrier; equipmentId: string };

export interface MoveOption {
  target: MoveTarget;
  /** The rule that the move would break, in figures; null if it is allowed. */
  refusal: string | null;
  /** What the target would need once the move is made. */
  permit: Permit | null;
}

type Refusal = { refusal: string };

/** A unit taken off its load with whatever rests on it. */
interface Lift {
  source: Load | undefined;
  arrivals: UnitRef[];
  /** What stays on the source; null if nothing does. */
  remains: Evaluation | null;
}

function lift({ input, plan }: Stacked, unit: UnitRef, units: Units): Lift | Refusal {
  const key = unitKey(unit);
  const source = loadCarrying(plan.loads, key);
  if (!source) {
    const piece = rulesOf(input).pieces.get(unit.pieceId);
    const isPlanned = piece?.included && unit.unitNo >= 1 && unit.unitNo <= piece.qty;
    return isPlanned
      ? { source, arrivals: [unit], remains: null }
      : { refusal: 'That piece is not in this plan' };
  }
  if (source.locked) return { refusal: `Load ${source.index} is locked` };
  const staying = remaining(source.placements, (other) => other !== key);
  const arrivals = lowestFirst(source.placements).filter((placement) => !staying.includes(placement));
  if (!staying.length) return { source, arrivals, remains: null };
  const vehicle = vehicleUnder(input, source);
  const remains = refit(input, vehicle, staying, []);
  if (remains) return { source, arrivals, remains };
  const [fault = 'The rest no longer fits'] = evaluateLoad(input, vehicle, staying).faults.map((broken) =>
    describeViolation(input, broken, units),
  );
  return { refusal: `Without it, load ${source.index} breaks a rule: ${fault}` };
}

interface Landing {
  vehicle: Vehicle;
  load: Load | undefined;
  fit: Evaluation;
}

function land(
  { input, plan }: Stacked,
  { source, arrivals, remains }: Lift,
  target: MoveTarget,
  units: Units,
): Landing | Refusal {
  const load = target.kind === 'load' ? plan.loads.find(({ index }) => index === target.index) : undefined;
  if (target.kind === 'load' && (!load || load === source)) return { refusal: 'Choose another load' };
  if (load?.locked) return { refusal: `Load ${load.index} is locked` };
  const vehicle =
    target.kind === 'new'
      ? vehicleOf(input, target.equipmentId, target.carrier === 'barge')
      : vehicleUnder(input, load as Load);
  if (
    !load &&
    unitsLeft(
      vehicle,
      plan.loads.filter((other) => remains || other !== source),
    ) <= 0
  ) {
    return {
      refusal:
        vehicle.kind === 'barge' ? 'This barge already has a load' : `Every own ${vehicle.name} is in use`,
    };
  }
  const aboard = load?.placements ?? [];
  const refusal = plainRefusal(input, vehicle, aboard, arrivals, units);
  if (refusal) return { refusal };
  const fit = refit(input, vehicle, aboard, arrivals);
  return fit
    ? { vehicle, load, fit }
    : { refusal: packingRefusal(input, vehicle, aboard, arrivals[0], units) };
}

/** Every other load, then a new one on each truck and unused barge. One at a time, so that a screen can pause. */
export function* moveOptions(stacked: Stacked, unit: UnitRef, units: Units): Generator<MoveOption, void> {
  const { input, plan } = stacked;
  const { trucks, hulls } = rulesOf(input);
  const source = loadCarrying(plan.loads, unitKey(unit));
  const targets = [
    ...plan.loads.filter((load) => load !== source).map(({ index }): MoveTarget => ({ kind: 'load', index })),
    ...[...hulls.filter((hull) => unitsLeft(hull, plan.loads) > 0), ...trucks].map((vehicle): MoveTarget => ({
      kind: 'new',
      carrier: carrierOf(vehicle),
      equipmentId: vehicle.id,
    })),
  ];
  const lifted = lift(stacked, unit, units);
  for (const target of targets) {
    const outcome = 'refusal' in lifted ? lifted : land(stacked, lifted, target, units);
    yield 'refusal' in outcome
      ? { target, refusal: outcome.refusal, permit: null }
      : { target, refusal: null, permit: outcome.fit.permit };
  }
}

/** Moves a unit, with whatever rests on it, from its load or from no load. Both loads pass the same check as Stack's. */
export function moveUnit(
  stacked: Stacked,
  unit: UnitRef,
  target: MoveTarget,
  units: Units,
): { plan: Plan } | Refusal {
  const { input, plan } = stacked;
  const lifted = lift(stacked, unit, units);
  if ('refusal' in lifted) return lifted;
  const landing = land(stacked, lifted, target, units);
  if ('refusal' in landing) return landing;

  const { source, remains } = lifted;
  const { vehicle, load, fit } = landing;
  const index = load?.index ?? Math.max(0, ...plan.loads.map((other) => other.index)) + 1;
  const changed = [loadFrom(fit, index)];
  if (source && remains) changed.push({ ...source, ...loadFrom(remains, source.index) });
  const loads = inPlanOrder([
    ...plan.loads.filter((other) => other !== source && other !== load),
    ...changed.map((other) => ({ ...other, adjusted: true })),
  ]);
  if (source && source.carrier !== 'barge' && vehicle.kind === 'truck') return { plan: { ...plan, loads } };
  const unassigned = plan.unassigned.filter((entry) => unitKey(entry) !== unitKey(unit));
  return {
    plan: { loads, unassigned, truckLowerBound: truckLowerBoundOf(input, loads), elapsedMs: plan.elapsedMs },
  };
}
