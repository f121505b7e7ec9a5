import { existsSync } from 'node:fs';

import { emailSchema } from '@truckload/core/sync';

import { issueCode } from './accounts/membership';
import { withCompanyLocked } from './store/companies';
import { openDatabase, sqlitePath, type DatabaseLocation } from './store/database';
import { findAccount } from './store/members';

/** The operator's command, for an admin who has forgotten the password. Returns the text to print. */
export async function resetPassword(email: string, location: DatabaseLocation): Promise<string> {
  const file = sqlitePath(location.dataDir);
  if (!location.databaseUrl && !existsSync(file)) {
    throw new Error(`There is no database at ${file}. Set DATA_DIR or DATABASE_URL as for the server.`);
  }
  const db = await openDatabase(location);
  try {
    const parsed = emailSchema.safeParse(email);
    const account = parsed.success && (await findAccount(db, parsed.data));
    if (!account) throw new Error(`No account has the e-mail ${email}.`);
    const { companyId } = account;
    const issued = await withCompanyLocked(db, companyId, (tx) => issueCode(tx, companyId, account.email));
    return [
      `Reset code for ${issued.email}: ${issued.code}`,
      `Enter it under "Join with a code", with a new password. It works once, until ${issued.expiresAt}.`,
    ].join('\n');
  } finally {
    await db.destroy();
  }
}
