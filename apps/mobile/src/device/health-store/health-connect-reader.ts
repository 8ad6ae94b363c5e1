import {
  MINUTE_MS,
  type DailyTotalType,
  type HealthReader,
  type SleepInterval,
  type TimeInterval,
  type WaterSample,
  type WeightSample,
  type WorkoutSample,
} from '@sorrel/domain';
import {
  aggregateRecord,
  ExerciseType,
  readRecords,
  SleepStageType,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

const SLEEP_STAGES: Partial<Record<number, SleepInterval['stage']>> = {
  [SleepStageType.UNKNOWN]: 'in_bed',
  [SleepStageType.SLEEPING]: 'asleep',
  [SleepStageType.LIGHT]: 'asleep',
  [SleepStageType.DEEP]: 'asleep',
  [SleepStageType.REM]: 'asleep',
};

const ACTIVITY_TYPES = new Map<number, string>(
  Object.entries(ExerciseType)
    .filter(([, code]) => code !== ExerciseType.OTHER_WORKOUT)
    .map(([name, code]) => [code, name]),
);

function createFilter({ start, end }: TimeInterval): ReadRecordsOptions['timeRangeFilter'] {
  return { operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() };
}

/** `metadata.id` is typed as optional because the library uses one type for reads and inserts. */
function getRecordId({ metadata }: { metadata?: { id?: string } }): string {
  if (!metadata?.id) throw new Error('Health Connect returned a record without metadata.id');
  return metadata.id;
}

async function readAllRecords<Type extends RecordType>(
  recordType: Type,
  interval: TimeInterval,
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = createFilter(interval);
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    records.push(...page.records);
    // The last page's token is null or empty, depending on the Android version.
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

async function readDailyTotal(type: DailyTotalType, day: TimeInterval): Promise<number> {
  const timeRangeFilter = createFilter(day);
  if (type === 'steps') {
    const steps = await aggregateRecord({ recordType: 'Steps', timeRangeFilter });
    return steps.COUNT_TOTAL;
  }
  const energy = await aggregateRecord({ recordType: 'ActiveCaloriesBurned', timeRangeFilter });
  return energy.ACTIVE_CALORIES_TOTAL.inKilocalories;
}

async function readWeightSamples(interval: TimeInterval): Promise<WeightSample[]> {
  const records = await readAllRecords('Weight', interval);
  return records.map((record) => ({
    id: getRecordId(record),
    at: new Date(record.time),
    weightKg: record.weight.inKilograms,
  }));
}

async function readWaterSamples(interval: TimeInterval): Promise<WaterSample[]> {
  const records = await readAllRecords('Hydration', interval);
  return records.map((record) => ({
    id: getRecordId(record),
    at: new Date(record.startTime),
    ml: record.volume.inMilliliters,
  }));
}

async function readWorkoutSamples(interval: TimeInterval): Promise<WorkoutSample[]> {
  const records = await readAllRecords('ExerciseSession', interval);
  return records.map((record) => ({
    id: getRecordId(record),
    at: new Date(record.startTime),
    activityType: ACTIVITY_TYPES.get(record.exerciseType) ?? null,
    minutes: (Date.parse(record.endTime) - Date.parse(record.startTime)) / MINUTE_MS,
    kcal: null,
  }));
}

async function readSleepIntervals(interval: TimeInterval): Promise<SleepInterval[]> {
  const sessions = await readAllRecords('SleepSession', interval);
  // A session without stages counts as time in bed, so another source's stages take precedence.
  const stages = sessions.flatMap(({ stages, startTime, endTime }) =>
    stages?.length ? stages : [{ stage: SleepStageType.UNKNOWN, startTime, endTime }],
  );
  return stages.flatMap(({ stage: code, startTime, endTime }) => {
    const stage = SLEEP_STAGES[code];
    return stage ? [{ stage, start: new Date(startTime), end: new Date(endTime) }] : [];
  });
}

export const healthConnectReader: HealthReader = {
  readDailyTotal,
  readWeightSamples,
  readWaterSamples,
  readWorkoutSamples,
  readSleepIntervals,
};
