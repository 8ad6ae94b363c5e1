import { describe, expect, it } from 'vitest';

import { readHealthEntries } from './health-entries';
import { getHealthSyncRange } from './sync-range';

const TIME_ZONE = 'America/New_York';
const JANUARY_10 = { fromDate: '2027-01-10', toDate: '2027-01-10' };
const EVENING = new Date('2027-01-10T22:00-05:00');

function readEntries(type, reader, range = JANUARY_10) {
  return readHealthEntries(type, { reader, range, timeZone: TIME_ZONE });
}

/** Like both stores, returns the samples that start in the interval. */
function filterByStart(samples, interval) {
  return samples.filter(({ start }) => interval.start <= start && start < interval.end);
}

function createSleepReader(...spans) {
  const samples = spans.map(([start, end]) => ({
    stage: 'asleep',
    start: new Date(start),
    end: new Date(end),
  }));
  return { readSleepIntervals: async (interval) => filterByStart(samples, interval) };
}

describe('daily totals', () => {
  it('identifies a total by its type and date, so that a later read updates it', async () => {
    const entries = await readEntries('steps', { readDailyTotal: async () => 4200 });

    expect(entries).toEqual([
      {
        externalId: 'steps:2027-01-10',
        at: '2027-01-10T05:00:00.000Z',
        localDate: '2027-01-10',
        utcOffsetMinutes: -300,
        values: { count: 4200 },
      },
    ]);
  });

  it('rounds active energy to whole kcal', async () => {
    const [entry] = await readEntries('active_energy', { readDailyTotal: async () => 449.6 });

    expect(entry.values).toEqual({ kcal: 450 });
  });

  it('treats a total of 0 as no data', async () => {
    expect(await readEntries('steps', { readDailyTotal: async () => 0 })).toEqual([]);
  });

  it('separates steps at local midnight after a 23-hour day', async () => {
    const samples = [
      { start: new Date('2027-03-14T23:30-04:00'), count: 300 },
      { start: new Date('2027-03-15T00:30-04:00'), count: 200 },
    ];
    const readDailyTotal = async (_type, day) =>
      filterByStart(samples, day).reduce((total, { count }) => total + count, 0);

    const entries = await readEntries(
      'steps',
      { readDailyTotal },
      { fromDate: '2027-03-14', toDate: '2027-03-15' },
    );

    expect(entries).toMatchObject([
      { localDate: '2027-03-14', values: { count: 300 } },
      { localDate: '2027-03-15', values: { count: 200 } },
    ]);
  });
});

describe('sleep', () => {
  it('reads the whole night when the last sync was in the middle of it', async () => {
    const reader = createSleepReader(
      ['2027-01-09T23:00-05:00', '2027-01-10T02:45-05:00'],
      ['2027-01-10T02:45-05:00', '2027-01-10T06:00-05:00'],
    );
    const range = getHealthSyncRange('2027-01-10T07:45:00.000Z', EVENING, TIME_ZONE);

    expect(await readEntries('sleep', reader, range)).toMatchObject([
      { externalId: 'sleep:2027-01-10', localDate: '2027-01-10', values: { minutes: 420 } },
    ]);
  });

  it('counts a sample that starts before the first night of the range', async () => {
    const reader = createSleepReader(['2027-01-09T17:00-05:00', '2027-01-10T01:00-05:00']);

    expect(await readEntries('sleep', reader)).toMatchObject([{ values: { minutes: 420 } }]);
  });
});

describe('samples', () => {
  it("uses the store's id and the local date", async () => {
    const readWaterSamples = async () => [{ id: 'water-1', at: EVENING, ml: 236.588 }];

    expect(await readEntries('water', { readWaterSamples })).toEqual([
      {
        externalId: 'water-1',
        at: '2027-01-11T03:00:00.000Z',
        localDate: '2027-01-10',
        utcOffsetMinutes: -300,
        values: { ml: 237 },
      },
    ]);
  });

  it('omits a sample outside the range', async () => {
    const at = new Date('2027-01-09T23:59-05:00');
    const readWaterSamples = async () => [{ id: 'water-1', at, ml: 250 }];

    expect(await readEntries('water', { readWaterSamples })).toEqual([]);
  });

  it('keeps three decimals of a weight', async () => {
    const readWeightSamples = async () => [{ id: 'weight-1', at: EVENING, weightKg: 68.49244787 }];

    const [entry] = await readEntries('weight', { readWeightSamples });

    expect(entry.values).toEqual({ weightKg: 68.492 });
  });

  it("rounds a workout's minutes and kcal", async () => {
    const workout = {
      id: 'workout-1',
      at: EVENING,
      activityType: 'Yoga',
      minutes: 29.7,
      kcal: 99.5,
    };

    const [entry] = await readEntries('workouts', { readWorkoutSamples: async () => [workout] });

    expect(entry.values).toEqual({ name: 'Yoga', minutes: 30, kcal: 100 });
  });

  it.each([
    ['TraditionalStrengthTraining', 'Traditional strength training'],
    ['STRENGTH_TRAINING', 'Strength training'],
    [null, 'Workout'],
  ])('names the activity type %s "%s"', async (activityType, expectedName) => {
    const workout = { id: 'workout-1', at: EVENING, activityType, minutes: 30, kcal: null };

    const [entry] = await readEntries('workouts', { readWorkoutSamples: async () => [workout] });

    expect(entry.values.name).toBe(expectedName);
  });
});
