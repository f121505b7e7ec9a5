import type { PlanInput } from '@truckload/core/model';
import { stack } from '@truckload/core/planner';

import { hostData, printLine } from './host';

for (const input of hostData<PlanInput[]>()) printLine(JSON.stringify(stack(input, { now: Date.now })));
