import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker runs a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    reporters: 'dot',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['packages/*/src/**/*.test.ts', 'apps/{api,portal}/src/**/*.test.ts'],
        },
      },
      {
        test: {
          name: 'api',
          include: ['tests/{api,client,dev,sync}/**/*.test.ts'],
          globalSetup: 'tests/api/support/global-setup.ts',
          // Each file has its own database and app, so workers can reuse their loaded modules.
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 60_000 } },
        },
      },
    ],
  },
});
