import { BUILTIN_BARGES, STARTER_EQUIPMENT } from '../../catalog';
import { DEFAULT_CLEARANCE, DEFAULT_LIMITS, type Equipment, type Job, type Piece } from '../../model';
import { stack } from '../../planner';
import { newJob } from '../new-job';
import { planInputOf, type Fleet } from '../today';

const OWN_FLATBED: Equipment = {
  ...STARTER_EQUIPMENT[0],
  id: 'own-flatbed',
  ownership: 'own',
  description: 'Our flatbed',
  unitCount: 2,
};

export const FLEET: Fleet = { equipment: [OWN_FLATBED, ...STARTER_EQUIPMENT], barges: BUILTIN_BARGES };

export function piece(mark: string, changes: Partial<Piece> = {}): Piece {
  const size = { lengthIn: 120, widthIn: 96, heightIn: 48, weightLb: 30_000 };
  return { id: mark, mark, description: '', ...size, qty: 1, stackable: false, included: true, ...changes };
}

export function draftJob(pieces: Piece[], changes: Partial<Job> = {}): Job {
  const defaults = { id: 'job', now: '2026-03-02T09:00:00.000Z', clearance: DEFAULT_CLEARANCE };
  return { ...newJob({ name: 'Test job', pieces }, { ...defaults, units: 'imperial' }), ...changes };
}

export function today(job: Job, fleet = FLEET, limits = DEFAULT_LIMITS) {
  return planInputOf(job, fleet, limits);
}

export function stackedJob(pieces: Piece[], changes: Partial<Job> = {}) {
  const job = draftJob(pieces, changes);
  const input = today(job);
  return { ...job, stacked: { input, plan: stack(input) } };
}

export function fleetWith(changes: Partial<Equipment>): Fleet {
  return { ...FLEET, equipment: [{ ...OWN_FLATBED, ...changes }, ...STARTER_EQUIPMENT] };
}
