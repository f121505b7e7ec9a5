import { bargeSchema, type Barge } from '../model';
import fleet from './builtin-barges.json';

/** Says whose figures these are, wherever the built-in barges are shown. */
export const BUILTIN_BARGES_LABEL: string = fleet.label;
/** The barge that a job's first slot starts with. */
export const DEFAULT_BARGE_ID: string = fleet.defaultId;

export const BUILTIN_BARGES: readonly Barge[] = fleet.barges.map((barge) =>
  bargeSchema.parse({ ...barge, source: 'builtin' }),
);
