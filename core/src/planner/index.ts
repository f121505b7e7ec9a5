export * from './adjust/fill-barges';
export * from './adjust/move';
export { improvement } from './aims';
export * from './stack';
