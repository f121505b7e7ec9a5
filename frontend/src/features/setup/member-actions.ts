import type { Invitation, IssuedCode, Member } from '@truckload/core/sync';

import { handOverAdmin, issueCode, removeMemberOrInvitation } from '@/stores/session-company';
import { attempt, choose, confirm, toast } from '@/ui';

type ShowCode = (issued: IssuedCode) => void;

async function makeCode(email: string, showCode: ShowCode): Promise<void> {
  await attempt("Can't make a code", async () => showCode(await issueCode(email)));
}

async function askAndHandOver({ id, email }: Member): Promise<void> {
  const isWanted = await confirm({
    title: `Make ${email} the admin?`,
    message: 'A company has one admin. You become an ordinary member, and only they can hand it back.',
    confirmLabel: 'Hand over',
  });
  if (isWanted && (await attempt("Can't hand over", () => handOverAdmin(id))))
    toast(`${email} is now the admin`);
}

async function askAndRemove({ id, email }: Member): Promise<void> {
  const isWanted = await confirm({
    title: `Remove ${email}?`,
    message:
      'Their account is deleted and they lose the fleet. They can still export the jobs on their own device.',
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (isWanted && (await attempt(`Can't remove ${email}`, () => removeMemberOrInvitation(id))))
    toast(`${email} removed`);
}

export async function manageMember(member: Member, showCode: ShowCode): Promise<void> {
  const choice = await choose({
    title: member.email,
    choices: [
      { value: 'reset', label: 'Reset password', variant: 'secondary' },
      { value: 'hand-over', label: 'Make admin', variant: 'secondary' },
      { value: 'remove', label: 'Remove from company', variant: 'danger' },
    ],
  });
  if (choice === 'reset') await makeCode(member.email, showCode);
  if (choice === 'hand-over') await askAndHandOver(member);
  if (choice === 'remove') await askAndRemove(member);
}

export async function manageInvitation({ id, email }: Invitation, showCode: ShowCode): Promise<void> {
  const choice = await choose({
    title: email,
    message: 'Either choice makes the code that they have now useless.',
    choices: [
      { value: 'renew', label: 'Make a new code', variant: 'secondary' },
      { value: 'withdraw', label: 'Withdraw invitation', variant: 'danger' },
    ],
  });
  if (choice === 'renew') await makeCode(email, showCode);
  if (choice === 'withdraw')
    await attempt("Can't withdraw the invitation", () => removeMemberOrInvitation(id));
}
