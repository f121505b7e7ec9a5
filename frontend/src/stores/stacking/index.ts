export { runFillBarges } from './fill-barges';
export {
  dismissStackNotices,
  endRunFirst,
  stopStack,
  useStacking,
  useStackNotices,
  useStackRun,
} from './runs';
export type { JobSettings, StackRun } from './runs';
export { runStack, searchLonger } from './search';
export { acceptWarnedPlan, applySetting, useAdviceOptions, useSuggestions } from './suggestions';
export type { Suggestions, WarnedPlan } from './suggestions';
