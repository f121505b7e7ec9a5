import { SAMPLES } from '@truckload/core/catalog';
import { withBargeCount, withPiece } from '@truckload/core/jobs';
import { countTrucks, type Piece } from '@truckload/core/model';

// First, since it replaces the fleet store.
import { opened, perform, piece, startWithEmptyDevice } from '../jobs/testing/device';
import { useFleet } from '../fleet';
import { createJob, movePiece, setLocked, undo, updateJob } from '../jobs';
import { useSettings } from '../settings';
import { endRunFirst, runFillBarges, runStack, searchLonger, stopStack } from '.';
import { useStacking } from './runs';

const yes = jest.fn(async () => true);
const no = jest.fn(async () => false);
const noticesOf = (id: string) => useStacking.getState().notices[id]?.map(({ text }) => text);
const planOf = async (id: string) => (await opened(id)).job.stacked!.plan;
const loadOf = async (id: string, pieceId: string) =>
  (await planOf(id)).loads.find((load) => load.placements.some((at) => at.pieceId === pieceId))!;
const edit = (id: string, changed: Piece) => perform(() => updateJob(id, (job) => withPiece(job, changed)));

async function stacked(pieces = [piece('A'), piece('B'), piece('Box', { weightLb: 500 })]) {
  const id = await perform(() => createJob({ name: 'Mill', pieces }));
  await perform(() => runStack(id, yes));
  return id;
}

async function moveBoxToANewLoad(id: string) {
  const target = { kind: 'new', carrier: 'broker', equipmentId: 'starter-flatbed-48' } as const;
  expect(await perform(() => movePiece(id, { pieceId: 'Box', unitNo: 1 }, target))).toEqual({ loadIndex: 3 });
}

beforeEach(async () => {
  yes.mockClear();
  no.mockClear();
  await startWithEmptyDevice();
});

it('drops a left-out piece on Re-stack, without a question', async () => {
  const id = await stacked();
  await edit(id, piece('A', { included: false }));
  expect((await opened(id)).state).toBe('stale');
  await perform(() => runStack(id, no));
  expect((await opened(id)).state).toBe('stacked');
  expect(await loadOf(id, 'A')).toBeUndefined();
});

it('refuses a move in figures, and changes nothing', async () => {
  const id = await stacked([piece('A'), piece('B')]);
  const before = await planOf(id);
  const target = { kind: 'load', index: (await loadOf(id, 'B')).index } as const;
  expect(movePiece(id, { pieceId: 'A', unitNo: 1 }, target)).toEqual({
    refusal: expect.stringMatching(/60,000 lb.*48,000 lb/),
  });
  expect(await planOf(id)).toBe(before);
});

it('asks before Re-stack discards a move, and Undo brings the move back', async () => {
  const id = await stacked();
  await moveBoxToANewLoad(id);
  expect(await perform(() => runStack(id, no))).toBe(false);
  expect(countTrucks(await planOf(id))).toBe(3);
  await perform(() => runStack(id, yes));
  expect(countTrucks(await planOf(id))).toBe(2);
  await perform(() => undo(id));
  expect(countTrucks(await planOf(id))).toBe(3);
});

it('plans around a locked load, until its own piece changes', async () => {
  const id = await stacked();
  await moveBoxToANewLoad(id);
  const { index, placements } = await loadOf(id, 'Box');
  await perform(() => setLocked(id, index, true));
  await edit(id, piece('A', { included: false }));
  await perform(() => runStack(id, yes));
  expect(await loadOf(id, 'Box')).toMatchObject({ index, placements, locked: true });

  await edit(id, piece('Box', { weightLb: 600 }));
  await perform(() => runStack(id, yes));
  expect(noticesOf(id)).toEqual([`Load ${index} was unlocked: Box changed.`]);
  expect(countTrucks(await planOf(id))).toBe(1);
});

it('keeps the best plan so far when stopped', async () => {
  const { pieces } = SAMPLES.reduce((a, b) => (a.pieces.length > b.pieces.length ? a : b));
  const id = await perform(() => createJob({ name: 'Plant', pieces }));
  await perform(async () => {
    await runStack(id, yes);
    await stopStack();
  });
  expect((await opened(id)).state).toBe('stacked');
});

it('keeps an edit made while Stack runs, and marks the plan stale', async () => {
  const id = await perform(() => createJob({ name: 'Mill', pieces: [piece('A')] }));
  await perform(async () => {
    await runStack(id, yes);
    updateJob(id, (job) => withPiece(job, piece('Late')));
  });
  expect(await opened(id)).toMatchObject({ state: 'stale', job: { pieces: [{ id: 'A' }, { id: 'Late' }] } });
});

it('starts again with the new inputs when Stack is asked for during a run', async () => {
  const id = await perform(() => createJob({ name: 'Mill', pieces: [piece('A')] }));
  await perform(async () => {
    await runStack(id, yes);
    updateJob(id, (job) => withPiece(job, piece('Late')));
    await runStack(id, yes);
  });
  expect((await opened(id)).state).toBe('stacked');
});

