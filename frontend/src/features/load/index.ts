export { LoadScreen } from './load-screen';
export { useLoadIndex } from './route-params';
