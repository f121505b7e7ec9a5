import type { Fleet } from './fleet';
import type { Kind } from './kinds';
import type { Rig } from './rigs';
import { promisingSteps, stepped, type Axis } from './scales';
import { worthOf, type Tariff } from './tariff';

const ROUNDS = 2;

/** Prices by plain weight, and by the rounded weight that proves most, if that differs. */
export function weightTariffs(kinds: readonly Kind[], { decks }: Fleet, rigs: readonly Rig[]): Tariff[] {
  const payloadsLb = decks.map(() => 0);
  for (const { deckIndex, payloadLb } of rigs) payloadsLb[deckIndex] = payloadLb;
  const commonLb = payloadsLb.filter((_, i) => decks[i].isCommon);
  const fullLb = Math.max(...(commonLb.length ? commonLb : payloadsLb));
  const counts = kinds.map((kind) => kind.count);
  const plain: Axis = {
    sizes: kinds.map((kind) => kind.weightLb / fullLb),
    rooms: payloadsLb.map((payloadLb) => payloadLb / fullLb),
  };
  let best = plain;
  for (let round = 0; round < ROUNDS; round++) {
    const from = best;
    for (const step of promisingSteps(from.sizes, counts)) {
      const axis = stepped(from, step);
      if (worthOf(axis.sizes, kinds) > worthOf(best.sizes, kinds)) best = axis;
    }
    if (best === from) break;
  }
  return (best === plain ? [plain] : [plain, best]).map(({ sizes, rooms }) => ({
    prices: sizes,
    capacities: rooms,
    credit: 0,
  }));
}
