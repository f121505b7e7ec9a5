import { formatCount, formatNumber } from '@truckload/core/model';
import dayjs from 'dayjs';
import { memo, useRef, type ReactElement } from 'react';

import type { ListedJob } from '@/stores/jobs';
import { Chip, IconButton, JobStateChip, ListRow } from '@/ui';

import { SwipeToDelete } from './swipe-to-delete';

interface Props {
  job: ListedJob;
  selected: boolean;
  onOpen: (id: string) => void;
  onMenu: (job: ListedJob) => void;
  onDelete: (job: ListedJob) => Promise<unknown>;
}

/** A swipe asks to delete. The menu has the same for a mouse or a screen reader. */
export const JobRow = memo(function JobRow({ job, selected, onOpen, onMenu, onDelete }: Props): ReactElement {
  // In a browser, the release that ends a swipe also clicks the row.
  const isSwiping = useRef(false);
  const isPlanned = job.state !== 'draft';

  return (
    <SwipeToDelete onSwiping={(isOn) => (isSwiping.current = isOn)} onDelete={() => onDelete(job)}>
      <ListRow
        icon={job.hasBarges ? 'boat-outline' : 'cube-outline'}
        tone={job.hasBarges ? 'info' : 'accent'}
        title={job.name}
        subtitle={`${formatCount(job.pieceCount, 'piece')} · ${dayjs(job.updatedAt).format('MMM D, YYYY')}`}
        figure={isPlanned ? formatNumber(job.loadCount) : undefined}
        caption={job.loadCount === 1 ? 'load' : 'loads'}
        selected={selected}
        meta={
          <>
            {job.state === 'checking' ? <Chip label="Checking" /> : <JobStateChip state={job.state} />}
            {job.unassignedCount > 0 && (
              <Chip label={`${formatNumber(job.unassignedCount)} unassigned`} tone="danger" />
            )}
            {job.isUnsaved && <Chip label="Not saved" tone="danger" />}
          </>
        }
        trailing={
          <IconButton
            icon="ellipsis-vertical"
            variant="plain"
            label={`Actions for ${job.name}`}
            onPress={() => isSwiping.current || onMenu(job)}
          />
        }
        onPress={() => isSwiping.current || onOpen(job.id)}
      />
    </SwipeToDelete>
  );
});
