import { HANDLING_FIELDS, type Piece } from '@truckload/core/model';

import { spacing, textStyles } from '@/ui';

export const ROW_GAP = spacing.xs;

const PLAIN_HEIGHT = { table: 52, card: 76 };
/** The most handling rules that one line of a card holds. */
const RULES_A_LINE = 2;

/** Goes by the fields and not their words, so that a switch in the row never changes its height. */
export function handlingLines(piece: Piece, isTable: boolean): number {
  let rules = 0;
  for (const field of HANDLING_FIELDS) if (field in piece) rules++;
  return isTable ? Math.min(1, rules) : Math.ceil(rules / RULES_A_LINE);
}

/** Known beforehand, so that a long list can be placed without measuring it. */
export function rowHeight(piece: Piece, isTable: boolean, fontScale: number): number {
  const handling = handlingLines(piece, isTable) * textStyles.secondary.lineHeight;
  return Math.ceil(Math.max(1, fontScale) * (PLAIN_HEIGHT[isTable ? 'table' : 'card'] + handling));
}

/** The top of each row, and last the foot of the list. */
export function rowOffsets(pieces: readonly Piece[], isTable: boolean, fontScale: number): number[] {
  const offsets = [0];
  pieces.forEach((piece, i) => offsets.push(offsets[i] + rowHeight(piece, isTable, fontScale) + ROW_GAP));
  return offsets;
}
