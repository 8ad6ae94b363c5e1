import type { CalendarDate, Timestamp } from '@sorrel/contracts';

import { addDays, formatDate, formatTime, getDateInTimeZone } from '../dates';

/** The text of a day separator. It names the year only when that is not the current one. */
export function formatMessageDate(
  date: CalendarDate,
  currentDate: CalendarDate,
  labels: { today: string; yesterday: string },
): string {
  if (date === currentDate) return labels.today;
  if (date === addDays(currentDate, -1)) return labels.yesterday;
  const isCurrentYear = date.slice(0, 4) === currentDate.slice(0, 4);
  return formatDate(date, isCurrentYear ? 'medium' : 'monthDayYear');
}

/** "12:23 PM", or "Jan 14, 9:05 AM" for a message that was read on a later day than `sentDate`. */
export function formatReadTime(
  readAt: Timestamp,
  sentDate: CalendarDate,
  timeZone: string,
): string {
  const readDate = getDateInTimeZone(new Date(readAt), timeZone);
  const time = formatTime(readAt, timeZone);
  return readDate === sentDate ? time : `${formatDate(readDate, 'monthDay')}, ${time}`;
}
