export { MovePicker } from './move-picker';
export { PlanPane } from './plan-pane';
export { PlanScreen } from './plan-screen';
export { StaleBanner } from './stale-banner';
export { UndoButton } from './undo-button';
