import { type BadRow, IN_PER_FT, type Units, withoutBlanks } from '../../model';
import type { DecimalMark } from '../figures/numbers';
import { byFigure, type FigureField, type NewPiece, parseFigure, PIECE_KEYS } from '../figures/piece-fields';
import { isLengthUnit, type Unit, UNIT_SIZE, UNIT_WORDS } from '../figures/units';
import type { Written } from '../rows/row-cells';
import { clipCell } from '../sheet';
import { type FormUnits, formUnits, type PieceForm } from './piece-form';

/** A row as text that means the same without its list: each figure with its unit, and a decimal point. */
export type KeptCells = BadRow['cells'];

/** Marks a line's weight whose quantity is bad. It does not parse, so the user has to give the weight of one. */
const FOR_THE_LINE = ' in all';
const UNIT_AT_END = new RegExp(`^(.*?) ?\\b(${Object.keys(UNIT_SIZE).join('|')})(${FOR_THE_LINE})?$`);
const FEET_MARK = /^[\d.,]+ ?['’′]/;
const UNSAID = { included: 'yes', tier: '', mayTurn: 'yes', cribbed: 'yes', cg: '', bearing: '', group: '' };

const tidy = (figure: number): number => Number(figure.toPrecision(10));
const yesNo = (isSo: boolean): string => (isSo ? 'yes' : 'no');

/** The unit that a figure was given in: its column's, else its own. */
export function unitOfWritten(field: FigureField, { cell, unit }: Written): Unit {
  if (unit) return unit;
  const text = String(cell).toLowerCase();
  if (FEET_MARK.test(text)) return 'ft';
  const own = UNIT_WORDS.get(/[a-z]+$/.exec(text)?.[0] ?? '');
  return own && own in UNIT_SIZE ? (own as Unit) : field === 'weight' ? 'lb' : 'in';
}

function keptFigure(figure: number, unit: Unit): string {
  const amount = tidy(figure / UNIT_SIZE[unit]);
  if (unit !== 'ft' || Number(amount.toFixed(3)) === amount) return `${amount} ${unit}`;
  return `${Math.floor(amount)}' ${tidy(figure % IN_PER_FT)}"`;
}

/** `share` is how many pieces a weight is for, or null where that is not known. */
export function keptMeasure(
  field: FigureField,
  written: Written,
  mark: DecimalMark,
  share: number | null = 1,
): string {
  const { cell, unit } = written;
  const measure = parseFigure(field, cell, unit, mark);
  const text = clipCell(String(cell));
  if ('error' in measure) return unit && !/\d ?[a-z'"#]+\.?$/i.test(text) ? `${text} ${unit}`.trim() : text;
  if (field !== 'weight' && /['"’”]/.test(text) && mark === '.') return text;
  const kept = keptFigure(measure.value / (share ?? 1), unitOfWritten(field, written));
  return share === null ? kept + FOR_THE_LINE : kept;
}

type Traits = Pick<NewPiece, 'stackable' | 'included' | 'tier' | 'mayTurn' | 'cribbed' | 'group'>;

export function keptTraits(traits: Traits): Required<Pick<KeptCells, keyof Traits>> {
  return {
    stackable: yesNo(traits.stackable),
    included: yesNo(traits.included),
    tier: traits.tier ?? '',
    mayTurn: yesNo(traits.mayTurn ?? true),
    cribbed: yesNo(traits.cribbed ?? true),
    group: traits.group ?? '',
  };
}

/** As a job stores them. */
export function withoutUnsaid(cells: KeptCells): KeptCells {
  return withoutBlanks(cells, UNSAID);
}

export function pieceToCells(piece: NewPiece, units: FormUnits): Required<KeptCells> {
  return {
    mark: piece.mark,
    description: piece.description,
    ...byFigure((field) => {
      const figure = piece[PIECE_KEYS[field]];
      return typeof figure === 'number' ? keptFigure(figure, units[field]) : '';
    }),
    qty: String(piece.qty),
    ...keptTraits(piece),
  };
}

/** Kept cells as a form, where a bare number means what it meant in the row's own list. */
export function cellsToForm(kept: KeptCells, units: Units): { form: PieceForm; bare: FormUnits } {
  const cells = { ...UNSAID, ...kept };
  const own = byFigure((field): { text: string; unit?: Unit } => {
    const [, amount = cells[field], word = '', suffix = ''] = UNIT_AT_END.exec(cells[field]) ?? [];
    if (word && isLengthUnit(word) === (field !== 'weight'))
      return { text: amount + suffix, unit: word as Unit };
    return {
      text: cells[field],
      unit: field !== 'weight' && FEET_MARK.test(cells[field]) ? 'ft' : undefined,
    };
  });
  const usual = { ...formUnits(units), cg: own.length.unit, bearing: own.length.unit };
  return {
    form: {
      ...cells,
      ...byFigure((field) => own[field].text),
      stackable: cells.stackable === 'yes',
      included: cells.included === 'yes',
      tier: cells.tier === 'top' || cells.tier === 'bottom' ? cells.tier : 'any',
      mayTurn: cells.mayTurn === 'yes',
      cribbed: cells.cribbed === 'yes',
    },
    bare: byFigure((field) => own[field].unit ?? usual[field] ?? formUnits(units)[field]),
  };
}
