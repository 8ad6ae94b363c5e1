export * from './calendar-dates';
export * from './date-formats';
export * from './future-times';
export * from './history-window';
export * from './local-times';
export * from './time-units';
