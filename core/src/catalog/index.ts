export * from './barges';
export * from './starter-equipment';
export * from './samples';
