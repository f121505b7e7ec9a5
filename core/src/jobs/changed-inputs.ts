import type { PlanInput } from '../model';
import { isSamePiece } from './piece-fields';
import { sameRows } from './rows';
import { changedSettings } from './setting-changes';

/** A sentence that names what differs between a plan's snapshot and today's inputs; null if nothing does. */
export function describeChangedInputs(snapshot: PlanInput, today: PlanInput): string | null {
  const changed = changedSettings(snapshot, today);
  if (!sameRows(snapshot.pieces, today.pieces, isSamePiece)) changed.unshift('the pieces');
  return changed.length > 0 ? `Changed since this plan was made: ${changed.join(', ')}.` : null;
}
