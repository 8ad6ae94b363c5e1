import type { DateRange, HealthImportEntry, HealthType } from '@sorrel/contracts';

import { getEntryTime, isDateInRange, listDates } from '../dates';
import { convertToMetric } from '../tracking';
import type { DailyTotalType, HealthReader, HealthSample, TimeInterval } from './health-reader';
import { calculateSleepNight, getSleepReadInterval } from './sleep-nights';
import { getDayInterval, getRangeInterval } from './time-intervals';
import { formatWorkoutName } from './workout-names';

interface HealthQuery {
  reader: HealthReader;
  range: DateRange;
  timeZone: string;
}

async function readDailyTotalEntries(
  type: DailyTotalType,
  { reader, range, timeZone }: HealthQuery,
): Promise<HealthImportEntry[]> {
  const entries: HealthImportEntry[] = [];
  for (const date of listDates(range)) {
    const day = getDayInterval(date, timeZone);
    const total = Math.round(await reader.readDailyTotal(type, day));
    // A store reports 0 for a day that it cannot read, which must not replace an imported total.
    if (total === 0) continue;
    entries.push({
      ...getEntryTime(day.start, timeZone),
      externalId: `${type}:${date}`,
      values: type === 'steps' ? { count: total } : { kcal: total },
    });
  }
  return entries;
}

async function readSleepEntries(query: HealthQuery): Promise<HealthImportEntry[]> {
  const { reader, range, timeZone } = query;
  const intervals = await reader.readSleepIntervals(getSleepReadInterval(range, timeZone));
  return listDates(range).flatMap((date) => {
    const night = calculateSleepNight(intervals, date, timeZone);
    if (!night) return [];
    return {
      ...getEntryTime(night.wakeTime, timeZone),
      externalId: `sleep:${date}`,
      values: { minutes: night.minutes },
    };
  });
}

async function readSampleEntries<Sample extends HealthSample>(
  { range, timeZone }: HealthQuery,
  readSamples: (interval: TimeInterval) => Promise<Sample[]>,
  getValues: (sample: Sample) => HealthImportEntry['values'],
): Promise<HealthImportEntry[]> {
  const samples = await readSamples(getRangeInterval(range, timeZone));
  const entries = samples.map((sample) => ({
    ...getEntryTime(sample.at, timeZone),
    externalId: sample.id,
    values: getValues(sample),
  }));
  // A store may also return a sample that only overlaps the interval.
  return entries.filter(({ localDate }) => isDateInRange(localDate, range));
}

/** Reads one health type and converts it to import entries. The server validates their values. */
export function readHealthEntries(
  type: HealthType,
  query: HealthQuery,
): Promise<HealthImportEntry[]> {
  switch (type) {
    case 'steps':
    case 'active_energy':
      return readDailyTotalEntries(type, query);
    case 'sleep':
      return readSleepEntries(query);
    case 'weight':
      return readSampleEntries(query, query.reader.readWeightSamples, ({ weightKg }) => ({
        weightKg: convertToMetric(weightKg, 'weight', 'metric'),
      }));
    case 'water':
      return readSampleEntries(query, query.reader.readWaterSamples, ({ ml }) => ({
        ml: Math.round(ml),
      }));
    case 'workouts':
      return readSampleEntries(query, query.reader.readWorkoutSamples, (workout) => ({
        name: formatWorkoutName(workout.activityType),
        minutes: Math.round(workout.minutes),
        kcal: workout.kcal === null ? null : Math.round(workout.kcal),
      }));
  }
}
