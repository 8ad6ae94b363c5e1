import type { Browser, Page } from '@playwright/test';

import { getDevSettings } from '../server/dev-settings';
import { DEVICES, type Device } from './devices';
import { TIMEOUT_MS } from './recorder';
import { resetSampleDatabase } from './sample-database';
import type { Scenario } from './scenarios';

const AFTERNOON_HOUR = 14;

/** A zone where it is after lunch and before dinner, so that Today is partly logged at any hour. */
function getAfternoonTimeZone(now: Date): string {
  // Etc/GMT zones count hours west of Greenwich.
  const hoursWest = now.getUTCHours() - AFTERNOON_HOUR;
  return hoursWest < 0 ? `Etc/GMT${hoursWest}` : `Etc/GMT+${hoursWest}`;
}

/** Resets the data, so that no scenario depends on another, and opens a page on the device. */
export async function openScenario(
  browser: Browser,
  databaseUrl: string,
  { device, colorScheme = 'light', dataSet = 'standard' }: Scenario,
): Promise<Page> {
  const now = new Date();
  const timeZone = getAfternoonTimeZone(now);
  await resetSampleDatabase(databaseUrl, { now, timeZone }, dataSet);

  const { viewport, insets }: Device = DEVICES[device];
  const page = await browser.newPage({
    baseURL: getDevSettings().urls.portal,
    viewport,
    deviceScaleFactor: insets ? 1.5 : 1,
    colorScheme,
    locale: 'en-US',
    timezoneId: timeZone,
  });
  page.setDefaultTimeout(TIMEOUT_MS);
  if (insets) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
  return page;
}
