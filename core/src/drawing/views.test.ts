import { describe, expect, it } from 'vitest';

import { BUILTIN_BARGES, STARTER_EQUIPMENT } from '../catalog';
import { drawingToSvg, drawSideView, drawThumbnail, drawTopView, pieceAt } from '.';
import { centreOf, heightOf, widthOf } from './rects';
import { reportOf } from './testing/reports';
import { extentsOf, wordsOf } from './testing/shapes';

// One pixel to the inch.
const LIFE_SIZE = { units: 'imperial', width: 1000, span: { fromIn: -200, toIn: 800 } } as const;
const PHONE = { units: 'imperial', width: 340 } as const;

const flatbed = reportOf('starter-flatbed-48', [
  { mark: 'SKID', size: [200, 40, 50], at: [100, 6], weightLb: 9000 },
  { mark: 'LID', size: [80, 30, 20], at: [110, 10], on: 'SKID', weightLb: 1000 },
]);

describe('the top view', () => {
  it('draws a piece to scale, with the front at the left and the left side at the foot', () => {
    const drawing = drawTopView(flatbed, LIFE_SIZE);
    const [deck] = extentsOf(drawing, 'hold');
    const [skid] = extentsOf(drawing, 'piece');
    expect([widthOf(deck), heightOf(deck)]).toEqual([576, 102]);
    expect([widthOf(skid), heightOf(skid)]).toEqual([200, 40]);
    expect([skid.left - deck.left, deck.bottom - skid.bottom]).toEqual([100, 6]);
  });

  it('marks the centre of gravity, and the middle 40 % of the deck', () => {
    const drawing = drawTopView(flatbed, LIFE_SIZE);
    const [deck] = extentsOf(drawing, 'hold');
    const mark = centreOf(extentsOf(drawing, 'cgQuarters')[0]);
    const band = extentsOf(drawing, 'band').find((rect) => widthOf(rect) > heightOf(rect))!;
    expect(mark.x - deck.left).toBeCloseTo((9000 * 200 + 1000 * 150) / 10_000);
    expect(deck.bottom - mark.y).toBeCloseTo((9000 * 26 + 1000 * 25) / 10_000);
    expect(band.left - deck.left).toBeCloseTo(172.8);
    expect(band.right - deck.left).toBeCloseTo(403.2);
  });

  it('narrows the band to where no axle is overloaded', () => {
    // The drives have room for 22,512 lb on the kingpin and the spread for 31,488 lb, 456 in behind it.
    const full = reportOf('starter-flatbed-48', [
      { mark: 'A', size: [99, 99, 60], at: [250, 1], weightLb: 48_000 },
    ]);
    const drawing = drawTopView(full, LIFE_SIZE);
    const band = extentsOf(drawing, 'band').find((rect) => widthOf(rect) > heightOf(rect))!;
    expect(band.left - 200).toBeCloseTo(30 + (456 * (48_000 - 22_512)) / 48_000, 0);
    expect(band.right - 200).toBeCloseTo(30 + (456 * 31_488) / 48_000, 0);
  });

  it('marks what overhangs each side', () => {
    const wide = reportOf('starter-flatbed-48', [{ mark: 'DRUM', size: [300, 140, 60], at: [100, -19] }]);
    const drawing = drawTopView(wide, LIFE_SIZE);
    expect(extentsOf(drawing, 'excess').map(heightOf)).toEqual([19, 19]);
    expect(wordsOf(drawing)).toContain(`Overhang 1' 7" a side`);
    expect(extentsOf(drawTopView(flatbed, LIFE_SIZE), 'excess')).toEqual([]);
  });

  it('names a covered base on the piece that covers it', () => {
    const pair = reportOf('starter-flatbed-48', [
      { mark: 'A', size: [200, 90, 30], at: [100, 6] },
      { mark: 'B', size: [200, 90, 30], at: [100, 6], on: 'A' },
    ]);
    expect(wordsOf(drawTopView(pair, PHONE), 'number')).toEqual(['2/1']);
    expect(wordsOf(drawTopView(pair, { ...PHONE, tier: 1 }), 'number')).toEqual(['1']);
  });

  it('points to a piece too small for its number, and the number can be tapped', () => {
    const drawing = drawTopView(
      reportOf('starter-flatbed-48', [{ mark: 'PIN', size: [9, 9, 9], at: [280, 46] }]),
      PHONE,
    );
    const { x, y } = centreOf(drawing.targets[1].bounds);
    expect(wordsOf(drawing, 'number')).toEqual(['1']);
    expect(extentsOf(drawing, 'leader')).toHaveLength(1);
    expect(pieceAt(drawing, x, y)).toBe('p0#1');
  });

  it('gives a tap to the piece on top, to its base when that tier is shown, and to nothing far away', () => {
    const drawing = drawTopView(flatbed, LIFE_SIZE);
    const { x, y } = centreOf(extentsOf(drawing, 'stackedPiece')[0]);
    expect(pieceAt(drawing, x, y)).toBe('p1#1');
    expect(pieceAt(drawTopView(flatbed, { ...LIFE_SIZE, tier: 1 }), x, y)).toBe('p0#1');
    expect(pieceAt(drawing, x + 300, y)).toBeNull();
  });

  it('rules the deck in the units of the job', () => {
    expect(wordsOf(drawTopView(flatbed, PHONE))).toContain('40 ft');
    expect(wordsOf(drawTopView(flatbed, { ...PHONE, units: 'metric' }))).toContain('10 m');
  });
});

