import { Refusal } from '../refusal';
import { withCompanyLocked } from '../store/companies';
import type { Database } from '../store/schema';
import { findSession, type LiveSession } from '../store/sessions';

export type Role = 'member' | 'admin';

/** Who is making a call, and the role that the call needs. */
export interface Caller extends LiveSession {
  tokenHash: string;
  needs: Role;
}

export async function authorize(db: Database, tokenHash: string, needs: Role): Promise<Caller> {
  const session = await findSession(db, tokenHash);
  if (!session) throw new Refusal(401, 'Sign in to continue.');
  if (needs === 'admin' && !session.member.isAdmin)
    throw new Refusal(403, 'Only the company admin can do that.');
  return { ...session, tokenHash, needs };
}

/** Checks the caller again under the company's lock, so that no write lands after a removal or a handover. */
export function writeAs<T>(
  db: Database,
  caller: Caller,
  work: (tx: Database, caller: Caller) => Promise<T>,
): Promise<T> {
  return withCompanyLocked(db, caller.company.id, async (tx) =>
    work(tx, await authorize(tx, caller.tokenHash, caller.needs)),
  );
}
