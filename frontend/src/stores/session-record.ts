import { SESSION_FORMAT, type SessionRecord } from '@truckload/core/formats';

import { deviceKey, readText, writeText } from '@/platform/storage';

import { parseRecord, recordText } from './stored-record';

export const SESSION_KEY = deviceKey('session');

const NO_SESSION: SessionRecord = { session: null, ended: null, tokensToRevoke: [] };

/** A damaged record counts as signed out: signing in again brings everything back. */
export async function readSessionRecord(): Promise<SessionRecord> {
  return parseRecord(SESSION_FORMAT, await readText(SESSION_KEY)) ?? NO_SESSION;
}

export function writeSessionRecord(record: SessionRecord): Promise<void> {
  return writeText(SESSION_KEY, recordText(SESSION_FORMAT, record));
}
