import { dequal } from 'dequal';

import type { Equipment1 } from './release-1/fleet';

type Spread = { trailerLimitLb: number; trailerAxlesIn?: number };
type Figures = [string, Equipment1['type'], number[], number[], tareLb: number, maxPayloadLb: number];

const SPREAD: Spread = { trailerLimitLb: 40_000 };

/** The starter entries that have spread axles now, as release 1 gave them out. */
const STARTERS = new Map<string, [Figures, Spread]>([
  ['starter-flatbed-48', [['Flatbed 48', 'flatbed', [48], [60], 32_000, 48_000], SPREAD]],
  [
    'starter-flatbed-53',
    [['Flatbed 53', 'flatbed', [53], [60], 33_000, 47_000], { ...SPREAD, trailerAxlesIn: 516 }],
  ],
  ['starter-step-deck-53', [['Step deck 53', 'stepDeck', [11, 42], [60, 40], 35_000, 45_000], SPREAD]],
]);

/**
 * Gives a release 1 starter entry its spread axles, unless its keeper has changed it. It goes by the figures,
 * so that the fleet and the snapshots of its plans gain the same axles, and no plan goes stale by it.
 */
export function withSpreadAxles<Row extends Equipment1>(row: Row): Row & { axles?: Spread } {
  const starter = STARTERS.get(row.id);
  if (!starter || row.ownership !== 'broker' || row.usableWidthIn !== 102) return row;
  const [given, axles] = starter;
  const figures = [
    row.description,
    row.type,
    row.deckLengthsFt,
    row.deckHeightsIn,
    row.tareLb,
    row.maxPayloadLb,
  ];
  return dequal(figures, given) ? { ...row, axles } : row;
}
