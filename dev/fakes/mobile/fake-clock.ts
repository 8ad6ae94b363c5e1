import type { Clock } from '../../../apps/mobile/src/device/clock/clock';

export interface FakeClock extends Clock {
  /** The clock keeps running from `now`. */
  setNow: (now: Date) => void;
  setTimeZone: (timeZone: string) => void;
}

/** Starts with the time and the time zone of the process. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  let currentTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    getTimeZone: () => currentTimeZone,
    setNow: (now) => {
      offsetMs = now.getTime() - Date.now();
    },
    setTimeZone: (timeZone) => {
      currentTimeZone = timeZone;
    },
  };
}
