export * from './calendar-dates';
export * from './future-times';
export * from './history-window';
