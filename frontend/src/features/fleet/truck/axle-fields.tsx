import {
  AXLE_GROUP_LIMITS_LB,
  axleGroupOf,
  formatCount,
  typicalAxles,
  type AxleField,
  type AxleGroup,
  type Units,
} from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useSettings } from '@/stores/settings';
import { bareFigure, Field, FieldRow, Folded, MeasureField, Segmented, Text } from '@/ui';

import { AXLE_GROUP_NAMES } from '../wording';
import { axleEntriesOf, rigOf, type EquipmentValues } from './equipment-values';

const GROUPS = [
  { value: 'tandem', label: 'Tandem' },
  { value: 'spread', label: 'Spread' },
  { value: 'tridem', label: 'Tridem' },
] as const;

/** A tandem's limit is left unentered, so that it follows the legal gross. */
function limitOf(group: AxleGroup): number | null {
  return group === 'tandem' ? null : AXLE_GROUP_LIMITS_LB[group];
}

interface Props {
  form: UseFormReturn<EquipmentValues>;
  units: Units;
}

export function AxleFields({ form: { control, setValue }, units }: Props): ReactElement {
  const values = useWatch({ control }) as EquipmentValues;
  const legalGrossLb = useSettings(({ limits }) => limits.grossLb);
  const rig = rigOf(values);
  const typical = rig && typicalAxles(rig, legalGrossLb);
  const { trailerLimitLb, ...others } = axleEntriesOf(values);
  const group = axleGroupOf({ axles: { trailerLimitLb } });
  const entered = Object.keys(others).length + Number(values.trailerLimitLb !== limitOf(group));

  function field(name: AxleField, label: string, hint?: string): ReactElement {
    const kind = name.endsWith('Lb') ? 'pounds' : 'offset';
    const placeholder = typical ? bareFigure(typical[name], kind, units) : undefined;
    return <MeasureField {...{ control, units, kind, name, label, hint, placeholder }} />;
  }

  return (
    <Folded
      title="Axles"
      summary={`${AXLE_GROUP_NAMES[group]}, ${entered ? `${formatCount(entered, 'figure')} entered` : 'typical figures'}`}
    >
      <Field label="Trailer axles" hint="A closed tandem, two axles 10 ft apart, or three together.">
        <Segmented
          label="Trailer axles"
          options={GROUPS}
          value={group}
          onChange={(next) =>
            setValue('trailerLimitLb', limitOf(next), { shouldDirty: true, shouldValidate: true })
          }
        />
      </Field>
      <Text variant="secondary">
        Plans estimate axle weights from these. An empty field takes the typical figure shown.
      </Text>
      <FieldRow>
        {field('kingpinIn', 'Kingpin', 'From the front of the deck; minus if ahead of it.')}
        {field('trailerAxlesIn', 'Axle centre', "The trailer's, from the front of the deck.")}
      </FieldRow>
      <FieldRow>
        {field('emptySteerLb', 'Empty on steer', 'From the scale ticket.')}
        {field('emptyTrailerLb', 'Empty on trailer', 'The drives have the rest.')}
      </FieldRow>
      <FieldRow>
        {field('steerLimitLb', 'Steer limit')}
        {field('driveLimitLb', 'Drives limit')}
      </FieldRow>
      {field('trailerLimitLb', 'Trailer limit')}
    </Folded>
  );
}
