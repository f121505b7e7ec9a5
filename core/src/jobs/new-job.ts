import { EMPTY_SHIPPING, MAX_KEPT_BAD_ROWS, MAX_NAME_LENGTH } from '../model';
import type { Clearance, Job, Units } from '../model';

export type JobSeed = Pick<Job, 'name' | 'pieces'> &
  Partial<Pick<Job, 'badRows' | 'badRowCount' | 'units' | 'bargeIds' | 'equipmentSwitches'>> &
  Partial<Pick<Job, 'lowestBridgeFt' | 'deepestDraftFt'>>;

export interface JobDefaults {
  id: string;
  now: string;
  units: Units;
  clearance: Clearance;
}

export function newJob(seed: JobSeed, { id, now, units, clearance }: JobDefaults): Job {
  const badRows = seed.badRows ?? [];
  return {
    id,
    name: seed.name.trim().slice(0, MAX_NAME_LENGTH) || 'Untitled job',
    createdAt: now,
    updatedAt: now,
    units: seed.units ?? units,
    clearance,
    bargeIds: seed.bargeIds ?? [],
    equipmentSwitches: seed.equipmentSwitches ?? {},
    limits: null,
    acceptWarnings: false,
    lowestBridgeFt: seed.lowestBridgeFt ?? null,
    deepestDraftFt: seed.deepestDraftFt ?? null,
    shipping: EMPTY_SHIPPING,
    pieces: seed.pieces,
    badRows: badRows.slice(0, MAX_KEPT_BAD_ROWS),
    badRowCount: seed.badRowCount ?? badRows.length,
    stacked: null,
  };
}

/** The name itself, or "Name (2)", "Name (3)", so that copies can be told apart in the list. */
export function unusedName(name: string, taken: readonly string[]): string {
  const stem = name.replace(/ \(\d{1,3}\)$/, '');
  let candidate = name;
  for (let copy = 2; taken.includes(candidate); copy++) {
    const suffix = ` (${copy})`;
    candidate = stem.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
