import { needsCheck } from '@truckload/core/jobs';
import { compareText } from '@truckload/core/model';

import { afterPaint } from '@/platform/frames';
import { keysStartingWith } from '@/platform/storage';
import { onWriteFromAnotherTab } from '@/platform/storage-changes';

import { followSession } from '../session';
import { checkRecord, isUnsaved, readEntry, refreshRecord, retrySaves } from './records';
import { entriesOf, jobsPrefix, useShelf } from './shelf';

/** Behind the list, a job at a time and from the top down, since a long plan takes a while to check. */
async function checkEarlierPlans(companyId: string): Promise<void> {
  const waiting = entriesOf(useShelf.getState().entries, companyId).flatMap(([key, entry]) =>
    entry.kind === 'listed' && needsCheck(entry.outline)
      ? { key, updatedAt: entry.outline.job.updatedAt }
      : [],
  );
  for (const { key } of waiting.sort((a, b) => compareText(b.updatedAt, a.updatedAt))) {
    await afterPaint();
    await checkRecord(key);
  }
}

/** Reads the outline of each of the company's jobs. */
export async function listJobs(): Promise<void> {
  const { companyId } = useShelf.getState();
  if (companyId === null) return;
  const isCurrent = (): boolean => useShelf.getState().companyId === companyId;
  useShelf.setState({ status: 'loading' });
  try {
    const keys = await keysStartingWith(jobsPrefix(companyId));
    const listed = await Promise.all(
      keys.map(async (key) => [key, await readEntry(key, 'outline')] as const),
    );
    if (!isCurrent()) return;
    useShelf.setState(({ entries }) => ({
      status: 'ready',
      entries: { ...Object.fromEntries(listed), ...entries },
    }));
    void checkEarlierPlans(companyId);
  } catch {
    if (isCurrent()) useShelf.setState({ status: 'failed' });
  }
}

/** A job that could not be saved stays in memory, out of sight, until its company signs in again. */
function hideJobs(): void {
  const unsaved = Object.entries(useShelf.getState().entries).filter(([key]) => isUnsaved(key));
  useShelf.setState({ companyId: null, status: 'loading', entries: Object.fromEntries(unsaved) });
}

followSession(({ company }) => {
  useShelf.setState({ companyId: company.id });
  void listJobs().then(retrySaves);
  return hideJobs;
});

onWriteFromAnotherTab((key) => {
  const { companyId } = useShelf.getState();
  if (companyId !== null && key.startsWith(jobsPrefix(companyId)))
    void refreshRecord(key).then(() => checkRecord(key));
});
