import { expect, it } from 'vitest';

import { formatReadTime } from './read-time';

it.each([
  ['2027-01-14T04:30:00Z', '11:30 PM'],
  ['2027-01-14T14:05:00Z', 'Jan 14, 9:05 AM'],
])('formats a January 13 message that was read at %s as %s', (readAt, expectedText) => {
  expect(formatReadTime(readAt, '2027-01-13', 'America/New_York')).toBe(expectedText);
});
