import { expect, it } from 'vitest';

import { countTrucks } from '../model';
import { LONGER_EFFORT, stack, stackInSlices } from './stack';
import { audit } from './testing/audit';
import { barges, job, type Row } from './testing/jobs';

const input = job(
  Array.from({ length: 26 }, (_, i): Row => [
    60 + ((i * 53) % 190),
    30 + ((i * 29) % 70),
    60,
    1500 + ((i * 977) % 9000),
    { qty: 4 },
  ]),
);

/** A clock that moves on each time it is read, so that a slow phone can be played without waiting. */
function clock(msPerReading: number) {
  let time = 0;
  return { now: () => (time += msPerReading), pause: async () => {} };
}

it('gives the plan of `stack`, and reports the count falling', async () => {
  const seen: number[] = [];
  const plan = await stackInSlices(input, {
    ...clock(7),
    onProgress: ({ trucks }) => seen.push(trucks),
  });
  expect(plan.loads).toEqual(stack(input).loads);
  expect(seen).toEqual([...seen].sort((a, b) => b - a));
  expect([seen[0], seen[seen.length - 1]]).toEqual([
    countTrucks(stack(input, { effort: 0 })),
    countTrucks(plan),
  ]);
  expect(seen[0]).toBeGreaterThan(countTrucks(plan));
});

it('gives a count of trucks before it searches the barges', async () => {
  const byBarge = { ...input, barges: barges('Standard hopper') };
  let pauses = 0;
  let pausesBeforeCount = Infinity;
  const plan = await stackInSlices(byBarge, {
    ...clock(7),
    pause: async () => void (pauses += 1),
    onProgress: () => (pausesBeforeCount = Math.min(pausesBeforeCount, pauses)),
  });
  expect(pausesBeforeCount).toBeLessThan(pauses / 10);
  expect(plan.loads).toEqual(stack(byBarge).loads);
});

it('keeps a sound plan when it is stopped at once', async () => {
  const plan = await stackInSlices(input, { ...clock(1), shouldStop: () => true });
  expect(plan.loads).toEqual(stack(input, { effort: 0 }).loads);
  expect(audit(input, plan)).toEqual([]);
});

it('stops a slow phone within 5 s', async () => {
  const plan = await stackInSlices(input, clock(60));
  expect(plan.elapsedMs).toBeGreaterThan(3000);
  expect(plan.elapsedMs).toBeLessThan(5000);
  expect(audit(input, plan)).toEqual([]);
});

it('does not count the time that the app spends suspended', async () => {
  let time = 0;
  const plan = await stackInSlices(input, {
    now: () => (time += 5),
    pause: async () => void (time += 60_000),
  });
  expect(plan.loads).toEqual(stack(input).loads);
});

it('gives the plan of `--effort 15` when it searches longer', async () => {
  const longer = await stackInSlices(input, { ...clock(0), longerThan: stack(input) });
  expect(longer.loads).toEqual(stack(input, { effort: LONGER_EFFORT }).loads);
});

it('searches longer for a better plan, and otherwise keeps the one it has', async () => {
  const first = stack(input, { effort: 0 });
  const better = await stackInSlices(input, { ...clock(20), longerThan: first });
  expect(countTrucks(better)).toBeLessThan(countTrucks(first));
  expect(await stackInSlices(input, { ...clock(1), longerThan: better, shouldStop: () => true })).toBe(
    better,
  );
});
