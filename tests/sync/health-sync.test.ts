import { healthTypeSchema } from '@sorrel/contracts';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createSampleHealthData } from '../../dev/fakes/mobile/sample-health-data';
import { startTestApp } from '../api/support/test-app';
import { buildLogDraft, startSignedInDevice } from './test-device';

const NOW = new Date('2027-01-10T20:00-05:00');
const TODAY = '2027-01-10';
const MORNING = new Date('2027-01-10T08:00-05:00');
const IMPORT_REQUEST = 'POST /me/health-imports';

const app = await startTestApp({ now: NOW });
let patient;
let device;
let healthStore;

beforeEach(async () => {
  patient = await app.createPatient();
  device = await startSignedInDevice(app, patient);
  healthStore = device.healthStore;
});

async function shareTypes(...types) {
  for (const type of types) await patient.api.putHealthConsent(type, { granted: true });
  await device.refresh();
}

async function fetchTodayTotals() {
  const range = { fromDate: TODAY, toDate: TODAY };
  return (await app.admin.api.listDayTotals(patient.id, range)).items[0];
}

function saveManualEntry(type, values) {
  return device.actions.saveLogEntry(buildLogDraft({ type, values }, NOW));
}

function createWaterSamples(date, length) {
  const at = new Date(`${date}T08:00-05:00`);
  return Array.from({ length }, (_, index) => ({ id: `${date}-${index}`, at, ml: 50 }));
}

describe('importing', () => {
  test('staff see all six types', async () => {
    healthStore.data = createSampleHealthData(TODAY, 1, device.clock.getTimeZone());

    await shareTypes(...healthTypeSchema.options);

    expect(await fetchTodayTotals()).toMatchObject({
      stepCount: 5200,
      kcalBurned: 320,
      weightKg: 72,
      sleepMin: 435,
      waterMl: 500,
      activityMin: 35,
    });
  });

  test('the first sync imports 30 days', async () => {
    healthStore.data.steps = { '2026-12-11': 3100, '2026-12-12': 3000 };

    await shareTypes('steps');

    expect(device.listLogEntries()).toMatchObject([{ localDate: '2026-12-12', source: 'health' }]);
  });

  test('a later sync updates the daily totals in place', async () => {
    healthStore.data.steps[TODAY] = 4200;
    healthStore.data.active_energy[TODAY] = 200;
    await shareTypes('steps', 'active_energy');

    healthStore.data.steps[TODAY] = 6000;
    healthStore.data.active_energy[TODAY] = 450;
    await device.refresh();
    await device.refresh();

    expect(device.listLogEntries()).toHaveLength(2);
    expect(await fetchTodayTotals()).toMatchObject({ stepCount: 6000, kcalBurned: 450 });
  });

  test('an empty read keeps the imported total', async () => {
    healthStore.data.steps[TODAY] = 4200;
    await shareTypes('steps');

    healthStore.data.steps = {};
    await device.refresh();

    expect(device.health.store.getState().results.steps).toBe('no_data');
    expect((await fetchTodayTotals()).stepCount).toBe(4200);
  });

  test("the store's step total replaces a manual entry", async () => {
    await saveManualEntry('steps', { count: 1000 });
    healthStore.data.steps[TODAY] = 4200;

    await shareTypes('steps');

    expect((await fetchTodayTotals()).stepCount).toBe(4200);
  });

  test('an imported workout adds no kcal to active energy', async () => {
    await saveManualEntry('activity', { name: 'Gardening', minutes: 20, kcal: 100 });
    healthStore.data.active_energy[TODAY] = 500;
    healthStore.data.workouts = [
      { id: 'run', at: MORNING, activityType: 'Running', minutes: 30, kcal: 300 },
    ];

    await shareTypes('active_energy', 'workouts');

    expect((await fetchTodayTotals()).kcalBurned).toBe(600);
  });

  test('a sample that was deleted from the store is removed', async () => {
    healthStore.data.water = createWaterSamples(TODAY, 2);
    await shareTypes('water');

    healthStore.data.water.pop();
    await device.refresh();

    expect(device.listLogEntries()).toHaveLength(1);
  });

  test('more than 1,000 samples are imported in several requests', async () => {
    healthStore.data.water = [
      ...createWaterSamples('2026-12-20', 600),
      ...createWaterSamples(TODAY, 600),
    ];

    await shareTypes('water');

    expect(device.listLogEntries()).toHaveLength(1200);
  });

  test('syncs that are requested together run once', async () => {
    healthStore.data.steps[TODAY] = 4200;
    await shareTypes('steps');
    device.network.requests.length = 0;

    await Promise.all([
      device.health.syncHealthData(),
      device.health.syncHealthData(),
      device.health.syncHealthData(),
    ]);

    expect(device.network.requests).toEqual([IMPORT_REQUEST, 'GET /me/changes']);
  });

  test('a sync that is requested during another starts after it', async () => {
    healthStore.data.steps[TODAY] = 4200;
    await shareTypes('steps');
    device.network.requests.length = 0;
    let secondSync;
    vi.spyOn(healthStore, 'connectStore').mockImplementationOnce(async () => {
      secondSync = device.health.syncHealthData();
      return 'available';
    });

    await device.health.syncHealthData();
    await secondSync;

    const syncRequests = [IMPORT_REQUEST, 'GET /me/changes'];
    expect(device.network.requests).toEqual([...syncRequests, ...syncRequests]);
  });
});

