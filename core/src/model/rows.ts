export interface Row {
  id: string;
}

export function indexById<T extends Row>(rows: readonly T[]): Map<string, T> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** By code unit, so that the order is the same on every engine and in every locale. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

export function byId(a: Row, b: Row): number {
  return compareText(a.id, b.id);
}

/** For sorting names: pads their numbers, so that B-2 comes before B-10. */
export function naturalKey(name: string): string {
  return name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0'));
}

/** Names that differ only in case or leading zeros are still told apart. */
export function compareNaturally(a: string, b: string): number {
  return compareText(naturalKey(a), naturalKey(b)) || compareText(a, b);
}
