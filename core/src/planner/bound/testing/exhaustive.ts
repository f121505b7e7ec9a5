import { includedUnits, unitKey, type Placement, type PlanInput, type UnitRef } from '../../../model';
import {
  cgWindowOf,
  cribUnder,
  evaluateLoad,
  rulesOf,
  traitsOf,
  unitsOf,
  type Box,
  type Evaluation,
  type Truck,
} from '../../../rules';

/** Pieces are pressed this far into each other and past each edge, which the rules forgive. */
const SQUEEZE_IN = 0.009;

/** Each corner on the deck, or on a piece, at which the unit could be pushed forward and to the left. */
function placementsOf(input: PlanInput, truck: Truck, boxes: readonly Box[], unit: UnitRef): Placement[] {
  const piece = rulesOf(input).pieces.get(unit.pieceId)!;
  const { airIn } = truck;
  const placements: Placement[] = [];
  for (const base of [null, ...boxes.filter((box) => traitsOf(box.piece).mayCarry)]) {
    const beside = boxes.filter((box) => box.base === base);
    const fronts = base ? [base.xIn] : truck.segments.map(({ startIn }) => startIn + airIn);
    const xs = [...fronts, ...beside.map((box) => box.xIn + box.alongIn + 2 * airIn)];
    const lefts = [base ? base.yIn : airIn, ...beside.map((box) => box.yIn + box.acrossIn + 2 * airIn)];
    const zIn = (base ? base.placement.zIn + base.piece.heightIn : 0) + cribUnder(piece, truck);
    for (const { rotated, acrossIn } of traitsOf(piece).poses) {
      const isCentred = !base && acrossIn + 2 * airIn > truck.widthIn + 2 * SQUEEZE_IN;
      const ys = isCentred ? [(truck.widthIn - acrossIn) / 2] : lefts.map((left) => left - SQUEEZE_IN);
      for (const x of xs)
        for (const yIn of ys)
          placements.push({ ...unit, xIn: x - SQUEEZE_IN, yIn, zIn, rotated, onTopOf: base && base.key });
    }
  }
  return placements;
}

/** Whether the cargo has no warning where it is, or when it is slid as one into its window. */
function balances(input: PlanInput, truck: Truck, load: Evaluation): boolean {
  const { fromIn, toIn } = cgWindowOf(truck, load.cargoLb);
  const backIn = Math.min(toIn, Math.max(fromIn, load.cgFromFrontIn)) - load.cgFromFrontIn;
  return [0, truck.widthIn / 2 - load.cgFromLeftIn].some((rightIn) => {
    const slid = load.boxes.map(({ placement }) => ({
      ...placement,
      xIn: placement.xIn + backIn,
      yIn: placement.yIn + rightIn,
    }));
    const { faults, warnings } = evaluateLoad(input, truck, slid);
    return !faults.length && !warnings.length;
  });
}

/** The sets of units, as bits, that make a load on the truck. */
function loadsOn(input: PlanInput, truck: Truck, units: readonly UnitRef[]): Set<number> {
  const found = new Set<number>();
  const seen = new Set<string>();
  const all = (1 << units.length) - 1;
  const isOpen = (aboard: number): boolean => {
    for (let more = all & ~aboard; more > 0; more = (more - 1) & all & ~aboard)
      if (!found.has(aboard | more)) return true;
    return false;
  };
  function addTo(boxes: readonly Box[], aboard: number): void {
    units.forEach((unit, i) => {
      if (aboard & (1 << i)) return;
      for (const placement of placementsOf(input, truck, boxes, unit)) {
        if (!isOpen(aboard)) return;
        const placements = [...boxes.map((box) => box.placement), placement];
        const layout = placements
          .map((p) => [unitKey(p), p.xIn, p.yIn, p.zIn, p.rotated].join())
          .sort()
          .join();
        if (seen.has(layout)) continue;
        seen.add(layout);
        const load = evaluateLoad(input, truck, placements);
        // A governing piece that is still to come may mend a permit's fault, and no other.
        if (load.faults.length > (load.permit?.faults.length ?? 0)) continue;
        const isSound =
          !load.faults.length && (input.acceptWarnings || !boxes.length || balances(input, truck, load));
        if (isSound) found.add(aboard | (1 << i));
        addTo(load.boxes, aboard | (1 << i));
      }
    });
  }
  addTo([], 0);
  return found;
}

/** The fewest trucks for a handful of units, by trying every corner layout against the rules. Infinity if none. */
export function fewestTrucks(input: PlanInput): number {
  const units = includedUnits(input.pieces);
  const { trucks } = rulesOf(input);
  const loads = trucks.map((truck) => [...loadsOn(input, truck, units)]);
  const left = trucks.map(unitsOf);
  function fewestFor(waiting: number): number {
    if (!waiting) return 0;
    let fewest = Infinity;
    loads.forEach((sets, t) => {
      if (left[t] === 0) return;
      left[t] -= 1;
      for (const set of sets)
        if (set & waiting & -waiting && !(set & ~waiting))
          fewest = Math.min(fewest, 1 + fewestFor(waiting & ~set));
      left[t] += 1;
    });
    return fewest;
  }
  return fewestFor((1 << units.length) - 1);
}
