import { LIMITS } from '@sorrel/contracts';
import { addDays, createMealEntry, DAY_MS, getWeekStart } from '@sorrel/domain';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { startTestApp } from '../api/support/test-app';
import { buildPlanItem, getClinicDate, publishPlan } from '../support/builders';
import { TEST_CLINIC } from '../support/test-clinic';
import { waitUntil } from '../support/wait-until';
import { buildJournalDraft, buildLogDraft, startSignedInDevice } from './test-device';

const app = await startTestApp();
let patient;
let device;

beforeEach(async () => {
  patient = await app.createPatient();
  device = await startSignedInDevice(app, patient);
});

function listNotes() {
  return device
    .listLogEntries()
    .map((entry) => entry.note)
    .sort();
}

test("with 90 days of data, marking a meal rewrites only that week's cache and the queue", async () => {
  const dayOffsets = Array.from({ length: 90 }, (_, index) => -index);
  const meals = dayOffsets.map((offset) =>
    buildPlanItem({ date: addDays(getClinicDate(), offset) }),
  );
  const [meal] = meals;
  await publishPlan(app.admin, patient.id, { startDate: meals.at(-1).date, items: meals });
  for (const offset of dayOffsets) {
    const entry = buildLogDraft({}, new Date(Date.now() + offset * DAY_MS));
    await patient.api.putLogEntry(entry.id, entry);
  }
  await device.refresh();
  await device.restart();
  await device.refresh();
  expect(device.getState().cache.planItems).toHaveLength(90);
  const setItem = vi.spyOn(device.cacheStorage, 'setItem');

  await device.actions.saveLogEntry(
    createMealEntry(meal, { now: new Date(), timeZone: TEST_CLINIC.timeZone }),
  );
  await waitUntil('the queue is empty', () => device.getState().writes.length === 0);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    `patients/${patient.id}/queue/${meal.id}`,
    `patients/${patient.id}/cache/logEntries/${getWeekStart(meal.date)}/000`,
  ]);
});

test("a week of long journal entries stays below Android's row limit", async () => {
  const body = '眠'.repeat(LIMITS.journalBodyLength);
  device.network.setOnline(false);
  for (let index = 0; index < 110; index += 1) {
    await device.actions.saveJournalEntry(buildJournalDraft({ body }));
  }
  const queueRows = [...device.cacheStorage.items.values()];

  await device.reconnect();

  const rows = [...queueRows, ...device.cacheStorage.items.values()];
  const rowSizes = rows.map((row) => Buffer.from(row).toString('base64').length);
  expect(device.getState().cache.journalEntries).toHaveLength(110);
  expect(Math.max(...rowSizes)).toBeLessThan(2_000_000);
});

