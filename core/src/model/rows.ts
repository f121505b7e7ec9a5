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
