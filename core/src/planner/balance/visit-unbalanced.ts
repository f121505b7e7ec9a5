import { isPauseDue, isSpent, type Effort, type Steps } from '../effort';
import type { Balanced } from './best-layout';

/** One round of tries at the loads that have at least so many demerits. */
export function* visitUnbalanced(
  effort: Effort,
  loads: readonly Balanced[],
  demerits: number,
  until: number,
  visit: (at: number) => void,
): Steps {
  effort.work += loads.length * 0.1;
  for (let at = 0; at < loads.length; at++) {
    if (loads[at].demerits < demerits || isSpent(effort, until)) continue;
    visit(at);
    if (isPauseDue(effort)) yield;
  }
}
