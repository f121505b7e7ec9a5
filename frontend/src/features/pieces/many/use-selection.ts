import type { Piece } from '@truckload/core/model';
import { useCallback, useState } from 'react';

export interface Selection {
  /** Null unless pieces are being selected. A search or a filter hides rows, but leaves them selected. */
  ids: ReadonlySet<string> | null;
  /** Begins, or begins again, with none selected. */
  start: () => void;
  stop: () => void;
  select: (pieces: Piece[], isSelected: boolean) => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const start = useCallback(() => setIds(new Set()), []);
  const stop = useCallback(() => setIds(null), []);
  const select = useCallback((pieces: Piece[], isSelected: boolean) => {
    setIds((before) => {
      const after = new Set(before);
      for (const { id } of pieces) after[isSelected ? 'add' : 'delete'](id);
      return after;
    });
  }, []);
  return { ids, start, stop, select };
}
