import type { EndedSession, SessionRecord } from '@truckload/core/formats';
import { inTurn } from '@truckload/core/sync';
import type { Identity, JoinRequest, LoginRequest, Session, SignUpRequest } from '@truckload/core/sync';
import { create } from 'zustand';

import { accountApi } from '@/api/account';
import { isUnauthorized } from '@/api/api-error';
import { onChanceToSync } from '@/platform/network';
import { onWriteFromAnotherTab } from '@/platform/storage-changes';

import { readSessionRecord, SESSION_KEY, writeSessionRecord } from './session-record';
import { onDevice } from './stored-record';

interface SessionState {
  status: 'restoring' | 'signed-out' | 'signed-in';
  session: Session | null;
  /** The session that the backend last ended, whose jobs can still be exported. */
  ended: EndedSession | null;
}

export const useSession = create<SessionState>(() => ({ status: 'restoring', session: null, ended: null }));

const takeTurn = inTurn();

function publish({ session, ended }: Pick<SessionRecord, 'session' | 'ended'>): void {
  useSession.setState({ status: session ? 'signed-in' : 'signed-out', session, ended });
}

/** Changes the record as the device holds it now, since browser tabs share it. Null changes nothing. */
function changeRecord(change: (record: SessionRecord) => Partial<SessionRecord> | null): Promise<void> {
  return takeTurn(async () => {
    const record = await onDevice(readSessionRecord());
    const changes = change(record);
    const next = { ...record, ...changes };
    if (JSON.stringify(next) !== JSON.stringify(record)) await onDevice(writeSessionRecord(next));
    publish(next);
  });
}

function currentToken(): string | undefined {
  return useSession.getState().session?.token;
}

/** Shows the stored session without waiting on the network, and checks it behind the first screen. */
export async function restoreSession(): Promise<void> {
  await changeRecord(() => null).catch(() => publish({ session: null, ended: null }));
  void refreshSession();
}

/** Picks up a new company name, logo or role. Whatever fails is tried again at the next chance. */
export async function refreshSession(): Promise<void> {
  await Promise.allSettled([
    withSession(async (token) => updateIdentity(token, await accountApi.identify(token))),
    revokeOldTokens(),
  ]);
}

export function updateIdentity(token: string, identity: Partial<Identity>): Promise<void> {
  return changeRecord(({ session }) =>
    session?.token === token ? { session: { ...session, ...identity } } : null,
  );
}

/** Makes a call for the signed-in member. A 401 ends the session, and a reply that outlives it is dropped. */
export async function withSession<T>(
  call: (token: string) => Promise<T>,
  token = currentToken(),
): Promise<T> {
  if (!token) throw new Error('You are signed out.');
  const reply = await call(token).catch(async (error: unknown) => {
    if (isUnauthorized(error)) await endRejectedSession(token);
    throw error;
  });
  if (token !== currentToken()) throw new Error('You are signed out.');
  return reply;
}

async function endRejectedSession(token: string): Promise<void> {
  const { session } = useSession.getState();
  if (session?.token !== token) return;
  const { company, member } = session;
  const end = {
    session: null,
    ended: { companyId: company.id, companyName: company.name, email: member.email },
  };
  // The session is over even where the device cannot record that.
  await changeRecord((record) => (record.session?.token === token ? end : null)).catch(() => publish(end));
}

/** A removed member who starts afresh in another company can still sign out and export the old one's jobs. */
function begin(session: Session): Promise<void> {
  return changeRecord(({ ended }) => {
    const hasMoved = ended?.email === session.member.email && ended.companyId !== session.company.id;
    return { session, ended: hasMoved ? ended : null };
  });
}

export async function signIn(request: LoginRequest): Promise<void> {
  await begin(await accountApi.logIn(request));
}

export async function createCompany(request: SignUpRequest): Promise<void> {
  await begin(await accountApi.signUp(request));
}

export async function joinCompany(request: JoinRequest): Promise<void> {
  await begin(await accountApi.join(request));
}

/** Works offline: the token is revoked as soon as the backend can be reached. */
export async function signOut(): Promise<void> {
  await changeRecord(
    ({ session, tokensToRevoke }) =>
      session && { session: null, tokensToRevoke: [...tokensToRevoke, session.token] },
  );
  void refreshSession();
}

async function revokeOldTokens(): Promise<void> {
  for (const token of (await readSessionRecord()).tokensToRevoke) {
    await accountApi.logOut(token).catch((error: unknown) => {
      if (!isUnauthorized(error)) throw error;
    });
    await changeRecord(({ tokensToRevoke }) => ({
      tokensToRevoke: tokensToRevoke.filter((t) => t !== token),
    }));
  }
}

export async function deleteAccount(password: string): Promise<void> {
  await withSession((token) => accountApi.deleteAccount(token, password));
  await signOut();
}

/** Runs `start` for this and every later session. What it returns is called when that session ends. */
export function followSession(start: (session: Session) => () => void): void {
  let token: string | undefined;
  let stop: (() => void) | undefined;
  const follow = ({ session }: SessionState): void => {
    if (session?.token === token) return;
    token = session?.token;
    stop?.();
    stop = session ? start(session) : undefined;
  };
  useSession.subscribe(follow);
  follow(useSession.getState());
}

onChanceToSync(() => void refreshSession());
onWriteFromAnotherTab((key) => {
  if (key === SESSION_KEY) void changeRecord(() => null);
});
