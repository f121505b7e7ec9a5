import type { StatedUnits } from '../columns/column-units';
import { says } from '../header/heading';
import type { Mapping } from '../read-list';
import { roughQty } from '../rows/row-cells';
import type { Table } from '../rows/weight-basis';
import { cellAt } from '../sheet';

/** The assumptions that would change the plan if they were wrong. */
export function noticesFor(
  mapping: Mapping,
  { headings, layout, pieces }: Table,
  notes: StatedUnits,
  { isBasisInferred, hasMetricSizes }: { isBasisInferred: boolean; hasMetricSizes: boolean },
): string[] {
  const { columns, headerRow, weightBasis } = mapping;
  const weightHeading = headings[columns.weight ?? -1];
  const hasMultiples = isBasisInferred && pieces.some((row) => roughQty(row, layout) > 1);
  const markHeading = headings[columns.mark ?? -1];
  const spansPackages =
    columns.qty === null &&
    markHeading &&
    says(markHeading, 'package') &&
    pieces.some((row) => /^\d+ ?[-~] ?\d+$/.test(String(cellAt(row, columns.mark))));
  const contradicted = (['length', 'weight'] as const).find(
    (field) =>
      notes[field] &&
      notes[field] !== 'tons' &&
      mapping.units[field] &&
      notes[field] !== mapping.units[field],
  );
  return [
    contradicted &&
      `A note in the list mentions ${notes[contradicted]}, but its ${contradicted}s are read in ${mapping.units[contradicted]}.`,
    headerRow === null && 'The list has no header, so its columns are taken in the usual order.',
    columns.qty === null && 'There is no quantity column, so each row is one piece.',
    spansPackages && 'A row numbered like 1-5 may be several packages: check its quantity.',
    weightHeading && says(weightHeading, 'net') && 'The weights are net, so they leave out any packing.',
    weightHeading?.words.includes('t') &&
      mapping.units.weight === 't' &&
      !hasMetricSizes &&
      '“T” is read as tonnes of 2,205 lb, not as short tons.',
    hasMultiples &&
      (weightBasis === 'line'
        ? "The list's other figures show that each weight is for a whole line, so it is divided by the quantity."
        : 'Each weight is taken as that of one piece, not of its whole line.'),
  ].filter((notice): notice is string => !!notice);
}
