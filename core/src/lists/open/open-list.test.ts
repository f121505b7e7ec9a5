import { textEncode } from '@borewit/text-codec';
import fc from 'fast-check';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';

import { pieceSchema } from '../../model';
import { readList } from '../read-list';
import { isGoodRow } from '../review/totals';
import { ListError, type Sheet } from '../sheet';
import { SAMPLE_LISTS } from '../testing/lists';
import { summarize } from '../testing/read';
import { buildWorkbook } from '../testing/workbook';
import { chooseSheet } from './choose-sheet';
import { openListFile, openPastedList } from './open-list';

const HEADER = ['Mark', 'Length (in)', 'Width (in)', 'Height (in)', 'Weight (lb)', 'Qty'];
const cellsOf = async (...workbook: Parameters<typeof buildWorkbook>) =>
  (await openListFile(await buildWorkbook(...workbook)))[0].rows.map(({ cells }) => cells);

it('reads the same pieces whatever the separator, quoting, line end, case, spacing and encoding', async () => {
  const table = [
    ['N°', 'Description', 'Length (in)', 'Width (in)', 'Height (in)', 'Weight (lb)', 'Qty', 'Stackable'],
    ['Ø-12', 'Coude 90°; "long", côté', '48.5', '8’ 6”', '30', '1,410', '2', 'Yes'],
    ['007', 'Skid', '144', '72', '66', '8200', '', 'no'],
  ];
  const style = fc.record({
    separator: fc.constantFrom(',', ';', '\t', '|'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r', '\n\n', '\n \n'),
    quotesAll: fc.boolean(),
    pad: fc.constantFrom('', ' '),
    recase: fc.constantFrom(
      String,
      (text: string) => text.toUpperCase(),
      (text: string) => text.toLowerCase(),
    ),
    file: fc.constantFrom(['', 'utf-8'], ['\ufeff', 'utf-8'], ['\ufeff', 'utf-16le'], ['', 'windows-1252']),
    trailing: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      style,
      async ({ separator, lineEnd, quotesAll, pad, recase, file: [bom, encoding], trailing }) => {
        const write = (cell: string) =>
          quotesAll || cell.includes(separator) || cell.includes('"')
            ? `"${cell.replace(/"/g, '""')}"`
            : cell;
        const lines = table.map(
          (cells, i) =>
            cells.map((cell) => pad + write(i ? cell : recase(cell)) + pad).join(separator) +
            (trailing ? separator : ''),
        );
        const [sheet] = await openListFile(textEncode(bom + lines.join(lineEnd), encoding));
        const { pieces, good } = summarize(sheet);
        expect(pieces).toEqual(['Ø-12 48.5x102x30 1410 q2 stack', '007 144x72x66 8200']);
        expect(good[0].piece.description).toBe(table[1][1]);
      },
    ),
    { seed: 6, numRuns: 300 },
  );
});

it('decodes an accent that comes only after pages of plain text', async () => {
  const [sheet] = await openListFile(textEncode(`${'A,plain\n'.repeat(5000)}B,Gehäuse`, 'windows-1252'));
  expect(sheet.rows[5000].cells).toEqual(['B', 'Gehäuse']);
});

it('reads the figures of a list whose names are in a local encoding, and says what is wrong with them', async () => {
  const [sheet] = await openListFile(textEncode(`${HEADER}\n\xcc\xe0\xf0\xea\xe0,100,50,50,900`, 'latin1'));
  expect(summarize(sheet)).toMatchObject({
    good: [{ row: 2 }],
    notices: [expect.stringMatching(/CSV UTF-8/)],
  });
});

describe('a workbook', () => {
  it('finds its strings among many that no cell uses', async () => {
    const strings = `<sst><si/>${'<si><t>unused</t></si>'.repeat(5000)}<si><r><t>Pu</t></r><r><t>mp</t></r></si></sst>`;
    const row = '<row><c t="s"><v>5001</v></c><c t="s"><v>0</v></c><c t="s"><v>6000</v></c></row>';
    expect(await cellsOf({ List: row }, { 'xl/sharedStrings.xml': strings })).toEqual([
      ['Pump', '', '#REF!'],
    ]);
  });

  it('marks a row that is struck out, but not one with a single struck cell', async () => {
    const styles = `<styleSheet><fonts><font><strike val="0"/></font><font><strike/></font></fonts>
      <cellXfs><xf fontId="0"/><xf fontId="1"/></cellXfs></styleSheet>`;
    const row = (...used: number[]) =>
      `<row>${used.map((style) => `<c s="${style}"><v>1</v></c>`).join('')}</row>`;
    const [{ rows }] = await openListFile(
      await buildWorkbook({ List: row(1, 1, 1) + row(0, 1, 0) }, { 'xl/styles.xml': styles }),
    );
    expect(rows.map(({ struckOut }) => struckOut)).toEqual([true, false]);
  });

  it('gives each kind of cell as the user sees it', async () => {
    const row = `<x:row r="3"><x:c t="inlineStr"><x:is><x:r><x:t>00</x:t></x:r><x:r><x:t>7 &amp; &#176;_x000A_a</x:t></x:r><x:rPh><x:t>no</x:t></x:rPh></x:is></x:c>
      <x:c r="C3"><x:v>88.48999999999999</x:v></x:c><x:c t="b"><x:v>1</x:v></x:c><x:c t="e"><x:v>#N/A</x:v></x:c>
      <x:c t="str"><x:f>A1</x:f><x:v>12E3</x:v></x:c><x:c><x:f>B1*2</x:f></x:c></x:row>`;
    expect(await cellsOf({ List: row })).toEqual([
      ['007 & °\na', '', 88.49, 'TRUE', '#N/A', '12E3', '=B1*2'],
    ]);
  });

  it('shows dates, units and leading zeros that only the number format holds', async () => {
    const formats = ['0.0 &quot;m&quot;', '000', '0.0, &quot;t&quot;', '[$-409]d\\-mmm;@'];
    const styles = `<styleSheet><numFmts>${formats.map((code, i) => `<numFmt numFmtId="${164 + i}" formatCode="${code}"/>`).join('')}</numFmts>
      <cellXfs>${[164, 165, 166, 167, 14, 4].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`;
    const row = `<row>${[2.438, 7, 4700, 45510, 45510, 45510].map((value, i) => `<c s="${i}"><v>${value}</v></c>`).join('')}</row>`;
    expect(await cellsOf({ List: row }, { 'xl/styles.xml': styles })).toEqual([
      ['2.4380 m', '007', '4.7 t', '2024-08-06', '2024-08-06', 45510],
    ]);
  });

  it('may hold its parts as UTF-16', async () => {
    const xml =
      '\ufeff<worksheet><sheetData><row><c t="str"><v>Gehäuse</v></c></row></sheetData></worksheet>';
    expect(await cellsOf({ List: [] }, { 'xl/worksheets/sheet0.xml': textEncode(xml, 'utf-16le') })).toEqual([
      ['Gehäuse'],
    ]);
  });

  it('keeps a stored number whatever the decimal mark of the text beside it', async () => {
    const [sheet] = await openListFile(
      await buildWorkbook({ List: [HEADER, ['A', 100.125, '50,5', 50, 900]] }),
    );
    expect(summarize(sheet).pieces).toEqual(['A 100.125x50.5x50 900']);
  });

  it('proposes the shown sheet that holds the list, and names the others that hold one', async () => {
    const list = (rows: number) => [HEADER, ...Array(rows).fill(['A', 100, 50, 50, 900])];
    const sheets = await openListFile(
      await buildWorkbook({
        Cover: [['Quote'], ['a'], ['b'], ['c']],
        '(Old)': list(9),
        Spares: list(1),
        Plant: list(2),
      }),
    );
    expect(chooseSheet(sheets)).toEqual({ index: 3, otherLists: ['Spares', '(Old)'] });
  });

  it('does not count formatted empty rows, and never unpacks a picture', async () => {
    const rows = `<row><c><v>1</v></c></row>${'<row><c s="1"/></row><row/>'.repeat(20_000)}`;
    expect(await cellsOf({ List: rows }, { 'xl/media/image1.png': new Uint8Array(101 * 2 ** 20) })).toEqual([
      [1],
    ]);
  });
});

describe('refuses, with the cause,', () => {
  const latin = (text: string) => textEncode(text, 'latin1');
  const compound = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1';
  it.each([
    ['an old .xls', () => latin(compound)],
    ['a password', () => latin(compound + [...'EncryptionInfo'].join('\0'))],
    ['a PDF', () => latin('%PDF-1.7')],
    ['a web page', () => latin('<html><table>')],
    ['a web page', () => latin('\n\n  <head>\n<title>Assemblies</title></head><body><table>')],
    ['a web page', () => latin('MIME-Version: 1.0\nContent-Type: multipart/related')],
    ['It is JSON', () => latin('{"pieces": []}')],
    [
      'CSV UTF-8',
      () => latin('\xc6\xb7\xc3\xfb,\xb3\xa4(mm),\xbf\xed(mm),\xb8\xdf(mm),\xd6\xd8(kg)\nA,1,2,3,4'),
    ],
    ['CSV UTF-8', () => latin('\xcc\xe0\xf0\xea\xe0;\xc4\xeb\xe8\xed\xe0;\xc2\xe5\xf1\nA;1;2')],
    [
      '200,000 filled cells',
      () => buildWorkbook({ List: `<row>${'<c><v>1</v></c>'.repeat(2560)}</row>`.repeat(79) }),
    ],
    ['2,000,000 cells', () => latin(`${'1,'.repeat(2000)}\n`.repeat(1001))],
    ['not a workbook', () => latin('\x89PNG\r\n\x1a\n\0\0\0\rIHDR')],
    ['not an .xlsx', () => new JSZip().file('content.xml', '<a/>').generateAsync({ type: 'uint8array' })],
    ['damaged', async () => (await buildWorkbook({ List: [HEADER] })).slice(0, 400)],
    ['larger than 20 MB', () => new Uint8Array(20 * 2 ** 20 + 1)],
    ['more than 20,000 rows', () => buildWorkbook({ List: '<row><c><v>1</v></c></row>'.repeat(20_001) })],
    ['No rows found', () => latin(' \n,,\n')],
    ['No rows found', () => new Uint8Array()],
    ['No rows found', () => buildWorkbook({ List: [['', ' ']] })],
  ])('%s', async (cause, make) => {
    await expect(openListFile(await make())).rejects.toThrow(cause);
  });

  it('a workbook of over 100 MB unzipped, also one that understates it', async () => {
    const bytes = Buffer.from(
      await buildWorkbook({ List: [HEADER] }, { 'xl/styles.xml': new Uint8Array(101 * 2 ** 20).fill(32) }),
    );
    await expect(openListFile(bytes)).rejects.toThrow('100 MB when unzipped');
    const sizeInDirectory = bytes.lastIndexOf('xl/styles.xml') - 22;
    bytes.writeUInt32LE(1000, sizeInDirectory);
    await expect(openListFile(bytes)).rejects.toThrow('100 MB when unzipped');
  });
});

describe('no input crashes the reader, yields a bad piece or loses a row:', () => {
  async function check(open: () => Sheet[] | Promise<Sheet[]>) {
    const sheets = await (async () => open())().catch((error) => {
      expect(error).toBeInstanceOf(ListError);
      return [];
    });
    for (const sheet of sheets) {
      const { rows, skipped, mapping } = readList(sheet, { lengthUnit: 'in', weightUnit: 'lb' });
      for (const { piece } of rows.filter(isGoodRow)) pieceSchema.parse({ ...piece, id: 'id' });
      const told = new Set([...rows, ...skipped].map(({ row }) => row));
      const untold = sheet.rows.filter(({ number }) => !told.has(number));
      expect(
        untold.filter(({ number }) => number > mapping.headerRow || number < mapping.headerRow - 2),
      ).toEqual([]);
    }
  }
  const SEEDED = { seed: 6, numRuns: 400 };

  it('any bytes', () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 300 }), (bytes) => check(() => openListFile(bytes))),
      SEEDED,
    ));

  it('any text', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 200 }), (text) =>
        check(() => openPastedList(text)),
      ),
      SEEDED,
    ));

  it('a real list with slips of the hand', () => {
    const slip = fc.tuple(
      fc.nat(),
      fc.nat(6),
      fc.constantFrom(
        '',
        ',',
        ';',
        '"',
        "'",
        '\n',
        '0',
        '-',
        '.',
        'e99',
        ' x ',
        'total',
        'constructor',
        '/0',
      ),
    );
    return fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...SAMPLE_LISTS),
        fc.array(slip, { maxLength: 5 }),
        ({ text }, slips) => {
          const slipped = slips.reduce(
            (all, [at, cut, put]) => all.slice(0, at % all.length) + put + all.slice((at % all.length) + cut),
            text,
          );
          return check(() => openPastedList(slipped));
        },
      ),
      { ...SEEDED, numRuns: 1500 },
    );
  });

  it('a workbook with a changed byte', async () => {
    const workbook = await buildWorkbook({ List: [HEADER, ['A', 100, 50, 50, 900]] });
    await fc.assert(
      fc.asyncProperty(fc.nat(workbook.length - 1), fc.nat(255), (at, byte) =>
        check(() => openListFile(workbook.map((old, i) => (i === at ? byte : old)))),
      ),
      SEEDED,
    );
  });
});
