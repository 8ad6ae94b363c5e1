/** Selects an item of an `ActionMenu` and returns the dialog that it opens. */
export async function openMenuDialog(page, menuName, itemName) {
  await page.getByRole('button', { name: menuName }).click();
  await page.getByRole('menuitem', { name: itemName }).click();
  return page.getByRole('dialog');
}
