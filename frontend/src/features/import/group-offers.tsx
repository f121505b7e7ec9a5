import type { GroupOffer } from '@truckload/core/lists';
import type { ReactElement } from 'react';

import { Banner, Button } from '@/ui';

import type { MappingProps } from './mapping-fields';
import { columnLabel } from './mapping-options';

/** Groups can cost trucks, so the user decides, and can take it back. */
export function GroupOffers({
  offers,
  mapping,
  choices,
  onChange,
}: MappingProps & { offers: GroupOffer[] }): ReactElement | null {
  const choose = (group: number | null): void =>
    onChange({ ...choices, columns: { ...choices.columns, group } });
  const { group } = mapping.columns;
  if (group !== null) {
    return (
      <Banner
        tone="accent"
        title={`Grouped by ${columnLabel(mapping, group)}`}
        message="Two groups never share a truck."
      >
        <Button variant="secondary" label="Don't group" onPress={() => choose(null)} />
      </Banner>
    );
  }
  if (offers.length === 0) return null;
  return (
    <Banner
      title="Keep groups on separate trucks?"
      message="This may take more trucks. Without it, any pieces may ride together."
    >
      {offers.map(({ column, name, groups }) => (
        <Button
          key={column}
          variant="secondary"
          label={`Group by ${name} (${groups} groups)`}
          onPress={() => choose(column)}
        />
      ))}
    </Banner>
  );
}
