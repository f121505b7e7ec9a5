import { randomUUID } from 'node:crypto';

import type { Member } from '@truckload/core/sync';

import type { Database, Tables } from './schema';

export type Account = Tables['members'];

export function toMember({ id, companyId, email, isAdmin }: Omit<Account, 'passwordHash'>): Member {
  return { id, companyId, email, isAdmin: isAdmin === 1 };
}

export function findAccount(db: Database, email: string): Promise<Account | undefined> {
  return db.selectFrom('members').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Returns the member's id, or undefined when the e-mail already has an account. */
export async function insertMember(db: Database, account: Omit<Account, 'id'>): Promise<string | undefined> {
  const inserted = await db
    .insertInto('members')
    .values({ id: randomUUID(), ...account })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted?.id;
}

/** The admin first, then by e-mail. */
export async function listMembers(db: Database, companyId: string): Promise<Member[]> {
  const rows = await db
    .selectFrom('members')
    .select(['id', 'companyId', 'email', 'isAdmin'])
    .where('companyId', '=', companyId)
    .orderBy('isAdmin', 'desc')
    .orderBy('email')
    .execute();
  return rows.map(toMember);
}

export async function setPasswordHash(db: Database, id: string, passwordHash: string): Promise<void> {
  await db.updateTable('members').set({ passwordHash }).where('id', '=', id).execute();
}

export async function setAdmin(db: Database, companyId: string, id: string): Promise<void> {
  await db
    .updateTable('members')
    .set((row) => ({ isAdmin: row.case().when('id', '=', id).then<0 | 1>(1).else<0 | 1>(0).end() }))
    .where('companyId', '=', companyId)
    .execute();
}

/** Its sessions and reset code go with it. Returns the account, if the company had such a member. */
export function deleteMember(db: Database, companyId: string, id: string): Promise<Account | undefined> {
  return db
    .deleteFrom('members')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}
