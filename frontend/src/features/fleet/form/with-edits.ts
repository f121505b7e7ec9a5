import { dequal } from 'dequal';

/**
 * The latest row, with only the fields that differ between `opened` and `edited` rewritten. So a save keeps what
 * a colleague changed while the form was open. Fields in one of the `groups` make sense only together.
 */
export function withEdits<Row extends object>(
  { latest, opened, edited }: { latest: Row; opened: Row; edited: Row },
  groups: readonly (readonly (keyof Row)[])[],
): Row {
  const changed = (Object.keys({ ...opened, ...edited }) as (keyof Row)[]).filter(
    (key) => !dequal(opened[key], edited[key]),
  );
  const rewritten = changed.flatMap((key) => groups.find((group) => group.includes(key)) ?? [key]);
  return { ...latest, ...Object.fromEntries(rewritten.map((key) => [key, edited[key]])) };
}
