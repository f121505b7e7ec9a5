import type { ReactElement } from 'react';

import { undo, useUndoAction } from '@/stores/jobs';
import { dismissStackNotices, endRunFirst } from '@/stores/stacking';
import { confirm, IconButton, toast } from '@/ui';

export function UndoButton({ jobId }: { jobId: string }): ReactElement | null {
  const action = useUndoAction(jobId);
  if (!action) return null;
  return (
    <IconButton
      icon="arrow-undo"
      label={`Undo ${action}`}
      onPress={async () => {
        if (!(await endRunFirst(jobId, confirm))) return;
        undo(jobId);
        dismissStackNotices(jobId);
        toast(`Undone: ${action}.`);
      }}
    />
  );
}
