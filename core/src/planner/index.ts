export * from './adjust';
export { improvement } from './aims';
export * from './stack';
export * from './advice/advise';
export type { Setting } from './advice/settings';
export { explainUnassigned } from './advice/unassigned';
