export * from './account-wire';
export * from './fleet-sync';
export * from './fleet-wire';
export * from './in-turn';
export * from './memory-remote';
export * from './replica';
export * from './settle-ops';
