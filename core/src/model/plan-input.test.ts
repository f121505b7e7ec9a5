import { expect, it } from 'vitest';

import { STARTER_EQUIPMENT } from '../catalog';
import { DEFAULT_LIMITS, parsePlanInput } from './plan-input';

const piece = { id: 'p', mark: 'P', lengthIn: 10, widthIn: 10, heightIn: 10, weightLb: 10 };
const [flatbed] = STARTER_EQUIPMENT;

it('fills in what a job may leave out, and ignores keys that it does not know', () => {
  const input = parsePlanInput({ name: 'x', equipment: [], pieces: [{ ...piece, jobId: 'j' }] });
  expect(input.limits).toEqual(DEFAULT_LIMITS);
  expect(input.pieces).toEqual([{ ...piece, description: '', qty: 1, stackable: false, included: true }]);
});

it.each([
  [{ pieces: [piece, { ...piece, id: 'q', widthIn: 0 }] }, 'pieces[1].widthIn must be greater than 0'],
  [{ pieces: [{ ...piece, weightLb: '5' }] }, 'pieces[0].weightLb must be a number'],
  [{ pieces: [{ ...piece, qty: 1.5 }] }, 'pieces[0].qty must be a whole number from 1 to 999'],
  [
    {
      pieces: [
        { ...piece, qty: 999 },
        { ...piece, id: 'q', qty: 2 },
      ],
    },
    'pieces must add up to at most 1,000 pieces',
  ],
  [{ pieces: [piece, piece] }, 'pieces[1].id repeats "p"'],
  [
    { equipment: [{ ...flatbed, deckHeightsIn: [60, 40] }] },
    'equipment[0].deckHeightsIn must have one height for each',
  ],
  [{ equipment: [{ ...flatbed, type: 'van' }] }, 'equipment[0].insideHeightIn is required'],
  [{ limits: { ...DEFAULT_LIMITS, heightIn: -1 } }, 'limits.heightIn must be greater than 0'],
])('names the field of an invalid job (%#)', (changes, message) => {
  expect(() => parsePlanInput({ equipment: [flatbed], pieces: [piece], ...changes })).toThrow(message);
});
