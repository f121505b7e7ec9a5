export * from './adjust/fill-barges';
export * from './adjust/move';
export * from './stack';
