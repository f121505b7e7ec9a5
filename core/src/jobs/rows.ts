import { indexById, type Row } from '../model';

/** The same rows, in any order. */
export function sameRows<T extends Row>(
  before: readonly T[],
  after: readonly T[],
  isSame: (a: T, b: T) => boolean,
): boolean {
  if (before === after) return true;
  if (before.length !== after.length) return false;
  // Most edits keep the order, and then need no index.
  let afterById: Map<string, T> | undefined;
  return before.every((row, place) => {
    const other = after[place].id === row.id ? after[place] : (afterById ??= indexById(after)).get(row.id);
    return other !== undefined && isSame(row, other);
  });
}
