import {
  activeEnergyValuesSchema,
  activityValuesSchema,
  bodyValuesSchema,
  sleepValuesSchema,
  stepsValuesSchema,
  waterValuesSchema,
  type EntryTime,
  type HealthImport,
  type HealthType,
  type LogEntry,
  type LogType,
} from '@sorrel/contracts';
import { isDateInRange, isFutureTime } from '@sorrel/domain';
import type * as z from 'zod';

interface HealthTypeRule {
  logType: LogType;
  valuesSchema: z.ZodType<LogEntry['values']>;
  /** True for one aggregate per day, false for samples. */
  isDailyTotal: boolean;
}

export const HEALTH_TYPE_RULES: Record<HealthType, HealthTypeRule> = {
  steps: { logType: 'steps', valuesSchema: stepsValuesSchema, isDailyTotal: true },
  active_energy: {
    logType: 'active_energy',
    valuesSchema: activeEnergyValuesSchema,
    isDailyTotal: true,
  },
  weight: { logType: 'body', valuesSchema: bodyValuesSchema, isDailyTotal: false },
  sleep: { logType: 'sleep', valuesSchema: sleepValuesSchema, isDailyTotal: false },
  water: { logType: 'water', valuesSchema: waterValuesSchema, isDailyTotal: false },
  workouts: { logType: 'activity', valuesSchema: activityValuesSchema, isDailyTotal: false },
};

type ImportedEntry = EntryTime & { externalId: string; values: LogEntry['values'] };

export interface ParsedHealthImport extends Omit<HealthImport, 'entries'> {
  /** The valid entries, one per `externalId`. */
  entries: ImportedEntry[];
  /** The number of invalid entries. */
  skippedCount: number;
}

export function parseHealthImport(healthImport: HealthImport, now: Date): ParsedHealthImport {
  const { valuesSchema, isDailyTotal } = HEALTH_TYPE_RULES[healthImport.type];
  const entriesByExternalId = new Map<string, ImportedEntry>();
  let skippedCount = 0;
  for (const entry of healthImport.entries) {
    const values = valuesSchema.safeParse(entry.values).data;
    if (!values || isFutureTime(entry.at, now) || !isDateInRange(entry.localDate, healthImport)) {
      skippedCount += 1;
      continue;
    }
    // A health store reports a missing aggregate as zero, which must not replace a stored total.
    const isEmptyTotal = isDailyTotal && Object.values(values).every((value) => value === 0);
    if (!isEmptyTotal) entriesByExternalId.set(entry.externalId, { ...entry, values });
  }
  return { ...healthImport, entries: [...entriesByExternalId.values()], skippedCount };
}
