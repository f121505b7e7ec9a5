import type { BadRow, Units } from '../../model';
import type { DecimalMark } from '../figures/numbers';
import { byMeasure, type MeasureField, type NewPiece, parseFigure } from '../figures/piece-fields';
import { isLengthUnit, UNIT_SIZE, UNIT_WORDS } from '../figures/units';
import { type FormUnits, formUnits, type PieceForm } from '../form/piece-form';
import type { Written } from './row-cells';

const MAX_KEPT_CELL = 100;
/** Marks a line's weight whose quantity is bad. It does not parse, so the user has to give the weight of one. */
const FOR_THE_LINE = ' in all';
const UNIT_AT_END = new RegExp(`^(.*?) ?\\b(${Object.keys(UNIT_SIZE).join('|')})(${FOR_THE_LINE})?$`);

export function clipCell(text: string, most = MAX_KEPT_CELL): string {
  return text.length > most ? `${text.slice(0, most - 1)}…` : text;
}

/**
 * A measure as text that means the same without its list: with its unit, and a decimal point.
 * `share` is how many pieces a weight is for, or null where that is not known.
 */
export function keptMeasure(
  field: MeasureField,
  { cell, unit }: Written,
  mark: DecimalMark,
  share: number | null,
): string {
  const measure = parseFigure(field, cell, unit, mark);
  const text = clipCell(String(cell));
  if ('error' in measure) return unit && !/\d ?[a-z'"#]+\.?$/i.test(text) ? `${text} ${unit}`.trim() : text;
  if (field !== 'weight' && /['"’”]/.test(text) && mark === '.') return text;
  const ownUnit = UNIT_WORDS.get(/[a-z]+$/.exec(text.toLowerCase())?.[0] ?? '');
  const keptUnit = unit ?? (ownUnit && ownUnit !== 'tons' ? ownUnit : field === 'weight' ? 'lb' : 'in');
  const amount = Number((measure.value / UNIT_SIZE[keptUnit] / (share ?? 1)).toPrecision(10));
  return `${amount} ${keptUnit}${share === null ? FOR_THE_LINE : ''}`;
}

/** A bad row as a form, where a bare number means what it meant in the row's own list. */
export function badRowToForm({ cells }: BadRow, units: Units): { form: PieceForm; bare: FormUnits } {
  const measures = byMeasure((field) => {
    const [, amount = cells[field], word = '', suffix = ''] = UNIT_AT_END.exec(cells[field]) ?? [];
    const unit = UNIT_WORDS.get(word);
    return unit && unit !== 'tons' && isLengthUnit(unit) === (field !== 'weight')
      ? { text: amount + suffix, unit }
      : { text: cells[field], unit: formUnits(units)[field] };
  });
  return {
    form: { ...cells, ...byMeasure((field) => measures[field].text), stackable: cells.stackable === 'yes' },
    bare: byMeasure((field) => measures[field].unit),
  };
}

/** For a sound row that the job has no room for. */
export function pieceToCells(piece: NewPiece): BadRow['cells'] {
  const tidy = (figure: number): number => Math.round(figure * 1e4) / 1e4;
  return {
    mark: piece.mark,
    description: piece.description,
    length: `${tidy(piece.lengthIn)} in`,
    width: `${tidy(piece.widthIn)} in`,
    height: `${tidy(piece.heightIn)} in`,
    weight: `${tidy(piece.weightLb)} lb`,
    qty: String(piece.qty),
    stackable: piece.stackable ? 'yes' : 'no',
  };
}
