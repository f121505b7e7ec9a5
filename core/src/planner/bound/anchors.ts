import type { Kind } from './kinds';
import type { Rig } from './rigs';
import type { Rider, Sharing } from './sharing';

/** The search for anchors ends after this many looks, and so many more for each piece. */
const LOOKS = { fixed: 1500, perPiece: 90, perWeighing: 0.3 };
/** It also ends after this many pieces in a row that can share with an anchor. */
const MOST_MISSES = 25;
/** An anchor that can share with more kinds than this is taken to fill its truck. */
const MOST_COMPANIONS = 16;

/** Units that each need a truck of their own, since no two anchors can share one. */
export interface Anchor {
  index: number;
  units: number;
  /** The decks that it could share. */
  deckIndexes: number[];
  /** All the kinds that could ride with it; null where there are many. */
  companions: number[] | null;
}

interface Member {
  rider: Rider;
  index: number;
  units: number;
  weightLb: number;
}

function conflictingSet(
  kinds: readonly Kind[],
  order: readonly number[],
  sharing: Sharing,
  mostLooks: number,
): Member[] {
  const members: Member[] = [];
  let misses = 0;
  for (let n = 0; n < order.length && misses < MOST_MISSES && sharing.looks < mostLooks; n++) {
    const index = order[n];
    const rider = sharing.riderOf(kinds[index]);
    // The newest member is the smallest, so it is the likeliest to share.
    let other = members.length - 1;
    const spareLb = sharing.mostLb - rider.kind.weightLb;
    while (
      other >= 0 &&
      (members[other].weightLb > spareLb || !sharing.mayShare(rider, members[other].rider))
    )
      other--;
    sharing.looks += (members.length - other) * LOOKS.perWeighing;
    misses = other < 0 ? 0 : misses + 1;
    if (other < 0)
      members.push({
        rider,
        index,
        weightLb: rider.kind.weightLb,
        units: sharing.mayShare(rider, rider) ? 1 : rider.kind.count,
      });
  }
  return members;
}

/** `bulk` is each kind's rough share of a truck. The bulkiest are tried first. */
export function anchorsOf(
  kinds: readonly Kind[],
  bulk: readonly number[],
  rigs: readonly Rig[],
  sharing: Sharing,
): Anchor[] {
  const order = kinds.map((_, i) => i).sort((a, b) => bulk[b] - bulk[a] || a - b);
  const mostLooks = LOOKS.fixed + LOOKS.perPiece * kinds.reduce((units, kind) => units + kind.count, 0);
  const members = conflictingSet(kinds, order, sharing, mostLooks);
  const whole = new Set(
    members.filter(({ rider, units }) => units === rider.kind.count).map(({ rider }) => rider.kind),
  );
  const others = order.filter((index) => !whole.has(kinds[index]));
  // No anchor rides under another anchor's permit.
  const isOpenToAll = rigs.map(
    ({ governors }) => !governors.length || governors.some((kind) => !whole.has(kind)),
  );

  function companionsOf(rider: Rider): number[] | null {
    const companions: number[] = [];
    for (let n = others.length - 1; n >= 0; n--) {
      if (sharing.looks > mostLooks) return null;
      if (!sharing.mayShare(rider, sharing.riderOf(kinds[others[n]]))) continue;
      if (companions.push(others[n]) > MOST_COMPANIONS) return null;
    }
    return companions;
  }

  return members.map(({ rider, index, units }) => {
    const deckIndexes: number[] = [];
    for (const i of rider.rigIndexes) {
      const { deckIndex } = rigs[i];
      if ((rider.governs[i] || isOpenToAll[i]) && !deckIndexes.includes(deckIndex))
        deckIndexes.push(deckIndex);
    }
    return { index, units, deckIndexes, companions: companionsOf(rider) };
  });
}