describe('failures', () => {
  test('a type that cannot be read does not stop the others', async () => {
    healthStore.failingTypes.add('steps');
    healthStore.data.water = createWaterSamples(TODAY, 1);

    await shareTypes('steps', 'water');

    expect(device.health.store.getState().results).toEqual({ steps: 'failed', water: 'imported' });
  });

  test('the next sync resumes an import whose second request failed', async () => {
    healthStore.data.water = [
      ...createWaterSamples('2026-12-20', 600),
      ...createWaterSamples('2026-12-28', 600),
    ];
    const { api } = device.getSession();
    const { importHealthEntries } = api;
    vi.spyOn(api, 'importHealthEntries')
      .mockImplementationOnce(importHealthEntries)
      .mockRejectedValueOnce(new Error('Simulated failure'));
    await shareTypes('water');

    await device.refresh();

    expect(device.listLogEntries()).toHaveLength(1200);
  });

  test('30 days are imported once a hidden HealthKit denial ends', async () => {
    healthStore.storeType = 'healthkit';
    healthStore.deniedTypes.add('steps');
    healthStore.data.steps['2026-12-20'] = 3000;
    await shareTypes('steps');

    healthStore.deniedTypes.clear();
    await device.refresh();

    expect(device.listLogEntries()).toMatchObject([{ localDate: '2026-12-20' }]);
  });
});

describe('consent', () => {
  test('no health request is sent while nothing is shared', async () => {
    healthStore.data.steps[TODAY] = 4200;
    device.network.requests.length = 0;

    await device.refresh();

    expect(device.network.requests).toEqual(['GET /me/changes']);
  });

  test('a type that another device shares is not sent', async () => {
    const otherSession = await app.signInPatient(patient.email);
    await otherSession.api.putHealthConsent('steps', { granted: true });
    healthStore.data.steps[TODAY] = 4200;

    await device.refresh();

    expect(device.network.requests).not.toContain(IMPORT_REQUEST);
  });

  test.each([
    ['turns the type off', () => device.health.stopSharing('water')],
    ['signs out', () => device.sessionActions.signOut()],
  ])('nothing is sent when she %s during the read', async (_description, interruptSync) => {
    vi.spyOn(healthStore, 'readWaterSamples').mockImplementation(async () => {
      await interruptSync();
      return createWaterSamples(TODAY, 1);
    });

    await shareTypes('water');

    expect(healthStore.readWaterSamples).toHaveBeenCalled();
    expect(device.network.requests).not.toContain(IMPORT_REQUEST);
  });

  test('a manual steps entry counts after permission is revoked in Health Connect', async () => {
    healthStore.data.steps[TODAY] = 4200;
    await shareTypes('steps');

    healthStore.deniedTypes.add('steps');
    await saveManualEntry('steps', { count: 7000 });
    await device.refresh();

    expect((await fetchTodayTotals()).stepCount).toBe(7000);
  });
});
