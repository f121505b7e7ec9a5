import { describe, expect, it } from 'vitest';

import { unitKey, type Plan, type PlanInput, type Stacked } from '../../model';
import { checkPlan, unplannedUnits } from '../../rules';
import { stack } from '../stack';
import { audit } from '../testing/audit';
import { barges, broker, job, loadWith, own, type Row } from '../testing/jobs';
import { fillBarges } from './fill-barges';
import { moveUnit, type MoveTarget } from './move';

const stacked = (input: PlanInput): Stacked => ({ input, plan: stack(input) });
const isSound = ({ input, plan }: Stacked) => !checkPlan(input, plan).length;
const flatbed = { equipment: [broker('Flatbed 48')] };
const newFlatbed: MoveTarget = { kind: 'new', carrier: 'broker', equipmentId: 'starter-flatbed-48' };
const stackable = true;

function move(from: Stacked, pieceId: string, to: string | MoveTarget) {
  const target: MoveTarget =
    typeof to === 'string' ? { kind: 'load', index: loadWith(from.plan, to).index } : to;
  return moveUnit(from, { pieceId, unitNo: 1 }, target, 'imperial') as { plan: Plan; refusal?: string };
}

describe('a move', () => {
  it.each<[Row, Row, Partial<PlanInput>, string]>([
    [[100, 96, 60, 24_000], [100, 96, 60, 24_900], flatbed, '48,900 lb is over the 48,000 lb payload'],
    [[103, 30, 20, 200], [474, 73, 20, 200], flatbed, 'There is no room for A'],
    [[48, 40, 40, 500], [200, 96, 80, 60_000], {}, 'an overweight load is one piece'],
    [
      [140, 130, 60, 5000],
      [120, 90, 150, 5000],
      {},
      `A would make the width 10' 10", over 8' 6", and no one piece would need all of that permit`,
    ],
    [
      [240, 96, 114, 9000],
      [560, 96, 60, 9000],
      {},
      `A would make the height 14' 10", over 13' 6", and another truck spares it that permit`,
    ],
    [[240, 110, 114, 9000], [560, 96, 60, 9000], {}, `A would make the height 14' 10"`],
  ])('is refused with the rule in figures (%#)', (a, b, rest, refusal) => {
    expect(move(stacked(job([a, b], rest)), 'A', 'B').refusal).toContain(refusal);
  });

  it('takes along what rests on the piece, and marks both loads', () => {
    const before = stacked(
      job(
        [
          [200, 96, 40, 5000, { stackable }],
          [100, 90, 40, 900, { stackable }],
          [370, 96, 60, 9000],
        ],
        flatbed,
      ),
    );
    const { plan } = move(before, 'A', newFlatbed);
    expect(
      plan.loads.map((load) => [
        load.index,
        load.adjusted,
        load.placements.map((at) => `${at.pieceId} on ${at.onTopOf}`),
      ]),
    ).toEqual([
      [1, true, ['C on null']],
      [2, true, ['A on null', 'B on A#1']],
    ]);
    const back = move({ ...before, plan }, 'C', 'A').plan;
    expect(back.loads.map((load) => load.index)).toEqual([2]);
    expect(audit(before.input, back)).toEqual([]);
  });

  it('does not leave a rider on a permit that it does not need', () => {
    const before = stacked(
      job(
        [
          [200, 130, 110, 9000],
          [200, 96, 110, 9000],
        ],
        {
          equipment: [
            own('Flatbed 48', 2, { deckHeightsIn: [60] }),
            broker('Van 53', { insideHeightIn: 120 }),
          ],
        },
      ),
    );
    expect(move(before, 'A', { kind: 'new', carrier: 'own', equipmentId: 'own Flatbed 48' }).refusal).toMatch(
      /^Without it, load 1 breaks a rule/,
    );
  });

  it('respects locks and the number of own trucks', () => {
    const before = stacked(
      job(
        [
          [100, 96, 60, 900],
          [100, 96, 60, 800],
        ],
        { equipment: [own('Flatbed 48'), broker('Flatbed 48')] },
      ),
    );
    expect(move(before, 'A', { kind: 'new', carrier: 'own', equipmentId: 'own Flatbed 48' }).refusal).toBe(
      'Every own Flatbed 48 is in use',
    );
    const locked = {
      ...before,
      plan: { ...before.plan, loads: [{ ...before.plan.loads[0], locked: true }] },
    };
    expect(move(locked, 'A', newFlatbed).refusal).toBe('Load 1 is locked');
  });
});

describe('Fill barges', () => {
  const [deck] = barges('Deck 110');
  const tow = { barges: [{ ...deck, cargoLengthFt: 54, cargoWidthFt: 13 }] };
  const rows: Row[] = [
    [300, 130, 60, 30_000],
    [300, 120, 60, 30_000],
    [300, 110, 60, 30_000],
    [300, 96, 60, 30_000],
  ];
  const without = (input: PlanInput, id: string) => ({
    ...input,
    pieces: input.pieces.map((piece) => ({ ...piece, included: piece.id !== id })),
  });
  const aboard = ({ plan }: Stacked) => plan.loads[0].placements.map(unitKey).sort();

  it('loads a draft hardest first, and leaves the rest not planned yet', () => {
    const { stacked: filled, added } = fillBarges(job(rows, tow), null);
    expect([added, aboard(filled)]).toEqual([2, ['A#1', 'B#1']]);
    expect(unplannedUnits(filled.input, filled.plan).map(unitKey)).toEqual(['C#1', 'D#1']);
    expect(isSound(filled)).toBe(false);
  });

  it('takes a left-out piece off, moves nothing else, and offers its place to the hardest truck piece', () => {
    const before = stacked(job(rows, tow));
    const { stacked: filled, added, offer } = fillBarges(without(before.input, 'A'), before);
    expect([added, isSound(filled)]).toEqual([0, true]);
    expect(filled.plan.loads[0].placements).toEqual(
      before.plan.loads[0].placements.filter(({ pieceId }) => pieceId === 'B'),
    );
    expect(offer).toMatchObject({ moved: 1, trucksSaved: 1 });
    expect([aboard(offer!.stacked), isSound(offer!.stacked)]).toEqual([['B#1', 'C#1'], true]);
  });

  it('takes the place of what rested on a left-out piece', () => {
    const before = stacked(
      job(
        [
          [570, 96, 40, 5000, { stackable }],
          [100, 90, 40, 900, { stackable }],
        ],
        flatbed,
      ),
    );
    const { stacked: filled } = fillBarges(without(before.input, 'A'), before);
    expect([filled.plan.loads, unplannedUnits(filled.input, filled.plan).map(unitKey)]).toEqual([
      [],
      ['B#1'],
    ]);
  });

  it('keeps a deleted trailer in the snapshot, so that its load can still be drawn', () => {
    const before = stacked(job([[100, 96, 60, 900]], flatbed));
    expect(fillBarges({ ...before.input, equipment: [] }, before).stacked.input.equipment).toEqual(
      before.input.equipment,
    );
  });
});
