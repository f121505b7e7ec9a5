import type { Cell } from '../sheet';

const YES =
  /^(y|yes|true|1|x|ok|✓|✔|stackable|stack|j|ja|wahr|o|oui|vrai|s|si|sí|sì|sim|tak|evet|да|是|可)\.?$/i;
const NO =
  /^(no?|false|0|-|–|n\/a|none|✗|(not?|non|un|do not)[ -]?stack(able)?|nein|falsch|non|faux|nee|nej|não|nao|nie|hayır|нет|否|不可)\.?$/i;

/** Null for a blank, and undefined for a word that is neither. */
export function readYesNo(cell: Cell): boolean | null | undefined {
  if (cell === '') return null;
  const text = String(cell);
  return NO.test(text) ? false : YES.test(text) || undefined;
}
