export * from './device-hooks';
export * from './health-hooks';
export * from './patient-hooks';
export * from './plan-hooks';
export * from './record-hooks';
export * from './session-hooks';
export { StoreProvider } from './store-provider';
export * from './use-on-foreground';
export * from './use-persisted-value';
