export { badRowToForm } from './bad-rows';
export { chooseSheet } from './choose-sheet';
export { type ColumnUnit, FEET_AND_INCHES } from './column-units';
export type { ColumnField } from './columns';
export { decodeText } from './decode-text';
export type { Choices } from './layout';
export { type Measure, parseLength, parseWeight } from './measures';
export { openListFile, openPastedList } from './open-list';
export { FIELD_NAMES, MEASURE_FIELDS, type MeasureField, type NewPiece, parseFigure } from './piece-fields';
export {
  EMPTY_PIECE_FORM,
  type FormUnits,
  formUnits,
  type PieceForm,
  pieceFormSchema,
  pieceToForm,
} from './piece-form';
export { describeQuestions, type Question } from './questions';
export { type Mapping, type Reading, readList } from './read-list';
export type { GoodRow, ReadRow } from './read-row';
export { holdToPieceLimit, isBadRow, isGoodRow, totalsOf } from './totals';
export {
  columnLetter,
  columnOf,
  ListError,
  MAX_FILE_BYTES,
  noRows,
  rowText,
  type Sheet,
  tooLarge,
  unreadable,
} from './sheet';
export type { SkippedRow } from './tables';
export { LENGTH_UNITS, TYPED_UNITS, WEIGHT_UNITS } from './units';
export { readWorkbook } from './xlsx/read-workbook';
