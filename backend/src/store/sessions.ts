import type { Identity } from '@truckload/core/sync';

import { toCompany } from './companies';
import { toMember } from './members';
import type { Database } from './schema';

const DAY_MS = 86_400_000;
const LIFETIME_MS = 365 * DAY_MS;

export async function insertSession(db: Database, tokenHash: string, memberId: string): Promise<void> {
  await db
    .insertInto('sessions')
    .values({ tokenHash, memberId, expiresAt: Date.now() + LIFETIME_MS })
    .execute();
}

/** Finds whose a live session is, and renews it: once a day at most, so that reads stay reads. */
export async function resumeSession(db: Database, tokenHash: string): Promise<Identity | undefined> {
  const now = Date.now();
  const row = await db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'memberId')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['expiresAt', 'memberId', 'companyId', 'email', 'isAdmin', 'name', 'createdAt', 'logoVersion'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!row || row.expiresAt <= now) return undefined;
  const expiresAt = now + LIFETIME_MS;
  if (expiresAt - row.expiresAt > DAY_MS) {
    await db.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
  }
  return {
    company: toCompany({ ...row, id: row.companyId }),
    member: toMember({ ...row, id: row.memberId }),
  };
}

export async function deleteSession(db: Database, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSessionsOf(db: Database, memberId: string, keptTokenHash = ''): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('memberId', '=', memberId)
    .where('tokenHash', '!=', keptTokenHash)
    .execute();
}
