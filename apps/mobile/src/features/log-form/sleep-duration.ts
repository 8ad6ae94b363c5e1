import { MINUTES_PER_HOUR, parseDecimalInput, parseIntegerInput } from '@sorrel/domain';

import type { LogFormValues } from './log-form-values';

// "7.30" may mean 7 h 30 m or 7.3 h.
const AMBIGUOUS_HOURS_PATTERN = /[.,](?!00)[0-5]\d$/;

/** Returns NaN for text that is unreadable or ambiguous. */
export function parseSleepMinutes({ sleepHours, sleepMinutes }: LogFormValues): number {
  const hours = parseDecimalInput(sleepHours) ?? 0;
  const minutes = parseIntegerInput(sleepMinutes) ?? 0;
  const hasFractionAndMinutes = !Number.isInteger(hours) && minutes !== 0;
  if (hasFractionAndMinutes || AMBIGUOUS_HOURS_PATTERN.test(sleepHours.trim())) return NaN;
  return Math.round(hours * MINUTES_PER_HOUR) + minutes;
}
