import { createHash, randomUUID } from 'node:crypto';

import {
  logEntrySchema,
  type CalendarDate,
  type LogEntry,
  type LogType,
  type PlanItem,
} from '@sorrel/contracts';
import {
  createExerciseEntry,
  createMealEntry,
  DAY_MS,
  getEntryTime,
  getInstantInTimeZone,
  MINUTE_MS,
  roundNumber,
  type ClockTime,
} from '@sorrel/domain';

import type { SeedTime } from '../seed-time';

interface HistoryDay extends SeedTime {
  date: CalendarDate;
  /** 0 on the first day of the history. Steps and sleep rise with it, and weight falls. */
  dayIndex: number;
}

const SLOT_TIMES = {
  breakfast: '07:15',
  lunch: '12:10',
  snack: '15:00',
  any: '17:10',
  dinner: '18:40',
};

/** An integer from `min` to `max` that depends only on `key` and the day's index. */
function sampleInteger(day: HistoryDay, key: string, min: number, max: number): number {
  const hash = createHash('sha256').update(`${key}:${day.dayIndex}`).digest();
  return min + (hash.readUInt32BE() % (max - min + 1));
}

function sampleInstant(day: HistoryDay, earliestTime: ClockTime): Date {
  const earliestInstant = getInstantInTimeZone(day.date, earliestTime, day.timeZone);
  return new Date(earliestInstant.getTime() + sampleInteger(day, earliestTime, 0, 35) * MINUTE_MS);
}

function createManualEntry(
  day: HistoryDay,
  time: ClockTime,
  type: LogType,
  values: LogEntry['values'],
  note?: string,
): LogEntry {
  const entryTime = getEntryTime(sampleInstant(day, time), day.timeZone);
  const fields = { id: randomUUID(), source: 'manual', updatedAt: entryTime.at };
  return logEntrySchema.parse({ ...fields, ...entryTime, type, values, note });
}

function createPlanEntries(day: HistoryDay, item: PlanItem): LogEntry[] {
  const options = { now: sampleInstant(day, SLOT_TIMES[item.slot]), timeZone: day.timeZone };
  const percentile = sampleInteger(day, item.title, 1, 100);
  if (item.kind === 'exercise') return percentile > 25 ? [createExerciseEntry(item, options)] : [];
  if (item.kind !== 'meal') return [];

  if (item.slot === 'dinner' && percentile > 88) {
    const values = { name: 'Dinner out', kcal: sampleInteger(day, 'dinner', 75, 105) * 10 };
    return [
      createMealEntry(item, { ...options, portionFactor: 0 }),
      createManualEntry(day, '19:30', 'food', values, 'With friends, so this is my best guess'),
    ];
  }
  const portionFactor = percentile <= 12 ? 0.5 : 1;
  const alternativeId = percentile > 70 ? item.alternatives[0]?.id : null;
  return [createMealEntry(item, { ...options, portionFactor, alternativeId })];
}

function createWaterEntries(day: HistoryDay): LogEntry[] {
  return ['09:30', '13:45', '20:10'].map((time) =>
    createManualEntry(day, time, 'water', { ml: sampleInteger(day, `water ${time}`, 2, 3) * 250 }),
  );
}

function createBodyEntries(day: HistoryDay): LogEntry[] {
  const { dayIndex } = day;
  const weightKg = roundNumber(
    77.4 - dayIndex * 0.035 + sampleInteger(day, 'weight', -3, 3) / 10,
    1,
  );
  if (dayIndex % 4 === 0) {
    const waistCm = 92 - Math.round(dayIndex / 12) / 2;
    const bpSys = sampleInteger(day, 'systolic', 126, 134) - Math.round(dayIndex / 14);
    const bpDia = sampleInteger(day, 'diastolic', 80, 85) - Math.round(dayIndex / 25);
    return [createManualEntry(day, '06:40', 'body', { weightKg, waistCm, bpSys, bpDia })];
  }
  const isWeighed = sampleInteger(day, 'weighing', 1, 100) > 15;
  return isWeighed ? [createManualEntry(day, '06:40', 'body', { weightKg })] : [];
}

function createImportedEntries(day: HistoryDay): LogEntry[] {
  const elapsedMs =
    day.now.getTime() - getInstantInTimeZone(day.date, '00:00', day.timeZone).getTime();
  const fullDayStepCount = sampleInteger(day, 'steps', 3_200, 7_400) + day.dayIndex * 28;
  const stepCount = Math.round(fullDayStepCount * Math.min(1, elapsedMs / DAY_MS));
  const sleepMin = sampleInteger(day, 'sleep', 310, 420) + Math.round(day.dayIndex / 2);
  return [
    createManualEntry(day, '00:00', 'steps', { count: stepCount }),
    createManualEntry(day, '00:00', 'active_energy', { kcal: Math.round(stepCount / 20) }),
    createManualEntry(day, '06:00', 'sleep', { minutes: sleepMin }),
  ].map((entry) => ({ ...entry, source: 'health', externalId: `${entry.type}:${day.date}` }));
}

/** One day of a patient who follows `planItems` most of the time and wears a watch. */
export function createDayEntries(day: HistoryDay, planItems: PlanItem[]): LogEntry[] {
  return [
    ...planItems
      .filter((item) => item.date === day.date)
      .flatMap((item) => createPlanEntries(day, item)),
    ...createWaterEntries(day),
    ...createBodyEntries(day),
    ...createImportedEntries(day),
  ];
}
