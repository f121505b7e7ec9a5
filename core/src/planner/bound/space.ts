import { SLACK, type Fleet } from './fleet';
import type { Floor } from './floors';
import type { Kind } from './kinds';
import type { Axis } from './scales';
import type { Tariff } from './tariff';

/** What the sizes and rooms on the axes stand for. */
export interface Legend {
  /** The first sizes are of these kinds, by index, each with its narrow side across. */
  indexes: number[];
  counts: number[];
  /** For each of them, where its turned sizes are; 0 if it has none. */
  turned: number[];
  /** The first rooms are the floors'. The rest are the tops of bases that may stick out past a floor. */
  floors: readonly Floor[];
  /** Where those bases are among the sizes. */
  overhanging: number[];
}

/** Pieces and floors in three dimensions, each as a share of the commonest deck's. */
export interface Space {
  legend: Legend;
  across: Axis;
  along: Axis;
  up: Axis;
}

/** The room for stacks on the main floor of the deck that holds most. */
function mainStackRoomIn(floors: readonly Floor[]): number {
  const volumes: number[] = [];
  for (const { deckIndex, lengthIn, widthIn, stackRoomIn } of floors)
    volumes[deckIndex] = (volumes[deckIndex] ?? 0) + lengthIn * widthIn * stackRoomIn;
  const main = floors.reduce((best, floor) =>
    (volumes[floor.deckIndex] - volumes[best.deckIndex] || floor.lengthIn - best.lengthIn) > 0 ? floor : best,
  );
  return Math.max(main.stackRoomIn, SLACK);
}

/** The floors that the axes are measured by, and the space with no piece in it yet. */
function emptySpace(floors: readonly Floor[]): {
  space: Space;
  common: readonly Floor[];
  widthIn: number;
  lengthIn: number;
} {
  const hired = floors.filter((floor) => floor.isCommon);
  const common = hired.length ? hired : floors;
  const widthIn = Math.max(...common.map((floor) => floor.widthIn));
  const lengthIn = Math.max(...common.map((floor) => floor.lengthIn));
  const space: Space = {
    legend: { indexes: [], counts: [], turned: [], floors, overhanging: [] },
    across: { sizes: [], rooms: floors.map((floor) => floor.widthIn / widthIn) },
    along: { sizes: [], rooms: floors.map((floor) => floor.lengthIn / lengthIn) },
    up: { sizes: [], rooms: [] },
  };
  return { space, common, widthIn, lengthIn };
}

/** How one view of the job measures heights, as shares of a column that fills a floor. */
interface Heights {
  ofKind(kind: Kind): number;
  ofRoom(roomIn: number): number;
}

function spaceOf(
  kinds: readonly Kind[],
  floors: readonly Floor[],
  fleet: Fleet,
  heightsOn: (common: readonly Floor[]) => Heights,
): Space {
  const { space, common, widthIn, lengthIn } = emptySpace(floors);
  const { legend, across, along, up } = space;
  const heights = heightsOn(common);
  up.rooms = floors.map((floor) => heights.ofRoom(floor.stackRoomIn));
  const sidesIn = Math.max(0, fleet.narrowestOpenIn - SLACK);
  for (let i = 0; i < kinds.length; i++) {
    const kind = kinds[i];
    const height = heights.ofKind(kind);
    const sticksOut = kind.carries && kind.overhangs;
    if (height === 0 && !sticksOut) continue;
    if (sticksOut) {
      legend.overhanging.push(legend.indexes.length);
      across.rooms.push((kind.acrossIn + kind.playIn) / widthIn);
      along.rooms.push((kind.alongIn + kind.playIn) / lengthIn);
      up.rooms.push(heights.ofRoom(fleet.stackRoomIn - kind.heightIn));
    }
    legend.indexes.push(i);
    legend.counts.push(kind.count);
    across.sizes.push((kind.acrossIn < sidesIn ? kind.acrossIn : sidesIn) / widthIn);
    along.sizes.push(kind.onDeckIn / lengthIn);
    up.sizes.push(height);
  }
  for (let n = 0; n < legend.indexes.length; n++) {
    const kind = kinds[legend.indexes[n]];
    legend.turned.push(kind.turns ? across.sizes.length : 0);
    if (!kind.turns) continue;
    across.sizes.push(kind.alongIn / widthIn);
    along.sizes.push(kind.acrossIn / lengthIn);
  }
  return space;
}

/** Every piece. One that may be stacked takes its own height, and any other a whole column. */
export function wholeSpace(kinds: readonly Kind[], floors: readonly Floor[], fleet: Fleet): Space {
  return spaceOf(kinds, floors, fleet, (common) => {
    const columnIn = mainStackRoomIn(common);
    return {
      ofKind: ({ carries, rests, heightIn }) =>
        (carries || rests) && heightIn < columnIn ? heightIn / columnIn : 1,
      ofRoom: (roomIn) => roomIn / columnIn,
    };
  });
}

/** The pieces over `overIn` high of which no two fit one above the other, on the floors that are low enough. */
export function uprightSpace(
  kinds: readonly Kind[],
  floors: readonly Floor[],
  fleet: Fleet,
  overIn: number,
): Space {
  const halfIn = fleet.stackRoomIn / 2;
  const lowEnough = floors.filter((floor) => floor.clearIn > overIn);
  return spaceOf(kinds, lowEnough, fleet, () => ({
    ofKind: ({ carries, rests, heightIn }) =>
      heightIn > overIn && (heightIn > halfIn || !(carries || rests)) ? 1 : 0,
    ofRoom: (roomIn) => (roomIn > halfIn ? 1 : 0),
  }));
}

/** The room that a unit of each kind in the legend takes, less what it adds by sticking out. */
export function volumesOf({ legend, across, along, up }: Space): number[] {
  const { turned, overhanging } = legend;
  const widths = across.sizes;
  const lengths = along.sizes;
  const heights = up.sizes;
  const volumes: number[] = [];
  for (let n = 0; n < turned.length; n++) {
    const other = turned[n];
    let area = widths[n] * lengths[n];
    if (other !== 0 && widths[other] * lengths[other] < area) area = widths[other] * lengths[other];
    volumes.push(area * heights[n]);
  }
  for (let i = 0, top = legend.floors.length; i < overhanging.length; i++, top++) {
    const n = overhanging[i];
    const added = across.rooms[top] * along.rooms[top] - widths[n] * lengths[n];
    if (added > 0) volumes[n] -= added * up.rooms[top];
  }
  return volumes;
}

/** By deck; a deck with no floor here has no entry. */
export function capacitiesOf({ legend: { floors }, across, along, up }: Space): number[] {
  const capacities: number[] = [];
  for (let i = 0; i < floors.length; i++) {
    const { deckIndex } = floors[i];
    const volume = across.rooms[i] * along.rooms[i] * (up.rooms[i] > 1 ? up.rooms[i] : 1);
    capacities[deckIndex] = (capacities[deckIndex] ?? 0) + volume;
  }
  return capacities;
}

export function spaceTariff(space: Space, kindCount: number, deckCount: number): Tariff {
  const { indexes, counts } = space.legend;
  const volumes = volumesOf(space);
  const prices = new Array<number>(kindCount).fill(0);
  let credit = 0;
  for (let n = 0; n < volumes.length; n++) {
    if (volumes[n] < 0) credit -= volumes[n] * counts[n];
    else prices[indexes[n]] = volumes[n];
  }
  const capacities = new Array<number>(deckCount).fill(0);
  capacitiesOf(space).forEach((capacity, deckIndex) => (capacities[deckIndex] = capacity));
  return { prices, capacities, credit };
}
