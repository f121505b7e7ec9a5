import type { FormerCompany, LoginRequest, Session } from '@truckload/core/sync';

import { TooManyAttempts } from '../refusal';
import { listRemovals, type Removal } from '../store/removals';
import { isPasswordRight } from './secrets';
import type { Attempt } from './throttle';

/** The companies that removed a member who had this password; undefined, if there are none. */
export async function companiesLeftWith(
  password: string,
  removals: Removal[],
): Promise<FormerCompany[] | undefined> {
  const left: FormerCompany[] = [];
  for (const { companyId, companyName, passwordHash } of removals) {
    if (await isPasswordRight(password, passwordHash)) left.push({ companyId, companyName });
  }
  return left.length > 0 ? left : undefined;
}

/** A removed member who now has another account may still have the earlier company's jobs on the device. */
export async function withFormerCompanies(
  { db, throttle, address }: Attempt,
  { email, password }: LoginRequest,
  session: Session,
): Promise<Session> {
  const removals = (await listRemovals(db, email)).filter(
    ({ companyId }) => companyId !== session.company.id,
  );
  if (removals.length === 0) return session;
  // Anyone can sign up with that e-mail, so these are guesses too. Their limit holds up no sign-in.
  const removedFrom = await throttle
    .guess({ secret: 'former password', email, address }, () => companiesLeftWith(password, removals))
    .catch((error: unknown) => {
      if (error instanceof TooManyAttempts) return undefined;
      throw error;
    });
  return { ...session, removedFrom };
}
