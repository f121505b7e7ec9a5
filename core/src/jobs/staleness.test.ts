import { describe, expect, it } from 'vitest';

import { DEFAULT_BARGE_ID } from '../catalog';
import { DEFAULT_LIMITS, parsePlanInput, type Job } from '../model';
import { fillBarges } from '../planner';
import { outlineOf, outlineState } from './outline';
import { withoutPiece, withPiece, withPiecesSorted } from './piece-edits';
import { explainStale } from './explain-stale';
import { draftJob, FLEET, fleetWith, piece, stackedJob, today } from './testing/jobs';
import { withBargeCount, withBargeInSlot } from './tow';

const job = stackedJob([piece('A'), piece('B', { weightLb: 31_000 })]);
const stateOf = (edited: Job, fleet = FLEET, limits = DEFAULT_LIMITS) =>
  outlineState(outlineOf(edited), fleet, limits);

describe('a stacked job stays stacked after', () => {
  it.each<[string, Job]>([
    ['sorting', withPiecesSorted(job, { field: 'weightLb', descending: true })],
    ['renaming', { ...job, name: 'Another name' }],
    ['a change of units', { ...job, units: 'metric' }],
    ['a bridge height, with no barge', { ...job, lowestBridgeFt: 20 }],
    ['an edit that is taken back', withPiece(withPiece(job, piece('A', { included: false })), piece('A'))],
    ['switching on what was on', { ...job, equipmentSwitches: { 'own-flatbed': true } }],
  ])('%s', (_, edited) => expect(stateOf(edited)).toBe('stacked'));

  it('a sync that changes only bookkeeping and order', () => {
    const equipment = [...FLEET.equipment].reverse().map((row) => ({
      ...row,
      insideHeightIn: row.insideHeightIn ?? undefined,
      updatedAt: '2026-04-01T00:00:00.000Z',
      companyId: 'company',
      typical: false,
    }));
    expect(stateOf(job, { ...FLEET, equipment })).toBe('stacked');
  });

  it('an edit to a van that the job has switched off', () => {
    const equipment = FLEET.equipment.map((row) => (row.type === 'van' ? { ...row, tareLb: 1 } : row));
    expect(stateOf(job, { ...FLEET, equipment })).toBe('stacked');
  });
});

describe('a stacked job goes stale after', () => {
  it.each<[string, Job]>([
    ['leaving out a piece', withPiece(job, piece('A', { included: false }))],
    ['a new weight', withPiece(job, piece('A', { weightLb: 30_001 }))],
    ['a new piece', withPiece(job, piece('C'))],
    ['deleting a piece', withoutPiece(job, 'A')],
    ['a new clearance', { ...job, clearance: { ...job.clearance, truckCribIn: 6 } }],
    ['another barge', withBargeCount(job, 1)],
    ['switching off a truck', { ...job, equipmentSwitches: { 'own-flatbed': false } }],
  ])('%s', (_, edited) => expect(stateOf(edited)).toBe('stale'));

  it('a change to the fleet or the limits', () => {
    expect(stateOf(job, fleetWith({ tareLb: 31_000 }))).toBe('stale');
    expect(stateOf(job, FLEET, { ...DEFAULT_LIMITS, heightIn: 168 })).toBe('stale');
  });

  it('a load breaking a rule, though its inputs are the same', () => {
    const [first, ...rest] = job.stacked.plan.loads;
    const placements = first.placements.map((at) => ({ ...at, xIn: -50 }));
    const plan = { ...job.stacked.plan, loads: [{ ...first, placements }, ...rest] };
    expect(stateOf({ ...job, stacked: { ...job.stacked, plan } })).toBe('stale');
  });

  it('losing a load, though its inputs are the same', () => {
    const plan = { ...job.stacked.plan, loads: job.stacked.plan.loads.slice(1) };
    expect(stateOf({ ...job, stacked: { ...job.stacked, plan } })).toBe('stale');
  });
});

it('is a draft until it is stacked', () => {
  expect(stateOf(draftJob([piece('A')]))).toBe('draft');
});

it('names what changed', () => {
  const edited = withBargeCount(withPiece(job, piece('C')), 1);
  expect(explainStale(job.stacked, today(edited), 'imperial')).toBe(
    'Changed since this plan was made: the pieces, the barges.',
  );
});

it.each([
  [/^1 piece is not planned yet\.$/, today(withPiece(job, piece('C')))],
  [
    /^Load \d breaks a rule\. 49,000 lb is over the 48,000 lb payload\.$/,
    today(withPiece(job, piece('A', { weightLb: 49_000 }))),
  ],
  [/^It uses more trucks/, today(job, fleetWith({ unitCount: 1 }))],
])('says what Fill barges left undone: %s', (words, input) => {
  expect(explainStale(fillBarges(input, job.stacked).stacked, input, 'imperial')).toMatch(words);
});

describe('the tow', () => {
  it('repeats the last choice, and gives each slot an id of its own', () => {
    const mixed = withBargeCount(withBargeInSlot(withBargeCount(job, 2), 1, 'builtin-standard-hopper'), 3);
    expect(mixed.bargeIds).toEqual([DEFAULT_BARGE_ID, 'builtin-standard-hopper', 'builtin-standard-hopper']);
    expect(parsePlanInput(today(mixed)).barges.map(({ id }) => id)).toEqual([
      'barge-1',
      'barge-2',
      'barge-3',
    ]);
  });

  it('skips a slot whose barge has left the fleet', () => {
    const barges = today({ ...job, bargeIds: ['deleted', DEFAULT_BARGE_ID] }).barges;
    expect(barges.map(({ id }) => id)).toEqual(['barge-2']);
  });
});
