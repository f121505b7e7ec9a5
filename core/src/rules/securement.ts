import { IN_PER_FT, isOver, TOLERANCE } from '../model';
import type { Box } from './boxes';
import type { Evaluation } from './evaluate';
import { traitsOf } from './traits';

/** 49 CFR 393.110(b), for an article that no headerboard blocks. */
const SHORT_IN = 5 * IN_PER_FT;
const LIGHT_LB = 1100;
const STRETCH_IN = 10 * IN_PER_FT;
/** 49 CFR 393.130, for a machine on wheels or tracks. */
export const HEAVY_MACHINE = { fromLb: 10_000, tieDowns: 4 } as const;
/** 49 CFR 393.106(d). */
const WORKING_LOAD_SHARE = 0.5;

/** The least that holds a piece on the deck, with all that rests on it. */
export interface TieDowns {
  base: Box;
  pieceCount: number;
  weightLb: number;
  count: number;
  /** Of all its tie-downs together. */
  workingLoadLb: number;
}

function leastTieDowns({ alongIn, piece }: Box, weightLb: number): number {
  const isSmall = !isOver(alongIn, SHORT_IN) && !isOver(weightLb, LIGHT_LB);
  const byLength = isSmall ? 1 : Math.max(2, 1 + Math.ceil((alongIn - TOLERANCE) / STRETCH_IN));
  // A list does not say what has wheels or tracks, but such a piece takes no cribbing.
  const isMachine = !traitsOf(piece).isCribbed && !isOver(HEAVY_MACHINE.fromLb, piece.weightLb);
  return isMachine ? Math.max(byLength, HEAVY_MACHINE.tieDowns) : byLength;
}

/**
 * One entry for each piece on an open truck deck, in loading order. A tie-down over a piece also holds those
 * under it, so a stack needs its base's count, or the sum of the counts of what rests on it if that is more.
 */
export function tieDownsOf({ vehicle, boxes }: Evaluation): TieDowns[] {
  if (vehicle.kind === 'barge' || vehicle.roof) return [];
  const stacks: TieDowns[] = [];
  const carried = new Map<Box, Pick<TieDowns, 'pieceCount' | 'weightLb' | 'count'>>();
  // Backwards, since the loading order puts each base before what it carries.
  for (let i = boxes.length - 1; i >= 0; i--) {
    const box = boxes[i];
    const above = carried.get(box);
    const pieceCount = 1 + (above?.pieceCount ?? 0);
    const weightLb = box.piece.weightLb + (above?.weightLb ?? 0);
    const count = Math.max(leastTieDowns(box, weightLb), above?.count ?? 0);
    if (!box.base) {
      stacks.push({ base: box, pieceCount, weightLb, count, workingLoadLb: WORKING_LOAD_SHARE * weightLb });
      continue;
    }
    const beside = carried.get(box.base);
    carried.set(box.base, {
      pieceCount: pieceCount + (beside?.pieceCount ?? 0),
      weightLb: weightLb + (beside?.weightLb ?? 0),
      count: count + (beside?.count ?? 0),
    });
  }
  return stacks.reverse();
}
