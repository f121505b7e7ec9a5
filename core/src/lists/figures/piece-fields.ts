import type { z } from 'zod';

import { aboveZero, isOver, type ListField, type Piece, pieceSchema, zeroOrMore } from '../../model';
import { type Measure, parseLength, parseWeight, plainPunctuation } from './measures';
import { type DecimalMark, readsTwoWays } from './numbers';
import type { LengthUnit, Unit, WeightUnit } from './units';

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
  included: 'Included',
  tier: 'Tier',
  mayTurn: 'May turn',
  cribbed: 'Cribbed',
  cg: 'CG from front',
  bearing: 'Bearing length',
  group: 'Group',
};

export const SIDES = ['length', 'width', 'height'] as const;
export type Side = (typeof SIDES)[number];
export const MEASURE_FIELDS = [...SIDES, 'weight'] as const;
export type MeasureField = (typeof MEASURE_FIELDS)[number];

/** Lengths along a piece, from its front end. */
export const REACH_FIELDS = ['cg', 'bearing'] as const;
export type ReachField = (typeof REACH_FIELDS)[number];
export type FigureField = MeasureField | ReachField;

export const PIECE_KEYS = {
  length: 'lengthIn',
  width: 'widthIn',
  height: 'heightIn',
  weight: 'weightLb',
  cg: 'cgIn',
  bearing: 'bearingIn',
} as const;

export function byMeasure<T>(valueOf: (field: MeasureField) => T): Record<MeasureField, T> {
  return {
    length: valueOf('length'),
    width: valueOf('width'),
    height: valueOf('height'),
    weight: valueOf('weight'),
  };
}

export function byFigure<T>(valueOf: (field: FigureField) => T): Record<FigureField, T> {
  return Object.assign(byMeasure(valueOf), { cg: valueOf('cg'), bearing: valueOf('bearing') });
}

/** The schemas are slow on a phone, so they are spared what is far inside their limits. */
const PLAINLY_SOUND = { figure: 1e6, count: 99, textLength: 100 };

function check(schema: z.ZodType, value: unknown): { error: string } | null {
  const result = schema.safeParse(value);
  return result.success ? null : { error: result.error.issues[0].message };
}

/** A piece's figure, without the float dust of a unit conversion. Only a CG may be 0. */
export function parseFigure(
  field: FigureField,
  written: string | number,
  unit: Unit | null,
  decimalMark?: DecimalMark,
): Measure {
  const measure =
    field === 'weight'
      ? parseWeight(written, { unit: unit as WeightUnit | null, decimalMark })
      : parseLength(written, { unit: unit as LengthUnit | null, decimalMark });
  if ('error' in measure) return measure;
  const rounded = Math.round(measure.value * 1e6) / 1e6;
  const value = Math.abs(rounded - measure.value) < 1e-9 ? rounded : measure.value;
  if (value > 0 && value < PLAINLY_SOUND.figure) return { value };
  return check(field === 'cg' ? zeroOrMore : aboveZero, value) ?? { value };
}

/** Holds a CG or a bearing length to its piece. */
export function withinLength(reach: Measure, lengthIn: number): Measure {
  const isOutside = 'value' in reach && lengthIn > 0 && isOver(reach.value, lengthIn);
  return isOutside ? { error: "must be within the piece's length" } : reach;
}

export const PACKAGE_WORD =
  '(?:(?:wood(?:en)?|steel|plywood) )?(?:pkgs?|packages?|crates?|cases?|pallets?|skids?|box(?:es)?|bundles?|cartons?|ctns?|coll[io]|kolli|colis|kisten?|bultos?|мест[оа]?|箱)';
export const PIECE_WORD =
  '(?:ea|each|pcs?|pces?|pieces?|nos?|off|units?|sets?|stk|st|stück|pz|pzas?|un|uds?|шт|件|台|套)';
const QTY = new RegExp(`^(?:x ?)?(\\d[\\d.,]*(?:e[+-]?\\d+)?) ?(?:x|${PIECE_WORD}|${PACKAGE_WORD})?\\.?$`);

function countIn(text: string): number {
  const digits = /^\d+$/.test(text) ? text : (QTY.exec(plainPunctuation(text))?.[1] ?? '');
  // "1.000" may be one or a thousand.
  return readsTwoWays(digits) && !digits.includes('e') ? 0 : Number(digits.replace(',', '.')) || 0;
}

/** A blank quantity is 1. */
export function parseQty(written: string | number): Measure {
  if (written === '') return { value: 1 };
  const value = typeof written === 'number' ? written : countIn(written);
  if (Number.isInteger(value) && value > 0 && value <= PLAINLY_SOUND.count) return { value };
  return check(pieceSchema.shape.qty, value) ?? { value };
}

/** A quantity for comparing figures, where a bad one counts as 1. */
export function roughCount(written: string | number): number {
  const qty = parseQty(written);
  return 'value' in qty ? qty.value : 1;
}

export function checkText(field: 'mark' | 'description' | 'group', text: string): { error: string } | null {
  return text.length < PLAINLY_SOUND.textLength ? null : check(pieceSchema.shape[field], text);
}
