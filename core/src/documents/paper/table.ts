import { memoised } from '../../rules';
import { heading, together, type Block, type Run } from './blocks';
import { CONTENT_WIDTH_PX, FONTS, SPACE, type Font } from './style';
import { heightIn, markupOf, widthIn } from './text';

export interface Column<Row> {
  head: string;
  cell: (row: Row) => string | number;
  /** A few bold words after the cell's text. */
  detail?: (row: Row) => string;
  /** Figures and sizes are right-aligned. Figures and names stay whole; sizes and plain text may wrap. */
  kind?: 'figure' | 'size' | 'name';
  total?: (rows: readonly Row[]) => string;
}

const PADDING = SPACE.cellSides;
const ROW_SPACE = 2 * SPACE.cellY + SPACE.rule;
/** The width that a column is sure of if its cells need it. A name of about 30 capitals fits. */
const SURE_WIDTHS = { figure: 110, name: 230, size: 90, text: 90 };

/** A column's text, and the room that it has. */
interface Sized {
  cells: string[];
  details: string[] | undefined;
  total: string;
  /** With nothing wrapped. */
  natural: number;
  width: number;
}

function widest(font: Font, texts: readonly string[], details?: readonly string[]): number {
  let most = 0;
  for (let i = 0; i < texts.length; i++) {
    const width = widthIn(font, texts[i]) + (details?.[i] ? widthIn(FONTS.boldCell, ` ${details[i]}`) : 0);
    if (width > most) most = width;
  }
  return most;
}

/** A head may wrap between its words. */
const headWidthOf = memoised(({ head }: { head: string }) => widest(FONTS.label, head.split(' ')));

function sizeOf<Row>(column: Column<Row>, rows: readonly Row[]): Sized {
  const { cell, detail, kind } = column;
  const total = column.total?.(rows) ?? '';
  const cells = rows.map((row) => String(cell(row)));
  const details = detail && rows.map(detail);
  const natural = Math.ceil(
    PADDING +
      Math.max(
        widest(FONTS.cell, cells, details),

        total ? widthIn(FONTS.boldCell, total) : 0,
        headWidthOf(column),
      ),
  );
  return { cells, details, total, natural, width: Math.min(natural, SURE_WIDTHS[kind ?? 'text']) };
}

/** Shares out the spare width, serving first the columns that lack least. All shrink if there is none. */
function fitToPage(columns: Sized[]): void {
  let spare = columns.reduce((left, { width }) => left - width, CONTENT_WIDTH_PX);
  const lacking = spare > 0 ? columns.filter(({ natural, width }) => natural > width) : [];
  lacking.sort((a, b) => a.natural - a.width - (b.natural - b.width));
  lacking.forEach((column, i) => {
    const more = Math.min(column.natural - column.width, Math.floor(spare / (lacking.length - i)));
    column.width += more;
    spare -= more;
  });
  const scale = CONTENT_WIDTH_PX / (CONTENT_WIDTH_PX - spare);
  for (const column of columns) column.width = Math.floor(column.width * scale);
}

const CLASSES = { figure: 'figure', size: 'figure', name: 'name' };

function cellTag<Row>({ kind }: Column<Row>, { natural, width }: Sized): string {
  return kind ? `<td class="${CLASSES[kind]}${width < natural ? ' wraps' : ''}">` : '<td>';
}

function bodyRow(index: number, sized: Sized[], tags: string[]): Block {
  let markup = '<tr>';
  let tallest = FONTS.cell.line;
  for (let i = 0; i < sized.length; i++) {
    const { cells, details, natural, width } = sized[i];
    const text = cells[index];
    const detail = details?.[index];
    markup += tags[i] + markupOf(text) + (detail ? ` <b>${markupOf(detail)}</b></td>` : '</td>');
    if (width >= natural) continue;
    const height = detail
      ? heightIn(FONTS.boldCell, `${text} ${detail}`, width - PADDING)
      : heightIn(FONTS.cell, text, width - PADDING);
    if (height > tallest) tallest = height;
  }
  return { markup: `${markup}</tr>`, height: tallest + ROW_SPACE };
}

function totalRow(sized: Sized[], tags: string[]): Block {
  let markup = '<tr class="total">';
  for (let i = 0; i < sized.length; i++) markup += `${tags[i]}${markupOf(sized[i].total)}</td>`;
  return { markup: `${markup}</tr>`, height: FONTS.boldCell.line + ROW_SPACE };
}

function headRow<Row>(columns: readonly Column<Row>[], sized: Sized[]): Block {
  let markup = '<table><tr>';
  let tallest = 0;
  for (let i = 0; i < sized.length; i++) {
    const { head, kind } = columns[i];
    const { width } = sized[i];
    markup += `<th${kind ? ` class="${CLASSES[kind]}"` : ''} width="${width}">${markupOf(head)}</th>`;
    const height = heightIn(FONTS.label, head, width - PADDING);
    if (height > tallest) tallest = height;
  }
  return { markup: `${markup}</tr>`, height: tallest + ROW_SPACE };
}

/** Each page that it runs onto has the caption and the heads again. The total stays with the last row. */
export function ruledTable<Row>(caption: string, columns: readonly Column<Row>[], rows: readonly Row[]): Run {
  const sized = columns.map((column) => sizeOf(column, rows));
  fitToPage(sized);
  const tags = columns.map((column, i) => cellTag(column, sized[i]));
  const lines = rows.map((_, index) => bodyRow(index, sized, tags));
  if (lines.length > 0 && columns.some(({ total }) => total)) {
    lines.push(together(lines.pop() as Block, totalRow(sized, tags)));
  }
  const heads = headRow(columns, sized);
  return {
    open: (isContinued) => together(heading(isContinued ? `${caption}, continued` : caption), heads),
    lines,
    close: '</table>',
  };
}
