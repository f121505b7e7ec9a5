import { XMLValidator } from 'fast-xml-parser';
import JSZip from 'jszip';
import readXlsx from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';

import type { Paperwork } from './paperwork';
import {
  at,
  handMadePlan,
  oneLoad,
  paperworkWith,
  piece,
  unplanned,
  WITH_BAD_ROWS,
} from './testing/paperwork';
import { planWorkbook } from './workbook';

/** Read by a library that shares no code with ours. */
async function sheetsOf(paperwork: Paperwork) {
  const sheets = await readXlsx(Buffer.from(await planWorkbook(paperwork)), { trim: false });
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

function records([heads, ...rows]) {
  return rows.map((row) => Object.fromEntries(heads.map((head, i) => [head, row[i]])));
}

async function partOf(paperwork: Paperwork, path: string) {
  return (await JSZip.loadAsync(await planWorkbook(paperwork))).file(path).async('string');
}

describe('the workbook', () => {
  it('writes a right-to-left mark as it was typed, so that a look-up finds it', async () => {
    const drum = piece('مضخة', [100, 90, 20], 900, { qty: 3, stackable: true });
    const base = at(drum.id, 238, 6, 4);
    const top = { ...base, unitNo: 2, zIn: 28, onTopOf: `${drum.id}#1` };
    const stacked = oneLoad('starter-flatbed-48', [drum], [base, top]);
    stacked.plan.unassigned.push({ pieceId: drum.id, unitNo: 3, reason: '' });
    const sheets = await sheetsOf(paperworkWith({ stacked }));
    expect(records(sheets.Placements)[1]['On top of']).toBe('مضخة #1');
    expect(records(sheets.Unassigned)[0].Piece).toBe('مضخة #3');
  });

  it('gives each load its figures as numbers, under heads with units', async () => {
    expect(records((await sheetsOf(paperworkWith())).Loads)).toMatchObject([
      { Load: 1, Carrier: 'Barge', 'Gross (lb)': 204_000, 'Draft (ft)': 2.1, 'Air clearance (ft)': 15.2 },
      {
        Load: 2,
        Pieces: 2,
        'Overall height (in)': 108,
        'CG from front (in)': 288,
        'Draft (ft)': null,
        Permit: 'No',
      },
      {
        Load: 3,
        'Cargo width (in)': 120,
        Permit: 'Yes',
        'Permit reasons': expect.stringContaining('Over-width'),
      },
    ]);
  });

  it('gives a truck its axles and a barge its stability', async () => {
    expect(records((await sheetsOf(paperworkWith())).Loads)).toMatchObject([
      {
        'Steer axle, estimated (lb)': null,
        // A share of 1 - 1.6 / 2.1 at 9.8 ft above the keel makes KG 6.905 ft, and GM 1.05 + 48.611 - 6.905.
        'GM (ft)': 42.75,
        'Freeboard (ft)': 9.9,
        'Heaviest bearing (lb/sq ft)': 306,
        'Stability note': expect.stringContaining('no survey'),
      },
      {
        'Cargo length (in)': 240,
        'Steer axle, estimated (lb)': 11_384,
        'Drive axles, estimated (lb)': 20_789,
        'Trailer axles, estimated (lb)': 19_828,
        'GM (ft)': null,
      },
      {},
    ]);
  });

  it("gives a load's overhang and group, and each piece's handling", async () => {
    const beam = piece('B', [630, 30, 30], 9000, { mayTurn: false, group: '007' });
    const stacked = oneLoad('starter-flatbed-48', [beam], [at('B', 0, 36, 4, { reversed: true })]);
    const { Loads, Placements } = await sheetsOf(paperworkWith({ stacked }));
    expect(records(Loads)).toMatchObject([
      { 'Rear overhang (in)': 54, Group: '007', 'For the driver': expect.stringContaining('flags') },
    ]);
    expect(records(Placements)).toMatchObject([
      { 'Weight each (lb)': 9000, 'End for end': 'Yes', Group: '007', Handling: 'Do not turn' },
    ]);
  });

  it('names the rows that failed import, and says so on every sheet', async () => {
    const sheets = await sheetsOf(paperworkWith({}, WITH_BAD_ROWS));
    for (const [[notice]] of Object.values(sheets)) expect(notice).toMatch(/^INCOMPLETE\. 2 rows/);
    expect(sheets['Rows not read'][2]).toEqual([7, 'TK-9', 'Tank', 'Weight "TBD" is not a number']);
  });

  it('places each unit, and keeps marks that look like numbers or formulas as text', async () => {
    expect(records((await sheetsOf(paperworkWith())).Placements)).toMatchObject([
      { Load: 1, Mark: 'VESSEL', 'From front (in)': 690 },
      { Load: 2, Order: 1, Mark: '007', Description: 'Pipe <DN200> & valve', 'On top of': null },
      { Load: 2, Order: 2, Unit: 2, 'Above deck (in)': 28, 'On top of': '007 #1' },
      { Load: 3, Mark: '=1+1', 'From left (in)': -9 },
    ]);
  });

  it('lists every piece, and the Unassigned with their reasons', async () => {
    const { Pieces, Unassigned } = await sheetsOf(paperworkWith());
    expect(Pieces).toHaveLength(6);
    expect(Pieces[5]).toEqual(['SPARE', null, 48, 40, 30, 500, 3, 'No', 'No']);
    expect(Unassigned[1]).toEqual(['HUGE', null, expect.stringContaining('900,000 lb is over')]);
  });

  it('warns of a bridge that is too low for a barge', async () => {
    const [barge] = records(
      (await sheetsOf(paperworkWith({ stacked: handMadePlan({ lowestBridgeFt: 14 }) }))).Loads,
    );
    expect(barge.Warnings).toContain(`lowest bridge is 14' 0"`);
  });

  it('converts to metric, rounding up', async () => {
    const [barge, own] = records((await sheetsOf(paperworkWith({}, { units: 'metric' }))).Loads);
    expect(barge['Draft (m)']).toBe(0.65);
    expect(own).toMatchObject({ 'Overall height (mm)': 2743.2, 'Gross (kg)': 23_586.81 });
  });

  it('holds only what the chosen loads carry', async () => {
    const sheets = await sheetsOf(paperworkWith({ loadIndexes: [2] }));
    expect(Object.keys(sheets)).toEqual(['Loads', 'Placements', 'Pieces']);
    expect(records(sheets.Loads.slice(1))).toMatchObject([{ Load: 2 }]);
    expect(records(sheets.Pieces.slice(1))).toMatchObject([{ Mark: '007', Qty: 2 }]);
    for (const [[notice]] of Object.values(sheets)) expect(notice).toBe('PART OF THE PLAN: load 2 only.');
  });

  it('says on every sheet that a stale plan is out of date', async () => {
    const sheets = Object.values(await sheetsOf(paperworkWith({ isStale: true })));
    expect(sheets.map((rows) => rows[0][0])).toEqual(Array(4).fill(expect.stringContaining('OUT OF DATE')));
  });

  it.each([
    [false, 'ySplit="1" topLeftCell="A2"'],
    [true, 'ySplit="2" topLeftCell="A3"'],
  ])('freezes the rows down to the heads (stale: %s)', async (isStale, split) => {
    const xml = await partOf(paperworkWith({ isStale }), 'xl/worksheets/sheet1.xml');
    expect(xml).toContain(`<pane ${split} activePane="bottomLeft" state="frozen"/>`);
  });

  it('writes what XML cannot hold in the way that Excel reads back', async () => {
    const stacked = unplanned([piece('a\u0001b\r\ud800 _x0041_ 🏗 ', [1, 1, 1], 1)]);
    const xml = await partOf(paperworkWith({ stacked }), 'xl/sharedStrings.xml');
    expect(xml).toContain('<t xml:space="preserve">a_x0001_b_x000D__xD800_ _x005F_x0041_ 🏗 </t>');
    expect(XMLValidator.validate(xml)).toBe(true);
  });
});
