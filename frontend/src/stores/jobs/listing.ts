import { keysStartingWith } from '@/platform/storage';
import { onWriteFromAnotherTab } from '@/platform/storage-changes';

import { followSession } from '../session';
import { isUnsaved, readEntry, refreshRecord, retrySaves } from './records';
import { jobsPrefix, useShelf } from './shelf';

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
  if (companyId !== null && key.startsWith(jobsPrefix(companyId))) void refreshRecord(key);
});
