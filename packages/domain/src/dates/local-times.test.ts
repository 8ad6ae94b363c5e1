import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import {
  getDateInTimeZone,
  getEntryClockTime,
  getEntryTime,
  getInstantInTimeZone,
  getUtcOffsetMinutes,
} from './local-times';

const NEW_YORK = 'America/New_York';
// Includes a 45-minute offset, a 30-minute daylight saving shift and a shift at midnight.
const TIME_ZONES = [
  NEW_YORK,
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Kiritimati',
];

const instantArbitrary = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});

describe.each(TIME_ZONES)('with the process in %s', (processTimeZone) => {
  beforeAll(() => {
    vi.stubEnv('TZ', processTimeZone);
  });
  afterAll(() => vi.unstubAllEnvs());

  it("derives the same offset as the engine's Date", () => {
    fc.assert(
      fc.property(instantArbitrary, (instant) => {
        expect(getUtcOffsetMinutes(instant, processTimeZone)).toBe(-instant.getTimezoneOffset());
      }),
      { seed: 1 },
    );
  });

  it('dates a late evening entry by the local date, not the UTC date', () => {
    expect(getEntryTime(new Date('2027-01-16T07:00:00Z'), 'America/Los_Angeles')).toEqual({
      at: '2027-01-16T07:00:00.000Z',
      localDate: '2027-01-15',
      utcOffsetMinutes: -480,
    });
  });

  it('changes the date exactly at local midnight', () => {
    expect(getDateInTimeZone(new Date('2027-01-14T04:59:59.999Z'), NEW_YORK)).toBe('2027-01-13');
    expect(getDateInTimeZone(new Date('2027-01-14T05:00:00.000Z'), NEW_YORK)).toBe('2027-01-14');
  });

  it('gives 23 hours to the day on which daylight saving starts', () => {
    expect(getInstantInTimeZone('2027-03-14', '00:00', NEW_YORK)).toEqual(
      new Date('2027-03-14T05:00Z'),
    );
    expect(getInstantInTimeZone('2027-03-15', '00:00', NEW_YORK)).toEqual(
      new Date('2027-03-15T04:00Z'),
    );
  });

  it('moves a skipped time forward', () => {
    expect(getInstantInTimeZone('2027-03-14', '02:30', NEW_YORK)).toEqual(
      new Date('2027-03-14T03:30-04:00'),
    );
  });

  it('resolves a repeated time to its first occurrence', () => {
    expect(getInstantInTimeZone('2027-11-07', '01:30', NEW_YORK)).toEqual(
      new Date('2027-11-07T01:30-04:00'),
    );
  });

  it('starts a day that has no midnight at 01:00', () => {
    expect(getInstantInTimeZone('2024-09-08', '00:00', 'America/Santiago')).toEqual(
      new Date('2024-09-08T01:00-03:00'),
    );
  });

  it('reads back the date and time that an instant was built from', () => {
    fc.assert(
      fc.property(instantArbitrary, fc.constantFrom(...TIME_ZONES), (instant, timeZone) => {
        const original = getEntryTime(instant, timeZone);
        const clockTime = getEntryClockTime(original);

        const rebuilt = getEntryTime(
          getInstantInTimeZone(original.localDate, clockTime, timeZone),
          timeZone,
        );

        expect([rebuilt.localDate, getEntryClockTime(rebuilt)]).toEqual([
          original.localDate,
          clockTime,
        ]);
      }),
      { seed: 1 },
    );
  });
});
