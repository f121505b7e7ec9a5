export { type ColumnUnit, FEET_AND_INCHES } from './columns/column-units';
export type { ColumnField } from './columns/columns';
export type { Choices } from './columns/layout';
export { TIER_WORDS } from './figures/handling-words';
export { type Measure, parseLength, parseWeight } from './figures/measures';
export {
  FIELD_NAMES,
  type FigureField,
  MEASURE_FIELDS,
  type MeasureField,
  type NewPiece,
  parseFigure,
} from './figures/piece-fields';
export { LENGTH_UNITS, TYPED_UNITS, WEIGHT_UNITS } from './figures/units';
export { cellsToForm } from './form/kept-cells';
export {
  EMPTY_PIECE_FORM,
  type FormUnits,
  formUnits,
  type PieceForm,
  pieceFormSchema,
  pieceToForm,
} from './form/piece-form';
export { editOf, type RowEdit, withEdit } from './form/row-edits';
export { chooseSheet } from './open/choose-sheet';
export { openListFile, openPastedList } from './open/open-list';
export { readWorkbook } from './open/xlsx/read-workbook';
export { type Mapping, type Reading, readList } from './read-list';
export type { GroupOffer } from './review/notices';
export { describeQuestions, type Question } from './review/questions';
export {
  describeDifferences,
  type Differences,
  differencesFrom,
  NO_TOTALS,
  type StatedTotals,
} from './review/stated-totals';
export { holdToPieceLimit, isBadRow, isGoodRow, type ListTotals, totalsOf } from './review/totals';
export type { GoodRow, ReadRow } from './rows/read-row';
export type { SkippedRow } from './rows/tables';
export {
  columnLetter,
  columnOf,
  ListError,
  MAX_FILE_BYTES,
  noRows,
  OWN_HEADER_ROW,
  rowText,
  type Sheet,
  tooLarge,
  unreadable,
} from './sheet';
