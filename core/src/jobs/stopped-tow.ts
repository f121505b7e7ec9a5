import { isolate, type PlanInput, type Units } from '../model';
import { describeViolation, emptyBargeFault, hullOf } from '../rules';

export interface StoppedTow {
  /** No barge of the tow can sail, so Stack would plan trucks alone. */
  isWhole: boolean;
  /** A line for each kind of barge that is stopped. */
  message: string;
}

/** Null unless the job's lowest bridge or deepest draft stops a chosen barge even when it is empty. */
export function stoppedTow(input: PlanInput, units: Units): StoppedTow | null {
  const lines = input.barges.flatMap((barge) => {
    const fault = emptyBargeFault(hullOf(barge, input));
    return fault
      ? `${isolate(barge.name)} can't sail, even empty. ${describeViolation(input, fault, units)}.`
      : [];
  });
  if (lines.length === 0) return null;
  return { isWhole: lines.length === input.barges.length, message: [...new Set(lines)].join('\n') };
}
