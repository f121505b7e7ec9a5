import { countPieces, formatCount, type Piece } from '@truckload/core/model';
import type { ReactElement } from 'react';

import { Button, IconButton } from '@/ui';

interface Props {
  selected: Piece[];
  grow: boolean;
  onDelete: () => void;
  onEdit: () => void;
}

/** What can be done with the selected pieces. Deleting asks nothing, since Undo stays on screen. */
export function SelectionBar({ selected, grow, onDelete, onEdit }: Props): ReactElement {
  const count = formatCount(countPieces(selected), 'piece');
  const disabled = selected.length === 0;
  return (
    <>
      <IconButton
        icon="trash-outline"
        variant="danger"
        label={`Delete ${count}`}
        disabled={disabled}
        onPress={onDelete}
      />
      <Button
        icon="create-outline"
        label={disabled ? 'None selected' : `Edit ${count}`}
        onPress={onEdit}
        {...{ grow, disabled }}
      />
    </>
  );
}
