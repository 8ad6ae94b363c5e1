export * from './app-state';
export * from './interactions';
export * from './launch-app';
export * from './plans';
export * from './server';
export * from './switches';
export * from './thread';
