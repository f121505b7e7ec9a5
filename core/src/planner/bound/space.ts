import type { Columns } from './columns';
import { SLACK, type Fleet } from './fleet';
import { commonFloors, type Floor } from './floors';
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

export function spaceOf(
  kinds: readonly Kind[],
  floors: readonly Floor[],
  fleet: Fleet,
  columns: Columns,
): Space {
  const common = commonFloors(floors);
  const widthIn = Math.max(...common.map((floor) => floor.widthIn));
  const lengthIn = Math.max(...common.map((floor) => floor.lengthIn));
  const legend: Legend = { indexes: [], counts: [], turned: [], floors, overhanging: [] };
  const across: Axis = { sizes: [], rooms: floors.map((floor) => floor.widthIn / widthIn) };
  const along: Axis = { sizes: [], rooms: floors.map((floor) => floor.lengthIn / lengthIn) };
  const up: Axis = { sizes: [], rooms: floors.map((floor) => columns.onFloor(floor.stackRoomIn)) };
  const sidesIn = Math.max(0, fleet.narrowestOpenIn - SLACK);
  for (let i = 0; i < kinds.length; i++) {
    const kind = kinds[i];
    const height = columns.shares[i];
    const sticksOut = kind.carries && kind.overhangs;
    if (height === 0 && !sticksOut) continue;
    if (sticksOut) {
      legend.overhanging.push(legend.indexes.length);
      across.rooms.push((kind.acrossIn + kind.playIn) / widthIn);
      along.rooms.push((kind.alongIn + kind.playIn) / lengthIn);
      up.rooms.push(columns.onTopOf(i));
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
  return { legend, across, along, up };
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
