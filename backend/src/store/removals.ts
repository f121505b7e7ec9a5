import type { Database, Tables } from './schema';

export type Removal = Tables['removals'];

/** Each one costs a sign-in another password check. */
const MOST_CHECKED = 5;

export async function saveRemoval(db: Database, removal: Removal): Promise<void> {
  await db
    .insertInto('removals')
    .values(removal)
    .onConflict((conflict) => conflict.columns(['email', 'companyId']).doUpdateSet(removal))
    .execute();
}

/** The latest first. */
export function listRemovals(db: Database, email: string): Promise<Removal[]> {
  return db
    .selectFrom('removals')
    .selectAll()
    .where('email', '=', email)
    .orderBy('removedAt', 'desc')
    .limit(MOST_CHECKED)
    .execute();
}
