import {
  starterEntries,
  type JoinRequest,
  type LoginRequest,
  type Session,
  type SignUpRequest,
} from '@truckload/core/sync';

import { Refusal } from '../refusal';
import { deleteCodes, findCode } from '../store/codes';
import { insertCompany, withCompanyLocked } from '../store/companies';
import { writeEntries } from '../store/fleet';
import { findAccount, insertMember, setPasswordHash } from '../store/members';
import type { Database } from '../store/schema';
import { deleteSessionsOf, insertSession } from '../store/sessions';
import { authorize } from './caller';
import { digest, digestCode, hashPassword, isPasswordRight, newToken } from './secrets';

async function openSession(tx: Database, memberId: string): Promise<Session> {
  const token = newToken();
  await insertSession(tx, digest(token), memberId);
  const { company, member } = await authorize(tx, digest(token), 'member');
  return { token, company, member };
}

export async function signUp(
  db: Database,
  { email, password, companyName }: SignUpRequest,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (tx) => {
    const companyId = await insertCompany(tx, companyName);
    const memberId = await insertMember(tx, { companyId, email, passwordHash, isAdmin: 1 });
    if (!memberId) throw new Refusal(409, 'This e-mail already has an account. Sign in instead.', 'email');
    await writeEntries(tx, companyId, starterEntries(companyId));
    return openSession(tx, memberId);
  });
}

export async function logIn(db: Database, { email, password }: LoginRequest): Promise<Session> {
  const wrong = new Refusal(401, 'Wrong e-mail or password.');
  const account = await findAccount(db, email);
  if (!(await isPasswordRight(password, account?.passwordHash)) || !account) throw wrong;
  return withCompanyLocked(db, account.companyId, async (tx) => {
    // The password may have changed while the hash was being checked.
    if ((await findAccount(tx, email))?.passwordHash !== account.passwordHash) throw wrong;
    return openSession(tx, account.id);
  });
}

/** An invitation makes a new account. A reset code names one member of the company that issued it. */
export async function join(db: Database, { email, code, password }: JoinRequest): Promise<Session> {
  const wrong = new Refusal(400, 'That code is wrong, used or expired, or is for another e-mail.', 'code');
  const issued = await findCode(db, email, digestCode(code));
  if (!issued) throw wrong;
  const { id, companyId } = issued;
  const passwordHash = await hashPassword(password);
  return withCompanyLocked(db, companyId, async (tx) => {
    if (!(await deleteCodes(tx, companyId, { id }))) throw wrong;
    if (issued.memberId) {
      await setPasswordHash(tx, issued.memberId, passwordHash);
      await deleteSessionsOf(tx, issued.memberId);
      return openSession(tx, issued.memberId);
    }
    const memberId = await insertMember(tx, { companyId, email, passwordHash, isAdmin: 0 });
    if (!memberId) {
      const advice = 'Delete that account first, or ask to be invited by another e-mail.';
      throw new Refusal(409, `This e-mail belongs to another company. ${advice}`, 'email');
    }
    return openSession(tx, memberId);
  });
}
