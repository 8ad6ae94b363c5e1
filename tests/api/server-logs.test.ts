import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { buildJournalEntry } from '../support/builders';
import { startTestApp } from './support/test-app';

const app = await startTestApp();

function findLoggedTexts(texts) {
  return texts.filter((text) => app.logLines.some((line) => line.includes(text)));
}

test('an error response names a request id that the log holds', async () => {
  const { body, headers } = await app.sendRequest(null, 'GET', '/me');

  expect(headers['x-request-id']).toBe(body.requestId);
  await expect.poll(() => findLoggedTexts([body.requestId])).toHaveLength(1);
});

test('logs hold no name, address, code, token or patient id', async () => {
  const { id, email, code } = await app.invitePatient({ name: 'Marisol Vega' });
  const { token } = await app.signInPatient(email, code);
  await app.admin.api.listPatients({ search: 'Marisol' });
  await app.admin.api.getPatient(id);

  expect(findLoggedTexts(['Marisol', id, email, code, token, app.admin.cookie])).toEqual([]);
});

test('a database error is logged and answered without its parameters', async () => {
  const patient = await app.createPatient();
  await app.database.queryRows('alter table journal_entries add check (mood > 5)');
  const entry = buildJournalEntry({
    title: 'Private title',
    body: 'Awake\n    at three with palpitations',
  });

  const response = await app
    .sendRequest(patient, 'PUT', `/me/journal-entries/${randomUUID()}`)
    .send(entry);

  const checkViolationCode = '23514';
  expect(response).toMatchObject({
    status: 500,
    body: { message: 'An unexpected error occurred' },
  });
  expect(
    findLoggedTexts([checkViolationCode, 'Private title', 'palpitations', patient.id]),
  ).toEqual([checkViolationCode]);
});

test('an SMTP failure is logged without the address', async ({ onTestFinished }) => {
  const { email, api } = await app.createPatient();
  await app.inbox.stop();
  onTestFinished(() => app.inbox.restart());

  await api.requestCode({ email });

  await app.waitForBackgroundTasks();
  expect(findLoggedTexts(['sendSignInCode', email])).toEqual(['sendSignInCode']);
});
