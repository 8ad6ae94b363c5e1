export * from './app-state';
export * from './interactions';
export * from './launch-app';
export * from './plan-steps';
export * from './server';
export * from './switches';
