import { EQUIPMENT_TYPE_NAMES, isEnclosed, typicalOverhangIn, type Units } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Banner, bareFigure, Button, Card, FieldRow, MeasureField, TextField, Toggle } from '@/ui';

import { AxleFields } from './axle-fields';
import { mayHaveLevellers, type EquipmentValues } from './equipment-values';
import { KindFields } from './kind-fields';
import { SegmentFields } from './segment-fields';

interface Props {
  form: UseFormReturn<EquipmentValues>;
  units: Units;
  isNew: boolean;
}

export function EquipmentFields({ form, units, isNew }: Props): ReactElement {
  const { control, setValue } = form;
  const [ownership, type, tareLb, typicalTareLb, segments, levellers] = useWatch({
    control,
    name: ['ownership', 'type', 'tareLb', 'typicalTareLb', 'segments', 'levellers'],
  });
  const measure = { control, units };
  return (
    <>
      <Card title="Truck">
        <KindFields form={form} units={units} isNew={isNew} />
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
        <AxleFields form={form} units={units} />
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
        <Card title="Width and long pieces">
          <FieldRow>
            <MeasureField {...measure} kind="inches" name="usableWidthIn" label="Usable width" />
            <MeasureField
              {...measure}
              kind="inches"
              name="maxOverhangIn"
              label="Rear overhang"
              hint="At most. 0 allows none."
              placeholder={bareFigure(typicalOverhangIn(type), 'inches', units)}
            />
          </FieldRow>
          {mayHaveLevellers({ type, segments }) && (
            <Toggle
              label="Carries load levellers"
              hint="A long piece may lie from the top deck over the lower ones."
              value={levellers}
              onChange={(value) => setValue('levellers', value, { shouldDirty: true })}
            />
          )}
        </Card>
      )}
    </>
  );
}
