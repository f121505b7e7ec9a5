import { unitKey, type Load, type Stacked, type Units } from '@truckload/core/model';
import { gripOf, type Grip } from '@truckload/core/planner';
import type { LoadReport } from '@truckload/core/rules';
import { useMemo } from 'react';

import { whyNotByHand, type ReadyJob } from '@/stores/jobs';
import { useStacking } from '@/stores/stacking';

/** What the tools and their sheets know of the selected piece. */
export interface Selection {
  jobId: string;
  grip: Grip;
  report: LoadReport;
  label: string;
  units: Units;
}

interface Arranging {
  /** Null unless a piece is selected and may be moved about. */
  grip: Grip | null;
  /** How to go about it, or why it cannot be done now. */
  hint: string;
}

export function useArranging(
  view: ReadyJob,
  stacked: Stacked,
  load: Load,
  selectedKey: string | null,
): Arranging {
  const { job, today } = view;
  const running = useStacking(({ run }) => run?.jobId === job.id && run.action);
  const outOfDate = useMemo(() => whyNotByHand(stacked, today), [stacked, today]);
  const hindrance =
    (running && `Pieces can be moved about once ${running} ends.`) ||
    (outOfDate && 'Re-stack before you change this plan by hand.') ||
    (load.locked && 'Unlock this load to move its pieces about.');
  const key = !hindrance && load.placements.some((at) => unitKey(at) === selectedKey) && selectedKey;
  const grip = useMemo(() => (key ? gripOf(stacked.input, load, key) : null), [stacked.input, load, key]);
  return {
    grip,
    hint: hindrance || (grip ? 'Drag the lit piece in the top view.' : 'Tap a piece, then drag it.'),
  };
}
