import { hostData, printLine } from '../host';
import { doWholeJob } from './whole-job';

doWholeJob(hostData<number[]>()).then(
  (result) => printLine(JSON.stringify({ isHermes: 'HermesInternal' in globalThis, result })),
  (error: Error) => printLine(JSON.stringify({ error: error.stack })),
);
