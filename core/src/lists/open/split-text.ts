import Papa from 'papaparse';

/** Columns lined up with spaces, as in an e-mail or text copied from a PDF. */
export const ALIGNED = '  ';
/** Cells typed with a space after each comma, so that 12,500 is one figure. */
export const TYPED_COMMA = ', ';

/** The most lines that one quoted cell may span, in a file that also has a stray quote. */
const MAX_CELL_LINES = 30;

function parse(text: string, separator: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter: separator, newline: '\n' });
}

/**
 * A stray quote, or a ditto mark, opens a cell that the next inch or ditto mark closes. The parser sees no fault,
 * but the cell has swallowed the cells or the rows between them.
 */
function swallows(cells: string[], separator: string, width: number): boolean {
  if (cells.some((cell) => cell[0] === separator && cell.endsWith(separator))) return true;
  if (!cells.some((cell) => cell.includes('\n') && cell.includes(separator))) return false;
  const lines = cells.join(separator).split('\n');
  return lines.filter((line) => line.split(separator).length > Math.max(3, width * 0.7)).length > 1;
}

function usualWidth(records: string[][]): number {
  const widths = records.map((cells) => cells.length).filter((width) => width > 1);
  return widths.sort((a, b) => a - b)[Math.floor(widths.length / 2)] ?? 0;
}

/** A record takes in further lines only where that closes its quotes soundly. Otherwise a quote is just text. */
function splitByLine(lines: string[], separator: string): string[][] {
  const width = usualWidth(lines.map((line) => line.split(separator)));
  const soundRecord = (text: string): string[] | null => {
    const { data, errors } = parse(text, separator);
    return errors.length === 0 && data.length === 1 && !swallows(data[0], separator, width) ? data[0] : null;
  };
  const records: string[][] = [];
  for (let first = 0; first < lines.length; first++) {
    let record = lines[first].includes('"') ? soundRecord(lines[first]) : lines[first].split(separator);
    const end = Math.min(lines.length, first + MAX_CELL_LINES);
    // Two lines as wide as rows are two rows, whatever follows.
    const isWhole = (line: string): boolean => line.split(separator).length >= width;
    for (
      let last = first + 1;
      !record && last < end && !(isWhole(lines[first]) && isWhole(lines[last]));
      last++
    ) {
      record = lines[last].includes('"') ? soundRecord(lines.slice(first, last + 1).join('\n')) : null;
      if (record) first = last;
    }
    records.push(record ?? lines[first].split(separator));
  }
  return records;
}

/** One list of cells for each of a spreadsheet's rows, blank ones too. */
export function splitRecords(text: string, separator: string): string[][] {
  if (separator === ALIGNED) return text.split('\n').map((line) => line.trim().split(/\s{2,}/));
  if (separator === TYPED_COMMA) return text.split('\n').map((line) => line.split(/,(?!\d)/));
  const tight = text
    .replace(new RegExp(`(^|[${separator}]) +"(?!"(?! *([${separator}]|$)))`, 'gm'), '$1"')
    .replace(/" +$/gm, '"');
  const { data, errors } = parse(tight, separator);
  if (!tight.includes('"')) return data;
  const width = usualWidth(data);
  const isSound = errors.length === 0 && !data.some((cells) => swallows(cells, separator, width));
  return isSound ? data : splitByLine(tight.split('\n'), separator);
}

/** Whether every comma but those within a figure has a space after it, and no cell is quoted. */
export function hasTypedCommas(sample: string): boolean {
  const tightLines = sample.split('\n').filter((line) => /,\d/.test(line));
  return (
    tightLines.length > 0 &&
    !/,[^\s\d]|\D,\d|(^|, )"/m.test(sample) &&
    tightLines.some((line) => line.split(TYPED_COMMA).length > 2)
  );
}
