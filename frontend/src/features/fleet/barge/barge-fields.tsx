import { BARGE_KIND_NAMES, type Units } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Card, FieldRow, MeasureField, Segmented, TextField } from '@/ui';

import type { BargeValues } from './barge-values';

const KINDS = (['deck', 'hopper'] as const).map((value) => ({ value, label: BARGE_KIND_NAMES[value] }));

export function BargeFields({
  control,
  units,
}: {
  control: Control<BargeValues>;
  units: Units;
}): ReactElement {
  const { field: kind } = useController({ control, name: 'kind' });
  const feet = { control, units, kind: 'feet' } as const;
  const tons = { control, units, kind: 'tons' } as const;
  return (
    <>
      <Card title="Barge">
        <Segmented label="Kind" options={KINDS} value={kind.value} onChange={kind.onChange} />
        <TextField control={control} name="name" label="Name" />
        <TextField
          control={control}
          name="specSheetUrl"
          label="Link to its spec sheet"
          hint="Optional. It opens in the browser."
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card title="Size">
        <FieldRow>
          <MeasureField {...feet} name="lengthFt" label="Hull length" />
          <MeasureField {...feet} name="widthFt" label="Hull width" />
        </FieldRow>
        <MeasureField
          {...feet}
          name="hullDepthFt"
          label="Hull depth"
          hint="From the bottom to the main deck."
        />
        <FieldRow>
          <MeasureField {...feet} name="cargoLengthFt" label="Cargo length" />
          <MeasureField {...feet} name="cargoWidthFt" label="Cargo width" />
        </FieldRow>
        {kind.value === 'hopper' && (
          <FieldRow>
            <MeasureField
              {...feet}
              name="hopperDepthFt"
              label="Hopper depth"
              hint="Main deck to cargo floor."
            />
            <MeasureField {...feet} name="coamingFt" label="Coaming" hint="Above the main deck." />
          </FieldRow>
        )}
      </Card>
      <Card title="Draft and cargo">
        <FieldRow>
          <MeasureField {...feet} name="lightDraftFt" label="Light draft" />
          <MeasureField {...feet} name="maxDraftFt" label="Greatest draft" />
        </FieldRow>
        <FieldRow>
          <MeasureField {...tons} name="maxTons" label="Rated cargo" />
          <MeasureField
            {...tons}
            name="immersion"
            label={units === 'metric' ? 'Tonnes per cm' : 'Tons per inch'}
            hint="Of added draft."
          />
        </FieldRow>
      </Card>
    </>
  );
}
