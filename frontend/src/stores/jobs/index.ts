export { createJob, createJobFromSample, deleteJob, duplicateJob, renameJob, updateJob } from './edits';
export {
  addJobsFromFile,
  countCompanyJobs,
  exportCompanyJobs,
  exportJobs,
  exportUnreadable,
  openJobFile,
} from './files';
export { balanceLoad, changeTrailer, movePiece, placePiece, whyNotByHand } from './hand-edits';
export type { PlacingAction } from './hand-edits';
export { dismissSplitCopies, useHasJobs, useJob, useJobList, useSaveTroubles, useUndoAction } from './hooks';
export type { ListedJob, ReadyJob, UnreadableJob } from './hooks';
export { listJobs } from './listing';
export { setLocked, undo } from './plan-edits';
export { retrySaves } from './records';
export { FLEET_MISSING, isFleetMissing } from './today';
