import { describe, expect, it } from 'vitest';

import { planInputOf, newJob } from '../../jobs';
import {
  countPieces,
  DEFAULT_CLEARANCE,
  DEFAULT_LIMITS,
  HANDLING_FIELDS,
  parsePlanInput,
  pieceListSchema,
} from '../../model';
import { stack } from '../../planner';
import { BUILTIN_BARGES } from '../barges';
import { STARTER_EQUIPMENT } from '../starter-equipment';
import { SAMPLES } from '.';

const NEW_COMPANY = { equipment: STARTER_EQUIPMENT, barges: BUILTIN_BARGES };

function inputOf(id: string) {
  const sample = SAMPLES.find((entry) => entry.id === id);
  const job = newJob(sample, { id, now: '', units: 'imperial', clearance: DEFAULT_CLEARANCE });
  return parsePlanInput(planInputOf(job, NEW_COMPANY, DEFAULT_LIMITS));
}

it('shows every handling rule, in the form that a saved piece has', () => {
  for (const { pieces } of SAMPLES) expect(pieceListSchema.parse(pieces)).toEqual(pieces);
  const fields = SAMPLES.flatMap(({ pieces }) => pieces).flatMap(Object.keys);
  expect(fields).toEqual(expect.arrayContaining(HANDLING_FIELDS));
});

describe('in a new company', () => {
  it.each([
    ['crawler-crane', 65, ['barge']],
    ['asphalt-plant', 53, ['broker']],
    ['transformer', 49, ['broker']],
    ['structural-steel', 98, ['broker']],
    ['machine-shop', 48, ['broker']],
    ['process-plant', 299, ['barge', 'broker']],
  ])('%s places its %i pieces on %j', { timeout: 60_000 }, (id, count, carriers) => {
    const input = inputOf(id);
    const plan = stack(input);
    expect(countPieces(input.pieces)).toBe(count);
    expect(plan.unassigned).toEqual([]);
    expect([...new Set(plan.loads.map(({ carrier }) => carrier))]).toEqual(carriers);
  });

  it('the machine shop has only containers', () => {
    const types = inputOf('machine-shop').equipment.map(({ type }) => type);
    expect(types).toEqual(['container20', 'container40', 'container40HC']);
  });
});
