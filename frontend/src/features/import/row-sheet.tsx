import { zodResolver } from '@hookform/resolvers/zod';
import {
  cellsToForm,
  EMPTY_PIECE_FORM,
  type FormUnits,
  formUnits,
  isBadRow,
  isGoodRow,
  type NewPiece,
  pieceFormSchema,
  pieceToForm,
  type ReadRow,
} from '@truckload/core/lists';
import { type ListField, pieceDoubts, type Units } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner, Button, confirmDoubts, IconButton, PieceFields, Sheet } from '@/ui';

interface Props {
  /** Left out for a new piece. */
  row?: ReadRow;
  units: Units;
  onSave: (piece: NewPiece, typed: ListField[], bare: FormUnits) => void;
  onDrop?: () => void;
  onClose: () => void;
}

export function RowSheet({ row, units, onSave, onDrop, onClose }: Props): ReactElement {
  const piece = row && isGoodRow(row) ? row.piece : undefined;
  const bad = row && isBadRow(row) ? { reason: row.reason, ...cellsToForm(row.cells, units) } : undefined;
  const bare = bad?.bare ?? formUnits(units);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(pieceFormSchema(units, piece, bare)),
    defaultValues: bad?.form ?? (piece ? pieceToForm(piece, units) : EMPTY_PIECE_FORM),
  });
  const { isDirty, dirtyFields } = formState;

  const save = handleSubmit(async (typed) => {
    if (!(await confirmDoubts(pieceDoubts(typed, units)))) return;
    onSave(typed, Object.keys(dirtyFields) as ListField[], bare);
    onClose();
  });

  function drop(): void {
    onDrop?.();
    onClose();
  }

  return (
    <Sheet
      title={row ? `${bad ? 'Fix' : 'Edit'} row ${row.row}` : 'Add piece'}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <>
          {onDrop && (
            <IconButton icon="trash-outline" variant="danger" label="Drop this row" onPress={drop} />
          )}
          <Button grow label="Save piece" onPress={save} />
        </>
      }
    >
      {bad && <Banner tone="danger" message={bad.reason} />}
      <PieceFields control={control} units={units} bare={bare} />
    </Sheet>
  );
}
