export { createEngine, workerCount, type Engine } from './engine';
export * from './faults';
export type { Models, Networks } from './networks';
export type { Pixels } from './pixels';
export { readPhoto, type PhotoOutcome, type PhotoText, type ReadOptions } from './read-photo';
export { startNetworks } from './runtime';
export { Spelling } from './spelling';