describe('with full storage', () => {
  test('a save fails and the record is not shown', async () => {
    device.cacheStorage.setFull(true);

    await expect(device.actions.saveLogEntry(buildLogDraft())).rejects.toThrow('full');

    expect(device.listLogEntries()).toEqual([]);
  });

  test('a failed edit leaves the unsent record intact', async () => {
    const entry = buildLogDraft({ note: 'Unsent' });
    device.network.setOnline(false);
    await device.actions.saveLogEntry(entry);
    device.cacheStorage.setFull(true);

    await expect(device.actions.saveLogEntry({ ...entry, note: 'Edited' })).rejects.toThrow('full');
    await device.restart();

    expect(listNotes()).toEqual(['Unsent']);
  });

  test('a failed save is not sent later when the storage retains its value, as on iOS', async () => {
    vi.spyOn(device.cacheStorage, 'setItem').mockImplementationOnce(async (key, value) => {
      device.cacheStorage.items.set(key, value);
      throw new Error('Failed to write manifest file.');
    });

    await expect(device.actions.saveLogEntry(buildLogDraft())).rejects.toThrow('manifest');
    await device.restart();

    expect(device.listLogEntries()).toEqual([]);
  });

  test('a sent record that could not be cached is still shown after an offline restart', async () => {
    device.network.setOnline(false);
    await device.actions.saveLogEntry(buildLogDraft({ note: 'Sent' }));
    device.cacheStorage.setFull(true);
    await device.reconnect();

    device.network.setOnline(false);
    await device.restart();

    expect(listNotes()).toEqual(['Sent']);
  });

  test('pulled records are shown, and persisted once there is space', async () => {
    const entry = buildLogDraft({ note: 'Pulled' });
    await patient.api.putLogEntry(entry.id, entry);
    device.cacheStorage.setFull(true);
    await device.refresh();
    expect(listNotes()).toEqual(['Pulled']);

    device.cacheStorage.setFull(false);
    await device.refresh();
    device.network.setOnline(false);
    await device.restart();

    expect(listNotes()).toEqual(['Pulled']);
  });

  test('the stored cursor does not pass a record that could not be written', async () => {
    const entry = buildLogDraft({ note: 'Pulled' });
    await patient.api.putLogEntry(entry.id, entry);
    vi.spyOn(device.cacheStorage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
    await device.refresh();

    await device.restart();
    await device.refresh();

    expect(listNotes()).toEqual(['Pulled']);
  });

  test('a record that moved to another row is listed once after a partial write', async () => {
    const entries = Array.from({ length: 8 }, () => buildJournalDraft());
    for (const entry of entries) await device.actions.saveJournalEntry(entry);
    await device.refresh();
    await app.admin.api.createJournalComment(patient.id, entries[0].id, { body: 'Thank you' });
    const { setItem } = device.cacheStorage;
    vi.spyOn(device.cacheStorage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValueOnce(new Error('disk is full'));
    await device.refresh();

    await device.restart();
    await device.refresh();

    expect(device.listJournalEntries()).toHaveLength(8);
  });

  test('a persisted value returns to what is stored', async () => {
    await device.values.setValue('checkedKeys', ['oats']);
    await device.restart();
    device.cacheStorage.setFull(true);

    await expect(device.values.setValue('checkedKeys', ['oats', 'milk'])).rejects.toThrow('full');

    expect(device.values.store.getState()).toEqual({ checkedKeys: ['oats'] });
  });
});

describe('with unreadable storage', () => {
  beforeEach(async () => {
    await device.actions.saveLogEntry(buildLogDraft({ note: 'Confirmed' }));
    await device.refresh();
    device.network.setOnline(false);
    await device.actions.saveLogEntry(buildLogDraft({ note: 'Unsent' }));
  });

  test('the app starts offline with her unsent records when the whole cache is corrupt', async () => {
    device.cacheStorage.corruptItems('/cache/');

    await device.restart();

    expect(device.getSession().status).toBe('signed_in');
    expect(listNotes()).toEqual(['Unsent']);
  });

  test.each(['logEntries', 'metadata'])('a corrupt %s row is fetched again', async (rowName) => {
    device.cacheStorage.corruptItems(`/cache/${rowName}`);
    await device.restart();

    await device.reconnect();
    device.network.setOnline(false);
    await device.restart();

    expect(listNotes()).toEqual(['Confirmed', 'Unsent']);
  });

  test('a missing cache row is fetched again', async () => {
    await device.cacheStorage.removeItems(device.listStorageKeys('/cache/logEntries'));
    await device.restart();

    await device.reconnect();

    expect(listNotes()).toEqual(['Confirmed', 'Unsent']);
  });

  test('a cache of another format version is not used', async () => {
    const [key] = device.listStorageKeys('/cache/metadata');
    const row = JSON.parse(device.cacheStorage.items.get(key));
    device.cacheStorage.items.set(key, JSON.stringify({ ...row, formatVersion: 0 }));

    await device.restart();

    expect(device.getState().cache).toMatchObject({ cursor: null, logEntries: [] });
  });

  describe('a corrupt queue row', () => {
    const entry = buildLogDraft({ note: 'Corrupt' });

    beforeEach(async () => {
      await device.actions.saveLogEntry(entry);
      device.cacheStorage.corruptItems(entry.id);
      await device.restart();
    });

    test('does not affect the other unsent records', () => {
      expect(listNotes()).toEqual(['Confirmed', 'Unsent']);
    });

    test('is reported until she discards it', async () => {
      expect(device.getState().unreadableRecordIds).toEqual([entry.id]);

      await device.actions.discardUnreadableWrites();
      await device.restart();

      expect(device.getState().unreadableRecordIds).toEqual([]);
    });

    test('that she has saved again is not discarded', async () => {
      await device.actions.saveLogEntry({ ...entry, note: 'Saved again' });

      await device.actions.discardUnreadableWrites();
      await device.restart();

      expect(listNotes()).toContain('Saved again');
    });
  });
});
