export * from './health-entries';
export * from './health-reader';
export * from './import-batches';
export * from './sync-range';
export { areIntervalsOverlapping } from './time-intervals';
