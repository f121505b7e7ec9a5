export type { Departure } from './load-detail';
export { LoadScreen } from './load-screen';
export { showLoad, useLoadIndex } from './route-params';
