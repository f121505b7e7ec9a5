import { dequal } from 'dequal';

import { indexById, unitLabel } from '../model';
import type { Load, Piece, Placement, PlanInput, Stacked, Units } from '../model';
import { checkLoad } from '../rules';

export function withLock(stacked: Stacked, index: number, locked: boolean): Stacked {
  const loads = stacked.plan.loads.map((load) => (load.index === index ? { ...load, locked } : load));
  return { ...stacked, plan: { ...stacked.plan, loads } };
}

/** The loads whose moves by hand a new plan would discard. */
export function unlockedAdjustedLoads({ plan }: Stacked): Load[] {
  return plan.loads.filter((load) => load.adjusted && !load.locked);
}

/** New wording or another quantity leaves a unit as it rides. */
const CARGO_FIELDS = ['lengthIn', 'widthIn', 'heightIn', 'weightLb', 'stackable'] as const;

function pieceChange({ unitNo }: Placement, before: Piece, now: Piece | undefined): string | null {
  const label = unitLabel(before, unitNo);
  if (!now || unitNo > now.qty) return `${label} is no longer in the list`;
  if (!now.included) return `${label} is left out`;
  return CARGO_FIELDS.some((field) => before[field] !== now[field]) ? `${label} changed` : null;
}

/** A trailer's or barge's figures, without its name and count. */
function figuresOf(input: PlanInput, { carrier, equipmentId }: Load): object | undefined {
  const rows: { id: string }[] = carrier === 'barge' ? input.barges : input.equipment;
  const row = rows.find(({ id }) => id === equipmentId);
  return row && { ...row, description: '', name: '', specSheetUrl: '', unitCount: 0 };
}

function vehicleChange(load: Load, snapshot: PlanInput, today: PlanInput): string | null {
  const noun = load.carrier === 'barge' ? 'barge' : 'trailer';
  const now = figuresOf(today, load);
  if (!now) return `its ${noun} is no longer in this job`;
  return dequal(figuresOf(snapshot, load), now) ? null : `its ${noun} changed`;
}

function shortage(load: Load, kept: readonly Load[], today: PlanInput): string | null {
  if (load.carrier !== 'own') return null;
  const owned = today.equipment.find(({ id }) => id === load.equipmentId)?.unitCount ?? 0;
  const taken = kept.filter((other) => other.carrier === 'own' && other.equipmentId === load.equipmentId);
  return taken.length < owned ? null : 'the fleet now has too few of its trailer';
}

export interface LockReview {
  /** The same plan, with the locks that no longer hold taken off. */
  stacked: Stacked;
  kept: Load[];
  /** Each lock taken off, with why as a clause. */
  broken: { index: number; reason: string }[];
}

/** A lock holds while the load's own pieces and trailer are unchanged and it still meets today's rules. */
export function reviewLocks(stacked: Stacked, today: PlanInput, units: Units): LockReview {
  const before = indexById(stacked.input.pieces);
  const now = indexById(today.pieces);
  const review: LockReview = { stacked, kept: [], broken: [] };

  const cargoChange = (load: Load): string | undefined =>
    load.placements.flatMap((placement) => {
      const piece = before.get(placement.pieceId);
      return (piece && pieceChange(placement, piece, now.get(piece.id))) ?? [];
    })[0];

  for (const load of stacked.plan.loads.filter(({ locked }) => locked)) {
    const reason: string | undefined =
      cargoChange(load) ??
      vehicleChange(load, stacked.input, today) ??
      shortage(load, review.kept, today) ??
      checkLoad(today, load, units)[0];
    if (reason === undefined) {
      review.kept.push(load);
    } else {
      review.stacked = withLock(review.stacked, load.index, false);
      review.broken.push({ index: load.index, reason: reason.replace(/\.$/, '') });
    }
  }
  return review;
}
