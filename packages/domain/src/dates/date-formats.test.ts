import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import {
  formatClockTime,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatEntryTime,
} from './date-formats';

describe.each(['Pacific/Pago_Pago', 'Europe/Berlin'])('with the process in %s', (timeZone) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone);
  });
  afterAll(() => vi.unstubAllEnvs());

  it.each([
    ['weekday', 'Wed'],
    ['day', '13'],
    ['monthDay', 'Jan 13'],
    ['monthDayYear', 'Jan 13, 2027'],
    ['short', 'Wed, Jan 13'],
    ['medium', 'Wednesday, Jan 13'],
    ['long', 'Wednesday, January 13'],
  ])('formats a date in the %s style', (style, expectedText) => {
    expect(formatDate('2027-01-13', style)).toBe(expectedText);
  });

  it("shows an entry's time on the clock that the patient had", () => {
    const entryTime = {
      at: '2027-01-11T03:00:00.000Z',
      localDate: '2027-01-10',
      utcOffsetMinutes: -300,
    };

    expect(formatEntryTime(entryTime)).toBe('10:00 PM');
  });

  it('shows a timestamp in the requested time zone', () => {
    expect(formatDateTime('2027-01-01T02:05:00.000Z', 'America/Chicago')).toBe(
      'Dec 31, 2026, 8:05 PM',
    );
  });
});

it.each([
  ['2027-01-11', '2027-01-11', 'Jan 11'],
  ['2027-01-11', '2027-01-17', 'Jan 11 – 17'],
  ['2026-12-28', '2027-01-03', 'Dec 28 – Jan 3'],
])('formats the range from %s to %s as %s', (fromDate, toDate, expectedText) => {
  expect(formatDateRange({ fromDate, toDate })).toBe(expectedText);
});

it.each([
  ['00:05', '12:05 AM'],
  ['09:30', '9:30 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('formats %s as %s', (time, expectedText) => {
  expect(formatClockTime(time)).toBe(expectedText);
});
