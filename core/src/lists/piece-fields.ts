import {
  type ListField,
  MAX_DESCRIPTION_LENGTH,
  MAX_FIGURE,
  MAX_NAME_LENGTH,
  MAX_QTY,
  type Piece,
} from '../model';
import type { Measure } from './measures';

/** A piece before it has an id. */
export type NewPiece = Omit<Piece, 'id'>;

export const FIELD_NAMES: Record<ListField, string> = {
  mark: 'Mark',
  description: 'Description',
  length: 'Length',
  width: 'Width',
  height: 'Height',
  weight: 'Weight',
  qty: 'Quantity',
  stackable: 'Stackable',
};

export const SIDES = ['length', 'width', 'height'] as const;
export const MEASURE_FIELDS = [...SIDES, 'weight'] as const;
export type MeasureField = (typeof MEASURE_FIELDS)[number];

export const PIECE_KEYS = {
  length: 'lengthIn',
  width: 'widthIn',
  height: 'heightIn',
  weight: 'weightLb',
} as const;

/** Holds a piece's size or weight above 0, and drops the float dust of a unit conversion. */
export function checkFigure(measure: Measure): Measure {
  if ('error' in measure) return measure;
  const value = Math.round(measure.value * 1e6) / 1e6;
  if (!(value > 0)) return { error: 'must be greater than 0' };
  return value > MAX_FIGURE ? { error: 'is too large' } : { value };
}

// Three decimals are left out on purpose: "1.000" may be a thousand.
const QTY =
  /^(?:x ?)?(\d+)(?:[.,]00?)? ?(?:x|ea|each|pcs?|pces?|pieces?|nos?|units?|sets?|pkgs?|stk|st|stück|pz|pzas?|un|uds?|шт|件|台|套)?\.?$/i;

/** A blank quantity is 1. */
export function parseQty(written: string | number): Measure {
  if (written === '') return { value: 1 };
  const value = typeof written === 'number' ? written : Number(QTY.exec(written)?.[1]);
  const isValid = Number.isInteger(value) && value >= 1 && value <= MAX_QTY;
  return isValid ? { value } : { error: `must be a whole number from 1 to ${MAX_QTY}` };
}

export function checkText(field: 'mark' | 'description', text: string): { error: string } | null {
  const most = field === 'mark' ? MAX_NAME_LENGTH : MAX_DESCRIPTION_LENGTH;
  return text.length > most ? { error: `must be at most ${most} characters` } : null;
}
