import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { BUILTIN_BARGES, STARTER_EQUIPMENT } from '../catalog';
import { FleetSync, INITIAL_FLEET_STATE, MemoryRemote, type FleetEdit } from './index';

let remote: MemoryRemote;
let opCount = 0;

beforeEach(() => {
  vi.useFakeTimers();
  remote = new MemoryRemote('company', () => Date.now());
});
afterEach(() => void vi.useRealTimers());

function newStorage() {
  let stored: string | null = null;
  return { read: async () => stored, write: vi.fn(async (text: string) => void (stored = text)) };
}

function device({ storage = newStorage(), clockErrorMs = 0 } = {}) {
  const self = {
    state: INITIAL_FLEET_STATE,
    storage,
    fleet: new FleetSync({
      companyId: 'company',
      remote,
      storage,
      now: () => Date.now() + clockErrorMs,
      newId: () => `op-${++opCount}`,
      schedule(task, ms) {
        const timer = setTimeout(task, ms);
        return () => clearTimeout(timer);
      },
      onChange: (state) => (self.state = state),
    }),
    own: () => self.state.equipment.filter((row) => row.ownership === 'own').map((row) => row.description),
  };
  return self;
}

function saveTrailer(description: string, id = 'a'): FleetEdit {
  return {
    entity: 'equipment',
    op: 'upsert',
    row: { ...STARTER_EQUIPMENT[0], ownership: 'own', id, description },
  };
}

function fail(): never {
  throw new Error('No signal');
}

const settle = () => vi.advanceTimersByTimeAsync(0);

test('an offline edit shows at once, survives a restart, and reaches another device', async () => {
  remote.beforeCall = fail;
  const phone = device();
  await phone.fleet.edit(saveTrailer('Unit 7'));
  expect(phone.own()).toEqual(['Unit 7']);
  phone.fleet.stop();

  const restarted = device({ storage: phone.storage });
  await restarted.fleet.sync();
  expect(restarted.state).toMatchObject({
    ready: true,
    hasPulled: false,
    waiting: [{}],
    failure: expect.any(Error),
  });

  remote.beforeCall = undefined;
  await vi.advanceTimersByTimeAsync(2_000);
  expect(restarted.state).toMatchObject({ hasPulled: true, waiting: [], failure: null, syncing: false });
  const desk = device();
  await desk.fleet.sync();
  expect(desk.own()).toEqual(['Unit 7']);
});

test('retries double up to five minutes, and start afresh after a success', async () => {
  const times: number[] = [];
  remote.beforeCall = () => {
    times.push(Date.now());
    if (times.length !== 11) fail();
  };
  const { fleet } = device();
  await fleet.sync();
  await vi.runAllTimersAsync();
  await fleet.sync();
  await vi.advanceTimersToNextTimerAsync();
  expect(times.slice(1).map((time, i) => (time - times[i]) / 1000)).toEqual([
    2, 4, 8, 16, 32, 64, 128, 256, 300, 300, 0, 2,
  ]);
  fleet.stop();
  expect(vi.getTimerCount()).toBe(0);
});

test('a slow clock still beats the row that it edited', async () => {
  await device().fleet.edit(saveTrailer('First'));
  await settle();
  const slow = device({ clockErrorMs: -86_400_000 });
  await slow.fleet.sync();
  await slow.fleet.edit(saveTrailer('Second'));
  await settle();
  expect([slow.own(), slow.state.notices]).toEqual([['Second'], []]);
});

test("an edit that lost to a colleague's is kept in a notice, until the row is edited again", async () => {
  await device().fleet.edit(saveTrailer('Later'));
  await settle();
  const late = device({ clockErrorMs: -1000 });
  await late.fleet.edit(saveTrailer('Earlier'));
  await settle();
  expect(late.own()).toEqual(['Later']);
  expect(late.state.notices).toMatchObject([
    { status: 'superseded', op: { payload: { description: 'Earlier' } } },
  ]);
  await late.fleet.edit(saveTrailer('Again'));
  await settle();
  expect([late.own(), late.state.notices]).toEqual([['Again'], []]);
});

test.each([
  [['Mine 1', 'Theirs', 'Mine 2'], 'Mine 2', []],
  [['Mine 1', 'Mine 2', 'Theirs'], 'Theirs', ['Mine 2']],
])('of the edits %j, only a last one that lost is reported', async (edits, winner, reported) => {
  const [mine, theirs] = [device(), device()];
  for (const name of edits) {
    remote.beforeCall = name === 'Theirs' ? undefined : fail;
    await (name === 'Theirs' ? theirs : mine).fleet.edit(saveTrailer(name));
    await vi.advanceTimersByTimeAsync(10);
  }
  remote.beforeCall = undefined;
  await mine.fleet.sync();
  expect(mine.own()).toEqual([winner]);
  expect(mine.state.notices).toMatchObject(
    reported.map((description) => ({ op: { payload: { description } } })),
  );
});

