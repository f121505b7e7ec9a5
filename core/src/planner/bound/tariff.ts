import type { Kind } from './kinds';

/**
 * A price for a unit of each kind, such that the pieces on a deck are never worth more than its capacity, plus
 * their share of the `credit`. The best deck that can be hired has a capacity of about 1.
 */
export interface Tariff {
  prices: number[];
  capacities: number[];
  credit: number;
}

export function blended(a: Tariff, b: Tariff, shareOfB: number): Tariff {
  const blend = (ofA: number[], ofB: number[]): number[] => {
    const result: number[] = [];
    for (let i = 0; i < ofA.length; i++) result.push(ofA[i] + shareOfB * (ofB[i] - ofA[i]));
    return result;
  };
  return {
    prices: blend(a.prices, b.prices),
    capacities: blend(a.capacities, b.capacities),
    credit: a.credit + shareOfB * (b.credit - a.credit),
  };
}

export function worthOf(prices: readonly number[], kinds: readonly Kind[]): number {
  let worth = 0;
  for (let i = 0; i < kinds.length; i++) worth += prices[i] * kinds[i].count;
  return worth;
}
