import type { PlanInput } from '@truckload/core/model';
import { stack } from '@truckload/core/planner';

import { hostData, printLine } from './host';

const { inputs, effort } = hostData<{ inputs: PlanInput[]; effort: number }>();
for (const input of inputs) printLine(JSON.stringify(stack(input, { now: Date.now, effort })));
