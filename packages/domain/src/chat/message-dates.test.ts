import { expect, it } from 'vitest';

import { formatMessageDate, formatReadTime } from './message-dates';

const LABELS = { today: 'Today', yesterday: 'Yesterday' };

it.each([
  ['2027-01-13', 'Today'],
  ['2027-01-12', 'Yesterday'],
  ['2027-01-11', 'Monday, Jan 11'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formats %s as %s on January 13, 2027', (date, expectedText) => {
  expect(formatMessageDate(date, '2027-01-13', LABELS)).toBe(expectedText);
});

it.each([
  ['2027-01-14T04:30:00Z', '11:30 PM'],
  ['2027-01-14T14:05:00Z', 'Jan 14, 9:05 AM'],
])('formats a January 13 message that was read at %s as %s', (readAt, expectedText) => {
  expect(formatReadTime(readAt, '2027-01-13', 'America/New_York')).toBe(expectedText);
});
