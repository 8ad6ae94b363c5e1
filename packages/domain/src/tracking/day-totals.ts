import type { BodyValues, DayTotals, LogEntry, LogEntryOfType, LogType } from '@sorrel/contracts';

import { sortLogEntries } from './log-entry-order';

function filterByType<Type extends LogType>(
  entries: readonly LogEntry[],
  type: Type,
): LogEntryOfType<Type>[] {
  return entries.filter((entry): entry is LogEntryOfType<Type> => entry.type === type);
}

function isImported(entry: LogEntry): boolean {
  return entry.source === 'health';
}

function isEnteredByPatient(entry: LogEntry): boolean {
  return !isImported(entry);
}

/** Null when no value is present. */
function sumValues(values: readonly (number | null | undefined)[]): number | null {
  const presentValues = values.filter((value) => value != null);
  return presentValues.length > 0 ? presentValues.reduce((sum, value) => sum + value) : null;
}

function calculateKcalBurned(entries: readonly LogEntry[]): number | null {
  const [activeEnergy] = filterByType(entries, 'active_energy');
  const activities = filterByType(entries, 'activity');
  // Active energy already contains the kcal of imported workouts.
  const countedActivities = activeEnergy ? activities.filter(isEnteredByPatient) : activities;
  return sumValues([activeEnergy, ...countedActivities].map((entry) => entry?.values.kcal));
}

function calculateStepCount(entries: readonly LogEntry[], isStepsShared: boolean): number | null {
  const stepEntries = filterByType(entries, 'steps');
  const imported = stepEntries.find(isImported);
  const manual = stepEntries.find(isEnteredByPatient);
  const counted = isStepsShared ? (imported ?? manual) : (manual ?? imported);
  return counted?.values.count ?? null;
}

// An imported night is read-only, so manual entries are the patient's way to correct it.
function calculateSleepMinutes(entries: readonly LogEntry[]): number | null {
  const sleepEntries = filterByType(entries, 'sleep');
  const manualMinutes = sleepEntries.filter(isEnteredByPatient).map(({ values }) => values.minutes);
  return sumValues(manualMinutes) ?? sleepEntries.find(isImported)?.values.minutes ?? null;
}

function findBodyValue(entries: readonly LogEntry[], field: keyof BodyValues): number | null {
  const bodyValues = filterByType(entries, 'body').map(({ values }) => values[field]);
  return bodyValues.find((value) => value != null) ?? null;
}

/** `dayEntries` share one `localDate`, in any order. Deleted entries are ignored. */
export function calculateDayTotals(
  dayEntries: readonly LogEntry[],
  { isStepsShared }: { isStepsShared: boolean },
): DayTotals {
  // Newest first, so the first match in each rule above is the day's latest entry.
  const entries = sortLogEntries(dayEntries.filter((entry) => entry.deletedAt === null));
  return {
    kcalEaten: sumValues(filterByType(entries, 'food').map(({ values }) => values.kcal)),
    kcalBurned: calculateKcalBurned(entries),
    activityMin: sumValues(filterByType(entries, 'activity').map(({ values }) => values.minutes)),
    stepCount: calculateStepCount(entries, isStepsShared),
    waterMl: sumValues(filterByType(entries, 'water').map(({ values }) => values.ml)),
    sleepMin: calculateSleepMinutes(entries),
    weightKg: findBodyValue(entries, 'weightKg'),
    waistCm: findBodyValue(entries, 'waistCm'),
    bpSys: findBodyValue(entries, 'bpSys'),
    bpDia: findBodyValue(entries, 'bpDia'),
  };
}
