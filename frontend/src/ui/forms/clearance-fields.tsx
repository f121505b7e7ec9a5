import type { Clearance, Units } from '@truckload/core/model';
import { Fragment, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { Text } from '../display/text';
import { FieldRow } from './field';
import { MeasureField } from './measure-field';

const CARRIERS = [
  { name: 'Truck', crib: 'truckCribIn', air: 'truckAirIn' },
  { name: 'Barge', crib: 'bargeCribIn', air: 'bargeAirIn' },
] as const;

interface Props {
  control: Control<Clearance, unknown, Clearance>;
  units: Units;
}

/** Serves both a job's clearance and the defaults for new jobs. */
export function ClearanceFields({ control, units }: Props): ReactElement {
  const field = { control, units, kind: 'inches' } as const;
  return (
    <Fragment>
      {CARRIERS.map(({ name, crib, air }) => (
        <FieldRow key={name}>
          <MeasureField {...field} name={crib} label={`${name} cribbing`} />
          <MeasureField {...field} name={air} label={`${name} air`} />
        </FieldRow>
      ))}
      <Text variant="caption">
        Cribbing goes under every piece, and air on each side of it. On a truck, both count toward a permit.
      </Text>
    </Fragment>
  );
}
