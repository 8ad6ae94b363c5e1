import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { buildJournalEntry } from '../support/builders';
import { startTestApp } from './support/test-app';

const app = await startTestApp();
const { admin } = app;
let patient;
let entry;

beforeEach(async () => {
  patient = await app.createPatient();
  entry = await patient.api.putJournalEntry(randomUUID(), buildJournalEntry());
});

function createComment(staff = admin) {
  return staff.api.createJournalComment(patient.id, entry.id, { body: 'Try a cooler room.' });
}

function deleteEntry() {
  return patient.api.putJournalEntry(entry.id, { ...entry, deletedAt: entry.updatedAt });
}

test('a comment arrives in the next pull and leaves updatedAt unchanged', async () => {
  const { cursor } = await patient.api.getChanges({});

  const comment = await createComment();

  expect((await patient.api.getChanges({ cursor })).journalEntries).toEqual([
    { ...entry, comments: [comment] },
  ]);
});

test('a comment sends a push without entry or comment text', async () => {
  await createComment();

  await app.waitForBackgroundTasks();
  expect(app.pushSender.sentPushes.at(-1)).toEqual({
    ownerId: patient.id,
    title: 'Sorrel',
    body: 'New comment from your care team',
  });
});

test('repeating a comment id returns the stored comment and sends no second push', async () => {
  const input = { id: randomUUID(), body: 'Try a cooler room.' };
  const comment = await admin.api.createJournalComment(patient.id, entry.id, input);

  expect(await admin.api.createJournalComment(patient.id, entry.id, input)).toEqual(comment);

  await app.waitForBackgroundTasks();
  expect(app.pushSender.sentPushes.filter(({ ownerId }) => ownerId === patient.id)).toHaveLength(1);
});

test("the id of another patient's comment does not return that comment", async () => {
  const { id } = await createComment();
  const otherPatient = await app.createPatient();
  await otherPatient.api.putJournalEntry(entry.id, buildJournalEntry());

  await expect(
    admin.api.createJournalComment(otherPatient.id, entry.id, { id, body: 'Thank you' }),
  ).rejects.toMatchObject({ fieldErrors: { id: 'invalid_value' } });
});

test("a removed staff member's comment keeps her name", async () => {
  const coach = await app.createStaff({ name: 'Elena Brooks', role: 'coach' });
  await admin.api.putCareTeam(patient.id, { staffIds: [coach.id] });
  await createComment(coach);

  await admin.api.deactivateStaff(coach.id);

  const { items } = await admin.api.listJournalEntries(patient.id, {});
  expect(items[0].comments).toMatchObject([{ staffName: 'Elena Brooks' }]);
});

test('an older edit returns the stored entry', async () => {
  const olderEdit = { ...entry, body: 'Older text', updatedAt: '2020-01-01T00:00:00Z' };

  expect(await patient.api.putJournalEntry(entry.id, olderEdit)).toEqual(entry);
});

test('staff do not see a deleted entry', async () => {
  await deleteEntry();

  expect((await admin.api.listJournalEntries(patient.id, {})).items).toEqual([]);
});

test('a deleted entry accepts no comment', async () => {
  await deleteEntry();

  await expect(createComment()).rejects.toMatchObject({ reason: 'not_found' });
});

test('the next page continues with older entries', async () => {
  await Promise.all(
    Array.from({ length: 20 }, () =>
      patient.api.putJournalEntry(randomUUID(), buildJournalEntry()),
    ),
  );

  const { nextCursor } = await admin.api.listJournalEntries(patient.id, {});

  expect((await admin.api.listJournalEntries(patient.id, { cursor: nextCursor })).items).toEqual([
    entry,
  ]);
});
