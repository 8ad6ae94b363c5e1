import { beforeEach, describe, expect, test } from 'vitest';

import { startTestApp } from '../api/support/test-app';
import { buildPlanItem, publishPlan } from '../support/builders';
import { waitUntil } from '../support/wait-until';
import {
  buildJournalDraft,
  buildLogDraft,
  fetchServerRecords,
  startSignedInDevice,
} from './test-device';

const app = await startTestApp();
let patient;
let device;

beforeEach(async () => {
  patient = await app.createPatient();
  device = await startSignedInDevice(app, patient);
});

describe('a pending write', () => {
  test('survives a restart and is sent after reconnecting', async () => {
    device.network.setOnline(false);
    await device.actions.saveJournalEntry(buildJournalDraft({ title: 'On the train' }));

    await device.restart();
    expect(device.listJournalEntries()).toMatchObject([{ title: 'On the train' }]);
    await device.reconnect();

    const { journalEntries } = await fetchServerRecords(patient);
    expect(journalEntries).toMatchObject([{ title: 'On the train' }]);
    expect(device.listStorageKeys('/queue/')).toEqual([]);
  });

  test('is sent in the order of its last change, also after a restart', async () => {
    const [water, journalEntry, moreWater] = [
      buildLogDraft(),
      buildJournalDraft(),
      buildLogDraft(),
    ];
    device.network.setOnline(false);
    await device.actions.saveLogEntry(water);
    await device.actions.saveJournalEntry(journalEntry);
    await device.actions.saveLogEntry(moreWater);
    await device.actions.saveLogEntry({ ...water, note: 'Edited' });
    await device.restart();

    await device.reconnect();

    const putRequests = device.network.requests.filter((request) => request.startsWith('PUT'));
    expect(putRequests.slice(-3)).toEqual([
      `PUT /me/journal-entries/${journalEntry.id}`,
      `PUT /me/log-entries/${moreWater.id}`,
      `PUT /me/log-entries/${water.id}`,
    ]);
  });

  test.each(['timeout', 'lost_response', 'server_error'])(
    'is retried automatically after a %s and stored once',
    async (fault) => {
      device.network.setFault(fault);
      await device.actions.saveLogEntry(buildLogDraft());
      await waitUntil('the send fails', () => device.getState().sendErrorReason);
      expect(device.getState().writes).toMatchObject([{ rejection: null }]);

      device.network.setFault(null);

      await waitUntil('the queue is empty', () => device.getState().writes.length === 0);
      expect((await fetchServerRecords(patient)).logEntries).toHaveLength(1);
    },
  );

  test('and the cached plan stay visible while requests time out', async () => {
    await publishPlan(app.admin, patient.id, { items: [buildPlanItem({ title: 'Porridge' })] });
    await device.refresh();
    device.network.setFault('timeout');

    await device.actions.saveLogEntry(buildLogDraft({ values: { ml: 250 } }));
    await device.restart();
    await device.refresh();

    expect(device.getState()).toMatchObject({
      cache: { planItems: [{ title: 'Porridge' }] },
      writes: [{ record: { values: { ml: 250 } }, rejection: null }],
      pullErrorReason: 'timeout',
    });
  });

  test('that keeps failing does not hold back a new plan', async () => {
    device.network.setFault('server_error', 'PUT');
    await device.actions.saveLogEntry(buildLogDraft());
    await publishPlan(app.admin, patient.id, { items: [buildPlanItem()] });

    await device.refresh();

    expect(device.getState().cache.planItems).toHaveLength(1);
  });

  test('that is edited while in flight ends with the edit', async () => {
    const entry = buildLogDraft({ values: { ml: 250 } });
    await device.actions.saveLogEntry(entry);
    await device.actions.saveLogEntry({ ...entry, values: { ml: 500 } });

    await device.refresh();

    expect((await fetchServerRecords(patient)).logEntries).toMatchObject([{ values: { ml: 500 } }]);
  });

  test('stays on top of a pulled record and shows its new comment', async () => {
    const entry = buildJournalDraft();
    await device.actions.saveJournalEntry(entry);
    await device.refresh();
    device.network.setFault('server_error', 'PUT');
    await device.actions.saveJournalEntry({ ...entry, title: 'Edited' });

    await app.admin.api.createJournalComment(patient.id, entry.id, { body: 'Thank you' });
    await device.refresh();

    expect(device.listJournalEntries()).toMatchObject([
      { title: 'Edited', comments: [{ body: 'Thank you' }] },
    ]);
  });
});

