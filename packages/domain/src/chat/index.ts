export * from './message-rows';
export * from './read-time';
