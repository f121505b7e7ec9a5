import { holdToPieceLimit, type ReadRow, type RowEdit, withEdit } from '@truckload/core/lists';
import { useMemo, useState } from 'react';

/** A row on its way into the job. */
export interface Draft {
  key: string;
  row: ReadRow;
  edit?: RowEdit;
}

interface Change {
  edit?: RowEdit;
  isDropped?: boolean;
}

export interface Drafts {
  drafts: Draft[];
  dropped: Draft[];
  isEdited: boolean;
  change: (key: string, change: Change) => void;
}

/**
 * The rows with the user's edits. An edit belongs to a row of a sheet, so it outlasts any change to the columns.
 * Without a `sheetName`, the rows are a fixed list whose numbers may repeat.
 */
export function useDrafts(rows: ReadRow[], piecesInJob: number, sheetName?: string): Drafts {
  const [changes, setChanges] = useState<Record<string, Change | undefined>>({});

  const groups = useMemo(() => {
    const all = rows.map((row, place): Draft => {
      const key = sheetName === undefined ? String(place) : `${sheetName}!${row.row}`;
      const edit = changes[key]?.edit;
      return { key, edit, row: edit ? withEdit(row, edit) : row };
    });
    const kept = all.filter(({ key }) => !changes[key]?.isDropped);
    const held = holdToPieceLimit(
      kept.map(({ row }) => row),
      piecesInJob,
    );
    return {
      drafts: kept.map((draft, i) => ({ ...draft, row: held[i] })),
      dropped: all.filter(({ key }) => changes[key]?.isDropped),
    };
  }, [rows, changes, piecesInJob, sheetName]);

  return {
    ...groups,
    isEdited: Object.keys(changes).length > 0,
    change: (key, change) => setChanges((all) => ({ ...all, [key]: { ...all[key], ...change } })),
  };
}
