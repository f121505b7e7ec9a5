import { IN_PER_FT, isOver, type Limits, type Load, type PlanInput, type Units } from '../model';
import { needsMoreThanTandem } from './axles';
import type { Box } from './boxes';
import { evaluateAsItLies, type Evaluation } from './evaluate';
import { describePermit, describeViolation } from './wording';

/** All that screens and paper say about a load, with its sentences in the units asked for. */
export interface LoadReport extends Evaluation {
  load: Load;
  limits: Limits;
  permitReasons: string[];
  /** One sentence for each of `warnings`. */
  warningNotes: string[];
  /** How far the bare cargo passes the tail; 0 if it does not. */
  overhangIn: number;
  usesLevellers: boolean;
  /** Whether a closed tandem would be overloaded, so that the truck booked must have its spread or tridem. */
  needsSpread: boolean;
  /** The stack that presses hardest on the deck, over the part of it that bears. */
  heaviestBearing: { box: Box; lbPerSqFt: number };
}

export function overhangOf({ vehicle, boxes }: Evaluation): number {
  const pastIn = boxes.reduce((most, box) => Math.max(most, box.xIn + box.alongIn), 0) - vehicle.lengthIn;
  return isOver(pastIn, 0) ? pastIn : 0;
}

export function usesLevellers({ boxes }: Evaluation): boolean {
  return boxes.some((box) => box.support.reach === 'levellers');
}

function heaviestBearingOf(boxes: readonly Box[]): LoadReport['heaviestBearing'] {
  const stacks: LoadReport['heaviestBearing'][] = [];
  // In loading order, each stack is finished before the next is begun.
  for (const box of boxes) {
    if (!box.base) stacks.push({ box, lbPerSqFt: 0 });
    const stack = stacks[stacks.length - 1];
    const { bearingIn, lengthIn, widthIn } = stack.box.piece;
    stack.lbPerSqFt += (box.piece.weightLb * IN_PER_FT * IN_PER_FT) / ((bearingIn ?? lengthIn) * widthIn);
  }
  return stacks.reduce((most, stack) => (stack.lbPerSqFt > most.lbPerSqFt ? stack : most));
}

export function inspectLoad(input: PlanInput, load: Load, units: Units): LoadReport {
  const { limits } = input;
  const evaluation = evaluateAsItLies(input, load);
  const { vehicle, permit, envelope } = evaluation;
  return {
    ...evaluation,
    load,
    limits,
    permitReasons: permit ? describePermit(permit, envelope, limits, units) : [],
    warningNotes: evaluation.warnings.map((warning) => `${describeViolation(input, warning, units)}.`),
    overhangIn: overhangOf(evaluation),
    usesLevellers: usesLevellers(evaluation),
    needsSpread: vehicle.kind === 'truck' && needsMoreThanTandem(vehicle, evaluation.axles),
    heaviestBearing: heaviestBearingOf(evaluation.boxes),
  };
}
