import type { ChangePasswordRequest } from '@truckload/core/sync';

import { Refusal } from '../refusal';
import { deleteCodes } from '../store/codes';
import { deleteCompany } from '../store/companies';
import { deleteMember, findAccount, listMembers, setPasswordHash } from '../store/members';
import type { Database } from '../store/schema';
import { deleteSessionsOf } from '../store/sessions';
import { writeAs, type Caller } from './caller';
import { hashPassword, isPasswordRight } from './secrets';

/** Refuses with 403, because a 401 tells the app that the session has ended. */
async function confirmPassword(db: Database, caller: Caller, password: string, field: string): Promise<void> {
  const account = await findAccount(db, caller.member.email);
  if (!(await isPasswordRight(password, account?.passwordHash)))
    throw new Refusal(403, 'Wrong password.', field);
}

/** Signs out every other device, and withdraws any reset code. */
export async function changePassword(
  db: Database,
  caller: Caller,
  request: ChangePasswordRequest,
): Promise<void> {
  await confirmPassword(db, caller, request.currentPassword, 'currentPassword');
  const passwordHash = await hashPassword(request.newPassword);
  await writeAs(db, caller, async (tx, { company, member }) => {
    await setPasswordHash(tx, member.id, passwordHash);
    await deleteSessionsOf(tx, member.id, caller.tokenHash);
    await deleteCodes(tx, company.id, { email: member.email });
  });
}

/** The last member takes the company along. */
export async function deleteAccount(db: Database, caller: Caller, password: string): Promise<void> {
  await confirmPassword(db, caller, password, 'password');
  await writeAs(db, caller, async (tx, { company, member }) => {
    if ((await listMembers(tx, company.id)).length === 1) return deleteCompany(tx, company.id);
    if (member.isAdmin)
      throw new Refusal(409, 'Make another member the admin before you delete your account.');
    await deleteMember(tx, company.id, member.id);
  });
}
