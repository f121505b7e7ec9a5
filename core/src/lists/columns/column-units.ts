import { IN_PER_FT } from '../../model';
import { parseLength, plainPunctuation } from '../figures/measures';
import { MEASURE_FIELDS, type MeasureField, roughCount, type Side, SIDES } from '../figures/piece-fields';
import {
  isLengthUnit,
  isMetric,
  type Unit,
  settleTons,
  unitWordOf,
  type UnitWord,
  type WeightUnit,
} from '../figures/units';
import { type Heading, isAboutSize, readHeading, says, sidesIn, unitIn, unitOfWord } from '../header/heading';
import { type Cell, cellAt, type SheetRow } from '../sheet';
import { columnFigures } from './column-figures';
import { weightRank } from './column-ranks';
import type { Columns } from './columns';
import { sizeOrderIn } from './size-order';

/** Feet in the field's column, and inches in the next. */
export const FEET_AND_INCHES = 'ft+in';
export type ColumnUnit = Unit | typeof FEET_AND_INCHES;

export interface StatedUnits {
  length: UnitWord | null;
  weight: UnitWord | null;
  /** From a note such as "Dimensions are H x W x L". */
  sizeOrder: Side[] | null;
}

const NOTE_CUES = ['unit', 'units', 'uom', 'all', 'einheit', 'einheiten', 'unites', 'unidades', 'alle'];
const THREE_SIDES = /[a-z] ?[x×*] ?[a-z]{1,8} ?[x×*] ?[a-z]/i;

function single<T>(values: (T | null)[]): T | null {
  const distinct = new Set(values.filter((value) => value !== null));
  return distinct.size === 1 ? [...distinct][0] : null;
}

/** "Dimensions: in" and "Units: in, lb" name inches; "Dimensions and weights in kg" and "Sizes in red" do not. */
function meansInches(before = '', after = ''): boolean {
  const next = readHeading(after);
  const endsPhrase = next.unknownWords === 0 && next.lengthUnits.length === 0 && after !== 'the';
  return endsPhrase && (before === 'in' || NOTE_CUES.includes(before) || isAboutSize(readHeading(before)));
}

