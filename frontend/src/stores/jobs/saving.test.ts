import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import { readJobFile, readRecord, withPiece, writeRecord } from '@truckload/core/jobs';
import type { Job } from '@truckload/core/model';

import { pickFile } from '@/platform/pick-file';
import { shareFile } from '@/platform/share';

// First, since it replaces the fleet store.
import { listed, opened, perform, piece, signInAs, startWithEmptyDevice, viewOf } from './testing/device';
import * as jobs from '.';
import { RELEASE_1, RELEASE_1_FLEET } from '../../../../core/src/jobs/testing/release-1-data';
import { useFleet } from '../fleet';
import { keyOf } from './shelf';

jest.mock('@/platform/share', () => ({ shareFile: jest.fn() }));
jest.mock('@/platform/pick-file', () => ({ pickFile: jest.fn() }));

const setItem = jest.mocked(AsyncStorage.setItem);
const workingWrite = setItem.getMockImplementation()!;
const fillTheStore = () => setItem.mockRejectedValue(new Error('database or disk is full'));

const create = (name = 'Mill') => perform(() => jobs.createJob({ name, pieces: [piece('A')] }));
const addPiece = (id: string, mark: string) => jobs.updateJob(id, (job) => withPiece(job, piece(mark)));
const marksOf = async (id: string) => (await opened(id)).job.pieces.map(({ mark }) => mark);
const troubles = () => renderHook(jobs.useSaveTroubles).result.current;
const lastShared = () => jest.mocked(shareFile).mock.lastCall![0].content as string;

beforeEach(async () => {
  setItem.mockImplementation(workingWrite);
  await startWithEmptyDevice();
  setItem.mockClear();
});

it('saves each edit unasked, as one whole record under one key', async () => {
  const id = await create();
  await perform(() => addPiece(id, 'B'));
  await perform(() => ['C', 'D'].forEach((mark) => addPiece(id, mark)));

  const writes = setItem.mock.calls.map(([key, text]) => [
    key,
    (readRecord(text) as { value: Job }).value.pieces.length,
  ]);
  expect(writes).toEqual([1, 2, 4].map((count) => [keyOf(id), count]));
  expect((await signInAs('ours')).jobs).toMatchObject([{ name: 'Mill', pieceCount: 4, state: 'draft' }]);
});

it('saves an edit that is made while a write is under way', async () => {
  const id = await create();
  setItem.mockImplementationOnce((...call) => {
    addPiece(id, 'C');
    return workingWrite(...call);
  });
  await perform(() => addPiece(id, 'B'));
  await signInAs('ours');
  expect(await marksOf(id)).toEqual(['A', 'B', 'C']);
});

it('refuses an edit that could not be read back', async () => {
  const id = await create();
  expect(() => jobs.updateJob(id, (job) => withPiece(job, piece('B', { widthIn: 0 })))).toThrow('widthIn');
  expect(await marksOf(id)).toEqual(['A']);
});

it("hides one company's jobs from another, and exports them while signed out", async () => {
  const id = await create();
  expect((await signInAs('theirs')).jobs).toEqual([]);
  expect(await viewOf(id)).toEqual({ status: 'missing' });
  await jobs.exportCompanyJobs('ours');
  expect(readJobFile(lastShared())).toMatchObject([{ name: 'Mill' }]);
  expect((await signInAs('ours')).jobs).toHaveLength(1);
});

describe('when a write fails', () => {
  it('says so, keeps the job, and exports it as it is in memory', async () => {
    const id = await create();
    fillTheStore();
    await perform(() => addPiece(id, 'B'));
    expect(troubles().failed).toMatchObject([{ name: 'Mill' }]);
    await jobs.exportJobs([id]);
    expect(readJobFile(lastShared())[0].pieces).toHaveLength(2);
  });

  it('keeps the job through another sign-in, and saves it once there is room', async () => {
    fillTheStore();
    const id = await create();
    expect((await signInAs('theirs')).jobs).toEqual([]);
    expect(troubles().failed).toEqual([]);
    expect(await jobs.countCompanyJobs('ours')).toBe(1);

    setItem.mockImplementation(workingWrite);
    await signInAs('ours');
    await perform(() => undefined);
    expect(await AsyncStorage.getItem(keyOf(id))).toContain('Mill');
    expect(troubles().failed).toEqual([]);
  });

  it('counts a record that Android could not read back as a failed write', async () => {
    const pieces = Array.from({ length: 1000 }, (_, i) =>
      piece(`${i}`, { mark: '起'.repeat(200), description: '重'.repeat(500) }),
    );
    await perform(() => jobs.createJob({ name: 'Wordy', pieces }));
    expect(troubles().failed[0].error).toContain('2 MB');
    expect(setItem).not.toHaveBeenCalled();
  });
});

