export * from './builtin-barges';
export * from './starter-equipment';
export * from './samples';
