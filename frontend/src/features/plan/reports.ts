import { bridgeWarning } from '@truckload/core/drawing';
import type { Carrier, Load, PlanInput, Stacked, Units } from '@truckload/core/model';
import { inspectLoad, memoised, type LoadReport } from '@truckload/core/rules';

import type { IconName } from '@/ui';

export const CARRIER_ICONS: Record<Carrier, IconName> = {
  barge: 'boat',
  own: 'truck',
  broker: 'truck-outline',
};

const inspectorOf = memoised((input: PlanInput) => ({
  imperial: memoised((load: Load) => inspectLoad(input, load, 'imperial')),
  metric: memoised((load: Load) => inspectLoad(input, load, 'metric')),
}));

/** A load that a move leaves alone keeps the same report, so its card is not drawn again. */
export function reportsOf({ input, plan }: Stacked, units: Units): LoadReport[] {
  return plan.loads.map(inspectorOf(input)[units]);
}

/** The job's settings that change how a plan reads, but not the plan. */
export interface Reading {
  units: Units;
  lowestBridgeFt: number | null;
}

export function clearsBridge(load: Load, { units, lowestBridgeFt }: Reading): boolean {
  return bridgeWarning(load, lowestBridgeFt, units) === null;
}
