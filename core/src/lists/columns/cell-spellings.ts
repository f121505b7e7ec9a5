import type { WeightUnit } from '../figures/units';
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

/** The word that leaves a weight in doubt beside these sizes. */
export function unclearTons(hasMetricSizes: boolean): RegExp {
  return hasMetricSizes ? /(\d) ?(?:tons?|tn)\b\.?/i : /(\d) ?t\b\.?/i;
}

/** Puts the user's answer in the place of that word. */
export function respellingTons(unit: WeightUnit | undefined, hasMetricSizes: boolean): Respell | null {
  if (unit !== 't' && unit !== 'ton' && unit !== 'lt') return null;
  const [word, spelling] = [unclearTons(hasMetricSizes), unit === 'ton' ? '$1 short tons' : `$1 ${unit}`];
  return (cell) => (typeof cell === 'string' ? cell.replace(word, spelling) : cell);
}
