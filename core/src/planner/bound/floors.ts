import { SLACK, type Fleet } from './fleet';
import type { Rig } from './rigs';

/** A segment of a deck, at its best under any permit of the job. */
export interface Floor {
  deckIndex: number;
  lengthIn: number;
  widthIn: number;
  stackRoomIn: number;
  /** The tallest piece that it can hold. */
  clearIn: number;
  isCommon: boolean;
}

export function floorsUnder({ deck, deckIndex }: Rig, spanIn: number, topIn: number): Floor[] {
  return deck.segments.map(({ lengthIn, heightIn, stackRoomIn }) => ({
    deckIndex,
    lengthIn: lengthIn < spanIn + SLACK ? lengthIn : spanIn + SLACK,
    widthIn: deck.widthIn,
    stackRoomIn,
    clearIn: deck.insideHeightIn < Infinity ? deck.insideHeightIn : topIn - heightIn + SLACK,
    isCommon: deck.isCommon,
  }));
}

/** Those of each deck that has a rig. */
export function floorsOf({ decks }: Fleet, rigs: readonly Rig[]): Floor[] {
  const floors: Floor[] = [];
  for (const deck of decks) {
    let last: Rig | null = null;
    let spanIn = 0;
    let topIn = 0;
    for (let i = 0; i < rigs.length; i++) {
      if (rigs[i].deck !== deck) continue;
      last = rigs[i];
      if (last.allowed.spanIn > spanIn) spanIn = last.allowed.spanIn;
      if (last.allowed.heightIn > topIn) topIn = last.allowed.heightIn;
    }
    if (last) floors.push(...floorsUnder(last, spanIn, topIn));
  }
  return floors;
}

/** Those that can be had as often as needed; failing that, all. */
export function commonFloors(floors: readonly Floor[]): readonly Floor[] {
  const common = floors.filter((floor) => floor.isCommon);
  return common.length ? common : floors;
}
