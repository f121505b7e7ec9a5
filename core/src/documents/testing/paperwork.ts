import { BUILTIN_BARGES, STARTER_EQUIPMENT } from '../../catalog';
import {
  EMPTY_SHIPPING,
  parsePlanInput,
  type Piece,
  type Placement,
  type PlanInput,
  type Stacked,
} from '../../model';
import { loadOf, vehicleOf } from '../../rules';
import type { Paperwork } from '../paperwork';

export function piece(
  mark: string,
  [lengthIn, widthIn, heightIn]: number[],
  weightLb: number,
  more = {},
): Piece {
  const flags = { qty: 1, stackable: false, included: true };
  return { id: mark, mark, description: '', lengthIn, widthIn, heightIn, weightLb, ...flags, ...more };
}

export function at(pieceId: string, xIn: number, yIn: number, zIn: number, more = {}): Placement {
  return { pieceId, unitNo: 1, xIn, yIn, zIn, rotated: false, onTopOf: null, ...more };
}

/** Laid out by hand: a barge, an own flatbed with a stack, a wide broker load, one Unassigned and one left out. */
export function handMadePlan(changes: Partial<PlanInput> = {}): Stacked {
  const flatbed = STARTER_EQUIPMENT[0];
  const input = parsePlanInput({
    equipment: [{ ...flatbed, id: 'own', ownership: 'own', description: 'Unit 12', unitCount: 1 }, flatbed],
    barges: BUILTIN_BARGES.filter(({ name }) => name === 'Rake hopper'),
    pieces: [
      piece('VESSEL', [600, 160, 180], 204_000, { description: 'Reactor' }),
      piece('007', [240, 96, 20], 10_000, { description: 'Pipe <DN200> & valve', qty: 2, stackable: true }),
      piece('=1+1', [300, 120, 80], 20_000),
      piece('HUGE', [3000, 400, 200], 900_000),
      piece('SPARE', [48, 40, 30], 500, { included: false, qty: 3 }),
    ],
    ...changes,
  });
  const stack = [at('007', 168, 3, 4), at('007', 168, 3, 28, { unitNo: 2, onTopOf: '007#1' })];
  const loads = [
    loadOf(input, vehicleOf(input, input.barges[0].id, true), [at('VESSEL', 690, 88, 12)], 1),
    loadOf(input, vehicleOf(input, 'own', false), stack, 2),
    loadOf(input, vehicleOf(input, flatbed.id, false), [at('=1+1', 138, -9, 4)], 3),
  ];
  const unassigned = [{ pieceId: 'HUGE', unitNo: 1, reason: 'No deck is long enough.' }];
  return { input, plan: { loads, unassigned, truckLowerBound: 2, elapsedMs: 0 } };
}

export function paperworkWith(
  changes: Partial<Paperwork> = {},
  jobChanges: Partial<Paperwork['job']> = {},
): Paperwork {
  return {
    job: {
      id: '3f9a1c2e-0000-4000-8000-000000000000',
      name: 'Mill move',
      units: 'imperial',
      shipping: EMPTY_SHIPPING,
      badRows: [],
      badRowCount: 0,
      ...jobChanges,
    },
    stacked: handMadePlan(),
    isStale: false,
    loadIndexes: null,
    companyName: 'Example Heavy Haul',
    logoDataUri: null,
    printedAt: new Date(2030, 2, 4, 9, 5),
    ...changes,
  };
}

/** These pieces on one starter truck or built-in barge, laid out by hand. */
export function oneLoad(vehicleId: string, pieces: Piece[], placements: Placement[]): Stacked {
  const barges = BUILTIN_BARGES.filter(({ id }) => id === vehicleId);
  const input = parsePlanInput({ equipment: STARTER_EQUIPMENT, barges, pieces });
  const loads = [loadOf(input, vehicleOf(input, vehicleId, barges.length > 0), placements, 1)];
  return { input, plan: { loads, unassigned: [], truckLowerBound: 0, elapsedMs: 0 } };
}

/** A list of which two rows failed their import, and the job kept one. */
export const WITH_BAD_ROWS = {
  badRowCount: 2,
  badRows: [{ row: 7, reason: 'Weight "TBD" is not a number', cells: { mark: 'TK-9', description: 'Tank' } }],
} as Partial<Paperwork['job']>;

/** A list that no load carries, for tests of the Pieces sheet. */
export function unplanned(pieces: Piece[]): Stacked {
  const plan = { loads: [], unassigned: [], truckLowerBound: 0, elapsedMs: 0 };
  return { input: parsePlanInput({ equipment: [], pieces }), plan };
}
