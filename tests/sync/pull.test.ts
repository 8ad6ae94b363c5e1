import { addDays, DAY_MS } from '@sorrel/domain';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { getTargetChanges } from '../../apps/mobile/src/sync/apply-plan-update';
import { startTestApp } from '../api/support/test-app';
import { buildPlanItem, getClinicDate, publishPlan } from '../support/builders';
import { buildJournalDraft, buildLogDraft, startSignedInDevice } from './test-device';

const app = await startTestApp();
let patient;
let device;

beforeEach(async () => {
  patient = await app.createPatient();
  device = await startSignedInDevice(app, patient);
});

test('a pull reads every page', async () => {
  const entries = Array.from({ length: 105 }, () => buildJournalDraft());
  for (const entry of entries) await patient.api.putJournalEntry(entry.id, entry);
  device.network.requests.length = 0;

  await device.refresh();

  expect(device.listJournalEntries()).toHaveLength(105);
  expect(device.network.requests).toEqual(['GET /me/changes', 'GET /me/changes']);
});

test('a pull keeps a profile field that changed during its request', async () => {
  await patient.api.updateProfile({ name: 'Dana W.' });
  const { api } = device.getSession();
  const { getChanges } = api;
  vi.spyOn(api, 'getChanges').mockImplementationOnce((query) => {
    device.actions.updateCachedProfile((profile) => ({ ...profile, unreadMessageCount: 1 }));
    return getChanges(query);
  });

  await device.refresh();

  expect(device.getState().cache.profile).toMatchObject({ name: 'Dana W.', unreadMessageCount: 1 });
});

test('pullToCursor makes no request when the cache has the cursor', async () => {
  device.network.requests.length = 0;

  await device.actions.pullToCursor(device.getState().cache.cursor);

  expect(device.network.requests).toEqual([]);
});

describe('a device clock that is 100 days later', () => {
  beforeEach(async () => {
    await publishPlan(app.admin, patient.id, { items: [buildPlanItem()] });
    await device.actions.saveLogEntry(buildLogDraft());
    await device.actions.saveJournalEntry(buildJournalDraft());
    await device.refresh();
    device.clock.setNow(new Date(Date.now() + 100 * DAY_MS));
    await device.refresh();
  });

  test('prunes logs and plan items from storage and keeps the journal', () => {
    expect(device.listStorageKeys('/cache/').sort()).toEqual([
      expect.stringContaining('/journalEntries/'),
      expect.stringContaining('/metadata'),
    ]);
  });

  test('gets the pruned records back when it is corrected', async () => {
    device.clock.setNow(new Date());

    await device.refresh();

    expect(device.listLogEntries()).toHaveLength(1);
    expect(device.getState().cache.planItems).toHaveLength(1);
  });
});

describe('plan changes', () => {
  const date = addDays(getClinicDate(), 2);
  const breakfast = buildPlanItem({ date, slot: 'breakfast', title: 'Porridge' });
  const lunch = buildPlanItem({ date, slot: 'lunch', title: 'Soup' });
  const dinner = buildPlanItem({ date, slot: 'dinner', title: 'Trout' });

  async function publishAndPull(changes) {
    await publishPlan(app.admin, patient.id, changes);
    await device.refresh();
  }

  function listChanges() {
    return device.getState().cache.planChanges.map(({ type, item }) => `${type} ${item.title}`);
  }

  beforeEach(() => publishAndPull({ items: [breakfast, lunch] }));

  test('are not announced for the first plan', () => {
    expect(device.getState().cache).toMatchObject({ plan: { isSeen: true }, planChanges: [] });
  });

  test('accumulate over unseen versions and restarts', async () => {
    await publishAndPull({ items: [{ ...lunch, title: 'Salad' }] });
    await device.restart();
    await publishAndPull({ items: [{ ...lunch, title: 'Wrap' }, dinner] });

    expect(listChanges()).toEqual(['removed Porridge', 'changed Wrap', 'added Trout']);
    expect(device.getState().cache.planChanges[1].previousItem.title).toBe('Soup');
  });

  test('start from the version that she last saw', async () => {
    await publishAndPull({ items: [lunch] });
    device.actions.markPlanSeen();

    await publishAndPull({ items: [lunch, dinner] });

    expect(listChanges()).toEqual(['added Trout']);
    expect(device.getState().cache.plan.isSeen).toBe(false);
  });

  test('are not announced when a later version reverts them', async () => {
    await publishAndPull({ items: [dinner] });
    await publishAndPull({ items: [breakfast, lunch] });

    expect(device.getState().cache).toMatchObject({ plan: { isSeen: true }, planChanges: [] });
  });

  test('compare targets with those that she last saw', async () => {
    await publishAndPull({ targets: { kcal: 1_700 } });
    await publishAndPull({ targets: { kcal: 1_600 } });

    expect(getTargetChanges(device.getState().cache.plan)).toEqual([
      { field: 'kcal', previousValue: 1_800, value: 1_600 },
    ]);
  });
});

test('a changed target is listed while the note of the first version is unseen', async () => {
  await publishPlan(app.admin, patient.id, { items: [buildPlanItem()], note: 'Welcome' });
  await device.refresh();

  await publishPlan(app.admin, patient.id, { targets: { kcal: 1_600 } });
  await device.refresh();

  expect(getTargetChanges(device.getState().cache.plan)).toMatchObject([{ value: 1_600 }]);
});

describe('plan notes', () => {
  function publishNote(note) {
    return publishPlan(app.admin, patient.id, { note });
  }

  async function pullUnreadNotes() {
    await device.refresh();
    const { isSeen, notes } = device.getState().cache.plan;
    return isSeen ? [] : notes.map(({ note }) => note);
  }

  test('start with the latest one on a device that has no plan', async () => {
    for (const note of ['Welcome', 'More fiber', null]) await publishNote(note);

    expect(await pullUnreadNotes()).toEqual(['More fiber']);
  });

  test('accumulate over unread and missed versions', async () => {
    await publishNote('Welcome');
    await device.refresh();

    await publishNote('More fiber');
    await publishNote(null);

    expect(await pullUnreadNotes()).toEqual(['Welcome', 'More fiber']);
  });

  test('are not repeated once she has read them', async () => {
    await publishNote('Welcome');
    await device.refresh();
    device.actions.markPlanSeen();

    await publishNote('More fiber');

    expect(await pullUnreadNotes()).toEqual(['More fiber']);
  });
});
