import type { ChangePasswordRequest } from '@truckload/core/sync';

import { Refusal } from '../refusal';
import { deleteCodes } from '../store/codes';
import { deleteCompany } from '../store/companies';
import { deleteMember, findAccount, listMembers, setPasswordHash } from '../store/members';
import { deleteSessionsOf, markPasswordSet } from '../store/sessions';
import { writeAs, type Caller } from './caller';
import { hashPassword, isPasswordRight } from './secrets';
import type { Attempt } from './throttle';

/**
 * Resolves to the first of the passwords that is the caller's. Refuses with 403, because a 401 tells the app
 * that the session has ended.
 */
async function confirmPassword(
  { db, throttle, address }: Attempt,
  { member: { email } }: Caller,
  passwords: string[],
  field: string,
): Promise<string> {
  const passwordHash = (await findAccount(db, email))?.passwordHash;
  const right = await throttle.guess({ secret: 'password', email, passwordHash, address }, async () => {
    for (const password of passwords) if (await isPasswordRight(password, passwordHash)) return password;
    return undefined;
  });
  if (right === undefined) throw new Refusal(403, 'Wrong password.', field);
  return right;
}

/** Signs out every other device, and withdraws any reset code. */
export async function changePassword(
  attempt: Attempt,
  caller: Caller,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  // A device whose reply was lost sends the same change again, when the new password is already the right one.
  const passwords = caller.hasSetPassword ? [currentPassword, newPassword] : [currentPassword];
  if ((await confirmPassword(attempt, caller, passwords, 'currentPassword')) !== currentPassword) return;
  const passwordHash = await hashPassword(newPassword);
  await writeAs(attempt.db, caller, async (tx, { company, member }) => {
    await setPasswordHash(tx, member.id, passwordHash);
    await markPasswordSet(tx, caller.tokenHash);
    await deleteSessionsOf(tx, member.id, caller.tokenHash);
    await deleteCodes(tx, company.id, { email: member.email });
  });
}

/** The last member takes the company along. */
export async function deleteAccount(attempt: Attempt, caller: Caller, password: string): Promise<void> {
  await confirmPassword(attempt, caller, [password], 'password');
  await writeAs(attempt.db, caller, async (tx, { company, member }) => {
    if ((await listMembers(tx, company.id)).length === 1) return deleteCompany(tx, company.id);
    if (member.isAdmin)
      throw new Refusal(409, 'Make another member the admin before you delete your account.');
    await deleteMember(tx, company.id, member.id);
  });
}
