import type { CalendarDate } from '@sorrel/contracts';
import { addDays, getInstantInTimeZone, getTrailingRange, listDates } from '@sorrel/domain';

import type { FakeHealthData } from './fake-health-store';

/** Values of all six types for the `dayCount` days that end on `toDate`. */
export function createSampleHealthData(
  toDate: CalendarDate,
  dayCount: number,
  timeZone: string,
): FakeHealthData {
  const dates = listDates(getTrailingRange(toDate, dayCount));
  const getInstant = (date: CalendarDate, time: string): Date =>
    getInstantInTimeZone(date, time, timeZone);
  return {
    steps: Object.fromEntries(dates.map((date, index) => [date, 5_200 + index * 450])),
    active_energy: Object.fromEntries(dates.map((date, index) => [date, 320 + index * 20])),
    weight: dates.map((date, index) => ({
      id: `weight-${date}`,
      at: getInstant(date, '07:00'),
      weightKg: 72 - index / 10,
    })),
    sleep: dates.map((date) => ({
      stage: 'asleep',
      start: getInstant(addDays(date, -1), '23:00'),
      end: getInstant(date, '06:15'),
    })),
    water: dates.map((date) => ({ id: `water-${date}`, at: getInstant(date, '10:30'), ml: 500 })),
    workouts: dates.map((date) => ({
      id: `workout-${date}`,
      at: getInstant(date, '17:30'),
      activityType: 'WALKING',
      minutes: 35,
      kcal: 140,
    })),
  };
}
