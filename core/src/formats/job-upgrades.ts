import { upgradeFrom, type Upgrade } from './reader';
import { jobFile1Schema, lists1Schema, outline1Schema, PIECE_COLUMNS_1 } from './release-1/job';
import type { JobHead1, Setting1 } from './release-1/job';
import { withSpreadAxles } from './spread-axles';

function headTo2(job: JobHead1): object {
  return { ...job, limits: null, deepestDraftFt: null, acceptWarnings: false };
}

/** Release 1 kept the bridge on the job alone. In the snapshot, it is a limit that the plan is checked against. */
function settingTo2(setting: Setting1, { lowestBridgeFt }: JobHead1): object {
  return { ...setting, equipment: setting.equipment.map(withSpreadAxles), lowestBridgeFt };
}

/** A job file and the two parts of a stored record share one version, so each step upgrades all three. */
const STEPS: Record<'file' | 'outline' | 'lists', Upgrade>[] = [
  {
    file: upgradeFrom(jobFile1Schema, ({ jobs }) => ({
      jobs: jobs.map(({ job, setting }) => ({
        job: {
          ...headTo2(job),
          stacked: job.stacked && { ...job.stacked, input: settingTo2(job.stacked.input, job) },
        },
        setting: setting && settingTo2(setting, job),
      })),
    })),
    outline: upgradeFrom(outline1Schema, ({ job, pieceCount, plan }) => ({
      job: headTo2(job),
      pieceCount,
      // Its verdict was given by other rules.
      plan: plan && { ...plan, coversPieces: null, setting: settingTo2(plan.setting, job) },
    })),
    lists: upgradeFrom(lists1Schema, (lists) => ({ ...lists, columns: PIECE_COLUMNS_1 })),
  },
];

export const JOB_UPGRADES = {
  file: STEPS.map(({ file }) => file),
  outline: STEPS.map(({ outline }) => outline),
  lists: STEPS.map(({ lists }) => lists),
};
