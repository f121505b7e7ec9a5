import type { Database, Tables } from './schema';

/** Counts one attempt in a single statement, so that parallel attempts and instances cannot miss each other. */
export function countAttempt(db: Database, key: string, windowMs: number): Promise<Tables['attempts']> {
  const now = Date.now();
  const expiresAt = now + windowMs;
  return db
    .insertInto('attempts')
    .values({ key, count: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((row) => {
        const whileOpen = row.case().when('attempts.expiresAt', '>', now);
        return {
          count: whileOpen
            .then(row('attempts.count', '+', 1))
            .else(1)
            .end(),
          expiresAt: whileOpen.then(row.ref('attempts.expiresAt')).else(row.ref('excluded.expiresAt')).end(),
        };
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The counts that are still running, the last to end first. */
export function findAttempts(db: Database, keys: string[]): Promise<Tables['attempts'][]> {
  return db
    .selectFrom('attempts')
    .selectAll()
    .where('key', 'in', keys)
    .where('expiresAt', '>', Date.now())
    .orderBy('expiresAt', 'desc')
    .execute();
}
