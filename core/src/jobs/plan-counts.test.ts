import { expect, it } from 'vitest';

import type { PlanInput } from '../model';
import { stack } from '../planner';
import { barges, broker, job, own } from '../planner/testing/jobs';
import { describeSaving, mayImprove } from './plan-counts';

const presses = (qty: number, rest: Partial<PlanInput> = {}) => job([[120, 96, 48, 30_000, { qty }]], rest);
const stacked = (input: PlanInput) => ({ input, plan: stack(input) });

it('says what a longer search saved, by the first aim that differs', () => {
  const equipment = [own('Flatbed 48', 3), broker('Flatbed 48')];
  const [two, three] = [2, 3].map((qty) => stack(presses(qty, { equipment })));
  const input = presses(3, { equipment });
  expect(describeSaving(input, three, two)).toBe('1 truck fewer: 2, down from 3');
  expect(describeSaving(input, two, two)).toBeNull();
  const hired = stack(presses(2, { equipment: [broker('Flatbed 48')] }));
  expect(describeSaving(input, three, hired)).toBeNull();
});

it('has nothing to search for at the bound, unless a piece could leave the trucks or the yard', () => {
  const { input, plan } = stacked(presses(2));
  expect(mayImprove({ input, plan })).toBe(false);
  expect(mayImprove({ input, plan: { ...plan, truckLowerBound: 1 } })).toBe(true);
  expect(mayImprove({ input: { ...input, barges: barges('Deck 120') }, plan })).toBe(true);
  expect(mayImprove(stacked(job([[500, 400, 48, 9000]], { barges: barges('Deck 120') })))).toBe(false);
  expect(mayImprove(stacked(job([[120, 96, 48, 900_000]])))).toBe(false);
  expect(mayImprove(stacked(presses(2, { equipment: [own('Flatbed 48')] })))).toBe(true);
});
