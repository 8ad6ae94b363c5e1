import { expect } from '@playwright/test';

/** Selects an item of an `ActionMenu` and returns the dialog that it opens. */
export async function openMenuDialog(page, menuName, itemName) {
  await page.getByRole('button', { name: menuName }).click();
  await page.getByRole('menuitem', { name: itemName }).click();
  return page.getByRole('dialog');
}

export async function expectWarningOnClose(page) {
  const dialogPromise = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  const dialog = await dialogPromise;
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
}
