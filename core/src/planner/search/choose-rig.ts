import { PER_RIG_CONSIDERED } from '../costs';
import type { Item } from '../packing/item';
import { admits, type Rig } from '../packing/rig';
import type { Stowage } from '../packing/stowage';
import { governedRigs, mayChangeRig, type Context } from '../context';

/** How often a permit entrant governs in place of a piece aboard, and how often a permit load tries to go legal. */
const ENTRANT_GOVERNS = 0.6;
const GOES_LEGAL = 0.1;

/** The piece aboard that the load's rig is built around. */
export function governorOf(load: Stowage): Item | null {
  const { governor } = load.rig;
  let spot = governor === null ? null : load.last;
  while (spot !== null && spot.item.kind !== governor?.kind) spot = spot.previous;
  return spot === null ? null : spot.item;
}

/** Picks a piece to govern the load once the entrant is aboard; null for a legal load. `chance` is from 0 to 1. */
export function chooseGovernor(load: Stowage, entrant: Item, chance: number): Item | null {
  let chosen = entrant.needsPermit ? entrant : null;
  if (load.rig.governor === null || chance < (chosen === null ? GOES_LEGAL : ENTRANT_GOVERNS)) return chosen;
  const fineChance = (chance * 1024) % 1;
  let seen = 0;
  for (let spot = load.last; spot !== null; spot = spot.previous) {
    if (spot.item.needsPermit && fineChance * ++seen < 1) chosen = spot.item;
  }
  return chosen;
}

/** Picks a rig that the load may change to and that admits the entrant. */
export function chooseRig(
  context: Context,
  load: Stowage,
  entrant: Item,
  governor: Item | null,
  chance: number,
): Rig | null {
  const rigs = governor === null ? context.rigs : governedRigs(context, governor);
  const from = (chance * rigs.length) | 0;
  for (let i = 0; i < rigs.length; i++) {
    const rig = rigs[(from + i) % rigs.length];
    context.effort.work += PER_RIG_CONSIDERED;
    if (mayChangeRig(load.rig, rig) && (governor === entrant || admits(rig, entrant))) return rig;
  }
  return null;
}
