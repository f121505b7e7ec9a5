import type { Differences, ListTotals, StatedTotals } from '@truckload/core/lists';
import { formatCount, formatNumber, formatSize, formatWeight, type Units } from '@truckload/core/model';
import type { ReactElement } from 'react';

import { Card, FigureTile, FigureTiles, LabelValue } from '@/ui';

import { nameOf } from './row-card';

interface Props {
  totals: ListTotals;
  stated: StatedTotals;
  differences: Differences;
  units: Units;
  /** The list's own system, in which the shipper gives the totals. */
  listUnits?: Units;
}

export function TotalsCard({
  totals,
  stated,
  differences,
  units,
  listUnits = units,
}: Props): ReactElement | null {
  const { pieces: count, weightLb, largest, heaviest } = totals;
  if (!largest || !heaviest) return null;
  const differs = !!(differences.pieces ?? differences.weight);
  const ownTotal = [
    stated.pieces && formatCount(stated.pieces, 'piece'),
    stated.weightLb && formatWeight(stated.weightLb, listUnits),
  ].filter(Boolean);
  return (
    <Card title="Totals">
      <FigureTiles>
        <FigureTile
          tone={differences.pieces ? 'warning' : 'accent'}
          label="Total pieces"
          value={formatNumber(count)}
        />
        <FigureTile
          tone={differences.weight ? 'warning' : 'accent'}
          label="Total weight"
          value={formatWeight(weightLb, units)}
          caption={listUnits === units ? undefined : formatWeight(weightLb, listUnits)}
        />
      </FigureTiles>
      {ownTotal.length > 0 ? (
        <LabelValue
          label={`The list's own total ${differs ? 'differs' : 'agrees'}`}
          tone={differs ? 'warning' : undefined}
          value={ownTotal.join(', ')}
        />
      ) : null}
      <LabelValue label={`Largest: ${nameOf(largest)}`} value={formatSize(largest, listUnits)} />
      <LabelValue
        label={`Heaviest: ${nameOf(heaviest)}`}
        value={formatWeight(heaviest.weightLb, listUnits)}
      />
    </Card>
  );
}
