import type { Heading } from '../header/heading';
import type { Cell } from '../sheet';

/** Rewrites a cell so that it reads right without its heading. */
export type Respell = (cell: Cell) => Cell;

const DASHED_FEET = /^(\d+) ?- ?(\d[\d /.]*)$/;
const FIGURE_THEN_ANOTHER = /^(\d[\d., ]*?) ?(?:[([]|\/ )\d[\d., ]*[)\]]?$/;

/** A heading with two units explains cells that would otherwise be bad: 40-6 under "ft-in", 2540 (100) under "mm (in)". */
export function respellingUnder(heading: Heading | undefined, isWeight: boolean): Respell | null {
  const [first, second, third] = (isWeight ? heading?.weightUnits : heading?.lengthUnits) ?? [];
  if (!second || third || first === second) return null;
  const [pattern, spelling] =
    first === 'ft' && second === 'in' ? [DASHED_FEET, `$1' $2"`] : [FIGURE_THEN_ANOTHER, `$1 ${first}`];
  return (cell) => (typeof cell === 'string' ? cell.replace(pattern, spelling) : cell);
}