test('an invalid record is not queued', async () => {
  const entry = buildLogDraft({ values: { ml: 1 } });

  await expect(device.actions.saveLogEntry(entry)).rejects.toThrow('too_small');

  expect(device.listLogEntries()).toEqual([]);
});

test('a journal entry from a clock that was ahead is saved by a retry', async () => {
  device.clock.setNow(new Date(Date.now() + 3_600_000));
  const entry = buildJournalDraft({ createdAt: device.clock.getNow().toISOString() });
  await device.actions.saveJournalEntry(entry);
  await device.refresh();
  device.clock.setNow(new Date());

  await device.actions.retryWrite(entry.id);
  await device.refresh();

  expect((await fetchServerRecords(patient)).journalEntries).toHaveLength(1);
});

describe('a conflict', () => {
  const getTimeInTwoMinutes = () => new Date(Date.now() + 120_000).toISOString();

  test('is won by the later edit of another device', async () => {
    const entry = buildLogDraft({ values: { ml: 250 } });
    device.network.setOnline(false);
    await device.actions.saveLogEntry(entry);
    const laterEdit = { ...entry, values: { ml: 750 }, updatedAt: getTimeInTwoMinutes() };
    await patient.api.putLogEntry(entry.id, laterEdit);

    await device.reconnect();

    expect(device.listLogEntries()).toMatchObject([{ values: { ml: 750 } }]);
  });

  test('does not arise when she edits a version that a faster clock stamped', async () => {
    const entry = buildLogDraft({ updatedAt: getTimeInTwoMinutes() });
    await patient.api.putLogEntry(entry.id, entry);
    await device.refresh();

    await device.actions.saveLogEntry({ ...entry, values: { ml: 500 } });
    await device.refresh();

    expect((await fetchServerRecords(patient)).logEntries).toMatchObject([{ values: { ml: 500 } }]);
  });
});

describe('an edit that the server rejects', () => {
  let entry;

  beforeEach(async () => {
    entry = buildLogDraft({ values: { ml: 250 } });
    await device.actions.saveLogEntry(entry);
    await device.refresh();
    device.clock.setNow(new Date(Date.now() + 3_600_000));
    await device.actions.saveLogEntry({ ...entry, values: { ml: 500 } });
    await device.refresh();
    device.clock.setNow(new Date());
  });

  test('keeps its content and reason across a restart', async () => {
    await device.restart();

    expect(device.getState().writes).toMatchObject([
      {
        record: { values: { ml: 500 } },
        rejection: { reason: 'validation_failed', fieldErrors: { updatedAt: 'clock_ahead' } },
      },
    ]);
  });

  test('leaves the last confirmed version in the totals', () => {
    expect(device.listLogEntries()).toMatchObject([{ values: { ml: 250 } }]);
  });

  test('does not block later writes', async () => {
    await device.actions.saveLogEntry(buildLogDraft());
    await device.refresh();

    expect((await fetchServerRecords(patient)).logEntries).toHaveLength(2);
  });

  test('is saved by a retry once the clock is right', async () => {
    await device.actions.retryWrite(entry.id);
    await device.refresh();

    expect((await fetchServerRecords(patient)).logEntries).toMatchObject([{ values: { ml: 500 } }]);
  });

  test('stays discarded after a restart', async () => {
    await device.actions.discardWrite(entry.id);
    await device.restart();

    expect(device.getState().writes).toEqual([]);
  });
});
