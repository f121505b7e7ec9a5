export { LoadAdvice } from './advice/load-advice';
export { MovePicker } from './move/move-picker';
export { PlanPane } from './list/plan-pane';
export { PlanScreen } from './plan-screen';
export { StaleBanner } from './notices/stale-banner';
export { TrailerPicker } from './move/trailer-picker';
export { UndoButton } from './move/undo-button';
export { ShareAfterRun } from './notices/share-after-run';
