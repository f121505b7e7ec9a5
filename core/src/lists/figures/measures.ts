import { IN_PER_FT } from '../../model';
import { type DecimalMark, otherMark, parseNumber } from './numbers';
import {
  isLengthUnit,
  isMetric,
  type LengthUnit,
  type Unit,
  UNIT_SIZE,
  UNIT_WORDS,
  type WeightUnit,
} from './units';

/** Inches or pounds, 0 or more; or an error worded to follow the field's name. */
export type Measure = { value: number } | { error: string };

export interface MeasureOptions<U extends Unit> {
  /** What a bare number means. With null, a bare number is an error. */
  unit: U | null;
  /** A list has one mark throughout. Without one, as in a form, each figure has to speak for itself. */
  decimalMark?: DecimalMark;
}

export const NO_UNIT = 'has no unit';
const NOT_A_NUMBER = { error: 'is not a number' };
const MAX_MEASURE_LENGTH = 60;

const PLAIN = /^\d{1,15}$/;
const NUMBER_THEN_UNIT = /^([\d.,](?:[\d.,' /-]*\d)?[.,]?(?:e[+-]?\d+)?) ?(\D*?)\.?$/;
const FEET_THEN_INCHES =
  /^(\d[\d,]*) ?(?:'|ft\.?|feet|foot)[ ,-]*(\d[\d., /-]*?) ?(?:"|in\.?|ins|inch|inches)?$/;
const FRACTION = /^(?:(\d+)[ -])?(\d\d?)\/(2|4|8|16|32|64)$/;
const RANGE = /\d[^\d-]{0,5}(-|~|to|bis) ?\d/;
const ROUGHLY =
  /^(~|≈|approx\.?|appr\.?|about|abt\.?|ca\.?|est\.?) ?| ?\(?(\/ ?|\bper |\b)(approx|est|each|ea|gross|pc|pce|piece|unit|stk)\b\.?\)?$/g;
/** A slip of the thumb, as in `1. 25` and `12, 500`. Longer figures than these may be a list of two. */
const SPACE_AT_MARK = /(^|[^\d.,])(?:\d+ ?\.|\d\d? ?,) ?\d{1,3}(?![\d.,])/g;
const VULGAR_FRACTIONS = new Map(
  Object.entries({ '¼': '1/4', '½': '1/2', '¾': '3/4', '⅛': '1/8', '⅜': '3/8', '⅝': '5/8', '⅞': '7/8' }),
);

/** One spelling of the quotes, dashes and spaces that word processors and phone keyboards substitute. */
export function plainPunctuation(text: string): string {
  const lower = text.toLowerCase();
  const ascii = /^[ -~]*$/.test(lower)
    ? lower
    : lower
        .replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
        .replace(/[‘’′´]/g, "'")
        .replace(/[“”″]/g, '"')
        .replace(/[‐-―−]/g, '-')
        .replace(/[¼½¾⅛⅜⅝⅞]/g, (fraction) => ` ${VULGAR_FRACTIONS.get(fraction)}`);
  return ascii.replace(/''/g, '"').replace(/\s+/g, ' ').trim();
}

export function plainFigures(written: string): string {
  const text = plainPunctuation(written);
  if (!/\d[.,] \d|\d [.,]/.test(text)) return text;
  return text.replace(
    SPACE_AT_MARK,
    (slip, before: string) => before + slip.slice(before.length).replace(/ /g, ''),
  );
}

/** A form has no other figures to settle "2,438" m or "2.150" kg, so the likely slips are refused. */
function readTyped(digits: string, unit: Unit): Measure {
  const [withPoint, withComma] = [parseNumber(digits, '.'), parseNumber(digits, ',')];
  if (withPoint === null) return withComma === null ? NOT_A_NUMBER : { value: withComma };
  const isLargeUnit = unit === 'm' || unit === 't';
  const isInDoubt = isLargeUnit ? digits.includes(',') : isMetric(unit) && /\.\d\d0$/.test(digits);
  if (isInDoubt && withComma !== null)
    return { error: `could be ${withPoint} or ${withComma}: type one of these` };
  return { value: withPoint };
}

function readAmount(digits: string, unit: Unit, mark: DecimalMark | undefined): Measure {
  const fraction = (unit === 'in' || unit === 'ft') && digits.includes('/') && FRACTION.exec(digits);
  if (fraction) {
    const part = Number(fraction[2]) / Number(fraction[3]);
    return part < 1 ? { value: Number(fraction[1] ?? 0) + part } : NOT_A_NUMBER;
  }
  if (!mark) return readTyped(digits, unit);
  const value = parseNumber(digits, mark);
  if (value !== null) return { value };
  if (parseNumber(digits, otherMark(mark)) === null) return NOT_A_NUMBER;
  return { error: `does not fit the list's decimal ${mark === '.' ? 'point' : 'comma'}` };
}

function readFeetAndInches(feetText: string, inchText: string): Measure {
  const feet = parseNumber(feetText, '.');
  const inches = readAmount(inchText.replace(',', '.'), 'in', '.');
  if (feet === null || 'error' in inches) return NOT_A_NUMBER;
  if (feet > 0 && inches.value >= IN_PER_FT) return { error: 'has 12 or more inches after its feet' };
  return { value: feet * IN_PER_FT + inches.value };
}

function readWithUnit(text: string, isLength: boolean, options: MeasureOptions<Unit>): Measure {
  const match = NUMBER_THEN_UNIT.exec(text);
  if (!match) return NOT_A_NUMBER;
  const word = match[2] === 'mts' && isLength ? 'm' : match[2] && UNIT_WORDS.get(match[2]);
  if (word === undefined) return { error: `has a unit that is not known: ${match[2]}` };
  const unit = word === 'tons' ? (isMetric(options.unit) ? 't' : 'ton') : word || options.unit;
  if (unit && isLengthUnit(unit) !== isLength) return { error: `is not a ${isLength ? 'length' : 'weight'}` };
  const amount = readAmount(match[1], unit ?? 'in', options.decimalMark);
  if ('error' in amount) return amount;
  return unit ? { value: amount.value * UNIT_SIZE[unit] } : { error: NO_UNIT };
}

function parseMeasure(written: string | number, isLength: boolean, options: MeasureOptions<Unit>): Measure {
  if (typeof written === 'number' ? written >= 0 : PLAIN.test(written)) {
    return options.unit ? { value: Number(written) * UNIT_SIZE[options.unit] } : { error: NO_UNIT };
  }
  if (String(written).length > MAX_MEASURE_LENGTH) return NOT_A_NUMBER;
  const text = plainFigures(String(written)).replace(ROUGHLY, '');
  if (!text) return { error: 'is missing' };
  if (/^- ?[\d.,]/.test(text)) return { error: 'must not be negative' };

  // The Swiss write 2'150 for 2,150.
  const isSwiss = isMetric(options.unit) && /^\d+'\d{3}\b/.test(text);
  const feet = isLength && !isSwiss && FEET_THEN_INCHES.exec(text);
  const measure = feet ? readFeetAndInches(feet[1], feet[2]) : readWithUnit(text, isLength, options);
  return measure === NOT_A_NUMBER && RANGE.test(text) ? { error: 'is a range: give one figure' } : measure;
}

/** Reads `486`, `40'-6"`, `3' 4 1/2"`, `18 ft 3 in` or `12,35 m` as inches. */
export function parseLength(text: string | number, options: MeasureOptions<LengthUnit>): Measure {
  return parseMeasure(text, true, options);
}

/** Reads `12500`, `12,500#`, `5 670 kg` or `5.67 t` as pounds. */
export function parseWeight(text: string | number, options: MeasureOptions<WeightUnit>): Measure {
  return parseMeasure(text, false, options);
}
