import { LIMITS, type CalendarDate } from '@sorrel/contracts';

import { addDays } from './calendar-dates';

/** The earliest date whose logs and plan items a device receives and keeps. */
export function getHistoryStart(currentDate: CalendarDate): CalendarDate {
  return addDays(currentDate, -LIMITS.historyDayCount);
}
