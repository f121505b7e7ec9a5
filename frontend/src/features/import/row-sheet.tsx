import { zodResolver } from '@hookform/resolvers/zod';
import {
  badRowToForm,
  EMPTY_PIECE_FORM,
  isBadRow,
  isGoodRow,
  type NewPiece,
  pieceFormSchema,
  pieceToForm,
  type ReadRow,
} from '@truckload/core/lists';
import type { Units } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner, Button, IconButton, PieceFields, Sheet } from '@/ui';

interface Props {
  /** Left out for a new piece. */
  row?: ReadRow;
  units: Units;
  /** With null, the row is dropped. */
  onSave: (piece: NewPiece | null) => void;
  onClose: () => void;
}

export function RowSheet({ row, units, onSave, onClose }: Props): ReactElement {
  const piece = row && isGoodRow(row) ? row.piece : undefined;
  const bad = row && isBadRow(row) ? { reason: row.reason, ...badRowToForm(row, units) } : undefined;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(pieceFormSchema(units, piece, bad?.bare)),
    defaultValues: bad?.form ?? (piece ? pieceToForm(piece, units) : EMPTY_PIECE_FORM),
  });
  const finish = (result: NewPiece | null): void => {
    onSave(result);
    onClose();
  };

  return (
    <Sheet
      title={row ? `${bad ? 'Fix' : 'Edit'} row ${row.row}` : 'Add piece'}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {row && (
            <IconButton
              icon="trash-outline"
              variant="danger"
              label="Drop this row"
              onPress={() => finish(null)}
            />
          )}
          <Button grow label="Save piece" onPress={handleSubmit(finish)} />
        </>
      }
    >
      {bad && <Banner tone="danger" message={bad.reason} />}
      <PieceFields control={control} units={units} bare={bad?.bare} />
    </Sheet>
  );
}
