import { readsTwoWays } from '../../figures/numbers';
import { UNIT_WORDS } from '../../figures/units';
import type { Cell } from '../../sheet';

/** Turns a stored number into the cell that the user sees, where the two differ in meaning. */
export type NumberFormat = (value: number) => Cell;

const MS_PER_DAY = 86_400_000;
const DAY_ZERO = Date.UTC(1899, 11, 30);
const LAST_DAY = 2_958_465;
const LITERAL = /"[^"]*"|\\./g;

/** Excel turns a typed 8-6 into a date. As text it comes out red; as its day number it would pass for a size. */
const asDate: NumberFormat = (days) =>
  days >= 0 && days <= LAST_DAY ? new Date(DAY_ZERO + days * MS_PER_DAY).toISOString().slice(0, 10) : '#DATE';

export function builtInFormat(id: number): NumberFormat | undefined {
  const isDate =
    (id >= 14 && id <= 22) || (id >= 27 && id <= 36) || (id >= 45 && id <= 47) || (id >= 50 && id <= 58);
  return isDate ? asDate : undefined;
}

export function formatOf(fullCode: string): NumberFormat | undefined {
  const code = fullCode.split(';')[0];
  const pattern = code
    .replace(LITERAL, '')
    .replace(/\[[^\]]*\]|[_*].|general/gi, '')
    .trim();
  if (/[dmyhs]/i.test(pattern) && !/[0#]/.test(pattern)) return asDate;
  const literal = (code.match(LITERAL) ?? [])
    .map((part) => (part[0] === '"' ? part.slice(1, -1) : part[1]))
    .join('');
  const unit = literal.trim().toLowerCase().replace(/\.$/, '');
  // A trailing comma shows thousands, so the unit is not the stored number's.
  if (UNIT_WORDS.has(unit) && !pattern.endsWith(',')) {
    return (value) => `${value}${readsTwoWays(String(value)) ? '0' : ''} ${unit}`;
  }
  if (/^00+$/.test(code))
    return (value) =>
      Number.isInteger(value) && value >= 0 ? String(value).padStart(code.length, '0') : value;
  return undefined;
}
