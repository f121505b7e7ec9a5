import type { Cell } from '../sheet';
import { plainFigures } from './measures';
import { type Side, SIDES } from './piece-fields';

const TIMES = / ?(?:[x×*х]|\bby\b) ?/;
const LABEL = /^\(?([lwbhd])\)?[ :=]*(?=[\d.])|[ (]*([lwbhd])\)?$/;
const SIDE_BY_LETTER: Record<string, Side> = { l: 'length', w: 'width', b: 'width', h: 'height' };
const BARE = /^[\d.,' ]*\d$/;
const TRAILING_UNIT = /^[\d., ]*\d ?\(?([^\d()]+)\)?$/;
const MAX_SIZE_LENGTH = 120;

/** The three figures of `5.2 x 3.9 x 3.7 m`, by side; null where the cell does not hold three. */
export function splitSize(cell: Cell, order: readonly Side[] = SIDES): Record<Side, string> | null {
  if (typeof cell === 'number' || cell.length > MAX_SIZE_LENGTH) return null;
  const labelled = plainFigures(cell)
    .replace(/^approx\.? ?/, '')
    .split(TIMES);
  if (labelled.length !== SIDES.length) return null;
  const letters = labelled.map((part) => LABEL.exec(part)).map((match) => match?.[1] ?? match?.[2] ?? '');
  // Depth is whichever side is not named.
  const depth = SIDES.find((side) => letters.every((letter) => SIDE_BY_LETTER[letter] !== side));
  const sides = letters.map((letter, i) => (letter === 'd' ? depth : SIDE_BY_LETTER[letter]) ?? order[i]);
  if (new Set(sides).size !== SIDES.length) return null;

  const parts = labelled.map((part) => part.replace(LABEL, ''));
  // A unit after the last figure alone is the unit of all three.
  const unit = BARE.test(parts[0]) && BARE.test(parts[1]) ? TRAILING_UNIT.exec(parts[2])?.[1] : undefined;
  const size = { length: '', width: '', height: '' };
  parts.forEach((part, i) => {
    size[sides[i]] = unit ? `${part.replace(/[^\d]+$/, '')} ${unit.trim()}` : part;
  });
  return size;
}
