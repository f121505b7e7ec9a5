import { keepsTheRules } from '@truckload/core/jobs';
import type { Carrier, Load, PlanInput, Stacked, Units } from '@truckload/core/model';
import { groupOfLoad, inspectLoad, memoised, type LoadReport } from '@truckload/core/rules';

import type { IconName } from '@/ui';

export const CARRIER_ICONS: Record<Carrier, IconName> = {
  barge: 'boat',
  own: 'truck',
  broker: 'truck-outline',
};

export interface CheckedReport extends LoadReport {
  /** Fill barges keeps a load as it lies, even if its pieces or its vehicle have changed. */
  breaksRule: boolean;
  group: string | null;
}

function inspect(input: PlanInput, load: Load, units: Units): CheckedReport {
  return {
    ...inspectLoad(input, load, units),
    breaksRule: !keepsTheRules(input)(load),
    group: groupOfLoad(input, load),
  };
}

const inspectorOf = memoised((input: PlanInput) => ({
  imperial: memoised((load: Load) => inspect(input, load, 'imperial')),
  metric: memoised((load: Load) => inspect(input, load, 'metric')),
}));

/** A load that a move leaves alone keeps the same report, so its card is not drawn again. */
export function reportsOf({ input, plan }: Stacked, units: Units): CheckedReport[] {
  return plan.loads.map(inspectorOf(input)[units]);
}