it.each([
  ['{"version":1,"outl', 'damaged'],
  ['{"version":3}', 'newer version'],
])('lists %s as unreadable, and leaves it as it is', async (text, reason) => {
  await AsyncStorage.setItem(keyOf('odd'), text);
  await create();
  const list = await signInAs('ours');
  expect(list.jobs).toHaveLength(1);
  expect(list.unreadable).toEqual([{ id: 'odd', reason: expect.stringContaining(reason) }]);

  await expect(perform(() => jobs.renameJob('odd', 'New'))).rejects.toThrow();
  await jobs.exportCompanyJobs('ours');
  expect(JSON.parse(lastShared()).unreadable).toEqual([text]);
  expect(await AsyncStorage.getItem(keyOf('odd'))).toBe(text);
});

it('keeps both versions when another tab wrote the same job first', async () => {
  const id = await create();
  await AsyncStorage.setItem(keyOf(id), writeRecord(withPiece((await opened(id)).job, piece('Theirs'))));
  await perform(() => addPiece(id, 'Ours'));
  await perform(() => undefined);

  const [copy] = troubles().splitCopies;
  expect(copy.name).toBe('Mill (2)');
  await signInAs('ours');
  expect(await marksOf(id)).toEqual(['A', 'Theirs']);
  expect(await marksOf(copy.id)).toEqual(['A', 'Ours']);
});

it('opens an exported file as a new job, never over the old one', async () => {
  const id = await create();
  await jobs.exportJobs([id]);
  jest.mocked(pickFile).mockResolvedValue({ bytes: new TextEncoder().encode(lastShared()) } as never);
  const [copyId] = (await perform(jobs.openJobFile))!;
  expect(await marksOf(copyId)).toEqual(['A']);
  expect((await listed()).jobs.map(({ name }) => name).sort()).toEqual(['Mill', 'Mill (2)']);
});

it('tells a job file from a packing list, also behind a byte-order mark', async () => {
  await jobs.exportJobs([await create()]);
  const add = (text: string) => perform(() => jobs.addJobsFromFile(new TextEncoder().encode(text)));
  expect(await add('Mark,Length\nA,12')).toBeNull();
  expect(await add(`\uFEFF${lastShared()}`)).toHaveLength(1);
});

describe('the records of release 1', () => {
  const states = async () => {
    await signInAs('ours');
    const { result } = renderHook(jobs.useJobList);
    await waitFor(() => expect(result.current.jobs.map(({ state }) => state)).not.toContain('checking'));
    await perform(() => undefined);
    return Object.fromEntries(result.current.jobs.map(({ name, state }) => [name, state]));
  };
  beforeEach(async () => {
    useFleet.setState({ equipment: RELEASE_1_FLEET.equipment } as never);
    await AsyncStorage.setItem(keyOf('sound'), RELEASE_1.records.Sound);
    await AsyncStorage.setItem(keyOf('unstable'), RELEASE_1.records.Unstable);
  });

  it("are judged by today's rules in the list, and stored again once, as the same jobs", async () => {
    expect(await states()).toEqual({ Sound: 'stacked', Unstable: 'stale' });
    const stored = (await AsyncStorage.getItem(keyOf('sound')))!;
    expect(JSON.parse(stored).version).toBe(2);
    expect(readRecord(stored)).toEqual(readRecord(RELEASE_1.records.Sound));

    setItem.mockClear();
    expect(await states()).toEqual({ Sound: 'stacked', Unstable: 'stale' });
    expect(setItem).not.toHaveBeenCalled();
  });

  it('stay as they are in a full store', async () => {
    fillTheStore();
    expect(await states()).toEqual({ Sound: 'stacked', Unstable: 'stale' });
    expect(troubles().failed).toEqual([]);
    expect(await AsyncStorage.getItem(keyOf('sound'))).toBe(RELEASE_1.records.Sound);
  });
});

it('renames, duplicates and deletes jobs that are only listed', async () => {
  const id = await create();
  await signInAs('ours');
  await perform(() => jobs.renameJob(id, 'Kiln'));
  await signInAs('ours');
  await perform(() => jobs.duplicateJob(id));
  await perform(() => jobs.deleteJob(id));
  expect((await signInAs('ours')).jobs).toMatchObject([{ name: 'Kiln (2)', pieceCount: 1 }]);
});
