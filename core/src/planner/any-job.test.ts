import fc from 'fast-check';
import { expect, it } from 'vitest';

import { countTrucks, type Piece, type Plan, type PlanInput } from '../model';
import { inspectLoad, isOutOfLevel, rulesOf, unitsLeft } from '../rules';
import { stack } from './stack';
import { anyJob } from './testing/any-job';
import { audit } from './testing/audit';
import { counts } from './testing/jobs';

const forAnyJob = (seed: number, numRuns: number, holds: (input: PlanInput) => void) =>
  fc.assert(fc.property(anyJob, holds), { seed, numRuns });

it('places each unit once, within every limit, with no new permit, and never beats its lower bound', () => {
  forAnyJob(1, 120, (input) => {
    const plan = stack(input);
    expect(audit(input, plan)).toEqual([]);
    expect(plan.truckLowerBound).toBeLessThanOrEqual(countTrucks(plan));
  });
});

it('plans a warning only for a lone piece, or for pieces that no broker can take', () => {
  let shared = 0;
  forAnyJob(6, 100, (job) => {
    const input = { ...job, acceptWarnings: false };
    const isHirable = ({ piece }: { piece: Piece }) =>
      rulesOf(input)
        .properSeats(piece)
        .some((seat) => seat.truck.equipment.ownership === 'broker');
    for (const load of stack(input).loads.filter(({ placements }) => placements.length > 1)) {
      const report = inspectLoad(input, load, 'imperial');
      expect(isOutOfLevel(report)).toBe(false);
      if (load.carrier === 'barge' || report.boxes.some(isHirable)) expect(report.warnings).toEqual([]);
      shared += 1;
    }
  });
  expect(shared).toBeGreaterThan(100);
});

it('leaves a unit unassigned only when no truck that is left could take it', () => {
  forAnyJob(2, 60, (input) => {
    const { loads, unassigned } = stack(input);
    const rules = rulesOf(input);
    const seats = unassigned.flatMap(({ pieceId }) => rules.properSeats(rules.pieces.get(pieceId)!));
    expect(seats.filter((seat) => unitsLeft(seat.truck, loads) > 0)).toEqual([]);
  });
});

it('never hires more trucks than first fit does', () => {
  forAnyJob(3, 60, (job) => {
    const input = { ...job, barges: [] };
    const firstPlan = stack(input, { effort: 0 });
    const [first, searched] = [counts(firstPlan), counts(stack(input))];
    // Curing a warning comes before sparing a broker truck.
    const warned = ({ loads }: Plan) =>
      loads.some((load) => inspectLoad(input, load, 'imperial').warnings.length);
    if (!first.unassigned && !warned(firstPlan)) expect(searched.broker).toBeLessThanOrEqual(first.broker);
    expect(searched.unassigned).toBeLessThanOrEqual(first.unassigned);
  });
});

it('gives the same plan whatever order the pieces and trucks are listed in', () => {
  forAnyJob(4, 25, (input) => {
    const reversed = {
      ...input,
      pieces: [...input.pieces].reverse(),
      equipment: [...input.equipment].reverse(),
    };
    expect(stack(reversed)).toEqual(stack(input));
  });
});
