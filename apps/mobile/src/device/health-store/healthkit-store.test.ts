import { NativeModules } from 'react-native';

import { healthKitStore } from './healthkit-store';

// Only the native module is mocked, so these tests also cover the patch to the library's index.js.
jest.mock('react-native-health', () => {
  // The New Architecture puts a module's methods on its prototype.
  jest.requireActual('react-native').NativeModules.AppleHealthKit = Object.create({
    isAvailable: jest.fn(),
    initHealthKit: jest.fn(),
    getDailyStepCountSamples: jest.fn(),
    getActiveEnergyBurned: jest.fn(),
    getWeightSamples: jest.fn(),
    getWaterSamples: jest.fn(),
    getAnchoredWorkouts: jest.fn(),
    getSleepSamples: jest.fn(),
  });
  return jest.requireActual('react-native-health');
});

const DAY = { start: new Date('2027-01-10T05:00Z'), end: new Date('2027-01-11T05:00Z') };
const START_DATE = '2027-01-10T08:00:00.000-0500';
const END_DATE = '2027-01-10T09:00:00.000-0500';
const START = new Date('2027-01-10T13:00Z');
const END = new Date('2027-01-10T14:00Z');
const WORKOUT = {
  id: 'A1',
  activityName: 'Walking',
  start: START_DATE,
  end: END_DATE,
  duration: 2700,
  calories: 180.5,
};

function mockReply(methodName, reply, error = null) {
  return NativeModules.AppleHealthKit[methodName].mockImplementation((...args) =>
    args.at(-1)(error, reply),
  );
}

function getLastOptions(method) {
  return method.mock.lastCall[0];
}

describe('access', () => {
  it.each([
    [true, 'available'],
    [false, 'unavailable'],
  ])('maps isAvailable %s to %s', async (isAvailable, expectedAvailability) => {
    mockReply('isAvailable', isAvailable);

    expect(await healthKitStore.connectStore()).toBe(expectedAvailability);
  });

  it.each([
    ['steps', 'StepCount'],
    ['active_energy', 'ActiveEnergyBurned'],
    ['weight', 'Weight'],
    ['sleep', 'SleepAnalysis'],
    ['water', 'Water'],
    ['workouts', 'Workout'],
  ])('requests only read permission for %s', async (type, expectedPermission) => {
    const method = mockReply('initHealthKit', true);

    await healthKitStore.requestPermissions([type]);

    expect(getLastOptions(method)).toEqual({
      permissions: { read: [expectedPermission], write: [] },
    });
  });

  it('rejects a read with the error object of a locked device as the cause', async () => {
    const error = {
      code: 'ECOM.APPLE.HEALTHKIT6',
      message: 'Protected health data is inaccessible',
    };
    mockReply('getSleepSamples', undefined, error);

    await expect(healthKitStore.readSleepIntervals(DAY)).rejects.toHaveProperty('cause', error);
  });
});

describe('daily totals', () => {
  it("sums HealthKit's merged values, not the values per source", async () => {
    const metadata = [
      { sourceName: 'iPhone', quantity: 4000 },
      { sourceName: 'Watch', quantity: 4100 },
    ];
    mockReply('getDailyStepCountSamples', [
      { value: 100, startDate: END_DATE, metadata: [] },
      { value: 4100, startDate: START_DATE, metadata },
    ]);

    expect(await healthKitStore.readDailyTotal('steps', DAY)).toBe(4200);
  });

  it('includes the last hour of a 25-hour day and excludes the bucket after it', async () => {
    const day = { start: new Date('2027-11-07T04:00Z'), end: new Date('2027-11-08T05:00Z') };
    mockReply('getDailyStepCountSamples', [
      { value: 20, startDate: '2027-11-08T00:00:00.000-0500' },
      { value: 300, startDate: '2027-11-07T23:00:00.000-0500' },
    ]);

    expect(await healthKitStore.readDailyTotal('steps', day)).toBe(300);
  });

  it('queries active energy in kilocalories, with dates in the format that the library parses', async () => {
    const method = mockReply('getActiveEnergyBurned', []);

    await healthKitStore.readDailyTotal('active_energy', DAY);

    expect(getLastOptions(method)).toEqual({
      startDate: '2027-01-10T05:00:00.000Z',
      endDate: '2027-01-11T05:00:00.000Z',
      period: 60,
      unit: 'kilocalorie',
    });
  });

  it('returns 0 for an empty read', async () => {
    mockReply('getDailyStepCountSamples', []);

    expect(await healthKitStore.readDailyTotal('steps', DAY)).toBe(0);
  });
});

describe('samples', () => {
  it('reads weight in grams and returns kilograms', async () => {
    const method = mockReply('getWeightSamples', [
      { id: 'A1', value: 70_500, startDate: START_DATE },
    ]);

    const samples = await healthKitStore.readWeightSamples(DAY);

    expect(getLastOptions(method).unit).toBe('gram');
    expect(samples).toEqual([{ id: 'A1', at: START, weightKg: 70.5 }]);
  });

  it('converts water from liters to milliliters', async () => {
    mockReply('getWaterSamples', [{ id: 'A1', value: 0.25, startDate: START_DATE }]);

    expect(await healthKitStore.readWaterSamples(DAY)).toEqual([{ id: 'A1', at: START, ml: 250 }]);
  });

  it("uses a workout's duration, which excludes pauses", async () => {
    mockReply('getAnchoredWorkouts', { anchor: 'YQ==', data: [WORKOUT] });

    expect(await healthKitStore.readWorkoutSamples(DAY)).toEqual([
      { id: 'A1', at: START, activityType: 'Walking', minutes: 45, kcal: 180.5 },
    ]);
  });

  it('returns null for the type and energy that a workout lacks', async () => {
    const workout = { ...WORKOUT, activityName: 'Other', calories: 0, metadata: null };
    mockReply('getAnchoredWorkouts', { anchor: 'YQ==', data: [workout] });

    expect(await healthKitStore.readWorkoutSamples(DAY)).toMatchObject([
      { activityType: null, kcal: null },
    ]);
  });

  it.each([
    ['INBED', 'in_bed'],
    ['ASLEEP', 'asleep'],
    ['CORE', 'asleep'],
    ['DEEP', 'asleep'],
    ['REM', 'asleep'],
  ])('maps the sleep value %s to %s', async (value, stage) => {
    mockReply('getSleepSamples', [{ value, startDate: START_DATE, endDate: END_DATE }]);

    expect(await healthKitStore.readSleepIntervals(DAY)).toEqual([
      { stage, start: START, end: END },
    ]);
  });

  it.each(['AWAKE', 'UNKNOWN'])('omits the sleep value %s', async (value) => {
    mockReply('getSleepSamples', [{ value, startDate: START_DATE, endDate: END_DATE }]);

    expect(await healthKitStore.readSleepIntervals(DAY)).toEqual([]);
  });
});
