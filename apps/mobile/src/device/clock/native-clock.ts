import { timeZoneSchema } from '@sorrel/contracts';
import { getCalendars } from 'expo-localization';

import type { Clock } from './clock';

function getTimeZone(): string {
  // Hermes keeps the zone that the process started in, so the system is asked first.
  const systemTimeZone = timeZoneSchema.safeParse(getCalendars()[0].timeZone).data;
  // Hermes rejects some names that iOS reports, such as US/Eastern, but accepts its default zone.
  return systemTimeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function createNativeClock(): Clock {
  return { getNow: () => new Date(), getTimeZone };
}
