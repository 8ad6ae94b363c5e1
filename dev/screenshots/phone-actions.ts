import type { Page } from '@playwright/test';

import { getDevSettings } from '../server/dev-settings';

// Metro builds the bundle during the first request.
const BUNDLE_TIMEOUT_MS = 600_000;

export async function openPreview(page: Page): Promise<void> {
  await page.goto(getDevSettings().urls.preview, { timeout: BUNDLE_TIMEOUT_MS });
}

export function scrollToEnd(page: Page): Promise<void> {
  return page.locator('div').evaluateAll((elements) => {
    for (const element of elements) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}

/** A tablet shows most details beside their list, without a Back button. */
export async function closeDetail(page: Page): Promise<void> {
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  if (await backButton.isVisible()) await backButton.click();
}

export async function toggleDevSwitch(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Open dev panel' }).click();
  await page.getByRole('switch', { name }).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();
}

/** Makes the next render that formats a number throw. */
export function injectRenderError(page: Page): Promise<void> {
  return page.evaluate(() => {
    Reflect.deleteProperty(Intl.NumberFormat.prototype, 'format');
  });
}

/** The preview derives the app's foreground state from the document's visibility. */
export function reopenFromBackground(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}
