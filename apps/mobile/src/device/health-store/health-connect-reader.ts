import {
  areIntervalsOverlapping,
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

const ASLEEP_STAGES: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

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

function hasStages({ stages = [] }: RecordResult<'SleepSession'>): boolean {
  return stages.some(({ stage }) => stage !== SleepStageType.UNKNOWN);
}

function parseInterval(period: { startTime: string; endTime: string }): TimeInterval {
  return { start: new Date(period.startTime), end: new Date(period.endTime) };
}

async function readSleepIntervals(interval: TimeInterval): Promise<SleepInterval[]> {
  const sessions = await readAllRecords('SleepSession', interval);
  const asleepStages = sessions
    .flatMap(({ stages = [] }) => stages)
    .filter(({ stage }) => ASLEEP_STAGES.includes(stage))
    .map(parseInterval);
  // A session without stages, such as a nap, counts in full unless another source has its stages.
  const stagedSessions = sessions.filter(hasStages).map(parseInterval);
  const unstagedSessions = sessions
    .map(parseInterval)
    .filter(
      (session) => !stagedSessions.some((staged) => areIntervalsOverlapping(session, staged)),
    );
  return [...asleepStages, ...unstagedSessions].map((period) => ({ ...period, stage: 'asleep' }));
}

export const healthConnectReader: HealthReader = {
  readDailyTotal,
  readWeightSamples,
  readWaterSamples,
  readWorkoutSamples,
  readSleepIntervals,
};
