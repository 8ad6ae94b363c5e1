import { addJournalEntry, getPastNoon, markDeleted } from '../support/records';
import {
  dropNextResponse,
  expect,
  expectNoAxeViolations,
  expectWarningOnClose,
  getSignInHeading,
  openWithLiveUpdates,
  signInWithCode,
  signOut,
  test,
} from './support';

const COMMENT = 'Try a lighter blanket.';

async function sendComment(scope, body) {
  await scope.getByRole('textbox').fill(body);
  await scope.getByRole('button', { name: 'Send' }).click();
}

function getComments(page) {
  return page.getByRole('list', { name: 'Comments' }).getByRole('listitem');
}

test('acceptance check 8: an entry that syncs late appears with the time she wrote it', async ({
  page,
  patient,
}) => {
  await openWithLiveUpdates(page, `/patients/${patient.id}/journal`);
  await expect(page.getByText('No journal entries')).toBeVisible();

  const fields = { title: 'Restless night', mood: 2, tags: ['Night sweats'] };
  await addJournalEntry(patient, fields, new Date('2025-01-16T03:30:00Z'));

  const entry = page.getByRole('article', { name: 'Restless night' });
  await expect(entry).toContainText('Jan 15, 2025, 10:30 PM · Feeling low');
  await expect(entry).toContainText('Night sweats');
});

test('acceptance check 9: a comment reaches her with a push that has no entry text', async ({
  page,
  server,
  patient,
}) => {
  const token = `token-${patient.id}`;
  await patient.api.registerDeviceToken({ token, platform: 'android' });
  await addJournalEntry(patient, { title: 'Restless night', body: 'Too warm to settle.' });
  await page.goto(`/patients/${patient.id}/journal`);

  await sendComment(page, COMMENT);

  const notification = await server.pushGateway.waitForNotification(token);
  expect(JSON.stringify(notification)).toContain('New comment from your care team');
  expect(JSON.stringify(notification)).not.toMatch(/Restless|warm|blanket/);
  const { journalEntries } = await patient.api.getChanges({});
  expect(journalEntries[0].comments).toMatchObject([{ body: COMMENT }]);
});

test('a sent comment moves from the box to the list', async ({ page, staff, patient }) => {
  await addJournalEntry(patient);
  await page.goto(`/patients/${patient.id}/journal`);

  await sendComment(page, COMMENT);

  await expect(getComments(page).filter({ hasText: staff.name })).toContainText(COMMENT);
  await expect(page.getByRole('textbox')).toHaveValue('');
});

test('a comment that is retried after a lost response is listed once', async ({
  page,
  patient,
}) => {
  await addJournalEntry(patient);
  await page.goto(`/patients/${patient.id}/journal`);
  await dropNextResponse(page, '**/comments');
  await sendComment(page, COMMENT);
  await expect(page.getByRole('article').getByRole('alert')).toContainText('Can’t reach Sorrel');
  await expect(page.getByRole('textbox')).toHaveValue(COMMENT);

  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('textbox')).toHaveValue('');
  await expect(getComments(page)).toHaveCount(1);
});

test.describe('with an unsent comment and an expired session', () => {
  test.beforeEach(async ({ page, staff, patient }) => {
    await addJournalEntry(patient);
    await openWithLiveUpdates(page, `/patients/${patient.id}/journal`);
    await page.getByRole('textbox').fill(COMMENT);
    await staff.api.signOut();
    await expect(getSignInHeading(page)).toBeVisible();
  });

  test('signing in shows it', async ({ page, server, staff }) => {
    await signInWithCode(page, server, staff.email);

    await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue(COMMENT);
  });

  test('another person’s sign-in erases it without a warning', async ({ page, server }) => {
    const colleague = await server.createStaff({ name: 'Elena Brooks' });
    page.on('dialog', (dialog) => dialog.dismiss());

    await signInWithCode(page, server, colleague.email);

    await expect(page.getByRole('button', { name: colleague.name })).toBeVisible();
  });

  test('closing the page warns', async ({ page }) => {
    await expectWarningOnClose(page);
  });
});

test('an unsent comment on a deleted entry stays until it is discarded', async ({
  page,
  patient,
}) => {
  const entry = await addJournalEntry(patient);
  await openWithLiveUpdates(page, `/patients/${patient.id}/journal`);
  await page.getByRole('textbox').fill(COMMENT);
  await patient.api.putJournalEntry(entry.id, markDeleted(entry));
  await expect(page.getByRole('status').filter({ hasText: 'wasn’t sent' })).toContainText(COMMENT);

  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByText(COMMENT)).toBeHidden();
});

test.describe('with an unsent comment on another tab', () => {
  test.beforeEach(async ({ page, patient }) => {
    await addJournalEntry(patient);
    await page.goto(`/patients/${patient.id}/journal`);
    await page.getByRole('textbox').fill(COMMENT);
    await page.getByRole('link', { name: 'Logs' }).click();
    await expect(page.getByText('No entries for these dates')).toBeVisible();
  });

  test('returning shows it', async ({ page }) => {
    await page.goBack();

    await expect(page.getByRole('textbox')).toHaveValue(COMMENT);
  });

  test('signing out asks first', async ({ page }) => {
    await signOut(page);

    await expect(page.getByRole('dialog', { name: 'Sign out without saving?' })).toBeVisible();
  });

  test('closing the page warns', async ({ page }) => {
    await expectWarningOnClose(page);
  });
});

test('an oversized comment gets an error in its own box', async ({ page, patient }) => {
  await addJournalEntry(patient, { title: 'Newer' });
  await addJournalEntry(patient, { title: 'Older' }, getPastNoon(1));
  await page.goto(`/patients/${patient.id}/journal`);
  const entry = page.getByRole('article', { name: 'Older' });

  await sendComment(entry, 'a'.repeat(2_001));

  await expect(entry).toContainText('Use 2,000 characters or fewer.');
  await expect(entry.getByRole('textbox')).toBeFocused();
});

test('a deleted entry vanishes with its comments', async ({ page, staff, patient }) => {
  const entry = await addJournalEntry(patient);
  await staff.api.createJournalComment(patient.id, entry.id, { body: COMMENT });
  await openWithLiveUpdates(page, `/patients/${patient.id}/journal`);
  await expect(page.getByText(COMMENT)).toBeVisible();

  await patient.api.putJournalEntry(entry.id, markDeleted(entry));

  await expect(page.getByText('No journal entries')).toBeVisible();
  await expect(page.getByText(COMMENT)).toBeHidden();
});

test('script text in a title, body, tag and comment stays text', async ({
  page,
  staff,
  patient,
}) => {
  const text = '<script>throw new Error("executed")</script>';
  const entry = await addJournalEntry(patient, { title: text, body: text, tags: [text] });
  await staff.api.createJournalComment(patient.id, entry.id, { body: text });

  await page.goto(`/patients/${patient.id}/journal`);

  await expect(page.getByText(text, { exact: true })).toHaveCount(4);
});

test('Journal passes axe in every mood', async ({ page, staff, patient }) => {
  const entries = await Promise.all(
    [1, 2, 3, 4, 5].map((mood) => addJournalEntry(patient, { mood })),
  );
  await staff.api.createJournalComment(patient.id, entries[0].id, { body: COMMENT });

  await page.goto(`/patients/${patient.id}/journal`);

  await expect(page.getByRole('article')).toHaveCount(5);
  await expectNoAxeViolations(page);
});
