export { expect } from '@playwright/test';

export * from './accessibility';
export * from './dialogs';
export * from './fixtures';
export * from './network';
export * from './session';
