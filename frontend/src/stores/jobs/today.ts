import { planInputOf, type Fleet } from '@truckload/core/jobs';
import type { Job, Limits, PlanInput } from '@truckload/core/model';
import { useMemo } from 'react';

import { useFleet } from '../fleet';
import { useSettings } from '../settings';

export interface Today {
  fleet: Fleet;
  limits: Limits;
}

export function todaysInput(job: Job): PlanInput {
  return planInputOf(job, useFleet.getState(), useSettings.getState().limits);
}

/** Until its first sync, a device knows none of the company's trucks, and a plan would leave all unassigned. */
export function isFleetMissing({ hasPulled, equipment }: ReturnType<typeof useFleet.getState>): boolean {
  return !hasPulled && equipment.length === 0;
}

export const FLEET_MISSING =
  "Your company's trucks have not reached this device yet. It needs a signal once.";

/** Null until both are read from the device, since an empty fleet would show every plan as stale. */
export function useToday(): Today | null {
  const equipment = useFleet((state) => state.equipment);
  const barges = useFleet((state) => state.barges);
  const limits = useSettings((state) => state.limits);
  const isFleetReady = useFleet((state) => state.ready);
  const isReady = useSettings((state) => state.ready) && isFleetReady;
  return useMemo(
    () => (isReady ? { fleet: { equipment, barges }, limits } : null),
    [isReady, equipment, barges, limits],
  );
}
