import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/find-chromium';

export default defineConfig({
  testDir: 'tests/portal',
  forbidOnly: Boolean(process.env.CI),
  // Tests spend part of their time waiting, so one extra worker keeps every core in use.
  workers: Math.min(availableParallelism() + 1, 4),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    // The narrowest supported window.
    viewport: { width: 1024, height: 768 },
    // Differs from the clinic's zone and from UTC, to reveal dates formatted in the wrong zone.
    timezoneId: 'America/Chicago',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
