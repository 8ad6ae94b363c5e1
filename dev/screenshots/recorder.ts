import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

export const TIMEOUT_MS = 60_000;

type Role = Parameters<Page['getByRole']>[0];

/** Drives one page and saves its screenshots. */
export interface Recorder {
  page: Page;
  /** Clicks the first visible control that has `role` and `name`. */
  clickControl: (role: Role, name: string | RegExp) => Promise<void>;
  /** Saves `<name>.png` once `expectedText` is visible and the page has stopped changing. */
  captureScreen: (name: string, expectedText: string | RegExp) => Promise<void>;
}

/** Repeats until two consecutive screenshots are equal, which outlasts animations. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let screenshot: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot({
      style: '[data-testid=dev-panel-handle] { display: none }',
    });
    expect(screenshot.equals(previousScreenshot)).toBe(true);
  }).toPass({ intervals: [100], timeout: TIMEOUT_MS });
  return screenshot;
}

export function createRecorder(page: Page, outputDirectory: string): Recorder {
  return {
    page,
    clickControl: (role, name) => page.getByRole(role, { name, exact: true }).first().click(),
    captureScreen: async (name, expectedText) => {
      await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
      const loadingIndicators = page.getByLabel(/^Loading/).filter({ visible: true });
      await expect(loadingIndicators).toHaveCount(0, { timeout: TIMEOUT_MS });
      // Ends the hover state of the last clicked control.
      await page.mouse.move(0, 0);
      await writeFile(path.join(outputDirectory, `${name}.png`), await takeStableScreenshot(page));
    },
  };
}
