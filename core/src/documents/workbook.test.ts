import { XMLValidator } from 'fast-xml-parser';
import JSZip from 'jszip';
import readXlsx from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';

import type { Paperwork } from './paperwork';
import { paperworkWith, piece, unplanned } from './testing/paperwork';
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
    const [barge] = records((await sheetsOf(paperworkWith({}, { lowestBridgeFt: 14 }))).Loads);
    expect(barge.Warnings).toContain(`the lowest bridge gives 14' 0"`);
  });

  it('converts to metric, rounding up', async () => {
    const [barge, own] = records((await sheetsOf(paperworkWith({}, { units: 'metric' }))).Loads);
    expect(barge['Draft (m)']).toBe(0.65);
    expect(own).toMatchObject({ 'Overall height (mm)': 2743.2, 'Gross (kg)': 23_586.81 });
  });

  it('holds only what the chosen loads carry', async () => {
    const sheets = await sheetsOf(paperworkWith({ loadIndexes: [2] }));
    expect(Object.keys(sheets)).toEqual(['Loads', 'Placements', 'Pieces']);
    expect(records(sheets.Loads)).toMatchObject([{ Load: 2 }]);
    expect(records(sheets.Pieces)).toMatchObject([{ Mark: '007', Qty: 2 }]);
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
