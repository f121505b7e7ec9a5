import { loadTitle } from '@truckload/core/drawing';
import type { Units } from '@truckload/core/model';
import { describeViolation } from '@truckload/core/rules';
import { useState, type ReactElement } from 'react';

import { Button, Card, Inline, Text } from '@/ui';

import type { Offer } from './offer';

const FIRST_LOADS = 5;

interface Props {
  offer: Offer;
  units: Units;
  onAccept: () => void;
}

export function OfferCard({ offer, units, onAccept }: Props): ReactElement {
  const { stacked, warned } = offer;
  const [showsAll, setShowsAll] = useState(warned.length <= FIRST_LOADS);
  return (
    <Card tone="warning" title={`${offer.saving} with warnings`}>
      <Text>{offer.terms}</Text>
      {(showsAll ? warned : warned.slice(0, FIRST_LOADS)).map((load) => (
        <Text key={load.index} tone="warning">
          {`${loadTitle(load)}: ${load.warnings.map((warning) => describeViolation(stacked.input, warning, units)).join('. ')}.`}
        </Text>
      ))}
      <Inline>
        <Button variant="secondary" icon="scale-outline" label="Accept warnings" onPress={onAccept} />
        {!showsAll && (
          <Button variant="plain" label={`Show all ${warned.length}`} onPress={() => setShowsAll(true)} />
        )}
      </Inline>
    </Card>
  );
}
