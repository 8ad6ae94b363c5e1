export * from './message-dates';
export * from './message-rows';
