import { EQUIPMENT_TYPE_NAMES, isEnclosed, type Units } from '@truckload/core/model';
import type { ReactElement, ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Banner, Button, Card, FieldRow, MeasureField, Segmented, TextField } from '@/ui';

import type { EquipmentValues } from './equipment-values';
import { SegmentFields } from './segment-fields';

const OWNERSHIPS = [
  { value: 'own', label: 'Own truck' },
  { value: 'broker', label: 'Broker truck' },
] as const;

interface Props {
  form: UseFormReturn<EquipmentValues>;
  units: Units;
  /** Chooses the preset of a new truck, or the type of a saved one. */
  kindField: ReactNode;
}

export function EquipmentFields({ form: { control, setValue }, units, kindField }: Props): ReactElement {
  const [ownership, type, tareLb, typicalTareLb] = useWatch({
    control,
    name: ['ownership', 'type', 'tareLb', 'typicalTareLb'],
  });
  const measure = { control, units };
  return (
    <>
      <Card title="Truck">
        <Segmented
          label="Ownership"
          options={OWNERSHIPS}
          value={ownership}
          onChange={(value) => setValue('ownership', value, { shouldDirty: true })}
        />
        {kindField}
        <TextField
          control={control}
          name="description"
          label="Description"
          placeholder={EQUIPMENT_TYPE_NAMES[type]}
        />
        {ownership === 'own' && (
          <TextField
            control={control}
            name="unitCount"
            label="Number of units"
            hint="How many of these one job may use."
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
      </Card>

      <Card title="Weights">
        <FieldRow>
          <MeasureField
            {...measure}
            kind="pounds"
            name="tareLb"
            label="Empty weight"
            hint="The whole rig, tractor included."
          />
          <MeasureField
            {...measure}
            kind="pounds"
            name="maxPayloadLb"
            label="Payload"
            hint="Its rating. No permit raises it."
          />
        </FieldRow>
        {typicalTareLb !== null && tareLb === typicalTareLb && (
          <Banner tone="warning" message="This empty weight is a typical one. Enter the scale weight.">
            <Button
              variant="secondary"
              label="The scale says the same"
              onPress={() => setValue('typicalTareLb', null, { shouldDirty: true })}
            />
          </Banner>
        )}
      </Card>

      <SegmentFields {...measure} />

      {isEnclosed({ type }) ? (
        <Card title="Door and roof">
          <FieldRow>
            <MeasureField {...measure} kind="inches" name="usableWidthIn" label="Door width" />
            <MeasureField {...measure} kind="inches" name="insideHeightIn" label="Door height" />
          </FieldRow>
          <MeasureField
            {...measure}
            kind="inches"
            name="roofHeightIn"
            label="Roof height"
            hint="From the road."
          />
        </Card>
      ) : (
        <Card title="Width">
          <MeasureField {...measure} kind="inches" name="usableWidthIn" label="Usable width" />
        </Card>
      )}
    </>
  );
}
