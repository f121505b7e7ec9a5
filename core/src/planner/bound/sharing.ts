import { SLACK } from './fleet';
import { floorsUnder, type Floor } from './floors';
import { mayStack, type Kind } from './kinds';
import type { Rig } from './rigs';

/** With more governing pieces than this, a rig is taken to have one that leaves room. */
const GOVERNORS_TRIED = 3;

/** A rig's room, as two pieces see it. Where a piece may bridge its segments, they count as one. */
interface Room {
  rig: Rig;
  widthIn: number;
  floors: Pick<Floor, 'lengthIn' | 'clearIn' | 'stackRoomIn'>[];
  lightestGovernorLb: number;
}

/** Where a kind could be on a shared load. */
export interface Rider {
  kind: Kind;
  /** For each rig, a bit for each floor that could hold it. */
  floors: number[];
  governs: boolean[];
  /** The rigs that have such a floor. */
  rigIndexes: number[];
}

/** Tells which pieces can never be on one truck. It errs toward sharing. */
export interface Sharing {
  riderOf(kind: Kind): Rider;
  mayShare(a: Rider, b: Rider): boolean;
  /** No heavier pair shares a truck. */
  mostLb: number;
  /** Counts rigs looked at, so that callers can stop in time. */
  looks: number;
}

function roomOf(rig: Rig): Room {
  const { deck, allowed } = rig;
  const isOpen = deck.insideHeightIn === Infinity;
  let floors: Room['floors'] = floorsUnder(rig, allowed.spanIn, allowed.heightIn);
  if (rig.isBridged) {
    const lengthIn = floors.reduce((sum, floor) => sum + floor.lengthIn, 0);
    floors = [
      {
        lengthIn: Math.min(allowed.spanIn + SLACK, Math.max(lengthIn, rig.bearing.toIn + SLACK)),
        clearIn: Math.max(...floors.map((floor) => floor.clearIn)),
        stackRoomIn: Math.max(...floors.map((floor) => floor.stackRoomIn)),
      },
    ];
  }
  let lightestGovernorLb = rig.governors.length ? Infinity : 0;
  for (const { weightLb } of rig.governors) if (weightLb < lightestGovernorLb) lightestGovernorLb = weightLb;
  const widthIn = Math.min(allowed.widthIn + SLACK, isOpen ? Infinity : deck.widthIn);
  return { rig, widthIn, floors, lightestGovernorLb };
}

function floorsFor(kind: Kind, { rig, widthIn, floors }: Room): number {
  if (kind.weightLb > rig.payloadLb || kind.acrossIn > widthIn) return 0;
  const alongIn = kind.turns ? kind.acrossIn : kind.alongIn;
  let bits = 0;
  for (let i = 0; i < floors.length; i++)
    if (alongIn <= floors[i].lengthIn && kind.heightIn <= floors[i].clearIn) bits |= 1 << i;
  return bits;
}

export function sharingOf(rigs: readonly Rig[], kinds: readonly Kind[]): Sharing {
  const rooms = rigs.map(roomOf);
  const riders = new Map<Kind, Rider>();
  let widestBaseIn = 0;
  for (const { carries, acrossIn, playIn } of kinds)
    if (carries && acrossIn + playIn > widestBaseIn) widestBaseIn = acrossIn + playIn;

  function fitTogether(a: Kind, aFloors: number, b: Kind, bFloors: number, room: Room): boolean {
    // Unless both need the same one floor.
    if (aFloors !== bFloors || (aFloors & (aFloors - 1)) !== 0) return true;
    const floor = room.floors[31 - Math.clz32(aFloors)];
    const abreastIn = a.acrossIn + b.acrossIn;
    return (
      abreastIn <= room.rig.deck.widthIn ||
      (a.turns ? a.acrossIn : a.alongIn) + (b.turns ? b.acrossIn : b.alongIn) <= floor.lengthIn ||
      (a.rests && b.rests && abreastIn <= widestBaseIn) ||
      mayStack(a, b, floor.stackRoomIn)
    );
  }

  function fitsWithGovernor(kind: Kind, floors: number, room: Room): boolean {
    const { governors, payloadLb } = room.rig;
    if (kind.weightLb + room.lightestGovernorLb > payloadLb) return false;
    if (governors.length === 0 || governors.length > GOVERNORS_TRIED) return true;
    return governors.some(
      (governor) =>
        kind.weightLb + governor.weightLb <= payloadLb &&
        fitTogether(kind, floors, governor, floorsFor(governor, room), room),
    );
  }

  const sharing: Sharing = {
    mostLb: Math.max(...rigs.map((rig) => rig.payloadLb)),
    looks: 0,
    riderOf(kind) {
      const known = riders.get(kind);
      if (known) return known;
      const rider: Rider = { kind, floors: [], governs: [], rigIndexes: [] };
      for (let i = 0; i < rooms.length; i++) {
        const room = rooms[i];
        const governs = kind.governed.includes(i);
        let floors = floorsFor(kind, room);
        if (floors !== 0 && !governs && !fitsWithGovernor(kind, floors, room)) floors = 0;
        rider.floors.push(floors);
        rider.governs.push(governs);
        if (floors !== 0) rider.rigIndexes.push(i);
      }
      sharing.looks += 4 * rooms.length;
      riders.set(kind, rider);
      return rider;
    },
    mayShare(a, b) {
      const { rigIndexes } = a.rigIndexes.length < b.rigIndexes.length ? a : b;
      sharing.looks += 2 + rigIndexes.length;
      if (a.kind.group !== b.kind.group && a.kind.group !== null && b.kind.group !== null) return false;
      const pairLb = a.kind.weightLb + b.kind.weightLb;
      for (let n = 0; n < rigIndexes.length; n++) {
        const i = rigIndexes[n];
        const room = rooms[i];
        if (pairLb > room.rig.payloadLb || a.floors[i] === 0 || b.floors[i] === 0) continue;
        if (!a.governs[i] && !b.governs[i] && pairLb + room.lightestGovernorLb > room.rig.payloadLb) continue;
        if (fitTogether(a.kind, a.floors[i], b.kind, b.floors[i], room)) return true;
      }
      return false;
    },
  };
  return sharing;
}
