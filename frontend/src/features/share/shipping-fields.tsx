import { SHIPPING_LABELS } from '@truckload/core/documents';
import { MAX_DESCRIPTION_LENGTH, type Job, type Shipping } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { updateJob } from '@/stores/jobs';
import { Card, FieldRow, Input, spacing, Text } from '@/ui';

const ADDRESSES: [name: keyof Shipping, placeholder: string][] = [
  ['shipper', 'Who sends it'],
  ['consignee', 'Who receives it'],
  ['origin', 'Pickup address'],
  ['destination', 'Delivery address'],
];

export function ShippingFields({ job: { id, shipping } }: { job: Job }): ReactElement {
  const field = (name: keyof Shipping, placeholder: string, multiline = false): ReactElement => (
    <Input
      label={SHIPPING_LABELS[name]}
      placeholder={placeholder}
      multiline={multiline}
      maxLength={MAX_DESCRIPTION_LENGTH}
      autoCorrect={false}
      value={shipping[name]}
      onChangeText={(text) =>
        updateJob(id, (job) => ({ ...job, shipping: { ...job.shipping, [name]: text } }))
      }
    />
  );
  return (
    <Card title="On the bills of lading">
      <Text variant="secondary">
        Saved with the job as you type. An empty field prints as a line to fill in.
      </Text>
      <View style={styles.addresses}>
        {ADDRESSES.map(([name, placeholder]) => (
          <View key={name} style={styles.address}>
            {field(name, placeholder, true)}
          </View>
        ))}
      </View>
      <FieldRow>
        {field('reference', 'Order number')}
        {field('shipDate', 'As it should print')}
      </FieldRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  addresses: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  address: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
