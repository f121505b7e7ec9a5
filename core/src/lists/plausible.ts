import type { MeasureField } from './figures/piece-fields';

export type Figures = Record<MeasureField, number>;

const LONGEST_IN = 400 * 12;
const WIDEST_IN = 100 * 12;
const SHORTEST_IN = 3;
/** About 4 kg a cubic metre: lighter than foam or an empty duct. */
const LIGHTEST_LB_PER_IN3 = 0.00015;
/** A little over solid lead. */
const DENSEST_LB_PER_IN3 = 0.45;

/** Why these figures are unlikely for real cargo, which is how a wrong unit shows; null if they are likely. */
export function doubtAbout({ length, width, height, weight }: Figures): string | null {
  const longest = Math.max(length, width, height);
  if (longest > LONGEST_IN || Math.min(length, width) > WIDEST_IN) return 'Very large: check the unit';
  if (longest < SHORTEST_IN) return 'Very small: check the unit';
  const density = weight / (length * width * height);
  if (density > DENSEST_LB_PER_IN3) return 'Heavier than solid lead of this size: check the units';
  return density < LIGHTEST_LB_PER_IN3 ? 'Very light for its size: check the units' : null;
}
