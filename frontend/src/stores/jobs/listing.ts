import { keysStartingWith } from '@/platform/storage';
import { onWriteFromAnotherTab } from '@/platform/storage-changes';

import { useSession } from '../session';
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

function followCompany(): void {
  const companyId = useSession.getState().session?.company.id ?? null;
  const shelf = useShelf.getState();
  if (companyId === shelf.companyId) return;
  const unsaved = Object.entries(shelf.entries).filter(([key]) => isUnsaved(key));
  useShelf.setState({ companyId, status: 'loading', entries: Object.fromEntries(unsaved), splitCopies: [] });
  void listJobs().then(retrySaves);
}

followCompany();
useSession.subscribe(followCompany);

onWriteFromAnotherTab((key) => {
  const { companyId } = useShelf.getState();
  if (companyId !== null && key.startsWith(jobsPrefix(companyId))) void refreshRecord(key);
});