describe('the side view', () => {
  it('stands each tier on its cribbing, under the legal height line', () => {
    const drawing = drawSideView(flatbed, LIFE_SIZE);
    const road = extentsOf(drawing, 'ground')[0].top;
    const heights = (role: Parameters<typeof extentsOf>[1]) =>
      extentsOf(drawing, role).map(({ top, bottom }) => [road - bottom, road - top]);
    expect(heights('piece')).toEqual([[64, 114]]);
    expect(heights('stackedPiece')).toEqual([[118, 138]]);
    expect(
      heights('crib')
        .flat()
        .sort((a, b) => a - b),
    ).toEqual([60, 64, 114, 118]);
    expect(heights('limit')).toEqual([[162, 162]]);
  });

  it('marks the part of a piece that is over the legal height', () => {
    const tall = reportOf('starter-double-drop', [{ mark: 'TANK', size: [300, 100, 160], at: [140, 1] }]);
    const drawing = drawSideView(tall, LIFE_SIZE);
    expect(extentsOf(drawing, 'excess').map(heightOf)).toEqual([22 + 4 + 160 - 162]);
    expect(wordsOf(drawing, 'limitNote')).toEqual([`Height 15' 6"`, `Legal 13' 6"`]);
  });

  it('floats a hopper at its draft, and measures its air clearance to the coaming', () => {
    // 204 tons sink it 12 in, to 2.6 ft. Its coaming is then 12 - 2.6 + 4 ft above the water.
    const barge = reportOf(
      'builtin-rake-hopper',
      [{ mark: 'CW', size: [200, 100, 40], at: [100, 100], weightLb: 408_000 }],
      'imperial',
      { lowestBridgeFt: 20 },
    );
    const drawing = drawSideView(barge, LIFE_SIZE);
    const water = extentsOf(drawing, 'waterline')[0].top;
    expect(extentsOf(drawing, 'rig')[0].bottom - water).toBeCloseTo(31.2);
    expect(water - extentsOf(drawing, 'deck')[0].top).toBeCloseTo(160.8);
    expect(water - extentsOf(drawing, 'limit')[0].top).toBeCloseTo(240);
    expect(wordsOf(drawing)).toEqual(expect.arrayContaining([`Draft 2' 7.2"`, `Air clearance 13' 4.8"`]));
  });

  it('brings the selected piece in front of one that hides it', () => {
    const abreast = reportOf('starter-flatbed-48', [
      { mark: 'NEAR', size: [200, 40, 60], at: [100, 0] },
      { mark: 'FAR', size: [150, 40, 50], at: [120, 50] },
    ]);
    expect(wordsOf(drawSideView(abreast, LIFE_SIZE), 'mark')).toEqual(['NEAR']);
    expect(wordsOf(drawSideView(abreast, { ...LIFE_SIZE, selectedKey: 'p1#1' }), 'selectedText')).toEqual([
      '2',
      'FAR',
    ]);
  });
});

it.each([...STARTER_EQUIPMENT, ...BUILTIN_BARGES].map(({ id }) => id))(
  'keeps all of %s in the picture',
  (id) => {
    const report = reportOf(id, [{ mark: 'A', size: [60, 60, 60], at: [20, 12] }]);
    for (const drawing of [drawTopView(report, PHONE), drawSideView(report, PHONE), drawThumbnail(report)]) {
      const parts = (['rig', 'deck', 'hold', 'piece'] as const).flatMap((role) => extentsOf(drawing, role));
      expect(parts.length).toBeGreaterThan(2);
      expect(
        parts.filter(
          (part) =>
            !(
              part.left >= 0 &&
              part.top >= 0 &&
              part.right <= drawing.width &&
              part.bottom <= drawing.height
            ),
        ),
      ).toEqual([]);
    }
  },
);

it('keeps a mark as text in SVG', () => {
  const report = reportOf('starter-flatbed-48', [{ mark: '<b>"A" & B', size: [400, 90, 60], at: [20, 6] }]);
  const svg = drawingToSvg(drawTopView(report, LIFE_SIZE));
  expect(svg).toContain('&lt;b&gt;&quot;A&quot; &amp; B');
  expect(svg).not.toContain('<b>');
});
