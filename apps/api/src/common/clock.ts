import { MINUTE_MS } from '@sorrel/domain';

export const CLOCK = Symbol('Clock');

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

export const HOUR_MS = 60 * MINUTE_MS;

/** Returns the clock's time plus `offsetMs`, as an ISO timestamp. */
export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.getNow().getTime() + offsetMs).toISOString();
}
