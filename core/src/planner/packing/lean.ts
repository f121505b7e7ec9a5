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

/** Whether every piece under the surface would still be steady with `height` added. More cargo never makes one less so. */
export function bearsRaising(stowage: Stowage, surface: Surface, height: number): boolean {
  const raised = surface.elevation + height;
  const { airIn } = stowage.rig.supply.vehicle;
  for (let column = surface.base; column !== null && column.peak < raised; column = column.below) {
    const { peak, carries } = column;
    column.peak = raised;
    column.carries = true;
    const isSteady = standsSteady(column, stowage.last, airIn);
    column.peak = peak;
    column.carries = carries;
    stowage.looks += 4 + stowage.count * 0.5;
    if (!isSteady) return false;
  }
  return true;
}
