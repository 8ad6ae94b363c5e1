import { expect } from '@playwright/test';
import axe from 'axe-core';

export async function expectNoAxeViolations(page) {
  // Contrast is measured on screen, so a fade must end first.
  await page.waitForFunction(() =>
    document.getAnimations().every((animation) => !(animation instanceof CSSTransition)),
  );
  await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  const failures = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(failures).toEqual([]);
}

const MAX_TAB_COUNT = 200;

/** Presses Tab until `locator` has focus. */
export async function focusByTabbing(locator) {
  await expect(locator).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await locator.page().keyboard.press('Tab');
  }
  throw new Error(`${locator} did not receive focus after ${MAX_TAB_COUNT} Tab presses`);
}
