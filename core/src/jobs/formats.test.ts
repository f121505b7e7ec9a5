import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { SAMPLES } from '../catalog';
import { countPieces, InvalidJobError } from '../model';
import { stack } from '../planner';
import { checkPlan } from '../rules';
import { planInputOfFile, readJobFile, writeJobFile } from './job-file';
import { outlineOf } from './outline';
import { withoutPiece, withPiece, withPiecesSorted } from './piece-edits';
import { readRecord, readRecordOutline, writeRecord } from './record';
import { draftJob, FLEET, piece, stackedJob, today } from './testing/jobs';
import { planSettingOf } from './today';

const fixture = (name: string) => readFileSync(new URL(`testing/${name}`, import.meta.url), 'utf8');

const crates = piece('Crate #1', { lengthIn: 200, heightIn: 30, weightLb: 2000, qty: 6, stackable: true });
const job = stackedJob([crates, piece('B'), piece('Too heavy', { weightLb: 900_000 })]);
const fileOf = (filed = job) =>
  writeJobFile([{ job: filed, setting: planSettingOf(filed, FLEET, filed.stacked.input.limits) }]);

describe('a stored record', () => {
  it('reads back whole, with its stacks and unassigned pieces', () => {
    expect(job.stacked.plan.loads.some((load) => load.placements.some((at) => at.onTopOf))).toBe(true);
    expect(readRecord(writeRecord(job))).toEqual({ value: job });
    expect(readRecordOutline(writeRecord(job))).toEqual({ value: outlineOf(job) });
  });

  it('keeps the snapshot of pieces that were since changed, sorted or deleted', () => {
    const changed = withoutPiece(withPiece(job, { ...crates, qty: 1 }), 'Too heavy');
    const edited = withPiecesSorted(changed, { field: 'mark', descending: false });
    expect(readRecord(writeRecord(edited))).toEqual({ value: edited });
  });

  it('holds each later edit to the same pieces', () => {
    const cells = {
      mark: 'C',
      description: '',
      length: '',
      width: '',
      height: '',
      weight: '',
      qty: '',
      stackable: '',
    };
    const renamed = { ...job, name: 'Kiln' };
    const withBadRow = { ...renamed, badRows: [{ row: 2, reason: 'No weight', cells }] };
    for (const edited of [job, renamed, withBadRow, { ...withBadRow, stacked: null }]) {
      expect(readRecord(writeRecord(edited))).toEqual({ value: edited });
    }
  });

  it('keeps any text and any figure exactly', () => {
    const text = fc.string({ unit: 'binary', maxLength: 40 });
    const figure = fc.double({ min: 1e-6, max: 1e9, noNaN: true });
    fc.assert(
      fc.property(text, text, figure, (name, mark, lengthIn) => {
        const draft = draftJob([piece('id', { mark, description: name, lengthIn })], { name });
        expect(readRecord(writeRecord(draft))).toEqual({ value: draft });
      }),
      { seed: 5 },
    );
  });

  it('is under half the size of the plain job', () => {
    const large = stackedJob(
      SAMPLES.flatMap(({ id, pieces }) => pieces.map((row) => ({ ...row, id: id + row.id }))),
    );
    expect(writeRecord(large).length).toBeLessThan(JSON.stringify(large).length / 2);
  });

  it('is damaged when cut short anywhere, for the list too', () => {
    const text = writeRecord(job);
    for (let length = 0; length < text.length; length += 97) {
      expect(readRecordOutline(text.slice(0, length))).toEqual({ problem: 'damaged' });
    }
  });

  it.each([
    ['a weight below 0', ',30000,', ',-30000,'],
    ['a snapshot of a piece that is not there', '[0,1,2]', '[0,1,7]'],
    ['a placement that is cut short', ',false,null]', ']'],
    ['a load on a truck that is not there', '"own-flatbed"', '"sold"'],
  ])('is damaged with %s', (_, good, bad) => {
    const record = JSON.parse(writeRecord(job));
    expect(record.lists).toContain(good);
    const text = JSON.stringify({ ...record, lists: record.lists.replace(good, bad) });
    expect(readRecord(text)).toEqual({ problem: 'damaged' });
  });

  it('tells a newer version from damage', () => {
    expect(readRecord('{"version":3,"anything":"else"}')).toEqual({ problem: 'newer' });
  });
});

describe('a job file', () => {
  it('reads back whole, and gives the command line the inputs of the day it was exported', () => {
    expect(readJobFile(fileOf())).toEqual([job]);
    expect(planInputOfFile(JSON.parse(fileOf()))).toEqual(today(job));
  });

  it("is told apart from the command line's own job format", () => {
    expect(planInputOfFile(today(job))).toBeNull();
  });

  it('is not planned when it is a backup of several jobs', () => {
    const backup = writeJobFile([job, job].map((one) => ({ job: one, setting: null })));
    expect(readJobFile(backup)).toHaveLength(2);
    expect(() => planInputOfFile(JSON.parse(backup))).toThrow('export one job');
  });

  it.each([
    ['not a job file', 'Mark,Length\nA,12'],
    ['newer version', fileOf().replace('"version":2', '"version":3')],
    ['pieces[1].weightLb must be greater than 0', fileOf().replace('"weightLb":30000', '"weightLb":0')],
    ['a piece or a truck that it lacks', fileOf().replace('"pieceId":"B"', '"pieceId":"Z"')],
    ['an empty load', fileOf().replace(/"placements":\[.*?\]/, '"placements":[]')],
  ])('is refused with "%s"', (message, text) => {
    expect(() => readJobFile(text)).toThrow(InvalidJobError);
    expect(() => readJobFile(text)).toThrow(message);
  });
});

// These two files are never regenerated: users hold jobs in this format.
describe('the first format', () => {
  const [filed] = readJobFile(fixture('job-file-v1.json'));

  it('opens from a file, with its plan, lock and bad row', () => {
    expect(filed).toMatchObject({ name: 'Mill move', bargeIds: ['builtin-deck-110'], badRowCount: 1 });
    expect(countPieces(filed.pieces)).toBe(12);
    expect(filed.stacked?.plan.loads.filter((load) => load.locked)).toHaveLength(1);
    expect(checkPlan(filed.stacked!.input, filed.stacked!.plan)).toEqual([]);
  });

  it('opens from the store as the same job', () => {
    expect(readRecord(fixture('record-v1.json'))).toEqual({ value: filed });
  });

  it('plans on the command line', () => {
    const input = planInputOfFile(JSON.parse(fixture('job-file-v1.json')))!;
    expect(checkPlan(input, stack(input))).toEqual([]);
  });
});
