import { randomUUID } from 'node:crypto';

import type { Database, Tables } from './schema';

export type Logo = Omit<Tables['logos'], 'companyId'>;

export function logoUrl(version: string): string {
  return `/company/logo?v=${version}`;
}

/** Returns the logo's new URL. */
export async function saveLogo(tx: Database, companyId: string, logo: Logo): Promise<string> {
  const logoVersion = randomUUID();
  await tx
    .insertInto('logos')
    .values({ companyId, ...logo })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet(logo))
    .execute();
  await tx.updateTable('companies').set({ logoVersion }).where('id', '=', companyId).execute();
  return logoUrl(logoVersion);
}

export function findLogo(db: Database, companyId: string): Promise<Logo | undefined> {
  return db
    .selectFrom('logos')
    .select(['mimeType', 'image'])
    .where('companyId', '=', companyId)
    .executeTakeFirst();
}
