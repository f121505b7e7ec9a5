import { join } from 'node:path';

import type { Plan, PlanInput } from '@truckload/core/model';

import { runOnHermes } from './run-on-hermes';

export async function planOnHermes(inputs: PlanInput[], effort: number): Promise<Plan[]> {
  const output = await runOnHermes(join(import.meta.dirname, 'stack-entry.ts'), { inputs, effort });
  return output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as Plan);
}