test("a save that changes nothing does not undo a colleague's edit that has yet to be pulled", async () => {
  const [phone, desk] = [device(), device()];
  for (const [{ fleet }, name] of [
    [phone, 'Unit 7'],
    [desk, 'Unit 7, weighed'],
    [phone, 'Unit 7'],
  ] as const) {
    if (fleet === desk.fleet) await fleet.sync();
    await fleet.edit(saveTrailer(name));
    await vi.advanceTimersByTimeAsync(10);
  }
  expect([phone.own(), phone.state.notices]).toEqual([['Unit 7, weighed'], []]);
});

test('a rejected edit is kept until dismissed, and does not block the next', async () => {
  const phone = device();
  await phone.fleet.edit({ entity: 'barge', op: 'upsert', row: { ...BUILTIN_BARGES[0], source: 'company' } });
  await phone.fleet.edit(saveTrailer('Unit 7'));
  await settle();
  expect(phone.state).toMatchObject({ barges: [], waiting: [], notices: [{ status: 'rejected' }] });
  expect(phone.own()).toEqual(['Unit 7']);
  await phone.fleet.dismissNotice(phone.state.notices[0].op.id);
  expect(phone.state.notices).toEqual([]);
});

test('an edit that cannot be saved is refused, and is neither shown nor sent', async () => {
  const phone = device();
  phone.storage.write.mockRejectedValueOnce(new Error('Disk full'));
  await expect(phone.fleet.edit(saveTrailer('Lost'))).rejects.toThrow('Disk full');
  await phone.fleet.sync();
  expect([phone.own(), phone.state.equipment.length]).toEqual([[], STARTER_EQUIPMENT.length]);
});

test('a sync that changes nothing writes nothing, and keeps the same rows', async () => {
  const phone = device();
  await phone.fleet.sync();
  const { equipment } = phone.state;
  await phone.fleet.sync();
  expect(phone.state.equipment).toBe(equipment);
  expect(phone.storage.write).toHaveBeenCalledTimes(1);
});

test('a reply that comes after sign-out is dropped, and the edit stays queued', async () => {
  remote.beforeReply = () => new Promise((resolve) => setTimeout(resolve, 1000));
  const phone = device();
  await phone.fleet.edit(saveTrailer('Unit 7'));
  await vi.advanceTimersByTimeAsync(1500);
  phone.fleet.stop();
  const { state } = phone;
  await vi.runAllTimersAsync();
  expect(phone.state).toBe(state);
  expect(JSON.parse((await phone.storage.read())!)).toMatchObject({ equipment: [], queue: [{}] });
});

test('a reply that leaves an op unanswered is a failure, and the op stays queued', async () => {
  vi.spyOn(remote, 'push').mockResolvedValue({ results: [] });
  const phone = device();
  await phone.fleet.edit(saveTrailer('Unit 7'));
  await settle();
  expect(phone.state).toMatchObject({ waiting: [{}], failure: expect.any(Error) });
});

test("two browser tabs on one storage keep each other's edits, and a long queue goes in order", async () => {
  remote.beforeCall = fail;
  const storage = newStorage();
  const tabs = [device({ storage }), device({ storage })];
  await tabs[0].fleet.edit(saveTrailer('From the first tab', 'b'));
  tabs[0].fleet.stop();
  for (let i = 1; i <= 300; i++) await tabs[1].fleet.edit(saveTrailer(`Edit ${i}`));
  await settle();
  remote.beforeCall = undefined;
  const push = vi.spyOn(remote, 'push');
  await tabs[1].fleet.sync();
  expect(push.mock.calls.map(([ops]) => ops.length)).toEqual([250, 51]);
  expect([tabs[1].own(), tabs[1].state.waiting]).toEqual([['Edit 300', 'From the first tab'], []]);
});

const flatbed = ({ state }: ReturnType<typeof device>) =>
  state.equipment.find(({ id }) => id === 'starter-flatbed-48');

async function pulledDevices() {
  const devices = [device(), device()];
  for (const { fleet } of devices) await fleet.sync();
  return devices;
}

