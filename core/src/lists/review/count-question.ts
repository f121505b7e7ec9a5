import { possibleCountColumn } from '../columns/count-columns';
import type { DecimalMark } from '../figures/numbers';
import { packagesIn, runIn } from '../figures/runs';
import { type Heading, says } from '../header/heading';
import { packageOf, roughQty } from '../rows/row-cells';
import type { Table } from '../rows/tables';
import { multiplesIn, showsWholePieces, totalBeliesQty } from '../rows/weight-basis';
import { columnLetter } from '../sheet';

/** Whether a column counts the pieces to be loaded. */
export interface CountQuestion {
  kind: 'count';
  column: number;
  text: string;
}

/** Whether a row numbered like 1-4 is that many packages. */
export interface RunsQuestion {
  kind: 'runs';
  text: string;
}

/** One numbered case with one weight and a quantity of 240 is more likely 240 bolts than 240 cases. */
function mayCountContents(table: Table, mark: DecimalMark): boolean {
  const { headings, layout, pieces } = table;
  if (totalBeliesQty(table, mark)) return true;
  if (layout.packageColumn === null || layout.countsPackages) return false;
  const weightHeading: Heading | undefined = headings[layout.columns.weight ?? -1];
  const isRowACase =
    layout.packageColumn === layout.columns.mark ||
    (!!weightHeading && says(weightHeading, 'gross', 'package'));
  const outnumbersCases = multiplesIn(pieces, layout).some((row) => {
    const number = packageOf(row, layout);
    return /\d/.test(number) && packagesIn(number) !== roughQty(row, layout);
  });
  return isRowACase && outnumbersCases && !showsWholePieces(table, mark);
}

export function countQuestionFor(table: Table, mark: DecimalMark): CountQuestion | null {
  const { headings, layout, pieces } = table;
  const ask = (column: number, doubt: string): CountQuestion => {
    const name = headings[column].text.replace(/\s+/g, ' ');
    return { kind: 'count', column, text: `Column ${columnLetter(column)}${name && ` (${name})`} ${doubt}` };
  };
  const { qty } = layout.columns;
  if (qty !== null)
    return mayCountContents(table, mark) ? ask(qty, 'may count packages, or what is inside one') : null;
  const possible = possibleCountColumn(layout.columns, headings, pieces);
  return possible === null ? null : ask(possible, 'may be the quantity');
}

/** Marks such as 1-1, 1-2 and 2-1 are not runs, which never overlap, and which carry on from one another. */
export function runsQuestionFor({ layout, pieces }: Table): RunsQuestion | null {
  if (layout.columns.qty !== null) return null;
  const marks = pieces.map((row) => packageOf(row, layout));
  const runs = marks.map(runIn);
  const written = runs.flatMap((run) => run ?? []);
  const overlap = written.some(
    (run, i) =>
      run.first > run.last ||
      (i > 0 && run.prefix === written[i - 1].prefix && run.first === written[i - 1].first),
  );
  const numberAt = (i: number, pattern: RegExp): number => Number(pattern.exec(marks[i] ?? '')?.[1]);
  const found = runs.findIndex(
    (run, i) =>
      !!run &&
      run.last > run.first &&
      (run.repeatsPrefix ||
        (!overlap &&
          (layout.packageColumn !== null ||
            numberAt(i - 1, /(\d+)$/) === run.first - 1 ||
            numberAt(i + 1, /(\d+)/) === run.last + 1))),
  );
  if (found < 0) return null;
  const text = `The list has no quantity, and the row numbered ${marks[found]} may be ${packagesIn(marks[found])} packages or one`;
  return { kind: 'runs', text };
}