function unitsInNote(text: string): UnitWord[] {
  // "Lengths in:" leads to a unit, and is not one.
  const note = readHeading(text.replace(/\bin ?:(?=\s*$)/i, ''));
  const { words } = note;
  const isOnlyUnits = note.unknownWords === 0;
  const isAboutUnits =
    isOnlyUnits ||
    isAboutSize(note) ||
    says(note, 'weight') ||
    words.some((word) => NOTE_CUES.includes(word));
  if (!isAboutUnits || says(note, 'total')) return [];
  return words.flatMap((word, i) => {
    const unit = unitOfWord(word);
    const [before, after] = [words[i - 1], words[i + 1]];
    // "Crane limit 45 t" gives one figure's unit, not the list's.
    if (!unit || /^[#"']$/.test(word) || /(^| )\d/.test(`${before} ${after}`)) return [];
    if (word === 'in') return meansInches(before, after) ? unit : [];
    // A lone "m" or "pi" in a sentence is seldom a unit.
    return isOnlyUnits || /^(mm|cm|ft|kg|lb|...+)$/.test(word) || /^(in|en|em)$/.test(before) ? unit : [];
  });
}

/** A row may hold several notes side by side. A label keeps its value, and a figure its label and its unit. */
function notesIn({ cells }: SheetRow): string[] {
  const notes: string[] = [];
  let before = '';
  cells.forEach((cell, column) => {
    const text = String(cell);
    if (text === '') return;
    const isApart = cells[column - 1] === '' && !/(:|\bin)$/i.test(before) && !/^[\d.,]+$/.test(text);
    const isNew =
      before === '' || (!unitInCell(text) && (isApart || (!!unitInCell(before) && before !== 'in')));
    notes.push(isNew ? text : `${notes.pop()} ${text}`);
    before = text;
  });
  return notes;
}

/** Units given in a title or footnote, such as "All dimensions in mm". Notes that disagree give none. */
export function unitsInNotes(notes: SheetRow[]): StatedUnits {
  const texts = notes.flatMap(notesIn);
  const units = texts.flatMap(unitsInNote);
  return {
    length: single(units.filter(isLengthUnit)),
    weight: single(units.filter((unit) => !isLengthUnit(unit))),
    sizeOrder:
      texts
        .filter((text) => THREE_SIDES.test(text))
        .map(readHeading)
        .map(sizeOrderIn)
        .find(Boolean) ?? null,
  };
}

export function unitInCell(cell: Cell): UnitWord | undefined {
  return unitWordOf(plainPunctuation(String(cell)).replace(/\.$/, ''));
}

/** The units of a row that holds nothing else under the measures; null for any other row. */
export function unitsInRow(
  row: SheetRow,
  columns: Columns,
  tons: WeightUnit | undefined,
): Partial<Record<MeasureField, Unit | null>> | null {
  const units: Partial<Record<MeasureField, Unit | null>> = {};
  for (const field of MEASURE_FIELDS) {
    const text = String(cellAt(row, columns[field])).replace(/[()[\]]/g, '');
    if (text === '') continue;
    const unit = unitInCell(text);
    // Ditto marks are not inches.
    if (!unit || text === '"' || isLengthUnit(unit) === (field === 'weight')) return null;
    const isMetricRow = SIDES.some((side) => isMetric(units[side] ?? null));
    units[field] = unit === 'tons' ? (tons ?? null) : (settleTons(unit, isMetricRow) ?? tons ?? null);
  }
  return Object.keys(units).length > 0 ? units : null;
}

/** A column that gives each row's unit: the nearest to the right of the figures, or else to their left. */
export function findUnitColumn(
  field: MeasureField,
  column: number,
  headings: Heading[],
  body: SheetRow[],
): number | null {
  const found = headings
    .map((_, candidate) => candidate)
    .filter((candidate) => {
      const cells = body.map((row) => cellAt(row, candidate)).filter((cell) => cell !== '');
      const isUnit = (cell: Cell): boolean => {
        const unit = typeof cell === 'string' && unitInCell(cell);
        return !!unit && isLengthUnit(unit) === (field !== 'weight');
      };
      // A "Unit" after the quantity is the quantity's.
      const isQtyUnit =
        candidate > 0 && says(headings[candidate - 1], 'qty') && !says(headings[candidate], 'weight', 'size');
      return (
        cells.length * 2 > body.length &&
        cells.every(isUnit) &&
        !isQtyUnit &&
        !says(headings[candidate], 'stackable', 'mark', 'qty')
      );
    });
  return found.find((candidate) => candidate > column) ?? found.pop() ?? null;
}

/** Tells 40 | 6 from the same length given twice, as 40.5 | 486. */
function holdsSpareInches(side: Side, column: number, headings: Heading[], body: SheetRow[]): boolean {
  const next = headings[column + 1];
  if (!next || unitIn(next, false) !== 'in' || sidesIn(next).some((named) => named !== side)) return false;
  const repeats = body.filter((row) => {
    const feet = parseLength(cellAt(row, column), { unit: 'ft' });
    const inches = parseLength(cellAt(row, column + 1), { unit: 'in' });
    if ('error' in feet || 'error' in inches) return false;
    return Math.abs(feet.value - inches.value) < (inches.value >= IN_PER_FT ? IN_PER_FT : 1);
  });
  return repeats.length * 2 <= body.length;
}

export function sideUnit(
  side: Side,
  columns: Columns,
  headings: Heading[],
  body: SheetRow[],
): ColumnUnit | null {
  const column = columns[side];
  const unit = column === null || !headings[column] ? null : (unitIn(headings[column], false) as Unit | null);
  return column !== null && unit === 'ft' && holdsSpareInches(side, column, headings, body)
    ? FEET_AND_INCHES
    : unit;
}

/** "Length (mm), Width, Height" states all three. */
export function sharedSideUnit(units: (ColumnUnit | null)[]): ColumnUnit | null {
  const unit = single(units);
  return unit === FEET_AND_INCHES ? null : unit;
}

/** Whether the sizes are metric, by their columns' units or else by those in their cells. */
export function hasMetricSizes(units: (ColumnUnit | null)[], columns: Columns, body: SheetRow[]): boolean {
  if (units.some(isMetric)) return true;
  return body.some((row) => SIDES.some((side) => /\d ?[mc]?m\b/i.test(String(cellAt(row, columns[side])))));
}

/** Net against gross, yet short of pounds against kilos. */
const SAME_UNIT_RATIO = 1.8;

/** "Unit weight" beside "Total weight (kg)" is in kilos too, where their figures bear that out. */
export function siblingWeightUnit(columns: Columns, headings: Heading[], body: SheetRow[]): UnitWord | null {
  const { weight, qty } = columns;
  if (weight === null || !headings[weight]) return null;
  const units = headings.map((heading, column) => {
    const unit = weightRank(heading) > 0 && !heading.isHidden ? unitIn(heading, true) : null;
    if (!unit) return null;
    const alike = headings.map(() => heading);
    const [ours, theirs] = [weight, column].map((each) => columnFigures('weight', each, alike, body));
    const agreeing = body.filter((row, i) => {
      const count = roughCount(cellAt(row, qty));
      const ratio = ours[i] / theirs[i];
      return [ratio, ratio * count, ratio / count].some((each) => Math.max(each, 1 / each) < SAME_UNIT_RATIO);
    });
    return agreeing.length > body.length * 0.7 ? unit : null;
  });
  return single(units);
}
