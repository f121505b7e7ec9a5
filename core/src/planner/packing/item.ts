import { byId, unitKey, type Piece, type UnitRef } from '../../model';

/** One unit as the packer sees it: a footprint with its air, and a height with its cribbing. */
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
  weight: number;
  stackable: boolean;
  area: number;
  /** No rig takes it legally, so it governs a load or rides under a piece that does. */
  needsPermit: boolean;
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

export interface Room {
  airIn: number;
  cribIn: number;
}

export function scatter(value: number): number {
  let bits = Math.imul(value + 1, 0x9e3779b1);
  bits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  return (bits ^ (bits >>> 13)) >>> 12;
}

function compareShapes(a: Piece, b: Piece): number {
  return (
    b.lengthIn * b.widthIn - a.lengthIn * a.widthIn ||
    b.weightLb - a.weightLb ||
    b.lengthIn - a.lengthIn ||
    b.heightIn - a.heightIn ||
    Number(a.stackable) - Number(b.stackable)
  );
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
    .sort((a, b) => compareShapes(a, b) || byId(a, b));
  const items: Item[] = [];
  let kind = -1;
  sorted.forEach((piece, i) => {
    if (!i || compareShapes(sorted[i - 1], piece)) kind += 1;
    const length = piece.lengthIn + 2 * room.airIn;
    const width = piece.widthIn + 2 * room.airIn;
    for (const unitNo of unitNos.get(piece.id)?.sort((a, b) => a - b) ?? []) {
      items.push({
        piece,
        unitNo,
        kind,
        hash: scatter(kind),
        length,
        width,
        longSide: length > width ? length : width,
        shortSide: length > width ? width : length,
        height: piece.heightIn + room.cribIn,
        weight: piece.weightLb,
        stackable: piece.stackable,
        area: length * width,
        needsPermit: false,
        bulk: length * width,
        share: 1,
        worth: 1,
        value: 1,
        waitingSince: 0,
        lastWaited: 0,
        priority: 0,
        next: null,
      });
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

export function shortestSideOf(items: readonly Item[]): number {
  return items.reduce((least, item) => Math.min(least, item.shortSide), Infinity);
}
