import { NO_UNIT } from '../figures/measures';
import type { DecimalMark } from '../figures/numbers';
import { MEASURE_FIELDS, type MeasureField, parseFigure } from '../figures/piece-fields';
import { measuresIn, type WeightBasis } from '../rows/row-cells';
import type { Table } from '../rows/weight-basis';
import { type CountQuestion, countQuestionFor } from './count-question';

/** Something that the list does not say, and that no guess may answer. */
export type Question =
  { kind: 'column' | 'unit'; field: MeasureField } | { kind: 'decimalMark' | 'weightBasis' } | CountQuestion;

interface Settled {
  decimalMark: DecimalMark | null;
  weightBasis: WeightBasis | null;
  isQtyChosen: boolean;
}

const SAMPLE_ROWS = 200;

/** A few bare figures among cells that carry their units are only bad rows. */
function needsUnit(
  field: MeasureField,
  { layout, pieces }: Table,
  mark: DecimalMark,
  hasMetricSizes: boolean,
): boolean {
  if (layout.units[field] !== null) return false;
  const written = pieces.slice(0, SAMPLE_ROWS).map((row) => measuresIn(row, layout)[field]);
  const hasUnclearTons =
    field === 'weight' &&
    hasMetricSizes &&
    written.some(({ cell }) => /\d ?(tons?|tn)\b/i.test(String(cell)));
  const measures = written.map(({ cell, unit }) => parseFigure(field, cell, unit, mark));
  const bare = measures.filter((measure) => 'error' in measure && measure.error === NO_UNIT).length;
  return hasUnclearTons || (bare > 0 && bare >= measures.filter((measure) => 'value' in measure).length);
}

export function questionsFor(
  tables: Table[],
  { decimalMark: mark, weightBasis, isQtyChosen }: Settled,
  hasMetricSizes: boolean,
): Question[] {
  const questions = MEASURE_FIELDS.flatMap((field): Question[] => {
    if (tables[0].layout.columns[field] === null) return [{ kind: 'column', field }];
    return tables.some((table) => needsUnit(field, table, mark ?? '.', hasMetricSizes))
      ? [{ kind: 'unit', field }]
      : [];
  });
  // Each answer may settle the questions after it.
  if (questions.length > 0) return questions;
  if (mark === null) return [{ kind: 'decimalMark' }];
  const count = isQtyChosen ? null : countQuestionFor(tables[0], mark);
  if (count) return [count];
  return weightBasis === null ? [{ kind: 'weightBasis' }] : [];
}

/** One line for each kind of question, such as "The list gives no unit for length, width and height". */
export function describeQuestions(questions: Question[]): string[] {
  const fieldsOf = (kind: 'column' | 'unit'): string =>
    questions
      .flatMap((question) => ('field' in question && question.kind === kind ? question.field : []))
      .join(', ')
      .replace(/, (\w+)$/, ' and $1');
  return [
    fieldsOf('column') && `No column was found for ${fieldsOf('column')}`,
    fieldsOf('unit') && `The list gives no clear unit for ${fieldsOf('unit')}`,
    questions.some(({ kind }) => kind === 'decimalMark') &&
      'A figure such as 2.150 may have a decimal mark or a thousands mark',
    questions.some(({ kind }) => kind === 'weightBasis') &&
      "By the list's own sums, a weight may be for one piece or for its whole line",
    ...questions.map((question) => question.kind === 'count' && question.text),
  ].filter((line): line is string => !!line);
}
