import type { LogEntry, LogEntryOfType } from '@sorrel/contracts';

export type MealStatus = 'eaten' | 'partly_eaten' | 'swapped' | 'skipped' | 'not_logged';

/** `entry` is the log entry that has the meal's id. Part of an alternative counts as swapped. */
export function getMealStatus(entry: LogEntry | undefined): MealStatus {
  if (entry?.type !== 'food' || entry.deletedAt) return 'not_logged';
  const portionFactor = entry.values.portionFactor ?? 1;
  if (portionFactor === 0) return 'skipped';
  if (entry.values.alternativeId) return 'swapped';
  return portionFactor < 1 ? 'partly_eaten' : 'eaten';
}

/** Returns the snapshot of what she ate, or undefined for a meal that is skipped or not logged. */
export function getEatenValues(
  entry: LogEntryOfType<'food'> | undefined,
): LogEntryOfType<'food'>['values'] | undefined {
  return getMealStatus(entry) === 'skipped' ? undefined : entry?.values;
}
