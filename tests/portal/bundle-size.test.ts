import { gzipSync } from 'node:zlib';

import { expect, getSignInHeading, test } from './support';

const MAX_SCRIPT_BYTES = 250_000;

test.use({ isSignedIn: false });

test('the first page loads at most 250 kB of gzipped JavaScript', async ({ page }) => {
  const scriptResponses = [];
  page.on('response', (response) => {
    if (response.url().endsWith('.js')) scriptResponses.push(response);
  });

  await page.goto('/');
  await expect(getSignInHeading(page)).toBeVisible();

  const scripts = await Promise.all(scriptResponses.map((response) => response.body()));
  const byteCount = scripts.reduce((sum, script) => sum + gzipSync(script).length, 0);
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_SCRIPT_BYTES);
});
