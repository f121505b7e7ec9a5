import type { Carrier, Load, Placement, PlanInput, UnassignedUnit, UnitRef } from '../model';
import {
  carrierOf,
  checkPlacements,
  explainUnassigned,
  loadOf,
  rulesOf,
  unitsLeft,
  type Vehicle,
} from '../rules';
import { placementsOf, type Layout } from './balance/layout';
import { lowerBound } from './bound/lower-bound';
import { startEffort } from './effort';
import { yardOf } from './yard';

const CARRIER_ORDER: readonly Carrier[] = ['barge', 'own', 'broker'];

function byCarrier(a: Load, b: Load): number {
  return CARRIER_ORDER.indexOf(a.carrier) - CARRIER_ORDER.indexOf(b.carrier);
}

export function inPlanOrder(loads: readonly Load[]): Load[] {
  return [...loads].sort((a, b) => byCarrier(a, b) || a.index - b.index);
}

/** A load that has no number yet. */
export function loadFrom(input: PlanInput, layout: Layout): Load {
  return loadOf(input, layout.rig.supply.vehicle, placementsOf(layout), 0);
}

/** The same load with other cargo; it keeps its number and its flags. */
export function reloaded(
  input: PlanInput,
  load: Load,
  vehicle: Vehicle,
  placements: readonly Placement[],
): Load {
  return { ...load, ...loadOf(input, vehicle, placements, load.index) };
}

/** Numbers the `fresh` loads around those that are `kept`: barges by slot, and trucks by carrier, permit and weight. */
export function numbered(input: PlanInput, kept: readonly Load[], fresh: readonly Load[]): Load[] {
  const taken = new Set(kept.map((load) => load.index));
  const slotOf = (load: Load): number =>
    load.carrier === 'barge' ? input.barges.findIndex(({ id }) => id === load.equipmentId) : 0;
  let index = 0;
  const loads = [...fresh]
    .sort(
      (a, b) =>
        byCarrier(a, b) ||
        slotOf(a) - slotOf(b) ||
        Number(b.needsPermit) - Number(a.needsPermit) ||
        b.grossLb - a.grossLb,
    )
    .map((load): Load => {
      do index += 1;
      while (taken.has(index));
      return { ...load, index };
    });
  return inPlanOrder([...kept, ...loads]);
}

/** Hands each broker load that an idle own truck could take just as it is to that truck. */
export function handToIdleOwn(input: PlanInput, kept: readonly Load[], fresh: Load[]): void {
  for (const truck of rulesOf(input).trucks.filter((vehicle) => carrierOf(vehicle) === 'own')) {
    let idle = unitsLeft(truck, [...kept, ...fresh]);
    fresh.forEach(({ carrier, placements }, i) => {
      if (idle <= 0 || carrier !== 'broker' || checkPlacements(input, truck, placements, 'imperial').length)
        return;
      fresh[i] = loadOf(input, truck, placements, 0);
      idle -= 1;
    });
  }
}

export function unassignedUnit(input: PlanInput, { pieceId, unitNo }: UnitRef): UnassignedUnit {
  const piece = rulesOf(input).pieces.get(pieceId);
  return { pieceId, unitNo, reason: piece ? explainUnassigned(input, piece, 'imperial') : '' };
}

/** The bound for the pieces that these loads have on trucks. */
export function truckLowerBoundOf(input: PlanInput, loads: readonly Load[]): number {
  const trucks = loads.filter((load) => load.carrier !== 'barge');
  const yard = yardOf(
    input,
    rulesOf(input).trucks,
    trucks.flatMap((load) => load.placements),
    [],
    startEffort(),
  );
  return lowerBound(yard, yard.items);
}
