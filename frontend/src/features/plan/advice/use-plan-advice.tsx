import type { Stacked } from '@truckload/core/model';
import type { Advice } from '@truckload/core/planner';
import { use, useMemo, useState, type ReactElement } from 'react';

import type { ReadyJob } from '@/stores/jobs';
import { useSuggestions } from '@/stores/stacking';
import { IsCovered } from '@/ui';

import { reportsOf } from '../reports';
import { AdviceRow } from './advice-row';
import { AdviceSheet } from './advice-sheet';
import { offerOf, type Offer } from './offer';

const NONE: Advice[] = [];

interface PlanAdvice {
  advice: Advice[];
  /** The row goes in the Plan's list, and the sheet that it opens beside that list. */
  row: ReactElement | false;
  sheet: ReactElement | false;
}

export function usePlanAdvice(view: ReadyJob, stacked: Stacked): PlanAdvice {
  const { job } = view;
  const { advice, warnedPlan } = useSuggestions(view, !use(IsCovered));
  // The sheet keeps what it opened with, so that a late offer puts no button under a finger.
  const [opened, setOpened] = useState<{ advice: Advice[]; offer: Offer | null } | null>(null);
  const offer = useMemo(() => {
    if (!warnedPlan) return null;
    const warnedToday = reportsOf(stacked, job.units).filter(({ warnings }) => warnings.length > 0).length;
    return offerOf(stacked, warnedToday, warnedPlan);
  }, [stacked, job.units, warnedPlan]);
  const found = { advice: advice ?? NONE, offer };
  const isLooking = advice === undefined || warnedPlan === undefined;
  return {
    advice: found.advice,
    row: advice !== null && <AdviceRow {...found} isLooking={isLooking} onOpen={() => setOpened(found)} />,
    sheet: opened !== null && opened.advice === advice && (
      <AdviceSheet {...opened} job={job} onClose={() => setOpened(null)} />
    ),
  };
}
