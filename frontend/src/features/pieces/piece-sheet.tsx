import { zodResolver } from '@hookform/resolvers/zod';
import { withoutPiece, withPiece } from '@truckload/core/jobs';
import { EMPTY_PIECE_FORM, pieceFormSchema, pieceToForm } from '@truckload/core/lists';
import { type Job, type Piece, pieceDoubts } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { newId } from '@/platform/ids';
import { updateJob } from '@/stores/jobs';
import { Button, confirm, confirmDoubts, IconButton, PieceFields, Sheet, toast } from '@/ui';

interface Props {
  job: Job;
  /** Left out for a new piece. */
  piece?: Piece;
  onClose: () => void;
}

export function PieceSheet({ job: { id, units }, piece, onClose }: Props): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(pieceFormSchema(units, piece)),
    defaultValues: piece ? pieceToForm(piece, units) : EMPTY_PIECE_FORM,
  });

  const save = handleSubmit(async (typed) => {
    if (!(await confirmDoubts(pieceDoubts(typed, units), piece && pieceDoubts(piece, units)))) return;
    try {
      updateJob(id, (job) => withPiece(job, { ...typed, id: piece?.id ?? newId() }));
    } catch (error) {
      // The form has checked the piece itself, which leaves the job's limit on the count.
      setError('qty', { message: (error as Error).message });
      return;
    }
    if (!piece) toast(`${typed.mark} added at the end of the list`);
    onClose();
  });

  const remove = async ({ id: pieceId, mark }: Piece): Promise<void> => {
    const isConfirmed = await confirm({
      title: `Delete ${mark}?`,
      message: 'To keep it on the list but off the plan, clear its Include box instead.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    updateJob(id, (job) => withoutPiece(job, pieceId));
    onClose();
  };

  return (
    <Sheet
      title={piece ? `Edit ${piece.mark}` : 'Add piece'}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {piece && (
            <IconButton
              icon="trash-outline"
              variant="danger"
              label="Delete piece"
              onPress={() => remove(piece)}
            />
          )}
          <Button grow label="Save piece" onPress={save} />
        </>
      }
    >
      <PieceFields control={control} units={units} />
    </Sheet>
  );
}
