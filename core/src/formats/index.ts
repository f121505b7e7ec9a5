export * from './job-upgrades';
export * from './reader';
export * from './release-1/fleet';
export * from './release-1/sync';
export * from './spread-axles';
export * from './sync-records';
