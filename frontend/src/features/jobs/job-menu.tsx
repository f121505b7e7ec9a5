import { useState, type ReactElement } from 'react';

import type { ListedJob } from '@/stores/jobs';
import { ListRow, Sheet } from '@/ui';

import { duplicate, exportAsFile } from './job-actions';
import { RenameSheet } from './rename-sheet';

interface Props {
  job: ListedJob;
  onDelete: (job: ListedJob) => Promise<unknown>;
  onClose: () => void;
}

export function JobMenu({ job, onDelete, onClose }: Props): ReactElement {
  const [isRenaming, setRenaming] = useState(false);
  if (isRenaming) return <RenameSheet job={job} onClose={onClose} />;

  const closeAnd = (action: () => Promise<unknown>) => () => {
    onClose();
    void action();
  };
  return (
    <Sheet title={job.name} onClose={onClose}>
      <ListRow icon="create-outline" title="Rename" onPress={() => setRenaming(true)} />
      <ListRow icon="copy-outline" title="Duplicate" onPress={closeAnd(() => duplicate(job.id))} />
      <ListRow
        icon="download-outline"
        title="Export job file"
        label="Export job file"
        subtitle="A backup that opens here or on another device"
        onPress={closeAnd(() => exportAsFile([job.id]))}
      />
      <ListRow icon="trash-outline" tone="danger" title="Delete" onPress={closeAnd(() => onDelete(job))} />
    </Sheet>
  );
}
