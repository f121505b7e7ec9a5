import { says } from './heading';
import type { Mapping } from './read-list';
import { roughQty } from './row-cells';
import type { Table } from './weight-basis';

/** The assumptions that would change the plan if they were wrong. */
export function noticesFor(
  mapping: Mapping,
  { headings, layout, pieces }: Table,
  isBasisInferred: boolean,
): string[] {
  const { columns, headerRow, weightBasis } = mapping;
  const weightHeading = headings[columns.weight ?? -1];
  const hasMultiples = isBasisInferred && pieces.some((row) => roughQty(row, layout) > 1);
  return [
    headerRow === null && 'The list has no header, so its columns are taken in the usual order.',
    columns.qty === null && 'There is no quantity column, so each row is one piece.',
    weightHeading && says(weightHeading, 'net') && 'The weights are net, so they leave out any packing.',
    hasMultiples &&
      (weightBasis === 'line'
        ? "The list's other figures show that each weight is for a whole line, so it is divided by the quantity."
        : 'Each weight is taken as that of one piece, not of its whole line.'),
  ].filter((notice): notice is string => !!notice);
}
