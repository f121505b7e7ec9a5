import {
  needsCheck,
  outlineOf,
  readRecord,
  readRecordOutline,
  unusedName,
  writeRecord,
} from '@truckload/core/jobs';
import { inTurn } from '@truckload/core/sync';

import { afterPaint } from '@/platform/frames';
import { newId } from '@/platform/ids';
import { readText, removeStored, TooLargeError, writeText } from '@/platform/storage';

import { idOf, openEntry, openEntryAt, setEntry, takenNames, useShelf } from './shelf';
import type { Entry, OpenEntry } from './shelf';

const STORE_REFUSED = "The device's storage is full or unavailable. Deleting an old job makes room.";

/** The record that each open job was last read from or written as. Any other text is another tab's work. */
const lastSeen = new Map<string, string>();
const unsavedKeys = new Set<string>();
const takeTurn = inTurn();

export function isUnsaved(key: string): boolean {
  return unsavedKeys.has(key);
}

function setSaveError(key: string, error: string | undefined): void {
  const { saveErrors } = useShelf.getState();
  if (saveErrors[key] !== error) useShelf.setState({ saveErrors: { ...saveErrors, [key]: error } });
}

function listedEntry(key: string, text: string): Entry {
  const reading = readRecordOutline(text);
  if (!('value' in reading)) return { kind: 'unreadable', ...reading };
  return { kind: 'listed', outline: { ...reading.value, job: { ...reading.value.job, id: idOf(key) } } };
}

function wholeEntry(key: string, text: string): Entry {
  const reading = readRecord(text);
  if (!('value' in reading)) return { kind: 'unreadable', ...reading };
  lastSeen.set(key, text);
  return openEntry({ ...reading.value, id: idOf(key) });
}

export async function readEntry(key: string, depth: 'outline' | 'whole'): Promise<Entry | undefined> {
  try {
    const text = await readText(key);
    if (text === null) return undefined;
    return depth === 'whole' ? wholeEntry(key, text) : listedEntry(key, text);
  } catch {
    return { kind: 'unreadable', problem: 'refused' };
  }
}

/** Reads a job's pieces and plan, unless they are in memory already. */
export function openRecord(key: string): Promise<void> {
  return takeTurn(async () => {
    if (!openEntryAt(key)) setEntry(key, await readEntry(key, 'whole'));
  });
}

/**
 * Checks a plan from an earlier release by today's rules, and stores the job in today's format so that this
 * is done once. Where the store refuses, the old record stays, and reads as well next time.
 */
export function checkRecord(key: string): Promise<void> {
  const isWaiting = (): boolean => {
    const entry = useShelf.getState().entries[key];
    return entry?.kind === 'listed' && needsCheck(entry.outline);
  };
  return takeTurn(async () => {
    const text = isWaiting() ? await readText(key) : null;
    if (text === null || !isWaiting()) return;
    const reading = readRecord(text);
    if (!('value' in reading)) return setEntry(key, { kind: 'unreadable', ...reading });
    const job = { ...reading.value, id: idOf(key) };
    setEntry(key, { kind: 'listed', outline: outlineOf(job) });
    await writeText(key, writeRecord(job));
  }).catch(() => undefined);
}

/** Takes up another tab's write. Unsaved edits stay, and their own write then finds the conflict. */
export function refreshRecord(key: string): Promise<void> {
  return takeTurn(async () => {
    if (isUnsaved(key)) return;
    const seen = lastSeen.get(key);
    const entry = await readEntry(key, openEntryAt(key) ? 'whole' : 'outline');
    if (!isUnsaved(key)) setEntry(key, entry);
    else if (seen !== undefined) lastSeen.set(key, seen);
  });
}

/** Neither side of a conflict is dropped: the stored record keeps the key, and these edits get a new one. */
function splitOff(key: string, { job }: OpenEntry, stored: string): void {
  const id = newId();
  const copyKey = key.slice(0, -idOf(key).length) + id;
  saveEntry(copyKey, openEntry({ ...job, id, name: unusedName(job.name, takenNames()) }));
  setEntry(key, wholeEntry(key, stored));
  useShelf.setState(({ splitCopies }) => ({ splitCopies: [...splitCopies, copyKey] }));
}

async function writeLatest(key: string): Promise<void> {
  if (!isUnsaved(key)) return;
  try {
    const stored = await readText(key);
    const entry = openEntryAt(key);
    if (!entry) return;
    if (stored !== null && stored !== lastSeen.get(key)) {
      splitOff(key, entry, stored);
      unsavedKeys.delete(key);
    } else {
      const text = writeRecord(entry.job);
      await writeText(key, text);
      lastSeen.set(key, text);
      if (openEntryAt(key) === entry) unsavedKeys.delete(key);
    }
    setSaveError(key, undefined);
  } catch (error) {
    setSaveError(key, error instanceof TooLargeError ? error.message : STORE_REFUSED);
  }
}

/** Shows the edit at once and writes it behind. Edits made during a write go out together in the next. */
export function saveEntry(key: string, entry: OpenEntry): void {
  unsavedKeys.add(key);
  setEntry(key, entry);
  void afterPaint().then(() => takeTurn(() => writeLatest(key)));
}

/** Resolves once every unsaved job has been written, or has failed again. */
export async function retrySaves(): Promise<void> {
  await Promise.all([...unsavedKeys].map((key) => takeTurn(() => writeLatest(key))));
}

export function removeRecord(key: string): Promise<void> {
  return takeTurn(async () => {
    await removeStored(key);
    unsavedKeys.delete(key);
    lastSeen.delete(key);
    setEntry(key, undefined);
    setSaveError(key, undefined);
  });
}
