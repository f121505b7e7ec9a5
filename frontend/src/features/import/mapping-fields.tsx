import {
  type Choices,
  type ColumnField,
  FIELD_NAMES,
  type Mapping,
  MEASURE_FIELDS,
  type Sheet,
} from '@truckload/core/lists';
import { Fragment, type ReactElement } from 'react';

import { Dropdown, Field, FieldRow, Folded, Segmented } from '@/ui';

import {
  BASIS_OPTIONS,
  columnOptions,
  DECIMAL_OPTIONS,
  fromOption,
  headerOptions,
  RUN_OPTIONS,
  SIDE_OPTIONS,
  toOption,
  WEIGHT_OPTIONS,
} from './mapping-options';

export interface MappingProps {
  sheet: Sheet;
  mapping: Mapping;
  choices: Choices;
  onChange: (choices: Choices) => void;
}

export const COLUMN_NAMES: Record<ColumnField, string> = {
  ...FIELD_NAMES,
  topOnly: 'Top only',
  bottomOnly: 'Bottom only',
  remarks: 'Remarks',
};

const HANDLING_PAIRS: [ColumnField, ColumnField][] = [
  ['group', 'tier'],
  ['topOnly', 'bottomOnly'],
  ['mayTurn', 'cribbed'],
  ['cg', 'bearing'],
  ['remarks', 'included'],
];
/** Most lists have none of these. */
export const RARE_COLUMNS = HANDLING_PAIRS.flat();

export function MappingFields({ sheet, mapping, choices, onChange }: MappingProps): ReactElement {
  const options = columnOptions(mapping);

  /** What was chosen for the old column does not hold for the new one. */
  function chooseColumn(field: ColumnField, column: number | null): void {
    onChange({
      ...choices,
      columns: { ...choices.columns, [field]: column },
      units: { ...choices.units, [field]: undefined },
      weightBasis: field === 'weight' ? undefined : choices.weightBasis,
    });
  }

  const columnField = (field: ColumnField): ReactElement => (
    <Dropdown
      label={`${COLUMN_NAMES[field]} column`}
      options={options}
      value={toOption(mapping.columns[field])}
      onChange={(value) => chooseColumn(field, fromOption(value))}
    />
  );

  return (
    <Fragment>
      <Dropdown
        label="Header row"
        options={headerOptions(sheet, mapping)}
        value={toOption(mapping.headerRow)}
        onChange={(value) => onChange({ headerRow: fromOption(value), pieceRows: choices.pieceRows })}
      />
      <FieldRow>
        {columnField('mark')}
        {columnField('description')}
      </FieldRow>
      {MEASURE_FIELDS.map((field) => (
        <FieldRow key={field}>
          {columnField(field)}
          <Dropdown
            label={`${FIELD_NAMES[field]} unit`}
            placeholder="Not stated"
            options={field === 'weight' ? WEIGHT_OPTIONS : SIDE_OPTIONS}
            value={mapping.units[field]}
            onChange={(unit) => onChange({ ...choices, units: { ...choices.units, [field]: unit } })}
          />
        </FieldRow>
      ))}
      <FieldRow>
        {columnField('qty')}
        {columnField('stackable')}
      </FieldRow>
      {choices.runs && <RunsField mapping={mapping} choices={choices} onChange={onChange} />}
      <WeightBasisField mapping={mapping} choices={choices} onChange={onChange} />
      <DecimalMarkField mapping={mapping} choices={choices} onChange={onChange} />
      <Folded title="Handling columns" summary="Group, tier, turning, cribbing, CG and bearing length">
        {HANDLING_PAIRS.map(([left, right]) => (
          <FieldRow key={left}>
            {columnField(left)}
            {columnField(right)}
          </FieldRow>
        ))}
      </Folded>
    </Fragment>
  );
}

export function WeightBasisField({ mapping, choices, onChange }: Omit<MappingProps, 'sheet'>): ReactElement {
  return (
    <Field label="A weight is for">
      <Segmented
        label="A weight is for"
        options={BASIS_OPTIONS}
        value={mapping.weightBasis}
        onChange={(weightBasis) => onChange({ ...choices, weightBasis })}
      />
    </Field>
  );
}

export function DecimalMarkField({ mapping, choices, onChange }: Omit<MappingProps, 'sheet'>): ReactElement {
  return (
    <Field label="Decimal mark">
      <Segmented
        label="Decimal mark"
        options={DECIMAL_OPTIONS}
        value={mapping.decimalMark}
        onChange={(decimalMark) => onChange({ ...choices, decimalMark })}
      />
    </Field>
  );
}

export function RunsField({ choices, onChange }: Omit<MappingProps, 'sheet'>): ReactElement {
  const label = 'A row numbered like 1-4 is';
  return (
    <Field label={label}>
      <Segmented
        label={label}
        options={RUN_OPTIONS}
        value={choices.runs ?? null}
        onChange={(runs) => onChange({ ...choices, runs })}
      />
    </Field>
  );
}
