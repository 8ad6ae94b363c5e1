import { getCalendars } from 'expo-localization';

import type { Clock } from './clock';

export function createNativeClock(): Clock {
  return {
    getNow: () => new Date(),
    // Hermes keeps the zone that the process started in, so the system is asked instead.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}
