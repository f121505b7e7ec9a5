import { isOnByDefault } from '../catalog';
import { bargeSchema, equipmentSchema } from '../model';
import type { Barge, Equipment, Job, Limits, PlanInput } from '../model';
import { memoised } from '../rules';

export interface Fleet {
  equipment: readonly Equipment[];
  barges: readonly Barge[];
}

/** Everything that decides a plan, apart from its pieces. */
export type PlanSetting = Omit<PlanInput, 'pieces'>;
export type JobChoices = Pick<Job, 'clearance' | 'bargeIds' | 'equipmentSwitches'>;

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

/** A slot whose barge has left the fleet is skipped. The others are named for their place in the tow. */
export function planSettingOf(job: JobChoices, fleet: Fleet, limits: Limits): PlanSetting {
  return {
    limits,
    clearance: job.clearance,
    equipment: fleet.equipment.filter((row) => isSwitchedOn(job, row)).map(bareEquipment),
    barges: job.bargeIds.flatMap((bargeId, slot) => {
      const barge = fleet.barges.find(({ id }) => id === bargeId);
      return barge ? [{ ...bareBarge(barge), id: `barge-${slot + 1}` }] : [];
    }),
  };
}

/** Today's inputs: what Stack would plan now. */
export function planInputOf(job: Job, fleet: Fleet, limits: Limits): PlanInput {
  return { ...planSettingOf(job, fleet, limits), pieces: job.pieces };
}
