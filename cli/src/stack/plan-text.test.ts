import { stack } from '@truckload/core/planner';
import { expect, it } from 'vitest';

import { barges, broker, job } from '../../../core/src/planner/testing/jobs';
import { planText } from './plan-text';

const textOf = (...args: Parameters<typeof job>) => {
  const input = job(...args);
  return planText({ name: 'Mill', input, badRows: 0 }, stack(input));
};

it("gives a truck's group, axle weights and overhang, and the advice", () => {
  const text = textOf([[630, 40, 100, 20_000, { group: '3' }]], { equipment: [broker('Flatbed 48')] });
  expect(text).toContain('Load 1: Broker truck · Flatbed 48 · Group 3');
  expect(text).toMatch(/Steer axle [\d,]+ lb of 12,000 lb · Drive axles [\d,]+ lb of 34,000 lb/);
  expect(text).toContain(`Overhang 4' 6" past the end of the deck. Over 4 ft needs flags`);
  expect(text).toContain('Advice\n  A · load 1: 2" too high: legal on the Flatbed 48 with 2" of cribbing');
});

it('says when a piece rides end for end', () => {
  const input = job([[200, 96, 60, 9000, { cgIn: 50 }]]);
  const plan = stack(input);
  plan.loads[0].placements[0].reversed = true;
  expect(planText({ name: 'Mill', input, badRows: 0 }, plan)).toContain('End for end');
});

it("gives a barge's stability, and the reason for a piece left ashore", () => {
  const text = textOf(
    [
      [300, 96, 60, 40_000],
      [300, 240, 600, 600_000],
    ],
    { barges: barges('Deck 110') },
  );
  expect(text).toMatch(/GM [\d' ."]+ · List None · Trim None/);
  expect(text).toMatch(/Unassigned\n {2}B: .*Stability keeps it off the Deck 110/);
  expect(text).toContain('no survey');
});
