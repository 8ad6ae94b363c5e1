import { randomBytes } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../find-chromium';
import { getDevDatabaseUrl } from '../server/dev-database';
import { exitWithError, SetupError } from '../server/setup-error';
import { runWithDevServices } from './dev-services';
import { openScenario } from './open-scenario';
import { README_SCENARIO_NAMES, saveReadmeImages } from './readme-images';
import { createRecorder } from './recorder';
import { dropSampleDatabase } from './sample-database';
import { SCENARIOS, type Scenario } from './scenarios';

const OUTPUT_DIRECTORY = 'screenshots';

type ScenarioEntry = [name: string, scenario: Scenario];

/** Returns the scenarios whose name contains one of `filters`. An empty list selects all. */
function selectScenarios(filters: string[]): ScenarioEntry[] {
  const names = Object.keys(SCENARIOS);
  const unknownFilter = filters.find((filter) => !names.some((name) => name.includes(filter)));
  if (unknownFilter !== undefined) {
    throw new SetupError(
      `No scenario matches "${unknownFilter}". Choose from: ${names.join(', ')}`,
    );
  }
  return Object.entries(SCENARIOS).filter(
    ([name]) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
  );
}

async function captureScenarios(entries: ScenarioEntry[], databaseUrl: string): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // Hinting changes the width of text on Linux, and phones do not apply it.
    args: ['--font-render-hinting=none'],
    // Playwright's handler would exit before the database is dropped.
    handleSIGINT: false,
  });
  try {
    for (const [name, scenario] of entries) {
      const scenarioDirectory = path.join(OUTPUT_DIRECTORY, name);
      console.log(`Capturing ${scenarioDirectory}`);
      await rm(scenarioDirectory, { recursive: true, force: true });
      await mkdir(scenarioDirectory);

      const page = await openScenario(browser, databaseUrl, scenario);
      await scenario
        .runFlow(createRecorder(page, scenarioDirectory))
        .catch(async (error: unknown) => {
          await page.screenshot({ path: path.join(scenarioDirectory, 'failure.png') });
          throw error;
        });
      await page.close();
    }
  } finally {
    await browser.close();
  }
}

/**
 * Usage: `npm run screenshots:generate`, with `-- tablet dark` for the scenarios whose names
 * contain either word. A full run, or the shorter `-- readme`, also rewrites docs/screenshots.
 */
async function generateScreenshots(filters: string[]): Promise<void> {
  const isReadme = filters.includes('readme');
  const entries = selectScenarios(isReadme ? README_SCENARIO_NAMES : filters);
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `sorrel_screenshots_${randomBytes(6).toString('hex')}`;
  const databaseUrl = url.href;
  const logPath = path.join(OUTPUT_DIRECTORY, 'services.log');

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  try {
    await runWithDevServices({ databaseUrl, logPath }, () =>
      captureScenarios(entries, databaseUrl),
    );
  } finally {
    await dropSampleDatabase(databaseUrl);
  }
  if (isReadme || filters.length === 0) await saveReadmeImages(OUTPUT_DIRECTORY);
}

await generateScreenshots(process.argv.slice(2)).catch(exitWithError);
