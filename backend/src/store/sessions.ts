import type { Identity } from '@truckload/core/sync';

import { toCompany } from './companies';
import { toMember } from './members';
import type { Database } from './schema';

const DAY_MS = 86_400_000;
const LIFETIME_MS = 365 * DAY_MS;

export interface LiveSession extends Identity {
  /** Once a day at most, so that reads stay reads, and at a token's first use after Join. */
  isRenewalDue: boolean;
  hasSetPassword: boolean;
}

export async function insertSession(
  db: Database,
  tokenHash: string,
  memberId: string,
  codeHash: string | null,
): Promise<void> {
  await db
    .insertInto('sessions')
    .values({ tokenHash, memberId, codeHash, expiresAt: Date.now() + LIFETIME_MS })
    .execute();
}

export async function findSession(db: Database, tokenHash: string): Promise<LiveSession | undefined> {
  const now = Date.now();
  const row = await db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'memberId')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['expiresAt', 'codeHash', 'setPassword'])
    .select(['memberId', 'companyId', 'email', 'isAdmin', 'name', 'createdAt', 'logoVersion'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!row || row.expiresAt <= now) return undefined;
  return {
    company: toCompany({ ...row, id: row.companyId }),
    member: toMember({ ...row, id: row.memberId }),
    isRenewalDue: row.codeHash !== null || now + LIFETIME_MS - row.expiresAt > DAY_MS,
    hasSetPassword: row.setPassword === 1,
  };
}

export async function renewSession(db: Database, tokenHash: string): Promise<void> {
  const renewal = { expiresAt: Date.now() + LIFETIME_MS, codeHash: null };
  await db.updateTable('sessions').set(renewal).where('tokenHash', '=', tokenHash).execute();
}

export async function markPasswordSet(db: Database, tokenHash: string): Promise<void> {
  await db.updateTable('sessions').set({ setPassword: 1 }).where('tokenHash', '=', tokenHash).execute();
}

/** The hash of a token that this code opened, and that has never been used. */
export async function findUnusedToken(
  db: Database,
  memberId: string,
  codeHash: string,
): Promise<string | undefined> {
  const session = await db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('memberId', '=', memberId)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return session?.tokenHash;
}

/** Returns whether there was such a session. */
export async function deleteSession(db: Database, tokenHash: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteSessionsOf(db: Database, memberId: string, keptTokenHash = ''): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('memberId', '=', memberId)
    .where('tokenHash', '!=', keptTokenHash)
    .execute();
}
