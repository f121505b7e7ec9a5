import { clamp } from '../../model';
import { cgWindowOf } from '../../rules';
import type { Context } from '../context';
import { PER_LOOK } from '../costs';
import type { Item } from '../packing/item';
import { bearsRaising } from '../packing/lean';
import type { Slot, Stowage, Surface } from '../packing/stowage';
import { idealCgIn } from './arrange';

export interface LevelSlot extends Slot {
  reversed: boolean;
  /** How far the load's centre of gravity would then be from the ideal, where 1 is the edge of its window. */
  miss: number;
}

/** For each free space and pose, the place in it that best balances the load with nothing else moved; best first. */
export function levelSlots(context: Context, load: Stowage, item: Item): LevelSlot[] {
  const { weight, height, cgShift } = item;
  if (weight > load.spareWeight) return [];
  const { vehicle } = load.rig.supply;
  const total = load.cargoWeight + weight;
  const window = cgWindowOf(vehicle, total);
  const idealAlong = (idealCgIn(vehicle, window) * total - load.momentAlong) / weight;
  const idealAcross = ((vehicle.widthIn / 2) * total - load.momentAcross) / weight;
  const halfWindow = Math.max(1, (window.toIn - window.fromIn) / 2);
  const slots: LevelSlot[] = [];
  const addSlots = (surface: Surface): void => {
    for (let space = surface.spaces; space !== null; space = space.next) {
      context.effort.work += 2 * PER_LOOK;
      for (let way = 0; way < (cgShift === 0 ? 2 : 4); way++) {
        const turned = (way & 1) === 1;
        const along = turned ? item.width : item.length;
        const across = turned ? item.length : item.width;
        if (along > space.x1 - space.x0 || across > space.y1 - space.y0 || (turned && !item.mayTurn))
          continue;
        const shift = way > 1 ? -cgShift : cgShift;
        const wantedX = idealAlong - along / 2 - (turned ? 0 : shift);
        const wantedY = idealAcross - across / 2 - (turned ? shift : 0);
        const x = clamp(wantedX, space.x0, space.x1 - along - 1e-9);
        const y = clamp(wantedY, space.y0, space.y1 - across - 1e-9);
        const miss =
          (Math.max(Math.abs(x - wantedX) / halfWindow, Math.abs(y - wantedY) / window.sideIn) * weight) /
          total;
        slots.push({ surface, x, y, turned, reversed: way > 1, miss });
        context.effort.work += 12 * PER_LOOK;
      }
    }
  };
  for (const first of [load.floors, item.mayRest ? load.tops : null]) {
    for (let surface = first; surface !== null; surface = surface.nextSurface) {
      if (height > surface.headroom || weight > surface.bears) continue;
      const before = slots.length;
      addSlots(surface);
      const mustLean = slots.length > before && height > surface.steadyRoom && load.isCareful;
      if (mustLean && !bearsRaising(load, surface, height)) slots.length = before;
    }
  }
  // Low before high, among the places that keep the load within its window.
  const rank = (slot: LevelSlot): number =>
    slot.miss > 1 ? 1e6 + slot.miss : (slot.surface as Surface).elevation + slot.miss;
  return slots.sort((a, b) => rank(a) - rank(b));
}
