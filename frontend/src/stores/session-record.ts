import { sessionSchema } from '@truckload/core/sync';
import { z } from 'zod';

import { deviceKey, readText, writeStored } from '@/platform/storage';

import { parseRecord } from './stored-record';

export const SESSION_KEY = deviceKey('session');

const endedSessionSchema = z.object({ companyId: z.string(), companyName: z.string(), email: z.string() });
export type EndedSession = z.infer<typeof endedSessionSchema>;

const sessionRecordSchema = z.object({
  version: z.literal(1),
  session: sessionSchema.nullable(),
  /** The session that a 401 ended, for as long as Sign in offers to export its jobs. */
  ended: endedSessionSchema.nullable(),
  /** Signed out here, but not yet at the backend. */
  tokensToRevoke: z.array(z.string()),
});
export type SessionRecord = z.infer<typeof sessionRecordSchema>;

const NO_SESSION: SessionRecord = { version: 1, session: null, ended: null, tokensToRevoke: [] };

/** A damaged record counts as signed out: signing in again brings everything back. */
export async function readSessionRecord(): Promise<SessionRecord> {
  const text = await readText(SESSION_KEY);
  return (text && parseRecord(text, sessionRecordSchema)) || NO_SESSION;
}

export function writeSessionRecord(record: SessionRecord): Promise<void> {
  return writeStored(SESSION_KEY, record);
}
