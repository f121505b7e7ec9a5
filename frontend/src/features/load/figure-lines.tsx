import type { Figure } from '@truckload/core/drawing';
import type { ReactElement } from 'react';

import { LabelValue } from '@/ui';

/** A line of a card for each figure, with what it is held against. */
export function FigureLines({ figures }: { figures: Figure[] }): ReactElement[] {
  return figures.map(({ label, value, caption, isOver }) => (
    <LabelValue
      key={label}
      label={`${label}, ${caption}`}
      value={value}
      tone={isOver ? 'warning' : undefined}
    />
  ));
}
