import { holdToPieceLimit, type NewPiece, type ReadRow } from '@truckload/core/lists';
import { useMemo, useState } from 'react';

/** A row on its way into the job. `index` is its place among the rows as read. */
export interface Draft {
  index: number;
  row: ReadRow;
}

export interface Drafts {
  drafts: Draft[];
  isEdited: boolean;
  /** Replaces a row with a typed piece, or with null drops it. */
  edit: (index: number, piece: NewPiece | null) => void;
}

/**
 * The rows with the user's edits. An edit holds only while its row reads as it did: once a unit or
 * a column is changed, the figures that the edit started from are wrong.
 */
export function useDrafts(rows: ReadRow[], piecesInJob: number): Drafts {
  const [edits, setEdits] = useState<Record<number, { before: string; piece: NewPiece | null } | undefined>>(
    {},
  );

  const drafts = useMemo(() => {
    const edited = rows.flatMap((row, index): Draft[] => {
      const edit = edits[index];
      if (!edit || edit.before !== JSON.stringify(row)) return [{ index, row }];
      return edit.piece ? [{ index, row: { row: row.row, piece: edit.piece, doubt: null } }] : [];
    });
    const held = holdToPieceLimit(
      edited.map(({ row }) => row),
      piecesInJob,
    );
    return edited.map(({ index }, i) => ({ index, row: held[i] }));
  }, [rows, edits, piecesInJob]);

  return {
    drafts,
    isEdited: Object.keys(edits).length > 0,
    edit: (index, piece) => setEdits({ ...edits, [index]: { before: JSON.stringify(rows[index]), piece } }),
  };
}
