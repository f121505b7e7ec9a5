import { unitKey } from '@truckload/core/model';
import type { Trial } from '@truckload/core/planner';
import { AccessibilityInfo } from 'react-native';

import { placePiece, type PlacingAction } from '@/stores/jobs';

import { setHeld } from './held';

/** Saves the pile where the trial has it, or shows it there in red. Answers with the rule that refuses it, if one does. */
export function keep(jobId: string, action: PlacingAction, trial: Trial): string | null {
  const [foot] = trial.pile;
  const result = placePiece(jobId, action, trial.grip.load.index, unitKey(foot), foot);
  if (!('refusal' in result)) {
    setHeld(result.loadIndex === null ? null : { trial, phase: 'kept' });
    return null;
  }
  const refusal = `${result.refusal}.`;
  setHeld({ trial, phase: 'refused', refusal });
  AccessibilityInfo.announceForAccessibility(`Not kept. ${refusal}`);
  return refusal;
}
