export * from './job-upgrades';
export * from './reader';
export * from './release-1/fleet';
export * from './spread-axles';
