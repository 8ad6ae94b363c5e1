import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  getTrailingRange,
  getWeekRange,
  isDateInRange,
  listDates,
} from './calendar-dates';

const dateArbitrary = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString().slice(0, 10));

describe.each(['UTC', 'America/New_York', 'Pacific/Kiritimati'])(
  'with the process in %s',
  (timeZone) => {
    beforeAll(() => {
      vi.stubEnv('TZ', timeZone);
    });
    afterAll(() => vi.unstubAllEnvs());

    it.each([
      ['the start of daylight saving', '2027-03-14', '2027-03-15'],
      ['the end of daylight saving', '2027-11-07', '2027-11-08'],
      ['a leap day', '2028-02-28', '2028-02-29'],
      ['the end of a year', '2027-12-31', '2028-01-01'],
    ])('adds one day across %s', (_boundary, date, expectedDate) => {
      expect(addDays(date, 1)).toBe(expectedDate);
    });

    it('counts as many days as were added', () => {
      fc.assert(
        fc.property(dateArbitrary, fc.integer({ min: -800, max: 800 }), (date, dayCount) => {
          expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
        }),
        { seed: 1 },
      );
    });

    it('lists each date once when daylight saving ends', () => {
      expect(listDates({ fromDate: '2027-11-06', toDate: '2027-11-08' })).toEqual([
        '2027-11-06',
        '2027-11-07',
        '2027-11-08',
      ]);
    });

    it.each(['2027-01-11', '2027-01-13', '2027-01-17'])(
      'puts %s in the week from Monday to Sunday',
      (date) => {
        expect(getWeekRange(date)).toEqual({ fromDate: '2027-01-11', toDate: '2027-01-17' });
      },
    );

    it('includes toDate in the day count of a trailing range', () => {
      expect(getTrailingRange('2027-01-03', 7)).toEqual({
        fromDate: '2026-12-28',
        toDate: '2027-01-03',
      });
    });
  },
);

it.each([
  ['2027-01-10', false],
  ['2027-01-11', true],
  ['2027-01-17', true],
  ['2027-01-18', false],
])('isDateInRange(%s) is %s for January 11 to 17', (date, expected) => {
  expect(isDateInRange(date, { fromDate: '2027-01-11', toDate: '2027-01-17' })).toBe(expected);
});

it('orders dates across a year boundary', () => {
  expect(getEarlierDate('2027-01-01', '2026-12-31')).toBe('2026-12-31');
  expect(getLaterDate('2026-12-31', '2027-01-01')).toBe('2027-01-01');
});
