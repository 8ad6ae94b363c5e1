export * from './chat';
export * from './dates';
export * from './group-by';
export * from './health';
export * from './initials';
export * from './meals';
export * from './plan';
export * from './tracking';
