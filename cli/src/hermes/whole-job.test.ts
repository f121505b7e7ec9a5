import { join } from 'node:path';

import { readWorkbook } from '@truckload/core/lists';
import { expect, test } from 'vitest';

import { buildWorkbook } from '../../../core/src/lists/testing/workbook';
import { runOnHermes } from './run-on-hermes';
import { doWholeJob } from './testing/whole-job';

const ROWS = [
  ['Mark', 'Description', 'Length (mm)', 'Width (mm)', 'Height (mm)', 'Weight (kg)', 'Qty', 'Stackable'],
  ['K-1', 'Kiln shell Ø 4200', 12_000, 4200, 4200, 41_000, 5, 'no'],
  ['K-2', 'Réducteur, 90° drive', 3000, 2400, 2200, 14_000, 4, 'no'],
  ['K-3', 'Liners & bolts', 2400, 1200, 900, 2100, 24, 'yes'],
];
const TEXT = ROWS.map((cells) => cells.join(';')).join('\r\n');

const FILES = {
  'a workbook': () => buildWorkbook({ Pieces: ROWS }),
  'a Windows-1252 list': async () => Buffer.from(TEXT, 'latin1'),
};

test.each(Object.entries(FILES))(
  'on Hermes, %s is imported, stacked and exported as on Node',
  async (_name, makeFile) => {
    const file = Array.from(await makeFile());
    const reply = JSON.parse(
      await runOnHermes(join(import.meta.dirname, 'testing/whole-job-entry.ts'), file),
    );
    expect(reply).toEqual({ isHermes: true, result: expect.anything() });

    const { workbook, ...onHermes } = reply.result;
    expect(onHermes.pieces.map(({ description }) => description)).toEqual(ROWS.slice(1).map((row) => row[1]));
    expect(onHermes.plan.loads.flatMap(({ placements }) => placements)).toHaveLength(33);
    expect(new Set(onHermes.plan.loads.map(({ carrier }) => carrier))).toEqual(new Set(['barge', 'broker']));
    expect(onHermes.brokenRules).toEqual([]);

    const { workbook: nodeWorkbook, ...onNode } = await doWholeJob(file);
    expect(onHermes).toEqual(JSON.parse(JSON.stringify(onNode)));
    // A zip stamps its files with the time, so the cells are compared and not the bytes.
    expect(await readWorkbook(Uint8Array.from(workbook))).toEqual(
      await readWorkbook(Uint8Array.from(nodeWorkbook)),
    );
  },
  180_000,
);
