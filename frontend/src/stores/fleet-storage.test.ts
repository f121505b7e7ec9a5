import AsyncStorage from '@react-native-async-storage/async-storage';
import { STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { MemoryRemote, mergeRound, queueEdit, type Replica } from '@truckload/core/sync';

import { FleetStorage } from './fleet-storage';

function withEdit(replica: Replica, opId: string, now = 1000) {
  const edit = { entity: 'equipment', op: 'upsert', row: { ...STARTER_EQUIPMENT[0], id: opId } } as const;
  return queueEdit(replica, edit, { opId, companyId: 'north', now });
}

async function sent(replica: Replica) {
  const remote = new MemoryRemote('north', () => 5000);
  return mergeRound(replica, (await remote.push(replica.queue)).results, await remote.pull(null));
}

const queuedIds = async () => (await new FleetStorage('north').read()).queue.map(({ id }) => id);

beforeEach(() => AsyncStorage.clear());

test("two tabs that read at the same moment keep each other's edits", async () => {
  const tabs = [new FleetStorage('north'), new FleetStorage('north')];
  const seen = await Promise.all(tabs.map((tab) => tab.read()));
  await tabs[0].write(withEdit(seen[0], 'left'));
  await tabs[1].write(withEdit(seen[1], 'right'));
  expect(await queuedIds()).toEqual(['left', 'right']);
});

test("one tab's finished sync leaves the edit that another queued meanwhile, which revives no sent edit", async () => {
  const [syncing, editing] = [new FleetStorage('north'), new FleetStorage('north')];
  await syncing.write(withEdit(await syncing.read(), 'sent'));
  const [seenBySyncing, seenByEditing] = [await syncing.read(), await editing.read()];
  await Promise.all([
    syncing.write(await sent(seenBySyncing)),
    editing.write(withEdit(seenByEditing, 'later')),
  ]);
  expect(await queuedIds()).toEqual(['later']);
});

test('the queue keeps its order when the clock goes back', async () => {
  const storage = new FleetStorage('north');
  for (const [id, now] of [
    ['z', 3000],
    ['m', 2000],
    ['a', 1000],
  ] as const) {
    await storage.write(withEdit(await storage.read(), id, now));
  }
  expect(await queuedIds()).toEqual(['z', 'm', 'a']);
});

test('a sent edit stays queued if the rows that hold it cannot be saved', async () => {
  const storage = new FleetStorage('north');
  await storage.write(withEdit(await storage.read(), 'kept'));
  const merged = await sent(await storage.read());
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('full'));
  await expect(storage.write(merged)).rejects.toThrow('full');
  expect(await queuedIds()).toEqual(['kept']);
});

test("the device's name, and what is left of a notice, outlast a restart", async () => {
  const storage = new FleetStorage('north');
  const { queue, ...replica } = withEdit(await storage.read(), 'lost');
  const noticeOf = (changed: string[]) => ({
    op: { ...queue[0], changed },
    status: 'superseded' as const,
    message: '',
  });
  for (const changed of [['description', 'maxPayloadLb'], ['description']]) {
    await storage.read();
    await storage.write({ ...replica, queue: [], device: 'yard', notices: [noticeOf(changed)] });
  }
  expect(await new FleetStorage('north').read()).toMatchObject({
    device: 'yard',
    notices: [noticeOf(['description'])],
  });
});
