import type { LegalLimits, Units } from '@truckload/core/model';
import { Fragment, type ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';

import { FieldRow } from './field';
import { MeasureField } from './measure-field';
import type { MeasureKind } from './measure-kinds';

interface Props<Values extends LegalLimits, Parsed> {
  control: Control<Values, unknown, Parsed>;
  units: Units;
}

/** Serves both Setup's limits and a job's own. */
export function LegalLimitFields<Values extends LegalLimits, Parsed>(
  props: Props<Values, Parsed>,
): ReactElement {
  const field = (name: keyof LegalLimits, kind: MeasureKind, label: string): ReactElement => (
    <MeasureField {...props} name={name as FieldPath<Values>} kind={kind} label={label} />
  );
  return (
    <Fragment>
      <FieldRow>
        {field('widthIn', 'inches', 'Width')}
        {field('heightIn', 'inchesAsFeet', 'Overall height')}
      </FieldRow>
      <FieldRow>
        {field('lengthIn', 'inchesAsFeet', 'Length')}
        {field('grossLb', 'pounds', 'Gross weight')}
      </FieldRow>
    </Fragment>
  );
}