async function saveFlatbed(on: ReturnType<typeof device>, fields: object, opened = flatbed(on)) {
  await on.fleet.edit({ entity: 'equipment', op: 'upsert', row: { ...opened, ...fields }, opened });
  await vi.advanceTimersByTimeAsync(10);
}

test("a form that was open during a colleague's edit saves only what was typed in it", async () => {
  const [yard, desk] = await pulledDevices();
  const opened = flatbed(desk);
  await saveFlatbed(yard, { tareLb: 31_260 });
  await desk.fleet.sync();
  await saveFlatbed(desk, { maxPayloadLb: 46_000 }, opened);
  await yard.fleet.sync();
  for (const one of [yard, desk]) {
    expect([flatbed(one), one.state.notices]).toMatchObject([{ tareLb: 31_260, maxPayloadLb: 46_000 }, []]);
  }
});

test("a notice holds both figures, outlasts an edit of another field, and reopens on today's row", async () => {
  const [yard, desk] = await pulledDevices();
  await saveFlatbed(yard, { tareLb: 30_100 });
  await saveFlatbed(desk, { tareLb: 30_900, description: 'Renamed' });
  await saveFlatbed(yard, { maxPayloadLb: 46_000 });
  await saveFlatbed(yard, { usableWidthIn: 96 });
  const [{ op, kept }] = yard.state.notices;
  expect(kept).toMatchObject({ tareLb: 30_900, description: 'Renamed', usableWidthIn: 96 });
  expect(op.payload).toEqual({ ...kept, tareLb: 30_100 });
  await saveFlatbed(yard, op.payload);
  await desk.fleet.sync();
  expect([flatbed(desk)?.tareLb, yard.state.notices, desk.state.notices]).toEqual([30_100, [], []]);
});

test('an edit of a row that a colleague deleted is reported, and saving it again brings the row back', async () => {
  const [yard, desk] = await pulledDevices();
  await yard.fleet.edit({ entity: 'equipment', op: 'delete', row: flatbed(yard) });
  await settle();
  await saveFlatbed(desk, { tareLb: 30_100 });
  expect([flatbed(desk), desk.state.notices]).toMatchObject([undefined, [{ kept: { deleted: true } }]]);
  await saveFlatbed(desk, {}, desk.state.notices[0].op.payload);
  await yard.fleet.sync();
  expect([flatbed(yard)?.tareLb, desk.state.notices]).toEqual([30_100, []]);
  expect(yard.state.notices).toMatchObject([{ op: { op: 'delete' }, kept: { deleted: false } }]);
});

test("while the server can't save, edits stay queued and colleagues' edits still arrive", async () => {
  const [yard, desk] = await pulledDevices();
  await saveFlatbed(yard, { tareLb: 31_260 });
  remote.beforeCall = (call) => (call === 'push' ? fail() : undefined);
  await saveFlatbed(desk, { maxPayloadLb: 46_000 });
  expect(flatbed(desk)).toMatchObject({ tareLb: 31_260, maxPayloadLb: 46_000 });
  expect(desk.state).toMatchObject({ waiting: [{}], failure: expect.any(Error) });
});

test('a starter entry is missing only if the company never had it, deleted or not', async () => {
  const pull = remote.pull.bind(remote);
  const [absent] = STARTER_EQUIPMENT.slice(-1);
  vi.spyOn(remote, 'pull').mockImplementation(async (since) => {
    const reply = await pull(since);
    return { ...reply, equipment: reply.equipment.filter(({ id }) => id !== absent.id) };
  });
  const [yard] = await pulledDevices();
  await yard.fleet.edit({ entity: 'equipment', op: 'delete', row: flatbed(yard) });
  await settle();
  expect(yard.state.missingStarters).toEqual([absent]);
  await yard.fleet.edit({ entity: 'equipment', op: 'upsert', row: absent, onlyIfNew: true });
  expect(yard.state).toMatchObject({ missingStarters: [], waiting: [{ changed: [] }] });
});

test("a form's own way of writing blanks is no edit, and no sign of an unseen one", async () => {
  const [yard, desk] = await pulledDevices();
  await saveFlatbed(yard, { axles: { kingpinIn: 24 } });
  await desk.fleet.sync();
  const opened = { ...flatbed(desk), levellers: false, axles: { kingpinIn: 24, steerLimitLb: null } };
  await saveFlatbed(desk, { axles: { kingpinIn: 36 }, levellers: null }, opened);
  await yard.fleet.sync();
  expect([flatbed(yard)?.axles, yard.state.notices]).toEqual([{ kingpinIn: 36 }, []]);
  expect(flatbed(yard)).not.toHaveProperty('levellers');
});
