import {
  inTurn,
  type ChangePasswordRequest,
  type CompanyDetails,
  type IssuedCode,
} from '@truckload/core/sync';
import { create } from 'zustand';

import { accountApi } from '@/api/account';
import { companyApi } from '@/api/company';

import { followSession, updateIdentity, useSession, withSession } from './session';

interface CompanyState {
  /** Members and invitations, as last fetched. They are not kept on the device. */
  details: CompanyDetails | null;
  /** Why the last fetch failed; null again after one that works. */
  failure: unknown;
}

const NOT_FETCHED: CompanyState = { details: null, failure: null };

export const useCompany = create<CompanyState>(() => NOT_FETCHED);

const takeTurn = inTurn();

/** Never rejects. Fetches run in order, so that an older list never replaces a newer one. */
export function refreshCompany(): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return Promise.resolve();
  return takeTurn(async () => {
    try {
      const details = await withSession(companyApi.details, session.token);
      useCompany.setState({ details, failure: null });
      const { members, invitations, ...company } = details;
      const member = members.find(({ id }) => id === session.member.id) ?? session.member;
      await updateIdentity(session.token, { company, member });
    } catch (failure) {
      if (useSession.getState().session?.token === session.token) useCompany.setState({ failure });
    }
  });
}

/** The list is fetched again after a failure too: the reply may have been lost, or the list out of date. */
async function changeCompany<T>(call: (token: string) => Promise<T>): Promise<T> {
  try {
    return await withSession(call);
  } finally {
    void refreshCompany();
  }
}

export async function renameCompany(name: string): Promise<void> {
  await changeCompany((token) => companyApi.rename(token, name));
}

/** An invitation, or a password reset where the e-mail is a member's. */
export function issueCode(email: string): Promise<IssuedCode> {
  return changeCompany((token) => companyApi.issueCode(token, email));
}

export function removeMemberOrInvitation(id: string): Promise<void> {
  return changeCompany((token) => companyApi.remove(token, id));
}

export function handOverAdmin(memberId: string): Promise<void> {
  return changeCompany((token) => companyApi.handOver(token, memberId));
}

export function changePassword(request: ChangePasswordRequest): Promise<void> {
  return withSession((token) => accountApi.changePassword(token, request));
}

followSession(() => () => useCompany.setState(NOT_FETCHED));
