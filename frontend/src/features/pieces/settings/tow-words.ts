import { repeatsHull } from '@truckload/core/jobs';
import { formatFeet, formatTons, LB_PER_TON } from '@truckload/core/model';
import type { Barge, Job, PlanInput, Units } from '@truckload/core/model';

export function describeBarge({ lengthFt, widthFt, maxTons }: Barge, units: Units): string {
  const size = [lengthFt, widthFt].map((feet) => formatFeet(feet, units).replace(' 0"', '')).join(' × ');
  return `${size} · ${formatTons(maxTons * LB_PER_TON, units)}`;
}

/** Why a slot gives the plan no barge. */
export function slotFault(bargeIds: readonly string[], slot: number, barge?: Barge): string | undefined {
  if (!barge) return 'This barge has left the fleet. Choose another.';
  if (!repeatsHull(bargeIds, slot)) return undefined;
  return `This hull is already barge ${bargeIds.indexOf(barge.id) + 1}, and can't sail twice. Choose another.`;
}

/** The barges and the river, as in "Rake hopper · bridge 28' 0"". */
export function describeTow(job: Job, { barges }: PlanInput): string {
  const { bargeIds, lowestBridgeFt, deepestDraftFt, units } = job;
  if (bargeIds.some((_, slot) => repeatsHull(bargeIds, slot))) return 'One hull is chosen twice';
  if (barges.length < bargeIds.length) return 'A barge is missing';
  const names = [...new Set(barges.map(({ name }) => name))];
  const parts = [
    names.length > 1 ? 'Mixed barges' : (names[0] ?? 'No barges'),
    lowestBridgeFt !== null && `bridge ${formatFeet(lowestBridgeFt, units)}`,
    deepestDraftFt !== null && `draft ${formatFeet(deepestDraftFt, units)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}
