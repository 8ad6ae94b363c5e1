export * from './app-state';
export * from './launch-app';
export * from './server';
