import { compareNaturally, type Carrier, type Load, type PlanInput } from '../model';
import { carrierOf, evaluateLoad, groupOfLoad, rulesOf, unitsLeft } from '../rules';
import type { Evaluation } from '../rules';
import { truckLowerBound } from './bound/lower-bound';

const CARRIER_ORDER: readonly Carrier[] = ['barge', 'own', 'broker'];

function byCarrier(a: Load, b: Load): number {
  return CARRIER_ORDER.indexOf(a.carrier) - CARRIER_ORDER.indexOf(b.carrier);
}

export function inPlanOrder(loads: readonly Load[]): Load[] {
  return [...loads].sort((a, b) => byCarrier(a, b) || a.index - b.index);
}

/**
 * Numbers the `fresh` loads around those that are `kept`: barges by slot, then trucks by group in natural order, and
 * within a group by carrier, permit and weight. Trucks with no group come last.
 */
export function numbered(input: PlanInput, kept: readonly Load[], fresh: readonly Load[]): Load[] {
  const taken = new Set(kept.map((load) => load.index));
  const slotOf = ({ carrier, equipmentId }: Load): number =>
    carrier === 'barge' ? input.barges.findIndex(({ id }) => id === equipmentId) : input.barges.length;
  let index = 0;
  const loads = fresh
    .map((load) => ({ load, slot: slotOf(load), group: groupOfLoad(input, load) }))
    .sort(
      (a, b) =>
        a.slot - b.slot ||
        Number(a.group === null) - Number(b.group === null) ||
        (a.group === b.group ? 0 : compareNaturally(a.group ?? '', b.group ?? '')) ||
        byCarrier(a.load, b.load) ||
        Number(b.load.needsPermit) - Number(a.load.needsPermit) ||
        b.load.grossLb - a.load.grossLb,
    )
    .map(({ load }): Load => {
      do index += 1;
      while (taken.has(index));
      return { ...load, index };
    });
  return inPlanOrder([...kept, ...loads]);
}

/** Hands each broker load that an idle own truck could take just as it is to that truck. */
export function handToIdleOwn(input: PlanInput, kept: readonly Load[], fresh: Evaluation[]): void {
  for (const truck of rulesOf(input).trucks.filter((vehicle) => carrierOf(vehicle) === 'own')) {
    let idle = unitsLeft(truck, kept) - fresh.filter(({ vehicle }) => vehicle === truck).length;
    fresh.forEach((hired, i) => {
      if (idle <= 0 || carrierOf(hired.vehicle) !== 'broker' || hired.cargoLb > truck.payloadLb + 1) return;
      const own = evaluateLoad(
        input,
        truck,
        hired.boxes.map((box) => box.placement),
      );
      if (own.faults.length || (own.warnings.length && !input.acceptWarnings)) return;
      fresh[i] = own;
      idle -= 1;
    });
  }
}

/** The bound for the pieces that these loads have on trucks. */
export function truckLowerBoundOf(input: PlanInput, loads: readonly Load[]): number {
  const trucks = loads.filter((load) => load.carrier !== 'barge');
  // A load that was made by hand with an axle warning can beat the bound, which counts on none.
  return Math.min(
    trucks.length,
    truckLowerBound(
      input,
      trucks.flatMap((load) => load.placements),
    ),
  );
}
