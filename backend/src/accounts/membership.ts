import { randomUUID } from 'node:crypto';

import type { Identity, IssuedCode } from '@truckload/core/sync';

import { Refusal } from '../refusal';
import { deleteCodes, saveCode, toInvitation } from '../store/codes';
import { deleteMember, findAccount, listMembers, setAdmin } from '../store/members';
import { saveRemoval } from '../store/removals';
import type { Database } from '../store/schema';
import { digestCode, newCode } from './secrets';

const HOUR_MS = 3_600_000;
const CODE_LIFETIME_MS = { invitation: 7 * 24 * HOUR_MS, reset: 24 * HOUR_MS };

const NO_SUCH_MEMBER = 'Your company has no such member.';

/** Another company's member gets an invitation like any stranger, so the reply tells nothing about them. */
export async function issueCode(tx: Database, companyId: string, email: string): Promise<IssuedCode> {
  const account = await findAccount(tx, email);
  const memberId = account?.companyId === companyId ? account.id : null;
  const kind = memberId ? 'reset' : 'invitation';
  const code = newCode();
  const expiresAt = Date.now() + CODE_LIFETIME_MS[kind];
  const row = { id: randomUUID(), companyId, email, memberId, codeHash: digestCode(code), expiresAt };
  await saveCode(tx, row);
  return { ...toInvitation(row), kind, code };
}

export async function inviteOrReset(tx: Database, admin: Identity, email: string): Promise<IssuedCode> {
  // Otherwise an unlocked phone would be enough to take over the company.
  if (email === admin.member.email)
    throw new Refusal(409, 'That is your own e-mail. Use Change password.', 'email');
  return issueCode(tx, admin.company.id, email);
}

/** `id` is a member's, or an open invitation's. */
export async function removeMember(tx: Database, { company, member }: Identity, id: string): Promise<void> {
  if (id === member.id) throw new Refusal(409, 'The admin cannot be removed. Hand over the role first.');
  const account = await deleteMember(tx, company.id, id);
  if (account) {
    const { email, passwordHash, companyId } = account;
    await saveRemoval(tx, {
      email,
      passwordHash,
      companyId,
      companyName: company.name,
      removedAt: Date.now(),
    });
  } else if (!(await deleteCodes(tx, company.id, { id }))) throw new Refusal(404, NO_SUCH_MEMBER);
}

export async function handOverAdmin(tx: Database, { company }: Identity, id: string): Promise<void> {
  const successor = (await listMembers(tx, company.id)).find((member) => member.id === id);
  if (!successor) throw new Refusal(404, NO_SUCH_MEMBER);
  if (successor.isAdmin) return;
  await setAdmin(tx, company.id, id);
  // The outgoing admin has seen every open code, and could come back in with one.
  await deleteCodes(tx, company.id);
}
