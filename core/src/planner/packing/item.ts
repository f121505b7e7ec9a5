import { byId, compareText, unitKey, type Piece, type UnitRef } from '../../model';
import { cribUnder, memoised, traitsOf } from '../../rules';

/** One unit as the packer sees it: a footprint with its air, a height with its cribbing, and its traits. */
export interface Item {
  piece: Piece;
  unitNo: number;
  /** Equal for units that could change places unnoticed. */
  kind: number;
  /** Scattered bits of the kind; their sum names a set of items. */
  hash: number;
  length: number;
  width: number;
  longSide: number;
  shortSide: number;
  height: number;
  crib: number;
  weight: number;
  area: number;
  mayTurn: boolean;
  mayCarry: boolean;
  mayRest: boolean;
  /** How far its centre of gravity is behind its middle. */
  cgShift: number;
  /** From 1; 0 for none, and for every item afloat. */
  group: number;
  /** No rig takes it legally, so it governs a load or rides under a piece that does. */
  needsPermit: boolean;
  /** Some broker truck can take it. */
  isHirable: boolean;
  /** The floor that it is reckoned to use up, stacking and unusable strips allowed for. */
  bulk: number;
  /** Its share of a load, floor and payload together. */
  share: number;
  /** How hard it is to place, going by its size. */
  worth: number;
  /** How much the search wants it aboard: its worth, raised for as long as it has had to wait. */
  value: number;
  /** The first and last sweeps of its latest wait in the search's pool. */
  waitingSince: number;
  lastWaited: number;
  /** Its place in the queue of one packing trial. */
  priority: number;
  next: Item | null;
}

/** The clearance that items get, and whether their groups count. */
export interface Room {
  airIn: number;
  cribIn: number;
  kind: 'truck' | 'barge';
}

export function scatter(value: number): number {
  let bits = Math.imul(value + 1, 0x9e3779b1);
  bits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  return (bits ^ (bits >>> 13)) >>> 12;
}

/** As text, so that a new trait tells kinds apart without being listed here. */
const traitsText = memoised((piece: Piece) => JSON.stringify(traitsOf(piece)));

function compareKinds(a: Piece, b: Piece): number {
  return (
    b.lengthIn * b.widthIn - a.lengthIn * a.widthIn ||
    b.weightLb - a.weightLb ||
    b.heightIn - a.heightIn ||
    compareText(traitsText(a), traitsText(b))
  );
}

function itemOf(piece: Piece, unitNo: number, kind: number, group: number, room: Room): Item {
  const { poses, mayCarry, mayRestOnAnother } = traitsOf(piece);
  const length = piece.lengthIn + 2 * room.airIn;
  const width = piece.widthIn + 2 * room.airIn;
  const crib = cribUnder(piece, room);
  return {
    piece,
    unitNo,
    kind,
    hash: scatter(kind),
    length,
    width,
    longSide: length > width ? length : width,
    shortSide: length > width ? width : length,
    height: piece.heightIn + crib,
    crib,
    weight: piece.weightLb,
    area: length * width,
    mayTurn: poses.length > 1,
    mayCarry,
    mayRest: mayRestOnAnother,
    cgShift: poses[0].cgAlongIn - piece.lengthIn / 2,
    group,
    needsPermit: false,
    isHirable: false,
    bulk: length * width,
    share: 1,
    worth: 1,
    value: 1,
    waitingSince: 0,
    lastWaited: 0,
    priority: 0,
    next: null,
  };
}

/** The wanted units, largest footprint first, in an order that does not depend on the list's. */
export function itemsOf(pieces: Map<string, Piece>, room: Room, wanted: readonly UnitRef[]): Item[] {
  const unitNos = new Map<string, number[]>();
  for (const { pieceId, unitNo } of wanted) {
    const known = unitNos.get(pieceId);
    if (known) known.push(unitNo);
    else unitNos.set(pieceId, [unitNo]);
  }
  const sorted = [...unitNos.keys()]
    .map((id) => pieces.get(id) as Piece)
    .sort((a, b) => compareKinds(a, b) || byId(a, b));
  const groups = new Map<string | null, number>([[null, 0]]);
  const items: Item[] = [];
  let kind = -1;
  sorted.forEach((piece, i) => {
    if (!i || compareKinds(sorted[i - 1], piece)) kind += 1;
    const name = room.kind === 'truck' ? traitsOf(piece).group : null;
    const group = groups.get(name) ?? groups.size;
    groups.set(name, group);
    for (const unitNo of unitNos.get(piece.id)?.sort((a, b) => a - b) ?? []) {
      items.push(itemOf(piece, unitNo, kind, group, room));
    }
  });
  return items;
}

export function unitOf(item: Item): UnitRef {
  return { pieceId: item.piece.id, unitNo: item.unitNo };
}

export function keyOf(item: Item): string {
  return unitKey(unitOf(item));
}

export function itemsByKey(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [keyOf(item), item]));
}

/** Links the items by `next`, last first. */
export function linked(items: readonly Item[]): Item | null {
  let head: Item | null = null;
  for (const item of items) {
    item.next = head;
    head = item;
  }
  return head;
}
