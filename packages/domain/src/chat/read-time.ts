import type { CalendarDate, Timestamp } from '@sorrel/contracts';

import { formatDate, formatTime, getTimestampDate } from '../dates';

/** "12:23 PM", or "Jan 14, 9:05 AM" for a message that was read on a later day than `sentDate`. */
export function formatReadTime(
  readAt: Timestamp,
  sentDate: CalendarDate,
  timeZone: string,
): string {
  const readDate = getTimestampDate(readAt, timeZone);
  const time = formatTime(readAt, timeZone);
  return readDate === sentDate ? time : `${formatDate(readDate, 'monthDay')}, ${time}`;
}
