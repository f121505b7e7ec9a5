import { z } from 'zod';

import { formatLength, formatWeight, type ListField, type Units } from '../../model';
import type { Measure } from '../figures/measures';
import {
  byMeasure,
  parseFigure,
  checkText,
  FIELD_NAMES,
  type MeasureField,
  type NewPiece,
  parseQty,
  PIECE_KEYS,
} from '../figures/piece-fields';
import { TYPED_UNITS, type Unit } from '../figures/units';

const typed = z.string().trim();
const formSchema = z.object({
  mark: typed,
  description: typed,
  length: typed,
  width: typed,
  height: typed,
  weight: typed,
  qty: typed,
  stackable: z.boolean(),
});
export type PieceForm = z.infer<typeof formSchema>;

export const EMPTY_PIECE_FORM: PieceForm = {
  mark: '',
  description: '',
  length: '',
  width: '',
  height: '',
  weight: '',
  qty: '1',
  stackable: false,
};

export function pieceToForm(piece: NewPiece, units: Units): PieceForm {
  return {
    mark: piece.mark,
    description: piece.description,
    length: formatLength(piece.lengthIn, units),
    width: formatLength(piece.widthIn, units),
    height: formatLength(piece.heightIn, units),
    weight: formatWeight(piece.weightLb, units),
    qty: String(piece.qty),
    stackable: piece.stackable,
  };
}

/** What a bare number means in each field. */
export type FormUnits = Record<MeasureField, Unit>;

export function formUnits(units: Units): FormUnits {
  return byMeasure((field) => TYPED_UNITS[units][field === 'weight' ? 'weight' : 'length']);
}

/**
 * Validates a typed piece. With `original`, a figure whose text was not edited keeps its exact value,
 * so the rounding of the display never reaches the job.
 */
export function pieceFormSchema(
  units: Units,
  original?: NewPiece,
  bare = formUnits(units),
): z.ZodType<NewPiece, PieceForm> {
  const shown = original && pieceToForm(original, units);
  return formSchema.transform((form, context) => {
    const accept = (field: ListField, result: Measure | null): number => {
      if (result && 'value' in result) return result.value;
      if (result) {
        context.addIssue({ code: 'custom', path: [field], message: `${FIELD_NAMES[field]} ${result.error}` });
      }
      return 0;
    };
    const figure = (field: MeasureField): number =>
      original && form[field] === shown?.[field]
        ? original[PIECE_KEYS[field]]
        : accept(field, parseFigure(field, form[field], bare[field]));

    accept('mark', form.mark ? checkText('mark', form.mark) : { error: 'is missing' });
    accept('description', checkText('description', form.description));
    return {
      mark: form.mark,
      description: form.description,
      lengthIn: figure('length'),
      widthIn: figure('width'),
      heightIn: figure('height'),
      weightLb: figure('weight'),
      qty: accept('qty', parseQty(form.qty)),
      stackable: form.stackable,
      included: original?.included ?? true,
    };
  });
}
