import { unclearTons } from '../columns/cell-spellings';
import { type Choices, chosenWeightUnit } from '../columns/layout';
import { NO_UNIT } from '../figures/measures';
import type { DecimalMark } from '../figures/numbers';
import { MEASURE_FIELDS, type MeasureField, parseFigure } from '../figures/piece-fields';
import { isMetric } from '../figures/units';
import { measuresIn, type WeightBasis } from '../rows/row-cells';
import type { Table } from '../rows/tables';
import { cellAt } from '../sheet';
import { type CountQuestion, countQuestionFor, type RunsQuestion, runsQuestionFor } from './count-question';

/** Something that the list does not say, and that no guess may answer. */
export type Question =
  | { kind: 'column' | 'unit'; field: MeasureField }
  | { kind: 'decimalMark' | 'weightBasis' }
  | CountQuestion
  | RunsQuestion;

interface Settled {
  decimalMark: DecimalMark | null;
  weightBasis: WeightBasis | null;
}

const SAMPLE_ROWS = 200;

/** A few bare figures among cells that carry their units are only bad rows. */
function needsUnit(field: MeasureField, { layout, pieces }: Table, mark: DecimalMark): boolean {
  if (layout.units[field] !== null) return false;
  const measures = pieces
    .slice(0, SAMPLE_ROWS)
    .map((row) => measuresIn(row, layout)[field])
    .map(({ cell, unit }) => parseFigure(field, cell, unit, mark));
  const bare = measures.filter((measure) => 'error' in measure && measure.error === NO_UNIT).length;
  return bare > 0 && bare >= measures.filter((measure) => 'value' in measure).length;
}

/** A weight column in kilos settles "tons" and "T" alike. */
function hasUnclearTons({ layout, pieces }: Table): boolean {
  const word = unclearTons(layout.hasMetricSizes);
  const { weight } = layout.units;
  const isSettled = layout.hasMetricSizes ? weight !== null : isMetric(weight);
  return !isSettled && pieces.some((row) => word.test(String(cellAt(row, layout.columns.weight))));
}

export function questionsFor(
  tables: Table[],
  { decimalMark: mark, weightBasis }: Settled,
  choices: Choices,
): Question[] {
  const questions = MEASURE_FIELDS.flatMap((field): Question[] => {
    if (tables[0].layout.columns[field] === null) return [{ kind: 'column', field }];
    const asksTons = field === 'weight' && !chosenWeightUnit(choices) && tables.some(hasUnclearTons);
    return asksTons || tables.some((table) => needsUnit(field, table, mark ?? '.'))
      ? [{ kind: 'unit', field }]
      : [];
  });
  // Each answer may settle the questions after it.
  if (questions.length > 0) return questions;
  if (mark === null) return [{ kind: 'decimalMark' }];
  const count = choices.columns?.qty === undefined && countQuestionFor(tables[0], mark);
  const runs = !choices.runs && tables.map(runsQuestionFor).find(Boolean);
  const first = count || runs;
  if (first) return [first];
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
    ...questions.map((question) => 'text' in question && question.text),
  ].filter((line): line is string => !!line);
}
