export { type Measure, parseLength, parseWeight } from './measures';
export type { DecimalMark } from './numbers';
export { FIELD_NAMES, type MeasureField, type NewPiece } from './piece-fields';
export {
  EMPTY_PIECE_FORM,
  parseTypedMeasure,
  type PieceForm,
  pieceFormSchema,
  pieceToForm,
} from './piece-form';
export { LENGTH_UNITS, type LengthUnit, TYPED_UNITS, WEIGHT_UNITS, type WeightUnit } from './units';
