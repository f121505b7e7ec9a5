import { type NewPiece, totalsOf } from '@truckload/core/lists';
import { formatNumber, formatSize, formatWeight, type Units } from '@truckload/core/model';
import type { ReactElement } from 'react';

import { Card, FigureTile, FigureTiles, LabelValue } from '@/ui';

import { nameOf } from './row-card';

interface Props {
  pieces: NewPiece[];
  units: Units;
  /** The list's own system, in which the shipper gives the totals. */
  listUnits?: Units;
  statedWeightLb?: number | null;
}

/** Shippers round each line, so a total this near theirs agrees with it. */
const AGREES_WITHIN = 0.01;

export function TotalsCard({ pieces, units, listUnits = units, statedWeightLb }: Props): ReactElement | null {
  const { pieces: count, weightLb, largest, heaviest } = totalsOf(pieces);
  if (!largest || !heaviest) return null;
  const differs = !!statedWeightLb && Math.abs(weightLb - statedWeightLb) > statedWeightLb * AGREES_WITHIN;
  return (
    <Card title="Totals">
      <FigureTiles>
        <FigureTile tone="accent" label="Total pieces" value={formatNumber(count)} />
        <FigureTile
          tone={differs ? 'warning' : 'accent'}
          label="Total weight"
          value={formatWeight(weightLb, units)}
          caption={listUnits === units ? undefined : formatWeight(weightLb, listUnits)}
        />
      </FigureTiles>
      {statedWeightLb ? (
        <LabelValue
          label={`The list's own total ${differs ? 'differs' : 'agrees'}`}
          tone={differs ? 'warning' : undefined}
          value={formatWeight(statedWeightLb, listUnits)}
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
