import { readYesNo } from '../figures/yes-no';
import { type Heading, says } from '../header/heading';
import type { Cell } from '../sheet';
import { isMeasure, type Rank } from './column-ranks';

const NEGATED_WORD = /\b(un|non)stack|\bno\b\W*(stack|apil)|不可?堆/i;
const NOT_APPLICABLE = /^(-|–|n\/a)$/i;

/** "Stack no." and "Stack qty" are figures, in which 1 is no yes. */
export const stackableRank: Rank = (heading) => {
  const isFigure =
    isMeasure(heading) || says(heading, 'qty', 'decoy') || /#|\bmax\b|tier/i.test(heading.text);
  return says(heading, 'stackable') && !isFigure ? 1 / (1 + heading.unknownWords) : 0;
};

/** "Do not stack" and "Stacking prohibited", but not "Stackable or not" or "Gerbable (oui/non)". */
export function forbidsStacking({ tags, text }: Heading): boolean {
  const [firstChoice] = text.split(/\/| or /i);
  const before = tags.slice(0, tags.indexOf('stackable'));
  return before.includes('not') || tags.includes('forbidden') || NEGATED_WORD.test(firstChoice);
}

/** In doubt a piece is not stackable. A cell that says "Do not stack" means so under any heading. */
export function readStackable(cell: Cell, isReversed: boolean): boolean {
  if (!isReversed) return readYesNo(cell) === true;
  return readYesNo(cell) === false && !/stack/i.test(String(cell)) && !NOT_APPLICABLE.test(String(cell));
}
