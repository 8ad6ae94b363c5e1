import { readHealthEntries } from '@sorrel/domain';
import {
  aggregateRecord,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SleepStageType,
} from 'react-native-health-connect';

import { healthConnectStore } from './health-connect-store';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const DAY = { start: new Date('2027-01-10T05:00Z'), end: new Date('2027-01-11T05:00Z') };
const TIME = '2027-01-10T13:00:00Z';
const METADATA = { id: 'a1' };
const NIGHT = { startTime: '2027-01-10T04:00:00Z', endTime: '2027-01-10T12:00:00Z' };
const AWAKE_IN_BED_STAGE = 7;

function mockRecords(...records) {
  readRecords.mockResolvedValue({ records, pageToken: null });
}

/** The night from 23:00 to 07:00 in New York, with 40 minutes in `middleStage`. */
function createSleepSession(middleStage) {
  return {
    ...NIGHT,
    stages: [
      { stage: SleepStageType.LIGHT, startTime: NIGHT.startTime, endTime: '2027-01-10T08:00:00Z' },
      { stage: middleStage, startTime: '2027-01-10T08:00:00Z', endTime: '2027-01-10T08:40:00Z' },
      { stage: SleepStageType.REM, startTime: '2027-01-10T08:40:00Z', endTime: NIGHT.endTime },
    ],
  };
}

async function readSleepMinutes() {
  const [entry] = await readHealthEntries('sleep', {
    reader: healthConnectStore,
    range: { fromDate: '2027-01-10', toDate: '2027-01-10' },
    timeZone: 'America/New_York',
  });
  return entry.values.minutes;
}

beforeEach(() => jest.clearAllMocks());

describe('access', () => {
  it('initializes the client when Health Connect is available', async () => {
    getSdkStatus.mockResolvedValue(3);

    expect(await healthConnectStore.connectStore()).toBe('available');
    expect(initialize).toHaveBeenCalledTimes(1);
  });

  it.each([
    [1, 'unavailable'],
    [2, 'install_required'],
  ])('maps SDK status %i to %s without initializing', async (status, expectedAvailability) => {
    getSdkStatus.mockResolvedValue(status);

    expect(await healthConnectStore.connectStore()).toBe(expectedAvailability);
    expect(initialize).not.toHaveBeenCalled();
  });

  it.each([
    ['steps', 'Steps'],
    ['active_energy', 'ActiveCaloriesBurned'],
    ['weight', 'Weight'],
    ['sleep', 'SleepSession'],
    ['water', 'Hydration'],
    ['workouts', 'ExerciseSession'],
  ])('requests only read permission for %s', async (type, recordType) => {
    await healthConnectStore.requestPermissions([type]);

    expect(requestPermission).toHaveBeenCalledWith([{ accessType: 'read', recordType }]);
  });

  it('lists only the types with read permission', async () => {
    getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: 'SleepSession' },
      { accessType: 'write', recordType: 'Steps' },
    ]);

    expect(await healthConnectStore.getPermittedTypes()).toEqual(['sleep']);
  });
});

describe('daily totals', () => {
  it('aggregates steps between the exact instants of a 23-hour day', async () => {
    const day = { start: new Date('2027-03-14T05:00Z'), end: new Date('2027-03-15T04:00Z') };
    aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 4200, dataOrigins: [] });

    expect(await healthConnectStore.readDailyTotal('steps', day)).toBe(4200);
    expect(aggregateRecord).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-03-14T05:00:00.000Z',
        endTime: '2027-03-15T04:00:00.000Z',
      },
    });
  });

  it('returns active energy in kilocalories', async () => {
    aggregateRecord.mockResolvedValue({
      ACTIVE_CALORIES_TOTAL: { inCalories: 450_000, inKilocalories: 450 },
    });

    expect(await healthConnectStore.readDailyTotal('active_energy', DAY)).toBe(450);
  });
});

describe('samples', () => {
  it('returns weight in kilograms', async () => {
    mockRecords({ metadata: METADATA, time: TIME, weight: { inGrams: 70_500, inKilograms: 70.5 } });

    expect(await healthConnectStore.readWeightSamples(DAY)).toEqual([
      { id: 'a1', at: new Date(TIME), weightKg: 70.5 },
    ]);
  });

  it.each([null, ''])('reads pages until the page token is %p', async (lastPageToken) => {
    const createRecord = (inMilliliters) => ({
      metadata: METADATA,
      startTime: TIME,
      volume: { inMilliliters },
    });
    readRecords
      .mockResolvedValueOnce({ records: [createRecord(250)], pageToken: 'page-2' })
      .mockResolvedValueOnce({ records: [createRecord(300)], pageToken: lastPageToken });

    const samples = await healthConnectStore.readWaterSamples(DAY);

    expect(samples.map(({ ml }) => ml)).toEqual([250, 300]);
    expect(readRecords.mock.calls.map(([, { pageToken }]) => pageToken)).toEqual([
      undefined,
      'page-2',
    ]);
  });

  it.each([
    [ExerciseType.STRENGTH_TRAINING, 'STRENGTH_TRAINING'],
    [ExerciseType.OTHER_WORKOUT, null],
    [999, null],
  ])('converts a workout of exercise type %i', async (exerciseType, activityType) => {
    mockRecords({
      metadata: METADATA,
      startTime: TIME,
      endTime: '2027-01-10T13:45:00Z',
      exerciseType,
    });

    expect(await healthConnectStore.readWorkoutSamples(DAY)).toEqual([
      { id: 'a1', at: new Date(TIME), activityType, minutes: 45, kcal: null },
    ]);
  });
});

describe('sleep', () => {
  it.each([SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED_STAGE])(
    'does not count stage %i as sleep',
    async (stage) => {
      mockRecords(createSleepSession(stage));

      expect(await readSleepMinutes()).toBe(440);
    },
  );

  it('counts the whole of a session without stages', async () => {
    mockRecords({ ...NIGHT, stages: [] });

    expect(await readSleepMinutes()).toBe(480);
  });

  it('adds a night without stages to a nap with stages', async () => {
    const nap = { startTime: '2027-01-10T19:00:00Z', endTime: '2027-01-10T19:30:00Z' };
    mockRecords(
      { ...NIGHT, stages: [] },
      { ...nap, stages: [{ ...nap, stage: SleepStageType.LIGHT }] },
    );

    expect(await readSleepMinutes()).toBe(510);
  });

  it("prefers one source's stages to another source's session without stages", async () => {
    mockRecords({ ...NIGHT, stages: [] }, createSleepSession(SleepStageType.AWAKE));

    expect(await readSleepMinutes()).toBe(440);
  });
});
