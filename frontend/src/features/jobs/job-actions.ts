import { formatCount } from '@truckload/core/model';

import { deleteJob, duplicateJob, exportJobs, exportUnreadable, openJobFile } from '@/stores/jobs';
import { attempt, confirm, toast } from '@/ui';

export function askToDelete(id: string, name: string, onDeleted?: () => void): Promise<boolean> {
  return attempt("Can't delete this job", async () => {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: 'Its pieces and its plan are kept only on this device, and cannot be brought back.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteJob(id);
    onDeleted?.();
  });
}

export function duplicate(id: string): Promise<boolean> {
  return attempt("Can't duplicate this job", async () => {
    await duplicateJob(id);
    toast('Job duplicated');
  });
}

export function exportAsFile(ids: string[]): Promise<boolean> {
  return attempt("Can't export this job", () => exportJobs(ids));
}

export function exportRawRecord(id: string): Promise<boolean> {
  return attempt("Can't export this job", () => exportUnreadable(id));
}

export function openFromFile(onOpen: (id: string) => void): Promise<boolean> {
  return attempt("Can't read this file", async () => {
    const ids = await openJobFile();
    if (ids?.length === 1) onOpen(ids[0]);
    else if (ids) toast(`${formatCount(ids.length, 'job')} added`);
  });
}
