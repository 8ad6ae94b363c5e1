import { gzipSync } from 'node:zlib';

import { expect, getSignInHeading, test } from './support';

const MAX_SCRIPT_BYTES = 250_000;

/** Opens the portal and returns the gzipped size of the scripts that load until `locator` shows. */
async function measureScriptBytes(page, locator) {
  const scriptResponses = [];
  page.on('response', (response) => {
    if (response.url().endsWith('.js')) scriptResponses.push(response);
  });
  await page.goto('/');
  await expect(locator).toBeVisible();

  expect(scriptResponses).not.toHaveLength(0);
  const scripts = await Promise.all(scriptResponses.map((response) => response.body()));
  return scripts.reduce((sum, script) => sum + gzipSync(script).length, 0);
}

test('the patient list loads at most 250 kB of gzipped JavaScript', async ({ page, patient }) => {
  const byteCount = await measureScriptBytes(page, page.getByRole('link', { name: patient.name }));

  expect(byteCount).toBeLessThanOrEqual(MAX_SCRIPT_BYTES);
});

test.describe('when signed out', () => {
  test.use({ isSignedIn: false });

  test('the sign-in page loads at most 250 kB of gzipped JavaScript', async ({ page }) => {
    const byteCount = await measureScriptBytes(page, getSignInHeading(page));

    expect(byteCount).toBeLessThanOrEqual(MAX_SCRIPT_BYTES);
  });
});
