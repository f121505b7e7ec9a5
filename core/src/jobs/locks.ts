import { dequal } from 'dequal';

import { indexById, unitLabel } from '../model';
import type { Load, Piece, Placement, PlanInput, Row, Stacked, Units } from '../model';
import { checkLoad, describeViolation } from '../rules';
import { isSameCargo } from './piece-fields';
import { isSameTruck } from './setting-changes';

export function withLock(stacked: Stacked, index: number, locked: boolean): Stacked {
  const loads = stacked.plan.loads.map((load) => (load.index === index ? { ...load, locked } : load));
  return { ...stacked, plan: { ...stacked.plan, loads } };
}

/** The loads whose moves by hand a new plan would discard. */
export function unlockedAdjustedLoads({ plan }: Stacked): Load[] {
  return plan.loads.filter((load) => load.adjusted && !load.locked);
}

function pieceChange({ unitNo }: Placement, before: Piece, now: Piece | undefined): string | null {
  const label = unitLabel(before, unitNo);
  if (!now || unitNo > now.qty) return `${label} is no longer in the list`;
  if (!now.included) return `${label} is left out`;
  return isSameCargo(before, now) ? null : `${label} changed`;
}

/** A trailer's or barge's figures, without its name and count. */
function figuresOf<Vehicle extends Row>(rows: readonly Vehicle[], load: Load): Vehicle | undefined {
  const row = rows.find(({ id }) => id === load.equipmentId);
  return row && { ...row, description: '', name: '', specSheetUrl: '', unitCount: 0 };
}

function bargeChange(load: Load, snapshot: PlanInput, today: PlanInput): string | null {
  const now = figuresOf(today.barges, load);
  if (!now) return 'its barge is no longer in this job';
  return dequal(figuresOf(snapshot.barges, load), now) ? null : 'its barge changed';
}

function trailerChange(load: Load, snapshot: PlanInput, today: PlanInput): string | null {
  const [before, now] = [figuresOf(snapshot.equipment, load), figuresOf(today.equipment, load)];
  if (!now) return 'its trailer is no longer in this job';
  return before && isSameTruck(before, now, today.limits.grossLb) ? null : 'its trailer changed';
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
      (load.carrier === 'barge' ? bargeChange : trailerChange)(load, stacked.input, today) ??
      shortage(load, review.kept, today) ??
      checkLoad(today, load).map((fault) => describeViolation(today, fault, units))[0];
    if (reason === undefined) {
      review.kept.push(load);
    } else {
      review.stacked = withLock(review.stacked, load.index, false);
      review.broken.push({ index: load.index, reason: reason.replace(/\.$/, '') });
    }
  }
  return review;
}
