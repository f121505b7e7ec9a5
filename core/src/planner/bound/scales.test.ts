import fc from 'fast-check';
import { expect, it } from 'vitest';

import { promisingSteps, stepped, type Axis, type Step } from './scales';

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const step = fc
  .record({ family: fc.constantFrom('ends', 'stairs', 'ramps'), parts: fc.integer({ min: 4, max: 35 }) })
  .filter(({ family, parts }) => family === 'ramps' || parts < (family === 'ends' ? 19 : 18))
  .map(({ family, parts }): Step => ({
    family,
    cut: parts / 36 + (family === 'ends' ? 0 : 1e-6),
    stairs: Math.floor(35 / parts),
  }));

it('keeps sizes that fill a room within it, through any steps, in rooms of any size', () => {
  const sizes = fc.array(fc.noBias(fc.integer({ min: 1, max: 40 })), { minLength: 1, maxLength: 4 });
  const holds = (parts: number[], steps: Step[]) => {
    const plain: Axis = { sizes: parts.map((part) => part / 36), rooms: [sum(parts) / 36] };
    const axis = steps.reduce(stepped, plain);
    expect(sum(axis.sizes)).toBeLessThanOrEqual(axis.rooms[0] + 1e-9);
  };
  fc.assert(fc.property(sizes, fc.array(step, { minLength: 1, maxLength: 3 }), holds), {
    seed: 1,
    numRuns: 5000,
  });
});

it.each([
  [0.55, 1],
  [0.36, 1 / 2],
  [0.27, 1 / 3],
])('finds that a size of %d takes %d of a room', (size, share) => {
  const shares = promisingSteps([size], [10]).map(
    (step) => stepped({ sizes: [size], rooms: [1] }, step).sizes[0],
  );
  expect(Math.max(...shares)).toBeCloseTo(share);
});
