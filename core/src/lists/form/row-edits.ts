import { doubtAboutPiece, type ListField } from '../../model';
import type { NewPiece } from '../figures/piece-fields';
import type { ReadRow } from '../rows/read-row';
import { cellsToForm, type KeptCells, pieceToCells, withoutUnsaid } from './kept-cells';
import { type FormUnits, pieceFormSchema } from './piece-form';

/** What the user typed over a row. The rest of it still follows the list's columns and units. */
export interface RowEdit {
  cells: Partial<KeptCells>;
  /** The doubt that the user saved it in spite of. */
  settled: string | null;
}

function doubtAbout({ lengthIn, widthIn, heightIn, weightLb }: NewPiece): string | null {
  return doubtAboutPiece({ length: lengthIn, width: widthIn, height: heightIn, weight: weightLb });
}

export function editOf(piece: NewPiece, typed: ListField[], units: FormUnits, earlier?: RowEdit): RowEdit {
  const cells = pieceToCells(piece, units);
  return {
    cells: { ...earlier?.cells, ...Object.fromEntries(typed.map((field) => [field, cells[field]])) },
    settled: doubtAbout(piece),
  };
}

export function withEdit(row: ReadRow, edit: RowEdit): ReadRow {
  const cells = { ...('piece' in row ? pieceToCells(row.piece, row.units) : row.cells), ...edit.cells };
  const { form, bare } = cellsToForm(cells, 'imperial');
  const { data: piece, error } = pieceFormSchema('imperial', undefined, bare).safeParse(form);
  if (error) {
    const reason = error.issues.map(({ message }) => message).join('. ');
    return { row: row.row, reason, cells: withoutUnsaid(cells) };
  }
  const doubt = doubtAbout(piece);
  return { row: row.row, piece, units: bare, doubt: doubt === edit.settled ? null : doubt };
}
