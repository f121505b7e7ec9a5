import {
  unisolated,
  unitKey,
  unitLabel,
  type Load,
  type Piece,
  type Stacked,
  type UnitRef,
} from '@truckload/core/model';

export interface FoundPiece {
  key: string;
  label: string;
  piece: Piece;
  unit: UnitRef;
  place: Load | 'Unassigned' | 'Not planned yet' | 'Left out' | 'Added since this plan';
}

/** Marks are typed loosely: "cw1" finds "CW-1". */
function squeeze(text: string): string {
  return unisolated(text)
    .toLowerCase()
    .replace(/[\s\-_./]/g, '');
}

/** Lower is a closer match; null is none. */
function rankOf(label: string, piece: Piece, wanted: string): number | null {
  const tests = [
    squeeze(piece.mark) === wanted || squeeze(label) === wanted,
    squeeze(label).startsWith(wanted),
    squeeze(label).includes(wanted),
    squeeze(piece.description).includes(wanted),
  ];
  return tests.includes(true) ? tests.indexOf(true) : null;
}

/** Every unit of the plan and of today's list whose mark or description matches, closest marks first. */
export function findPieces({ input, plan }: Stacked, todaysPieces: Piece[], query: string): FoundPiece[] {
  const wanted = squeeze(query);
  const places = new Map<string, FoundPiece['place']>();
  for (const load of plan.loads) load.placements.forEach((unit) => places.set(unitKey(unit), load));
  for (const unit of plan.unassigned) places.set(unitKey(unit), 'Unassigned');

  const found = new Map<string, FoundPiece & { rank: number }>();
  const search = (piece: Piece, otherwise: FoundPiece['place']): void => {
    for (let unitNo = 1; unitNo <= piece.qty; unitNo++) {
      const unit = { pieceId: piece.id, unitNo };
      const [key, label] = [unitKey(unit), unitLabel(piece, unitNo)];
      const rank = rankOf(label, piece, wanted);
      if (rank === null || found.has(key)) continue;
      found.set(key, { key, label, piece, unit, rank, place: places.get(key) ?? otherwise });
    }
  };
  for (const piece of input.pieces) if (piece.included) search(piece, 'Not planned yet');
  for (const piece of todaysPieces) search(piece, piece.included ? 'Added since this plan' : 'Left out');
  return [...found.values()].sort((a, b) => a.rank - b.rank);
}
