import type { Units } from '@truckload/core/model';
import type { ReactElement } from 'react';

import { Field, Segmented } from '@/ui';

const LABEL = 'Show this job in';
const OPTIONS = [
  { value: 'imperial', label: 'Feet and pounds' },
  { value: 'metric', label: 'Metres and kilos' },
] as const;

/** Offered where a list is not in the usual units, so that its rows can be checked against the sheet. */
export function UnitsField(choice: { value: Units; onChange: (units: Units) => void }): ReactElement {
  return (
    <Field label={LABEL}>
      <Segmented {...choice} label={LABEL} options={OPTIONS} />
    </Field>
  );
}
