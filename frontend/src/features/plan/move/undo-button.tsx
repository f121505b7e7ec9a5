import type { ReactElement } from 'react';

import { undo, useUndoAction } from '@/stores/jobs';
import { dismissStackNotices } from '@/stores/stacking';
import { IconButton, toast } from '@/ui';

export function UndoButton({ jobId }: { jobId: string }): ReactElement | null {
  const action = useUndoAction(jobId);
  if (!action) return null;
  return (
    <IconButton
      icon="arrow-undo"
      label={`Undo ${action}`}
      onPress={() => {
        undo(jobId);
        dismissStackNotices(jobId);
        toast(`Undone: ${action}.`);
      }}
    />
  );
}
