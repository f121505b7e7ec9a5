import { countTrucks, formatCount, type Plan } from '../model';

export function countBarges(plan: Plan): number {
  return plan.loads.length - countTrucks(plan);
}

export function countPermits(plan: Plan): number {
  return plan.loads.filter((load) => load.needsPermit).length;
}

/** "1 barge and 12 trucks". */
export function describeLoads(plan: Plan): string {
  const [barges, trucks] = [countBarges(plan), countTrucks(plan)];
  const parts = [barges > 0 && formatCount(barges, 'barge'), trucks > 0 && formatCount(trucks, 'truck')];
  return parts.filter(Boolean).join(' and ') || 'No loads';
}

const COUNTS: [noun: string, count: (plan: Plan) => number][] = [
  ['unassigned piece', (plan) => plan.unassigned.length],
  ['barge', countBarges],
  ['truck', countTrucks],
  ['broker load', (plan) => plan.loads.filter((load) => load.carrier === 'broker').length],
  ['permit', countPermits],
];

/** The first count that a longer search brought down, as in "2 trucks fewer: 31, down from 33". */
export function describeSaving(before: Plan, after: Plan): string | null {
  const fallen = COUNTS.find(([, count]) => count(after) < count(before));
  if (!fallen) return null;
  const [noun, count] = fallen;
  return `${formatCount(count(before) - count(after), noun)} fewer: ${count(after)}, down from ${count(before)}`;
}
