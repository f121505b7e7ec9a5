import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, expect, it } from 'vitest';

import { paperworkWith } from '../../core/src/documents/testing/paperwork';
import { readListFile } from './list-file';
import { writeDocuments } from './write-documents';

const { stacked, job } = paperworkWith({}, { units: 'metric' });
let folder: string;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'truckload-documents-'));
});
afterEach(() => rm(folder, { recursive: true }));

async function bills(request: Partial<Parameters<typeof writeDocuments>[0]>) {
  const billsPath = join(folder, 'bills.html');
  await writeDocuments({ name: 'list', stacked, billsPath, ...request });
  return readFile(billsPath, 'utf8');
}

it('writes only what is asked for, and the workbook reads back as a list', async () => {
  const xlsxPath = join(folder, 'plan.xlsx');
  await writeDocuments({ name: 'list', stacked, xlsxPath });
  expect(await readdir(folder)).toEqual(['plan.xlsx']);
  const { pieces } = await readListFile(xlsxPath, {});
  expect(pieces.map(({ mark }) => mark)).toEqual(['VESSEL', '007', '=1+1', 'HUGE', 'SPARE']);
});

it("numbers a list's bills the same each time, and another list's differently", async () => {
  const firstNumber = async (name: string) => /No\. (\w{8}-001)/.exec(await bills({ name }))[1];
  expect(await firstNumber('a')).toBe(await firstNumber('a'));
  expect(await firstNumber('a')).not.toBe(await firstNumber('b'));
});

it('takes the units and the bill numbers from a job file', async () => {
  expect(await bills({ job })).toMatch(/3F9A1C2E-001.* kg/s);
});
