import { SHIPPING_LABELS } from '@truckload/core/documents';
import { MAX_DESCRIPTION_LENGTH, type Job, type Shipping } from '@truckload/core/model';
import type { ReactElement } from 'react';

import { updateJob } from '@/stores/jobs';
import { Card, FieldRow, Input, Text } from '@/ui';

export function ShippingFields({ job: { id, shipping } }: { job: Job }): ReactElement {
  const field = (name: keyof Shipping, placeholder: string, multiline = true): ReactElement => (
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
      <FieldRow>
        {field('shipper', 'Who sends it')}
        {field('consignee', 'Who receives it')}
      </FieldRow>
      <FieldRow>
        {field('origin', 'Pickup address')}
        {field('destination', 'Delivery address')}
      </FieldRow>
      <FieldRow>
        {field('reference', 'Order number', false)}
        {field('shipDate', 'As it should print', false)}
      </FieldRow>
    </Card>
  );
}
