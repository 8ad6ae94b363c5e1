import { LIMITS, type Timestamp } from '@sorrel/contracts';

/** Allows for the clock difference between a device and the server. */
export function isFutureTime(timestamp: Timestamp, now: Date): boolean {
  return Date.parse(timestamp) - now.getTime() > LIMITS.futureToleranceMs;
}
