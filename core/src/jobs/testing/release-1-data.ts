import { BUILTIN_BARGES } from '../../catalog';
import { withSpreadAxles } from '../../formats';
import type { Fleet } from '../today';
import written from './release-1.json';

export const RELEASE_1 = written;

/** The fleet of the company that made those jobs, once it too is upgraded. */
export const RELEASE_1_FLEET: Fleet = {
  equipment: written.equipment.map((row) => withSpreadAxles(JSON.parse(row))),
  barges: [...BUILTIN_BARGES, JSON.parse(written.hull)],
};
