import type { Stacked, UnitRef, Units } from '@truckload/core/model';
import { moveOptions, type MoveOption } from '@truckload/core/planner';
import { useEffect, useState } from 'react';

import { pause } from '@/platform/frames';

const SLICE_MS = 30;

/** Null until every load has been tried. That is done in slices, since each try is a small search. */
export function useMoveOptions(stacked: Stacked, unit: UnitRef, units: Units): MoveOption[] | null {
  const [answer, setAnswer] = useState<{ stacked: Stacked; unit: UnitRef; options: MoveOption[] } | null>(
    null,
  );
  const [failure, setFailure] = useState<unknown>(null);

  useEffect(() => {
    let isWanted = true;
    async function tryEach(): Promise<void> {
      const options: MoveOption[] = [];
      let pauseAt = Date.now() + SLICE_MS;
      for (const option of moveOptions(stacked, unit, units)) {
        options.push(option);
        if (Date.now() < pauseAt) continue;
        await pause();
        if (!isWanted) return;
        pauseAt = Date.now() + SLICE_MS;
      }
      setAnswer({ stacked, unit, options });
    }
    tryEach().catch(setFailure);
    return () => {
      isWanted = false;
    };
  }, [stacked, unit, units]);

  if (failure) throw failure;
  return answer?.stacked === stacked && answer.unit === unit ? answer.options : null;
}
