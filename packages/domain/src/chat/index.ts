export * from './message-rows';
