import { addJournalEntry } from '../support/records';
import { expect, openWithLiveUpdates, test } from './support';

test('a Journal tab shows an entry saved before its socket opened', async ({ page, patient }) => {
  const entrySave = page.waitForResponse(/journal-entries/).then(() => addJournalEntry(patient));
  await page.routeWebSocket('**/ws', (route) => entrySave.then(() => route.connectToServer()));

  await page.goto(`/patients/${patient.id}/journal`);

  await expect(page.getByText('Too warm to settle.')).toBeVisible();
});

test('a Journal tab shows an entry saved during its first fetch', async ({ page, patient }) => {
  const socket = await openWithLiveUpdates(page, `/patients/${patient.id}/messages`);
  async function saveEntryBeforeResponse(route) {
    const response = await route.fetch();
    await Promise.all([
      socket.waitForEvent('framereceived', ({ payload }) => payload.includes('changes.available')),
      addJournalEntry(patient),
    ]);
    await route.fulfill({ response });
  }
  await page.route(/journal-entries/, saveEntryBeforeResponse, { times: 1 });

  await page.getByRole('link', { name: 'Journal' }).click();

  await expect(page.getByText('Too warm to settle.')).toBeVisible();
});
