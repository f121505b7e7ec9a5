import { describe, expect, it } from 'vitest';

import { summarize } from '../../testing/read';
import { buildWorkbook } from '../../testing/workbook';
import { openListFile } from '../open-list';

const HEADER = ['Mark', 'Description', 'L (in)', 'W (in)', 'H (in)', 'Weight (lb)'];

async function read(rows: (string | number)[][], view: Parameters<typeof buildWorkbook>[2]) {
  return summarize((await openListFile(await buildWorkbook({ List: rows }, {}, view)))[0]);
}

describe('a hidden column', () => {
  it('gives way to a shown one, though its heading is better or its figures larger', async () => {
    const rows = [
      [
        'Mark',
        'Old length (in)',
        'New length (in)',
        'W (in)',
        'H (in)',
        'Gross (lb)',
        'Weight (lb)',
        'Number',
      ],
      ['A', 200, 120, 60, 50, 4000, 9000, 3],
    ];
    expect(await read(rows, { hidden: [1, 5, 7] })).toMatchObject({ asks: [], pieces: ['A 120x60x50 9000'] });
  });

  it('is read where no other serves, and says so', async () => {
    const { pieces, notices } = await read([HEADER, ['A', '', 120, 60, 50, 900]], { hidden: [5] });
    expect(pieces).toEqual(['A 120x60x50 900']);
    expect(notices).toContain('These columns are read, though the sheet hides them: F.');
  });
});

describe('cells merged down', () => {
  const SIZES = ['C2:C3', 'D2:D3', 'E2:E3'];
  const top = ['1', 'Gearbox', 120, 60, 50, 900];

  it('give their size to each piece, whatever is stored beneath them', async () => {
    const { pieces } = await read([HEADER, top, ['2', 'Twin', 7, '', '', 950]], { merged: SIZES });
    expect(pieces).toEqual(['1 120x60x50 900', '2 120x60x50 950']);
  });

  it('give their weight to a piece with a mark of its own, which is then to check', async () => {
    const { good } = await read([HEADER, top, ['2', 'Twin']], { merged: [...SIZES, 'F2:F3'] });
    expect(good[1]).toMatchObject({ piece: { weightLb: 900 }, doubt: expect.stringMatching(/merged/) });
  });

  it('do not make a second case of what is inside one', async () => {
    const header = ['Case no', ...HEADER.slice(1)];
    expect(await read([header, top, ['', 'Bolts']], { merged: [...SIZES, 'A2:A3', 'F2:F3'] })).toMatchObject({
      pieces: ['1 120x60x50 900'],
      skipped: [{ row: 3, reason: 'Inside the package above' }],
    });
    expect(
      await read([header, top, ['', 'Bolts', '', '', '', 40]], { merged: [...SIZES, 'A2:A3'] }),
    ).toMatchObject({
      pieces: ['1 120x60x50 900'],
      bad: [{ row: 3, reason: expect.stringMatching(/shares the case above/) }],
    });
  });
});

it('reads a mark as its format pads it, and a weight in the unit that its format shows', async () => {
  const styles = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="#,##0&quot; kg/ea&quot;"/></numFmts>
    <cellXfs><xf numFmtId="2"/><xf numFmtId="164"/></cellXfs></styleSheet>`;
  const header = HEADER.map((text) => `<c t="str"><v>${text}</v></c>`).join('');
  const cells = ['1.1', '', '120', '60', '50'].map((value) => `<c><v>${value}</v></c>`).join('');
  const rows = `<row>${header}</row><row>${cells}<c s="1"><v>4000</v></c></row>`;
  const [sheet] = await openListFile(await buildWorkbook({ List: rows }, { 'xl/styles.xml': styles }));
  expect(summarize(sheet, 'in kg').pieces).toEqual(['1.10 120x60x50 4000']);
});
