import type { Invitation } from '@truckload/core/sync';

import type { Database, Tables } from './schema';

type Code = Tables['codes'];

export function toInvitation({ id, email, expiresAt }: Code): Invitation {
  return { id, email, expiresAt: new Date(expiresAt).toISOString() };
}

/** Replaces the company's earlier code for that e-mail. */
export async function saveCode(db: Database, code: Code): Promise<void> {
  await db
    .insertInto('codes')
    .values(code)
    .onConflict((conflict) => conflict.columns(['companyId', 'email']).doUpdateSet(code))
    .execute();
}

export function findCode(db: Database, email: string, codeHash: string): Promise<Code | undefined> {
  return db
    .selectFrom('codes')
    .selectAll()
    .where('codeHash', '=', codeHash)
    .where('email', '=', email)
    .where('expiresAt', '>', Date.now())
    .executeTakeFirst();
}

export async function listInvitations(db: Database, companyId: string): Promise<Invitation[]> {
  const rows = await db
    .selectFrom('codes')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('memberId', 'is', null)
    .where('expiresAt', '>', Date.now())
    .orderBy('email')
    .execute();
  return rows.map(toInvitation);
}

/** Deletes the company's codes, or only the one that matches. Returns whether there was any. */
export async function deleteCodes(
  db: Database,
  companyId: string,
  match: Partial<Pick<Code, 'id' | 'email'>> = {},
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('codes')
    .where((row) => row.and({ ...match, companyId }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
