import type { StatedUnits } from '../columns/column-units';
import { groupsIn, mayHeadGroups } from '../columns/handling-columns';
import { says } from '../header/heading';
import type { Mapping } from '../read-list';
import { roughQty } from '../rows/row-cells';
import type { Table } from '../rows/tables';
import { columnLetter, OWN_HEADER_ROW, SAVE_AS_UNICODE } from '../sheet';

/** A column by which the user may want to keep pieces on separate trucks. */
export interface GroupOffer {
  column: number;
  name: string;
  groups: number;
}

/** Never applied unasked, since each group takes trucks of its own. */
export function groupOffersFor({ headings, layout: { columns }, pieces }: Table): GroupOffer[] {
  if (columns.group !== null) return [];
  const used = Object.values(columns);
  return headings
    .flatMap((heading, column) =>
      mayHeadGroups(heading) && !heading.isHidden && !used.includes(column)
        ? { column, name: heading.text.replace(/\s+/g, ' '), groups: groupsIn(pieces, column) }
        : [],
    )
    .filter(({ groups }) => groups > 1);
}

/** The assumptions that would change the plan if they were wrong. */
export function noticesFor(
  { columns, headerRow, weightBasis, units }: Mapping,
  { headings, layout, pieces }: Table,
  notes: StatedUnits,
  { isBasisInferred, isGarbled }: { isBasisInferred: boolean; isGarbled?: boolean },
): string[] {
  const weightHeading = headings[columns.weight ?? -1];
  const hasMultiples = isBasisInferred && pieces.some((row) => roughQty(row, layout) > 1);
  const contradicted = (['length', 'weight'] as const).find((field) => {
    const noted = notes[field] === 'T' ? 't' : notes[field];
    return noted && noted !== 'tons' && units[field] && noted !== units[field];
  });
  const hidden = [...new Set(Object.values(columns))].flatMap((column) =>
    column !== null && headings[column]?.isHidden ? columnLetter(column) : [],
  );
  return [
    contradicted &&
      `A note in the list mentions ${notes[contradicted]}, but its ${contradicted}s are read in ${units[contradicted]}.`,
    headerRow === null && 'The list has no header, so its columns are taken in the usual order.',
    isGarbled && `Some of its words are in an encoding that the app does not have. ${SAVE_AS_UNICODE}`,
    hidden.length > 0 && `These columns are read, though the sheet hides them: ${hidden.join(', ')}.`,
    columns.qty === null &&
      !layout.countsRuns &&
      (headerRow === OWN_HEADER_ROW
        ? 'Each line is one piece.'
        : 'There is no quantity column, so each row is one piece.'),
    weightHeading && says(weightHeading, 'net') && 'The weights are net, so they leave out any packing.',
    hasMultiples &&
      (weightBasis === 'line'
        ? "The list's other figures show that each weight is for a whole line, so it is divided by the quantity."
        : 'Each weight is taken as that of one piece, not of its whole line.'),
  ].filter((notice): notice is string => !!notice);
}