it('keeps a lock set while Re-stack runs', async () => {
  const id = await stacked();
  await perform(async () => {
    await runStack(id, yes);
    setLocked(id, 1, true);
  });
  expect((await planOf(id)).loads[0].locked).toBe(true);
  expect(noticesOf(id)).toEqual([expect.stringContaining('that change was kept')]);
});

it('says what Search longer saved, and does not search a plan that is at its bound', async () => {
  const id = await stacked();
  await moveBoxToANewLoad(id);
  await perform(() => searchLonger(id, yes));
  const saved = ['The longer search found a plan with 1 broker load fewer: 0, down from 1.'];
  expect(noticesOf(id)).toEqual(saved);
  await perform(() => searchLonger(id, yes));
  expect(noticesOf(id)).toEqual(saved);
});

it('asks before a change by hand cuts a search short, and shows a better plan first', async () => {
  const id = await stacked();
  expect(await endRunFirst(id, no)).toBe(true);
  await moveBoxToANewLoad(id);
  await perform(async () => {
    await searchLonger(id, yes);
    expect(await endRunFirst(id, no)).toBe(false);
    expect(useStacking.getState().run).toMatchObject({ isStopping: false });
    expect(await endRunFirst(id, yes)).toBe(false);
    expect(useStacking.getState().run).toBeNull();
  });
  expect(countTrucks(await planOf(id))).toBe(2);
});

it('takes a setting together with the plan made with it, and Undo takes back both', async () => {
  const id = await stacked();
  const clearance = { ...(await opened(id)).job.clearance, truckCribIn: 2 };
  await moveBoxToANewLoad(id);
  await perform(() => runStack(id, no, { clearance }));
  expect(await opened(id)).toMatchObject({ state: 'stacked', job: { clearance: { truckCribIn: 4 } } });
  await perform(() => runStack(id, yes, { clearance }));
  expect(await opened(id)).toMatchObject({ state: 'stacked', job: { clearance } });
  await perform(() => undo(id));
  expect(await opened(id)).toMatchObject({ state: 'stacked', job: { clearance: { truckCribIn: 4 } } });
});

it('asks before a setting unlocks a load', async () => {
  const id = await stacked();
  await perform(() => setLocked(id, 1, true));
  const clearance = { ...(await opened(id)).job.clearance, truckCribIn: 2 };
  expect(await perform(() => runStack(id, no, { clearance }))).toBe(false);
  expect(no).toHaveBeenCalledWith(expect.objectContaining({ title: 'Unlock load 1?' }));
  expect((await planOf(id)).loads[0].locked).toBe(true);
});

it('fills barges with new pieces, and with truck pieces only when asked to', async () => {
  const id = await stacked([piece('A')]);
  await perform(() => updateJob(id, (job) => withBargeCount(withPiece(job, piece('New')), 1)));
  await perform(() => runFillBarges(id, no));
  expect([(await loadOf(id, 'A')).carrier, (await loadOf(id, 'New')).carrier]).toEqual(['own', 'barge']);
  await perform(() => runFillBarges(id, yes));
  expect(countTrucks(await planOf(id))).toBe(0);
  expect((await opened(id)).state).toBe('stacked');
});

it('leaves a current plan alone when Fill barges has nothing to add', async () => {
  const id = await stacked([piece('A')]);
  await perform(() => updateJob(id, (job) => withBargeCount(job, 1)));
  await perform(() => runStack(id, yes));
  await perform(() => runFillBarges(id, yes));
  expect(noticesOf(id)).toEqual(['No piece was added to the barges.']);
  expect((await planOf(id)).lastBargeSavesTrucks).toBe(1);
});

it('says when Fill barges restows a barge to make room', async () => {
  const vessel = (mark: string) => piece(mark, { lengthIn: 800, widthIn: 280 });
  const id = await stacked([vessel('A')]);
  await perform(() => updateJob(id, (job) => withBargeCount(job, 1)));
  await perform(() => runStack(id, yes));
  await edit(id, vessel('B'));
  await perform(() => runFillBarges(id, yes));
  expect(noticesOf(id)).toEqual(['Added 1 piece to the barges. Restowed load 1.']);
});

it('counts the permits that moving pieces aboard saves', async () => {
  const id = await stacked([piece('Tank', { widthIn: 144 })]);
  await perform(() => updateJob(id, (job) => withBargeCount(job, 1)));
  await perform(() => runFillBarges(id, no));
  expect(no).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('That saves 1 truck and 1 permit.') }),
  );
});

it.each([
  ['not reached this device', () => useFleet.setState({ equipment: [], hasPulled: false })],
  ["legal limits can't be read", () => useSettings.setState({ unreadable: true })],
])('keeps the plan, and says "%s", rather than plan on a guess', async (reason, loseInputs) => {
  const id = await stacked();
  const before = await planOf(id);
  await perform(loseInputs);
  await perform(() => runStack(id, yes));
  expect(noticesOf(id)).toEqual([expect.stringContaining(reason)]);
  expect(await planOf(id)).toBe(before);
});
