import {
  starterEntries,
  type JoinRequest,
  type LoginRequest,
  type Session,
  type SignUpRequest,
} from '@truckload/core/sync';

import { Refusal, RemovedMember } from '../refusal';
import { deleteCodes, findCode } from '../store/codes';
import { insertCompany, withCompanyLocked } from '../store/companies';
import { writeEntries } from '../store/fleet';
import { findAccount, insertMember, setPasswordHash, type Account } from '../store/members';
import { listRemovals } from '../store/removals';
import type { Database, Tables } from '../store/schema';
import { deleteSession, deleteSessionsOf, findUnusedToken, insertSession } from '../store/sessions';
import { authorize } from './caller';
import { companiesLeftWith } from './former-companies';
import { digest, digestCode, hashPassword, isPasswordRight, newToken } from './secrets';
import type { Attempt } from './throttle';

async function openSession(tx: Database, memberId: string, codeHash: string | null = null): Promise<Session> {
  const token = newToken();
  await insertSession(tx, digest(token), memberId, codeHash);
  const { company, member } = await authorize(tx, digest(token), 'member');
  return { token, company, member };
}

export async function signUp(
  { db, throttle, address }: Attempt,
  { email, password, companyName }: SignUpRequest,
): Promise<Session> {
  await throttle.signUp(address);
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (tx) => {
    const companyId = await insertCompany(tx, companyName);
    const memberId = await insertMember(tx, { companyId, email, passwordHash, isAdmin: 1 });
    if (!memberId) throw new Refusal(409, 'This e-mail already has an account. Sign in instead.', 'email');
    await writeEntries(tx, companyId, starterEntries(companyId));
    return openSession(tx, memberId);
  });
}

export async function logIn(
  { db, throttle, address }: Attempt,
  { email, password }: LoginRequest,
): Promise<Session> {
  const wrong = new Refusal(401, 'Wrong e-mail or password.');
  const account = await findAccount(db, email);
  const passwordHash = account?.passwordHash;
  const match = await throttle.guess({ secret: 'password', email, passwordHash, address }, async () => {
    const removals = await listRemovals(db, email);
    // With no account, a removed member's check takes the place of the one that hides that.
    const isChecked = account || removals.length === 0;
    return isChecked && (await isPasswordRight(password, passwordHash))
      ? account
      : companiesLeftWith(password, removals);
  });
  if (!match) throw wrong;
  if (Array.isArray(match)) throw new RemovedMember(match);
  return withCompanyLocked(db, match.companyId, async (tx) => {
    // The password may have changed while the hash was being checked.
    if ((await findAccount(tx, email))?.passwordHash !== passwordHash) throw wrong;
    return openSession(tx, match.id);
  });
}

function wrongCode(): Refusal {
  return new Refusal(400, 'That code is wrong, used or expired, or is for another e-mail.', 'code');
}

/** An invitation makes a new account. A reset code names one member of the company that issued it. */
async function redeem(db: Database, issued: Tables['codes'], password: string): Promise<Session> {
  const { id, companyId, email, codeHash } = issued;
  const passwordHash = await hashPassword(password);
  return withCompanyLocked(db, companyId, async (tx) => {
    if (!(await deleteCodes(tx, companyId, { id }))) throw wrongCode();
    if (issued.memberId) {
      await setPasswordHash(tx, issued.memberId, passwordHash);
      await deleteSessionsOf(tx, issued.memberId);
      return openSession(tx, issued.memberId, codeHash);
    }
    const memberId = await insertMember(tx, { companyId, email, passwordHash, isAdmin: 0 });
    if (!memberId) {
      const advice = 'Delete that account first, or ask to be invited by another e-mail.';
      throw new Refusal(409, `This e-mail belongs to another company. ${advice}`, 'email');
    }
    return openSession(tx, memberId, codeHash);
  });
}

/** The same Join, made before, whose token never reached the device. The password alone would sign it in. */
async function findLostJoin(
  db: Database,
  { email, code, password }: JoinRequest,
): Promise<{ account: Account; lostTokenHash: string } | undefined> {
  const account = await findAccount(db, email);
  const lostTokenHash = account && (await findUnusedToken(db, account.id, digestCode(code)));
  if (!lostTokenHash || !(await isPasswordRight(password, account.passwordHash))) return undefined;
  return { account, lostTokenHash };
}

export async function join({ db, throttle, address }: Attempt, request: JoinRequest): Promise<Session> {
  const { email, code, password } = request;
  const found = await throttle.guess(
    { secret: 'code', email, address },
    async () => (await findCode(db, email, digestCode(code))) ?? findLostJoin(db, request),
  );
  if (!found) throw wrongCode();
  if (!('lostTokenHash' in found)) return redeem(db, found, password);
  return withCompanyLocked(db, found.account.companyId, async (tx) => {
    if (!(await deleteSession(tx, found.lostTokenHash))) throw wrongCode();
    return openSession(tx, found.account.id, digestCode(code));
  });
}
