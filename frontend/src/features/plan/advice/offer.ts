import { countPermits } from '@truckload/core/jobs';
import { countTrucks, formatCount, type Stacked } from '@truckload/core/model';
import { improvement } from '@truckload/core/planner';

import type { WarnedPlan } from '@/stores/stacking';

export interface Offer extends WarnedPlan {
  /** "2 trucks fewer". */
  saving: string;
  terms: string;
}

/** Null unless the warnings are what save trucks. `warnedToday` counts the loads that have one anyway. */
export function offerOf({ plan: today }: Stacked, warnedToday: number, found: WarnedPlan): Offer | null {
  const { input, plan } = found.stacked;
  const [trucks, permits] = [countTrucks, countPermits].map((count) => [count(plan), count(today)]);
  if (trucks[0] >= trucks[1] || found.warned.length <= warnedToday || !improvement(input, today, plan))
    return null;
  const counts = [
    `${formatCount(trucks[0], 'truck')} in place of ${trucks[1]}`,
    permits[0] !== permits[1] && `${formatCount(permits[0], 'permit')} in place of ${permits[1]}`,
  ];
  const already = warnedToday > 0 ? ` (${warnedToday} now)` : '';
  return {
    ...found,
    saving: `${formatCount(trucks[1] - trucks[0], 'truck')} fewer`,
    terms: `${counts.filter(Boolean).join(', and ')}. ${formatCount(found.warned.length, 'load')} would have a warning${already}, and a scale or a driver may send such a load back.`,
  };
}
