import { compareNaturally, type Carrier, type Load, type PlanInput } from '../model';
import {
  carrierOf,
  evaluateAsItLies,
  evaluateLoad,
  groupOfLoad,
  memoised,
  rulesOf,
  unitsLeft,
} from '../rules';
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

const acceptingWarnings = memoised((input: PlanInput): PlanInput => ({ ...input, acceptWarnings: true }));

/**
 * The bound for the pieces that these loads have on trucks. It counts on loads with no warning, so trucks that a hand
 * has given one can meet it and still not be the fewest. They are then held to the bound for any legal plan.
 */
export function truckLowerBoundOf(input: PlanInput, loads: readonly Load[]): number {
  const trucks = loads.filter((load) => load.carrier !== 'barge');
  const units = trucks.flatMap((load) => load.placements);
  const bound = truckLowerBound(input, units);
  const isWarnedByHand = (load: Load): boolean =>
    Boolean(load.adjusted) && evaluateAsItLies(input, load).warnings.length > 0;
  const isInDoubt = bound >= trucks.length && trucks.some(isWarnedByHand);
  return Math.min(trucks.length, isInDoubt ? truckLowerBound(acceptingWarnings(input), units) : bound);
}
