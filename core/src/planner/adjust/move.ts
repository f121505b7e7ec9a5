import { loadCarrying, unitKey, type Carrier, type Stacked, type UnitRef } from '../../model';
import { carrierOf, findVehicle, rulesOf, unitsLeft, vehicleUnder } from '../../rules';
import { allowed, lastIndexOf, refused, shiftedUnits, type LoadChange, type Outcome } from './change';
import { liftPile, loosePile, placementsIn, type Pile } from './pile';
import { leftBehind, withPile } from './refit';
import { breachesOf, type Refusal } from './refusal';

export type MoveTarget =
  { kind: 'load'; index: number } | { kind: 'new'; carrier: Carrier; equipmentId: string };

export type MoveOption = Outcome & { target: MoveTarget };

/** A unit taken off its load with whatever rests on it. */
interface Lift {
  pile: Pile;
  /** Null for a unit that was on no load. */
  source: LoadChange | null;
}

function lift({ input, plan }: Stacked, unit: UnitRef): Lift | Refusal {
  const before = loadCarrying(plan.loads, unitKey(unit));
  if (!before) {
    const piece = rulesOf(input).pieces.get(unit.pieceId);
    const isPlanned = piece?.included && unit.unitNo >= 1 && unit.unitNo <= piece.qty;
    return isPlanned ? { pile: loosePile(unit), source: null } : { rule: 'notInPlan' };
  }
  const { index } = before;
  if (before.locked) return { rule: 'locked', index };
  const { pile, rest } = liftPile(before.placements, unitKey(unit));
  if (!rest.length) return { pile, source: { index, before, after: null, shifted: [] } };
  const after = leftBehind(input, vehicleUnder(input, before), rest);
  const [breach] = breachesOf(after);
  if (breach) return { rule: 'leftBehind', index, breach };
  return { pile, source: { index, before, after, shifted: shiftedUnits(rest, placementsIn(after)) } };
}

function land({ input, plan }: Stacked, { pile, source }: Lift, target: MoveTarget): Outcome {
  const before = target.kind === 'load' ? plan.loads.find(({ index }) => index === target.index) : undefined;
  const vehicle =
    target.kind === 'new'
      ? findVehicle(input, target.equipmentId, target.carrier === 'barge')
      : before && vehicleUnder(input, before);
  if (!vehicle || (before && before === source?.before)) return refused({ rule: 'notInPlan' });
  if (before?.locked) return refused({ rule: 'locked', index: before.index });
  if (!before) {
    const staying = plan.loads.filter((load) => load !== source?.before || source.after);
    if (unitsLeft(vehicle, staying) <= 0) return refused({ rule: 'allInUse', vehicle });
  }

  const aboard = before?.placements ?? [];
  const after = withPile(input, vehicle, aboard, pile);
  if ('rule' in after) return refused(after);
  const placements = placementsIn(after);
  const shifted = [
    ...shiftedUnits(aboard, placements),
    ...shiftedUnits(pile.slice(1), placements, (a, b) => a.onTopOf === b.onTopOf),
  ];
  const taker = { index: before?.index ?? lastIndexOf(plan) + 1, before: before ?? null, after, shifted };
  return source ? allowed(taker, source) : allowed(taker);
}

/** Every other load, then a new one on each truck and unused barge. One at a time, so that a screen can pause. */
export function* moveOptions(stacked: Stacked, unit: UnitRef): Generator<MoveOption, void> {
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
  const lifted = lift(stacked, unit);
  for (const target of targets) {
    yield { target, ...('rule' in lifted ? refused(lifted) : land(stacked, lifted, target)) };
  }
}

/** Moves a unit, with whatever rests on it, from its load or from no load. Both loads pass the same check as Stack's. */
export function moveUnit(stacked: Stacked, unit: UnitRef, target: MoveTarget): Outcome {
  const lifted = lift(stacked, unit);
  return 'rule' in lifted ? refused(lifted) : land(stacked, lifted, target);
}
