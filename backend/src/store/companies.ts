import { randomUUID } from 'node:crypto';

import type { Company } from '@truckload/core/sync';

import { logoUrl } from './logos';
import type { Database, Tables } from './schema';

export function toCompany(row: Omit<Tables['companies'], 'fleetStamp'>): Company {
  return {
    id: row.id,
    name: row.name,
    logoUrl: row.logoVersion && logoUrl(row.logoVersion),
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

export async function insertCompany(db: Database, name: string): Promise<string> {
  const id = randomUUID();
  await db
    .insertInto('companies')
    .values({ id, name, createdAt: Date.now(), fleetStamp: 0, logoVersion: null })
    .execute();
  return id;
}

export async function renameCompany(db: Database, id: string, name: string): Promise<void> {
  await db.updateTable('companies').set({ name }).where('id', '=', id).execute();
}

/** Its members, sessions, codes, logo and fleet go with it. */
export async function deleteCompany(db: Database, id: string): Promise<void> {
  await db.deleteFrom('companies').where('id', '=', id).execute();
}

/**
 * Runs a transaction that holds the company's row, so that one company's writes commit in the order they
 * began, across every instance. The lock is an update because SQLite has no `for update`.
 */
export function withCompanyLocked<T>(
  db: Database,
  id: string,
  work: (tx: Database) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (tx) => {
    await tx
      .updateTable('companies')
      .set((row) => ({ fleetStamp: row.ref('fleetStamp') }))
      .where('id', '=', id)
      .execute();
    return work(tx);
  });
}
