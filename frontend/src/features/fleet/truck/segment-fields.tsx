import { MAX_SEGMENTS, type Units } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, Card, FieldRow, IconButton, MeasureField, spacing, Text } from '@/ui';

import type { EquipmentValues } from './equipment-values';

interface Props {
  control: Control<EquipmentValues>;
  units: Units;
}

export function SegmentFields({ control, units }: Props): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'segments' });
  const isOneDeck = fields.length === 1;
  return (
    <Card title="Deck segments">
      <Text variant="secondary">
        Front to rear, with heights from the road. Only a piece longer than every segment reaches past one.
      </Text>
      {fields.map(({ id }, i) => {
        const name = isOneDeck ? 'Deck' : `Segment ${i + 1}`;
        return (
          <View key={id} style={styles.segment}>
            <View style={styles.figures}>
              <FieldRow>
                <MeasureField
                  control={control}
                  units={units}
                  kind="feet"
                  name={`segments.${i}.lengthFt`}
                  label={`${name} length`}
                />
                <MeasureField
                  control={control}
                  units={units}
                  kind="inches"
                  name={`segments.${i}.heightIn`}
                  label={`${name} height`}
                />
              </FieldRow>
            </View>
            {!isOneDeck && (
              <View style={styles.remove}>
                <IconButton
                  icon="trash-outline"
                  variant="plain"
                  label={`Remove segment ${i + 1}`}
                  onPress={() => remove(i)}
                />
              </View>
            )}
          </View>
        );
      })}
      {fields.length < MAX_SEGMENTS && (
        <Button
          variant="secondary"
          icon="add"
          label="Add a segment"
          onPress={() => append({ lengthFt: null, heightIn: null } as never)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { flexDirection: 'row', gap: spacing.xs },
  // Level with the boxes, whatever error shows under them.
  remove: { marginTop: spacing.xl },
  figures: { flex: 1 },
});
