import {
  nextStamp,
  rowKey,
  settleOps,
  type Entity,
  type KeptEntry,
  type Ledger,
  type Loss,
  type OpResult,
  type SentOp,
} from '@truckload/core/sync';

import type { Database } from './schema';

/** Well within the number of parameters that a statement may have. */
const ROWS_PER_INSERT = 1000;

async function readStamp(db: Database, companyId: string): Promise<number> {
  const company = await db
    .selectFrom('companies')
    .select('fleetStamp')
    .where('id', '=', companyId)
    .executeTakeFirst();
  return company?.fleetStamp ?? 0;
}

async function isPastStamp(db: Database, companyId: string, stamp: number): Promise<boolean> {
  const row = await db
    .selectFrom('pastStamps')
    .select('stamp')
    .where('companyId', '=', companyId)
    .where('stamp', '=', stamp)
    .executeTakeFirst();
  return row !== undefined;
}

async function readLostEdits(
  db: Database,
  companyId: string,
  device: string,
  after: number,
  upTo: number,
): Promise<string[]> {
  const rows = await db
    .selectFrom('lostEdits')
    .select('edit')
    .where('companyId', '=', companyId)
    .where('device', '=', JSON.stringify(device))
    .where('stamp', '>', after)
    .where('stamp', '<=', upTo)
    .orderBy('stamp')
    .execute();
  return rows.map(({ edit }) => edit);
}

/** A `PullReply` as JSON. Rows were checked as they were written, and parsing them would slow every pull. */
export async function pullFleet(
  db: Database,
  companyId: string,
  since: number | null,
  device?: string,
): Promise<string> {
  // The stamp is read first. A push that lands between the two reads is then sent twice, never skipped.
  const stamp = await readStamp(db, companyId);
  const rows =
    stamp !== since
      ? await db
          .selectFrom('fleetRows')
          .select(['entity', 'payload'])
          .where('companyId', '=', companyId)
          .where('stamp', '>', since ?? 0)
          .execute()
      : [];
  const isRestored = !!since && since !== stamp && !(await isPastStamp(db, companyId, since));
  const listOf = (entity: Entity): string =>
    `[${rows.flatMap((row) => (row.entity === entity ? row.payload : [])).join(',')}]`;
  const lost = device && rows.length > 0 ? await readLostEdits(db, companyId, device, since ?? 0, stamp) : [];
  const members = [
    `"equipment":${listOf('equipment')}`,
    `"barges":${listOf('barge')}`,
    `"since":${JSON.stringify(new Date(stamp))}`,
    ...(isRestored ? ['"restored":true'] : []),
    ...(lost.length > 0 ? [`"lost":[${lost.join(',')}]`] : []),
  ];
  return `{${members.join(',')}}`;
}

/** The company must be locked, or new. */
export async function writeEntries(
  tx: Database,
  companyId: string,
  entries: KeptEntry[],
  losses: Loss[] = [],
): Promise<void> {
  if (entries.length === 0) return;
  const lastStamp = await readStamp(tx, companyId);
  const stamp = nextStamp(lastStamp, Date.now());
  await tx.insertInto('pastStamps').values({ companyId, stamp: lastStamp }).execute();
  await tx.updateTable('companies').set({ fleetStamp: stamp }).where('id', '=', companyId).execute();
  await tx
    .insertInto('fleetRows')
    .values(
      entries.map((entry) => ({
        companyId,
        key: rowKey(entry),
        stamp,
        entity: entry.entity,
        payload: JSON.stringify(entry.payload),
        history: entry.history ? JSON.stringify(entry.history) : null,
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'key']).doUpdateSet((row) => ({
        stamp,
        payload: row.ref('excluded.payload'),
        history: row.ref('excluded.history'),
      })),
    )
    .execute();
  const lost = losses.map(({ device, ...edit }) => ({
    companyId,
    device: JSON.stringify(device),
    stamp,
    edit: JSON.stringify(edit),
  }));
  for (let i = 0; i < lost.length; i += ROWS_PER_INSERT) {
    await tx
      .insertInto('lostEdits')
      .values(lost.slice(i, i + ROWS_PER_INSERT))
      .execute();
  }
}

function answerKey({ id }: { id: string }): string {
  return JSON.stringify(id);
}

async function readLedger(tx: Database, companyId: string, ops: SentOp[]): Promise<Ledger> {
  const rows = await tx
    .selectFrom('fleetRows')
    .select(['key', 'entity', 'payload', 'history'])
    .where('companyId', '=', companyId)
    .where('key', 'in', ops.map(rowKey))
    .execute();
  const answers = await tx
    .selectFrom('syncAnswers')
    .select('result')
    .where('companyId', '=', companyId)
    .where('key', 'in', ops.map(answerKey))
    .execute();
  const results = answers.map(({ result }) => JSON.parse(result) as OpResult);
  return {
    rows: new Map(
      rows.map(({ key, entity, payload, history }) => [
        key,
        { entity, payload: JSON.parse(payload), history: history ? JSON.parse(history) : undefined },
      ]),
    ),
    answers: new Map(results.map((result) => [result.id, result])),
  };
}

/** The company must be locked. */
export async function pushOps(tx: Database, companyId: string, ops: SentOp[]): Promise<OpResult[]> {
  if (ops.length === 0) return [];
  const { results, rows, answers, losses } = settleOps(
    ops,
    await readLedger(tx, companyId, ops),
    companyId,
    Date.now(),
  );
  await writeEntries(tx, companyId, [...rows.values()], losses);
  const answered = [...answers.values()].map((result) => ({
    companyId,
    key: answerKey(result),
    result: JSON.stringify(result),
  }));
  if (answered.length > 0) await tx.insertInto('syncAnswers').values(answered).execute();
  return results;
}
