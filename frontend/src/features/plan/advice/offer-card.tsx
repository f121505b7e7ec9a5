import type { Units } from '@truckload/core/model';
import { describeViolation } from '@truckload/core/rules';
import { useState, type ReactElement } from 'react';

import { Button, Card, Inline, Text } from '@/ui';

import type { Offer } from './offer';

const FIRST_LINES = 5;

interface Props {
  offer: Offer;
  units: Units;
  onAccept: () => void;
}

/** Loads that have the same warnings share a line. */
function warningLines({ stacked, warned }: Offer, units: Units): string[] {
  const loads = new Map<string, number[]>();
  for (const { index, warnings } of warned) {
    const words = warnings.map((warning) => `${describeViolation(stacked.input, warning, units)}.`).join(' ');
    loads.set(words, [...(loads.get(words) ?? []), index]);
  }
  return [...loads].map(
    ([words, numbers]) => `${numbers.length > 1 ? 'Loads' : 'Load'} ${numbers.join(', ')}: ${words}`,
  );
}

export function OfferCard({ offer, units, onAccept }: Props): ReactElement {
  const lines = warningLines(offer, units);
  const [showsAll, setShowsAll] = useState(lines.length <= FIRST_LINES);
  return (
    <Card tone="warning" title={`${offer.saving} with warnings`}>
      <Text>{offer.terms}</Text>
      {(showsAll ? lines : lines.slice(0, FIRST_LINES)).map((line) => (
        <Text key={line} tone="warning">
          {line}
        </Text>
      ))}
      <Inline>
        <Button variant="secondary" icon="scale-outline" label="Accept warnings" onPress={onAccept} />
        {!showsAll && <Button variant="plain" label="Show all warnings" onPress={() => setShowsAll(true)} />}
      </Inline>
    </Card>
  );
}
