export { runFillBarges, runStack, searchLonger } from './actions';
export { dismissStackNotices, stopStack, useStackNotices, useStackRun } from './runs';
export type { StackRun } from './runs';
