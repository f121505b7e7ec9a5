import { MAX_PARSED_BYTES, MAX_ROWS, MAX_WORKBOOK_CELLS, tooLarge, tooMany } from '../../sheet';

/** What is left of a workbook's limits. XML is charged before it is parsed, so a refusal comes at once. */
export class Allowance {
  private rows = MAX_ROWS;
  private cells = MAX_WORKBOOK_CELLS;
  private length = MAX_PARSED_BYTES;

  chargeRow(cells: number): void {
    if (--this.rows < 0) throw tooMany(MAX_ROWS, 'rows');
    this.cells -= cells;
    if (this.cells < 0) throw tooMany(MAX_WORKBOOK_CELLS, 'filled cells');
  }

  charge(xml: string): string {
    this.length -= xml.length;
    if (this.length < 0) throw tooLarge(MAX_PARSED_BYTES, ' in its cells and their formats');
    return xml;
  }
}
