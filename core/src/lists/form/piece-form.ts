import { z } from 'zod';

import {
  formatLength,
  formatNumber,
  formatWeight,
  type ListField,
  type Units,
  withoutPlainHandling,
} from '../../model';
import type { Measure } from '../figures/measures';
import {
  byFigure,
  checkText,
  FIELD_NAMES,
  type FigureField,
  type NewPiece,
  parseFigure,
  parseQty,
  PIECE_KEYS,
  type ReachField,
  withinLength,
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
  included: z.boolean(),
  tier: z.enum(['any', 'bottom', 'top']),
  mayTurn: z.boolean(),
  cribbed: z.boolean(),
  cg: typed,
  bearing: typed,
  group: typed,
} satisfies Record<ListField, z.ZodType>);
export type PieceForm = z.infer<typeof formSchema>;

export const EMPTY_PIECE_FORM: PieceForm = {
  mark: '',
  description: '',
  ...byFigure(() => ''),
  qty: '1',
  stackable: false,
  included: true,
  tier: 'any',
  mayTurn: true,
  cribbed: true,
  group: '',
};

/** In the unit that a bare number means, so that 45 typed over 40' 0" is never taken for inches. */
function showFigure(field: FigureField, figure: number | null | undefined, units: Units): string {
  if (figure === null || figure === undefined) return '';
  if (field === 'weight') return formatWeight(figure, units);
  return units === 'metric' ? formatLength(figure, units) : formatNumber(figure, 2).replace(/\.?0+$/, '');
}

export function pieceToForm(piece: NewPiece, units: Units): PieceForm {
  return {
    mark: piece.mark,
    description: piece.description,
    ...byFigure((field) => showFigure(field, piece[PIECE_KEYS[field]], units)),
    qty: String(piece.qty),
    stackable: piece.stackable,
    included: piece.included,
    tier: piece.tier ?? 'any',
    mayTurn: piece.mayTurn ?? true,
    cribbed: piece.cribbed ?? true,
    group: piece.group ?? '',
  };
}

/** What a bare number means in each field. */
export type FormUnits = Record<FigureField, Unit>;

export function formUnits(units: Units): FormUnits {
  return byFigure((field) => TYPED_UNITS[units][field === 'weight' ? 'weight' : 'length']);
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
    const figure = (field: FigureField): Measure =>
      original && form[field] === shown?.[field]
        ? { value: original[PIECE_KEYS[field]] ?? 0 }
        : parseFigure(field, form[field], bare[field]);

    const { mark, description, stackable, included, tier, mayTurn, cribbed, group } = form;
    accept('mark', mark ? checkText('mark', mark) : { error: 'is missing' });
    accept('description', checkText('description', description));
    accept('group', checkText('group', group));
    const lengthIn = accept('length', figure('length'));
    const reach = (field: ReachField): number | null =>
      form[field] ? accept(field, withinLength(figure(field), lengthIn)) : null;
    return withoutPlainHandling({
      mark,
      description,
      lengthIn,
      widthIn: accept('width', figure('width')),
      heightIn: accept('height', figure('height')),
      weightLb: accept('weight', figure('weight')),
      qty: accept('qty', parseQty(form.qty)),
      stackable,
      included,
      tier: tier === 'any' ? null : tier,
      mayTurn,
      cribbed,
      cgIn: reach('cg'),
      bearingIn: reach('bearing'),
      group,
    });
  });
}
