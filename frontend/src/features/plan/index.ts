export { MovePicker } from './move/move-picker';
export { PlanPane } from './plan-pane';
export { PlanScreen } from './plan-screen';
export { StaleBanner } from './stale-banner';
export { UndoButton } from './move/undo-button';
