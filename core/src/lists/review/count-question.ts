import { possibleCountColumn } from '../columns/count-columns';
import type { DecimalMark } from '../figures/numbers';
import { type Heading, says } from '../header/heading';
import { roughQty } from '../rows/row-cells';
import { multiplesIn, showsWholePieces, type Table } from '../rows/weight-basis';
import { type Cell, cellAt, columnLetter } from '../sheet';

/** Whether a column counts the pieces to be loaded. */
export interface CountQuestion {
  kind: 'count';
  column: number;
  text: string;
}

/** How many packages a mark names: four for "5-8", one for "C5", and none for "Crate". */
function packagesIn(mark: Cell): number {
  const run = /(\d+) ?(?:-|~|to|bis) ?\D{0,3}(\d+)$/.exec(String(mark));
  return run ? Math.max(1, Number(run[2]) - Number(run[1]) + 1) : Number(/\d/.test(String(mark)));
}

/** One numbered case with one gross weight and a quantity of 240 is more likely 240 bolts than 240 cases. */
function mayCountContents(table: Table, column: number, mark: DecimalMark): boolean {
  const { headings, layout, pieces } = table;
  const weightHeading: Heading | undefined = headings[layout.columns.weight ?? -1];
  return (
    layout.numbersPackages &&
    !says(headings[column], 'package', 'packages') &&
    !!weightHeading &&
    says(weightHeading, 'gross', 'package') &&
    multiplesIn(pieces, layout).some(
      (row) => ![0, roughQty(row, layout)].includes(packagesIn(cellAt(row, layout.columns.mark))),
    ) &&
    !showsWholePieces(table, mark)
  );
}

export function countQuestionFor(table: Table, mark: DecimalMark): CountQuestion | null {
  const { headings, layout, pieces } = table;
  const ask = (column: number, doubt: string): CountQuestion => {
    const name = headings[column].text.replace(/\s+/g, ' ');
    return { kind: 'count', column, text: `Column ${columnLetter(column)}${name && ` (${name})`} ${doubt}` };
  };
  const { qty } = layout.columns;
  if (qty !== null) {
    return mayCountContents(table, qty, mark) ? ask(qty, 'may count packages, or what is inside one') : null;
  }
  const possible = possibleCountColumn(layout.columns, headings, pieces);
  return possible === null ? null : ask(possible, 'may be the quantity');
}
