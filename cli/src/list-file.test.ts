import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openListFile, readList } from '@truckload/core/lists';
import { afterAll, expect, it } from 'vitest';

import { SAMPLE_LISTS } from '../../core/src/lists/testing/lists';
import { buildWorkbook } from '../../core/src/lists/testing/workbook';
import { runOnHermes } from './hermes/run-on-hermes';
import { readListFile } from './list-file';
import { listOptionsOf } from './list-flags';

const folder = await mkdtemp(join(tmpdir(), 'truckload-lists-'));
afterAll(() => rm(folder, { recursive: true }));

async function read(content: string | Uint8Array, options = {}) {
  await writeFile(join(folder, 'list'), content);
  return readListFile(join(folder, 'list'), options);
}

it('names the flags that a list without units needs, and reads it with them', async () => {
  const list = 'Mark,L,W,H,Weight\nA,254,127,127,2\nB,1,1,1,abc\nTotal,,,,2';
  await expect(read(list)).rejects.toThrow(/--length-unit.*--weight-unit/);
  expect(await read(list, { lengthUnit: 'cm', weightUnit: 'ton' })).toMatchObject({
    pieces: [{ id: 'p1', mark: 'A', lengthIn: 100, weightLb: 4000 }],
    bad: [{ row: 3, reason: 'Weight “abc” is not a number' }],
    skipped: [{ row: 4, reason: 'Total: Total · 2' }],
  });
});

it('asks whether a quantity counts cases, and takes --qty-column for the answer', async () => {
  const list = 'Case no,Qty,L in,W in,H in,Gross lb\nC1,240,40,40,30,860';
  const answered = (column: string) => read(list, listOptionsOf({ 'qty-column': column }));
  await expect(read(list)).rejects.toThrow('--qty-column B, or --qty-column none');
  expect((await answered('none')).pieces[0].qty).toBe(1);
  expect((await answered('b')).pieces[0].qty).toBe(240);
  await expect(answered('Z')).rejects.toThrow('no column Z');
});

it('offers a column of groups, says where the total differs, and takes a skipped row as a piece', async () => {
  const list =
    'Mark,Lot,L in,W in,H in,lb,Top load only\nA,1,100,50,50,900,x\nB,2,100,50,50,900\nTotal,,,,,2000';
  expect((await read(list)).notices.join()).toMatch(/2 groups, pass --group-column B.*total is 200 lb more/);
  expect(await read(list, listOptionsOf({ 'group-column': 'b', 'piece-rows': '4' }))).toMatchObject({
    pieces: [{ group: '1', tier: 'top', stackable: true }, { group: '2' }],
    bad: [{ row: 4 }],
  });
});

it('says which sheets it left unread, and reads the one that is named', async () => {
  const sheet = (mark: string) => [
    ['Mark', 'L in', 'W in', 'H in', 'lb'],
    [mark, 100, 50, 50, 900],
  ];
  const workbook = await buildWorkbook({ Plant: sheet('A'), Spares: sheet('B') });
  expect((await read(workbook)).notices[0]).toMatch(/--sheet for: Spares/);
  expect((await read(workbook, { sheet: 'spares' })).pieces[0].mark).toBe('B');
  await expect(read(workbook, { sheet: 'Other' })).rejects.toThrow('Choose from: Plant, Spares');
});

it('refuses what it would have to guess or cannot find', async () => {
  await expect(read('A,100,50,50,900', { lengthUnit: 'in', weightUnit: 'lb' })).rejects.toThrow(
    'No header row found',
  );
  await expect(read('Mark,L in,W in,H in,lb')).rejects.toThrow('No rows found');
  await expect(readListFile(join(folder, 'absent.csv'))).rejects.toThrow('no such file');
});

it('reads lists on Hermes exactly as on Node', async () => {
  const french = 'N°;Désignation;L (m);l (m);H (m);Poids (kg)\nØ-1;Échangeur;6,2;2,1;2,4;8 400';
  const files = [
    ...SAMPLE_LISTS.map(({ text }) => Buffer.from(text)),
    Buffer.from(french, 'latin1'),
    Buffer.from(`\ufeff${french}`, 'utf16le'),
    await buildWorkbook({ List: french.split('\n').map((line) => line.split(';')) }),
  ];
  const printed = await runOnHermes(
    join(import.meta.dirname, 'hermes/testing/read-lists.ts'),
    files.map((file) => [...file]),
  );
  const onNode = await Promise.all(files.map(async (file) => readList((await openListFile(file))[0])));
  expect(JSON.parse(printed)).toEqual(onNode);
}, 180_000);
