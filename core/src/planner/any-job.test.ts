import fc from 'fast-check';
import { expect, it } from 'vitest';

import { countTrucks, type PlanInput } from '../model';
import { rulesOf, unitsLeft } from '../rules';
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
    const [first, searched] = [counts(stack(input, { effort: 0 })), counts(stack(input))];
    if (!first.unassigned) expect(searched.broker).toBeLessThanOrEqual(first.broker);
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
