import { steadyingWidthIn, widthNeededIn, type Column } from '../../rules';
import type { Stowage, Surface } from './stowage';

export function standsSteady(column: Column, last: Column | null, airIn: number): boolean {
  const needed = widthNeededIn(column);
  const along = column.rear - column.front;
  const across = column.right - column.left;
  return (
    needed <= (along < across ? along : across) - 2 * airIn ||
    steadyingWidthIn(column, last, airIn, needed) >= needed
  );
}

/** What has been found of raising one stack, since a crowded load asks of the same stacks again and again. */
export interface Raising {
  steadyTo: number;
  refusedFrom: number;
  /** The load's count of pieces at which a refusal is tested again. */
  refusedUntil: number;
}

/** A refusal stands until the load has this share more pieces. */
const STALE_AFTER = 1 / 16;

function staysSteady(stowage: Stowage, surface: Surface, height: number): boolean {
  const raised = surface.elevation + height;
  const { airIn } = stowage.rig.supply.vehicle;
  for (let column = surface.base; column !== null && column.peak < raised; column = column.below) {
    const { peak, carries } = column;
    column.peak = raised;
    column.carries = true;
    const isSteady = standsSteady(column, stowage.last, airIn);
    column.peak = peak;
    column.carries = carries;
    stowage.looks += 4 + stowage.count * 0.7;
    if (!isSteady) return false;
  }
  return true;
}

/** Whether every piece under the surface would still be steady with `height` added. More cargo never makes one less so. */
export function bearsRaising(stowage: Stowage, surface: Surface, height: number): boolean {
  const known = (surface.raising ??= { steadyTo: 0, refusedFrom: Infinity, refusedUntil: 0 });
  const { count } = stowage;
  if (height <= known.steadyTo) return true;
  if (height >= known.refusedFrom && count < known.refusedUntil) return false;
  const isSteady = staysSteady(stowage, surface, height);
  if (isSteady) known.steadyTo = height;
  else {
    known.refusedFrom = height;
    known.refusedUntil = count * (1 + STALE_AFTER);
  }
  return isSteady;
}
