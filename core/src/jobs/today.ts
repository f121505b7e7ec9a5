import { isOnByDefault } from '../catalog';
import { bargeSchema, equipmentSchema } from '../model';
import type { Barge, Equipment, Job, Limits, PlanInput } from '../model';
import { memoised } from '../rules';
import { repeatsHull } from './tow';

export interface Fleet {
  equipment: readonly Equipment[];
  barges: readonly Barge[];
}

/** Everything that decides a plan, apart from its pieces. */
export type PlanSetting = Omit<PlanInput, 'pieces'>;
export type JobChoices = Omit<Job, 'pieces' | 'badRows' | 'stacked'>;

export function isSwitchedOn(job: Pick<Job, 'equipmentSwitches'>, equipment: Equipment): boolean {
  const choice: unknown = job.equipmentSwitches[equipment.id];
  return typeof choice === 'boolean' ? choice : isOnByDefault(equipment);
}

// The schemas drop sync bookkeeping, which must not make a plan stale.
const bareBarge = memoised((row: Barge) => bargeSchema.parse(row));
const bareEquipment = memoised((row: Equipment): Equipment => ({
  ...equipmentSchema.parse(row),
  insideHeightIn: row.insideHeightIn ?? null,
  roofHeightIn: row.roofHeightIn ?? null,
}));

/** The inputs that are the job's to choose. `limits` are those in Setup. */
export function choicesOf(job: JobChoices, limits: Limits): Required<Omit<PlanSetting, keyof Fleet>> {
  const { clearance, acceptWarnings, lowestBridgeFt, deepestDraftFt } = job;
  return { limits: { ...limits, ...job.limits }, clearance, acceptWarnings, lowestBridgeFt, deepestDraftFt };
}

/**
 * A slot is skipped if its barge has left the fleet, or is a hull that the tow already has. The others are
 * named for their place in the tow.
 */
export function planSettingOf(job: JobChoices, fleet: Fleet, limits: Limits): PlanSetting {
  return {
    ...choicesOf(job, limits),
    equipment: fleet.equipment.filter((row) => isSwitchedOn(job, row)).map(bareEquipment),
    barges: job.bargeIds.flatMap((bargeId, slot) => {
      const barge = !repeatsHull(job.bargeIds, slot) && fleet.barges.find(({ id }) => id === bargeId);
      return barge ? [{ ...bareBarge(barge), id: `barge-${slot + 1}` }] : [];
    }),
  };
}

/** Today's inputs: what Stack would plan now. */
export function planInputOf(job: Job, fleet: Fleet, limits: Limits): PlanInput {
  return { ...planSettingOf(job, fleet, limits), pieces: job.pieces };
}
