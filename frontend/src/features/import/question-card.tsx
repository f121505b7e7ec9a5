import { describeQuestions, type Question, rowText } from '@truckload/core/lists';
import type { ReactElement } from 'react';

import { Card, Dropdown, Field, Segmented, Text } from '@/ui';

import { DecimalMarkField, type MappingProps, RunsField, WeightBasisField } from './mapping-fields';
import { countOptions, fromOption, LENGTH_OPTIONS, WEIGHT_OPTIONS } from './mapping-options';

const ROWS_SHOWN = 3;

/** Asks what the list does not say, over its first rows as they are written. */
export function QuestionCard({
  questions,
  sheet,
  ...props
}: MappingProps & { questions: Question[] }): ReactElement {
  const { mapping, choices, onChange } = props;
  const unitless = questions.flatMap((question) => (question.kind === 'unit' ? question.field : []));
  const count = questions.find((question) => question.kind === 'count');
  const firstRows = sheet.rows.filter((row) => row.number >= (mapping.headerRow ?? 0)).slice(0, ROWS_SHOWN);
  return (
    <Card tone="warning">
      {describeQuestions(questions).map((line) => (
        <Text key={line} role="alert" variant="strong" tone="warning">
          {line}
        </Text>
      ))}
      <Text variant="secondary" numberOfLines={ROWS_SHOWN * 2}>
        {firstRows.map((row) => rowText(row, ' · ')).join('\n')}
      </Text>
      {unitless.some((field) => field !== 'weight') && (
        <Dropdown
          label="Unit of the sizes"
          options={LENGTH_OPTIONS}
          value={null}
          onChange={(lengthUnit) => onChange({ ...choices, lengthUnit })}
        />
      )}
      {unitless.includes('weight') && (
        <Dropdown
          label="Unit of the weights"
          options={WEIGHT_OPTIONS}
          value={null}
          onChange={(weightUnit) => onChange({ ...choices, weightUnit })}
        />
      )}
      {count && (
        <Field label="Each row loads as">
          <Segmented
            label="Each row loads as"
            options={countOptions(count.column)}
            value={null}
            onChange={(value) =>
              onChange({ ...choices, columns: { ...choices.columns, qty: fromOption(value) } })
            }
          />
        </Field>
      )}
      {questions.some(({ kind }) => kind === 'runs') && <RunsField {...props} />}
      {questions.some(({ kind }) => kind === 'decimalMark') && <DecimalMarkField {...props} />}
      {questions.some(({ kind }) => kind === 'weightBasis') && <WeightBasisField {...props} />}
    </Card>
  );
}
