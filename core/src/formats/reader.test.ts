import { expect, it } from 'vitest';
import { z } from 'zod';

import { readFormat, upgradeFrom, versionOf } from './reader';

const LENGTH = {
  upgrades: [
    upgradeFrom(z.object({ yards: z.number('must be a number') }), ({ yards }) => ({ feet: yards * 3 })),
    upgradeFrom(z.object({ feet: z.number() }), ({ feet }) => ({ inches: feet * 12 })),
  ],
  schema: z.object({ inches: z.number().positive('must be above 0') }),
};

it('runs the upgrades from the version that the data is in', () => {
  expect(versionOf(LENGTH)).toBe(3);
  for (const data of [
    { version: 1, yards: 2 },
    { version: 2, feet: 6 },
    { version: 3, inches: 72 },
  ]) {
    expect(readFormat(LENGTH, data)).toEqual({ value: { inches: 72 } });
  }
  expect(readFormat(LENGTH, { feet: 1 }, 2)).toEqual({ value: { inches: 12 } });
});

it('tells a newer version from damage', () => {
  expect(readFormat(LENGTH, { version: 4 })).toEqual({ problem: 'newer' });
});

it.each([
  [{ version: 1, yards: 'two' }, 'yards must be a number'],
  [{ version: 1, yards: -2 }, 'inches must be above 0'],
  [{ version: 0, inches: 72 }, 'version must be a whole number from 1 to 3'],
  [{ version: 1.5, inches: 72 }, 'version must be a whole number from 1 to 3'],
  [null, 'version must be a whole number from 1 to 3'],
])('names the damage in %j', (data, cause) => {
  expect(readFormat(LENGTH, data)).toEqual({ problem: 'damaged', cause });
});
