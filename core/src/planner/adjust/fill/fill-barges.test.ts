import { describe, expect, it } from 'vitest';

import { unitKey, type Stacked } from '../../../model';
import { checkLoad, unplannedUnits } from '../../../rules';
import { barges, job, type Row } from '../../testing/jobs';
import { at, flatbed, isSound, laidOut, stackable, stacked, without } from '../testing/by-hand';
import { fillBarges } from './fill-barges';

describe('Fill barges', () => {
  const [deck] = barges('Deck 110');
  const tow = { barges: [{ ...deck, cargoLengthFt: 54, cargoWidthFt: 13 }] };
  const rows: Row[] = [
    [300, 130, 60, 30_000],
    [300, 120, 60, 30_000],
    [300, 110, 60, 30_000],
    [300, 96, 60, 30_000],
  ];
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

  it('restows a barge where that makes room, and says so, but never a locked one', () => {
    const input = job(rows.slice(0, 2), tow);
    const before = laidOut(without(input, 'B'), [deck.id, at('A', 174, 13, 12)]);
    const filled = fillBarges(input, before);
    expect([filled.added, filled.restowed, isSound(filled.stacked)]).toEqual([1, [1], true]);

    const locked = {
      ...before,
      plan: { ...before.plan, loads: [{ ...before.plan.loads[0], locked: true }] },
    };
    expect(fillBarges(input, locked)).toMatchObject({ added: 0, restowed: [] });
  });

  it('levels a barge that a left-out piece leaves listing', () => {
    const input = job(
      [
        [300, 100, 60, 200_000],
        [300, 100, 60, 200_000],
        [100, 60, 40, 900],
      ],
      { barges: [deck] },
    );
    const before = laidOut(input, [
      deck.id,
      at('A', 480, 12, 12),
      at('B', 480, 200, 12),
      at('C', 12, 126, 12),
    ]);
    const filled = fillBarges(without(input, 'B'), before);
    expect([filled.restowed, filled.putAshore, isSound(filled.stacked)]).toEqual([[1], 0, true]);
  });

  it('takes off a tall piece when the lighter barge would hit the bridge, and takes it back with its ballast', () => {
    const input = job(
      [
        [200, 100, 200, 20_000],
        [300, 100, 60, 400_000],
      ],
      { barges: [deck], lowestBridgeFt: 22 },
    );
    const before = laidOut(input, [deck.id, at('A', 200, 106, 12), at('B', 500, 106, 12)]);
    expect(isSound(before)).toBe(true);
    const off = fillBarges(without(input, 'B'), before);
    expect([off.putAshore, off.stacked.plan.loads]).toEqual([1, []]);
    const on = fillBarges(input, off.stacked);
    expect([aboard(on.stacked), isSound(on.stacked)]).toEqual([['A#1', 'B#1'], true]);
  });

  it('takes back each piece of a full barge, though its riders have taken its room', () => {
    const beams = Array.from({ length: 40 }, (_, i): Row => [
      180 + ((i * 137) % 390),
      10 + ((i * 53) % 80),
      10 + ((i * 29) % 50),
      900 + ((i * 977) % 9000),
      { stackable, qty: 4 },
    ]);
    const before = stacked(job(beams, { barges: [deck] }));
    const onDeck = before.plan.loads[0].placements.filter(({ onTopOf }) => onTopOf === null);
    for (const pieceId of new Set(onDeck.map((placement) => placement.pieceId))) {
      const off = fillBarges(without(before.input, pieceId), before).stacked;
      const on = fillBarges(before.input, off).stacked;
      expect(aboard(on)).toEqual(expect.arrayContaining(aboard(before)));
      expect([checkLoad(on.input, on.plan.loads[0]), on.plan.fullerBarges]).toEqual([[], undefined]);
    }
  });

  it('gives a new barge a number that no load has had', () => {
    const before = stacked(job(rows.slice(2), flatbed));
    const { stacked: filled } = fillBarges(
      without(before.input, before.plan.loads[1].placements[0].pieceId),
      before,
    );
    expect(filled.plan).toMatchObject({ loads: [{ index: 1 }], lastLoadIndex: 2 });
    const { plan } = fillBarges({ ...before.input, ...tow }, filled).stacked;
    expect(plan.loads.map(({ carrier, index }) => `${carrier} ${index}`)).toEqual(['barge 3', 'broker 1']);
  });
});
