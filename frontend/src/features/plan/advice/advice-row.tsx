import { formatCount } from '@truckload/core/model';
import type { Advice } from '@truckload/core/planner';
import type { ReactElement } from 'react';

import { ListRow } from '@/ui';

import type { Offer } from './offer';

interface Props {
  advice: readonly Advice[];
  offer: Offer | null;
  isLooking: boolean;
  onOpen: () => void;
}

/** It has one height whatever is found, so the cards below never move under a finger. */
export function AdviceRow({ advice, offer, isLooking, onOpen }: Props): ReactElement {
  const misses = advice.filter(({ subject }) => subject !== 'ashore').length;
  const ashore = advice.reduce((sum, { subject, count }) => sum + (subject === 'ashore' ? count : 0), 0);
  const found = [
    offer && `${offer.saving} with warnings`,
    misses > 0 && formatCount(misses, 'near miss', 'near misses'),
    ashore > 0 && `why ${formatCount(ashore, 'piece is', 'pieces are')} ashore`,
  ].filter(Boolean);
  const line = found.join(' · ') || (isLooking ? 'Looking for savings…' : 'No near miss or saving found');
  return (
    <ListRow
      icon="bulb-outline"
      tone={found.length > 0 ? 'info' : 'neutral'}
      title="Advice"
      subtitle={line[0].toUpperCase() + line.slice(1)}
      subtitleLines={1}
      onPress={found.length > 0 ? onOpen : undefined}
    />
  );
}
