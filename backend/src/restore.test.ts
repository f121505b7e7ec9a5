import { randomUUID } from 'node:crypto';

import { FleetSync, INITIAL_FLEET_STATE, type FleetRemote, type FleetRows } from '@truckload/core/sync';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';

import { sqlitePath } from './store/database';
import { MemberClient } from './testing/client';
import { createDatabase } from './testing/databases';
import { barge, trailer } from './testing/ops';
import { serverForTest } from './testing/test-server';

function device(server: () => FleetRemote) {
  let stored: string | null = null;
  let state = INITIAL_FLEET_STATE;
  const fleet = new FleetSync({
    companyId: 'ignored',
    remote: { pull: (since, id) => server().pull(since, id), push: (ops) => server().push(ops) },
    storage: { read: async () => stored, write: async (text) => void (stored = text) },
    now: Date.now,
    newId: randomUUID,
    schedule: () => () => {},
    onChange: (next) => (state = next),
  });
  async function edit(op: 'upsert' | 'delete', id: string, description: string) {
    await fleet.edit({ entity: 'equipment', op, row: trailer({ id, description }) });
    await fleet.sync();
  }
  return { fleet, edit, state: () => state };
}

const namesIn = ({ equipment, barges }: FleetRows) => [
  ...equipment.filter((row) => row.ownership === 'own').map((row) => row.description),
  ...barges.map((row) => row.name),
];

test('devices give a restored server the edits made since its backup, and undo none made after', async () => {
  const [live, backup] = [await createDatabase('SQLite'), await createDatabase('SQLite')];
  onTestFinished(() => live.drop().then(backup.drop));
  let server = await (await serverForTest(live)).signUp();
  const [yard, desk, newcomer] = [1, 2, 3].map(() => device(() => server));
  for (const id of ['a', 'b', 'c']) await yard.edit('upsert', id, 'In the backup');
  await desk.fleet.sync();
  const file = new Sqlite(sqlitePath(live.dataDir));
  await file.backup(sqlitePath(backup.dataDir));
  file.close();

  await yard.edit('upsert', 'a', 'Renamed');
  await yard.edit('delete', 'b', 'Sold');
  await yard.edit('upsert', 'c', 'Edited before the restore');
  await yard.fleet.edit({ entity: 'barge', op: 'upsert', row: barge({ name: 'Added' }) });
  await yard.fleet.sync();

  const weighed = {
    ...yard.state().equipment.find(({ id }) => id === 'c')!,
    tareLb: 31_260,
    levellers: true,
  };
  await yard.fleet.edit({ entity: 'equipment', op: 'upsert', row: weighed });
  await yard.fleet.sync();

  server = new MemberClient((await serverForTest(backup)).url, server.session);
  // This takes the server's stamp past the yard's, so the stamp's order alone would show nothing.
  await desk.edit('upsert', 'c', 'Edited after the restore');
  for (const { fleet, state } of [yard, desk, newcomer]) {
    await fleet.sync();
    expect(namesIn(state()).sort()).toEqual(['Added', 'Edited after the restore', 'Renamed']);
    expect(state().equipment.find(({ id }) => id === 'c')).toMatchObject({ tareLb: 31_260, levellers: true });
    expect(state()).toMatchObject({ waiting: [], notices: [], failure: null });
  }
});
