import { typicalOverhangIn, type Clearance, type Equipment, type Piece, type PlanInput } from '../../model';
import { memoised } from '../../rules';

/** A way in which the job might be different. */
export interface Change {
  clearance?: Partial<Clearance>;
  switchOn?: Equipment[];
  /** For every trailer. */
  levellers?: true;
  moreOverhangIn?: number;
  /** For each piece in question. */
  piece?: (piece: Piece) => Piece;
}

export function bothChanges(a: Change, b: Change): Change {
  const [first, second] = [a.piece, b.piece];
  return {
    ...a,
    ...b,
    clearance: a.clearance && b.clearance ? { ...a.clearance, ...b.clearance } : (a.clearance ?? b.clearance),
    switchOn: a.switchOn && b.switchOn ? [...a.switchOn, ...b.switchOn] : (a.switchOn ?? b.switchOn),
    piece: first && second ? (piece) => second(first(piece)) : (first ?? second),
  };
}

/** Whether the job's own settings can make the change, with nothing done to a piece or a trailer. */
export function isSetting({ levellers, moreOverhangIn, piece }: Change): boolean {
  return !levellers && !moreOverhangIn && !piece;
}

function changedInput(input: PlanInput, change: Change): PlanInput {
  const { clearance, switchOn = [], levellers, moreOverhangIn = 0 } = change;
  const equipment = [...input.equipment, ...switchOn].map((truck) => ({
    ...truck,
    levellers: levellers ?? truck.levellers,
    maxOverhangIn: (truck.maxOverhangIn ?? typicalOverhangIn(truck.type)) + moreOverhangIn,
  }));
  return { ...input, clearance: { ...input.clearance, ...clearance }, equipment, pieces: [] };
}

/** Many pieces try the same change, so the vehicles under each are worked out once. */
const triedOn = memoised(
  (_input: PlanInput) => new Map<string, { switchOn: Equipment[]; input: PlanInput }>(),
);

/** The job's vehicles and limits as the change would leave them. It has no pieces. */
export function supposing(input: PlanInput, change: Change): PlanInput {
  const { clearance, switchOn = [], levellers, moreOverhangIn } = change;
  const key = JSON.stringify([clearance, switchOn.map(({ id }) => id), levellers, moreOverhangIn]);
  let tried = triedOn(input).get(key);
  // A truck that is switched off can be edited while the plan stays current.
  if (!tried || tried.switchOn.some((truck, i) => truck !== switchOn[i])) {
    tried = { switchOn, input: changedInput(input, change) };
    triedOn(input).set(key, tried);
  }
  return tried.input;
}

export function changedPiece(piece: Piece, change: Change): Piece {
  return change.piece ? change.piece(piece) : piece;
}
