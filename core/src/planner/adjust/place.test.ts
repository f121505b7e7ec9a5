import { describe, expect, it } from 'vitest';

import type { Stacked } from '../../model';
import { describeViolation } from '../../rules';
import { barges, broker, job, type Row } from '../testing/jobs';
import { dragTo } from './drag';
import { baseOptions, gripOf, outcomeOf, tryAt, tryEndForEnd, tryOn, tryTurned } from './place';
import {
  at,
  FLATBED,
  flatbed,
  isSound,
  laidOut,
  made,
  placementOf,
  stackable,
  told,
} from './testing/by-hand';

const rows: Row[] = [
  [100, 60, 30, 9000, { stackable }],
  [40, 20, 30, 900, { stackable }],
  [80, 40, 30, 500, { stackable, mayTurn: false }],
];
const deck = laidOut(job(rows, flatbed), [
  FLATBED,
  at('A', 200, 21),
  at('B', 200, 21, 38, 'A'),
  at('C', 400, 0),
]);
const grip = (pieceId: string, { input, plan }: Stacked = deck) =>
  gripOf(input, plan.loads[0], `${pieceId}#1`);
const drag = (pieceId: string, aftIn: number, rightIn: number, from = deck) =>
  dragTo(grip(pieceId, from), { aftIn, rightIn, snapIn: 5 }, 'imperial');

describe('a drag', () => {
  it('takes along what rests on the piece, and the axle weights follow', () => {
    const { pile, evaluation } = drag('A', -100.3, 0);
    expect(pile).toEqual([at('A', 100, 21), at('B', 100, 21, 38, 'A')]);
    // 9,900 lb goes 100 in forward on a lever of 456 in.
    expect(deck.plan.loads[0].axles!.trailerLb - evaluation.axles!.trailerLb).toBeCloseTo(
      (9900 * 100) / 456,
      -1,
    );
  });

  it.each([
    ['against a neighbour', -97, 0, [300, 0], { xIn: 300, yIn: 0 }],
    ['in line with a neighbour', -97, 18, [300, 21], { xIn: 300, yIn: 21 }],
    ['to the centre line', 40, 34, [440, 31], { xIn: null, yIn: 51 }],
    ['to the edges, which stop it', 900, 900, [496, 62], { xIn: 576, yIn: 102 }],
    ['to a whole inch elsewhere', 20.4, 11.7, [420, 12], { xIn: null, yIn: null }],
  ])('snaps %s', (_name, aftIn, rightIn, corner, guides) => {
    const step = drag('C', aftIn, rightIn);
    expect([[step.pile[0].xIn, step.pile[0].yIn], step.guides, step.breaches]).toEqual([corner, guides, []]);
  });

  it('keeps a stacked piece on its base, and changes nothing if it ends where it began', () => {
    expect(drag('B', 500, 500).pile).toEqual([at('B', 260, 61, 38, 'A')]);
    expect(outcomeOf(drag('A', 3, -4))).toEqual({ refusal: null, changes: [] });
  });

  it('names the rule and the pieces of a spot that may not be kept', () => {
    const step = drag('C', -150, 0);
    expect(step.breaches).toMatchObject([{ rule: 'overlap', units: [{ pieceId: 'A' }, { pieceId: 'C' }] }]);
    expect(told(deck, outcomeOf(step))).toBe('A overlaps C');
  });

  it("keeps a warning on a truck, and a barge's air, but not a list", () => {
    expect(told(deck, outcomeOf(drag('A', -200, 0)))).toMatch(/gets a warning.*centre of gravity/);
    const input = job(
      [
        [300, 100, 60, 200_000],
        [100, 60, 40, 900],
      ],
      { barges: barges('Deck 110') },
    );
    const afloat = laidOut(input, ['barge-1', at('A', 480, 106, 12), at('B', 12, 126, 12)]);
    expect(drag('B', 342, 0, afloat)).toMatchObject({ pile: [{ xIn: 356 }], breaches: [] });
    expect(told(afloat, outcomeOf(drag('A', 0, 90, afloat)))).toMatch(/^The barge lists .* to the right/);
  });

  it('refuses a step in the deck, and a higher deck that would need a permit', () => {
    const low = laidOut(job([[100, 96, 110, 9000]]), [broker('Step deck 53').id, at('A', 300, 3)]);
    expect(told(low, outcomeOf(drag('A', -200, 0, low)))).toBe('A does not lie on one level of the deck');
    expect(told(low, outcomeOf(drag('A', -300, 0, low)))).toMatch(/^A height of 14' 6" is over 13' 6"/);
  });
});

describe('a pile', () => {
  it('turns about its middle as one body, and turns back', () => {
    const turned = made(deck, outcomeOf(tryTurned(grip('A'))));
    // Its front goes to the left, so what lay at its front left lies at its rear left.
    expect(['A', 'B'].map((id) => placementOf(turned, id))).toEqual([
      { ...at('A', 220, 1), rotated: true },
      { ...at('B', 260, 1, 38, 'A'), rotated: true },
    ]);
    expect(tryTurned(grip('A', turned)).pile).toEqual(deck.plan.loads[0].placements.slice(0, 2));
    expect(told(deck, outcomeOf(tryTurned(grip('C'))))).toBe('C may not be turned');
  });

  it('goes end for end, with its centre of gravity', () => {
    expect(tryEndForEnd(grip('A')).pile[1]).toEqual({ ...at('B', 260, 61, 38, 'A'), reversed: true });
    const lopsided = laidOut(job([[300, 96, 60, 9000, { cgIn: 100 }]], flatbed), [FLATBED, at('A', 100, 3)]);
    expect(tryEndForEnd(grip('A', lopsided)).evaluation.cgFromFrontIn).toBe(300);
  });

  it('goes on another piece or down to the deck, at the nearest free spot', () => {
    const on = made(deck, outcomeOf(tryOn(grip('C'), 'A#1')));
    expect([placementOf(on, 'C'), isSound(on)]).toEqual([at('C', 220, 41, 38, 'A'), true]);
    expect(tryOn(grip('B'), null).pile).toEqual([at('B', 200, 1)]);
  });

  it('is told what it may rest on, with the rule against the rest', () => {
    const options = [...baseOptions(grip('B'))].concat([...baseOptions(grip('A'))]);
    expect(
      options.map(({ base, breach }) => [
        base?.label,
        breach && describeViolation(deck.input, breach, 'imperial'),
      ]),
    ).toEqual([
      [undefined, null],
      ['C', '900 lb rests on C, which weighs 500 lb'],
      ['C', 'A sticks out past C'],
    ]);
  });

  it('takes a typed position exactly, if it is on the deck', () => {
    const typed = (xIn: number) => outcomeOf(tryAt(grip('C'), { ...at('C', xIn, 0.25) }));
    expect(placementOf(made(deck, typed(333.5)), 'C')).toEqual(at('C', 333.5, 0.25));
    expect(told(deck, typed(500))).toBe('C does not lie on one level of the deck');
  });
});
