import { DEFAULT_TARGETS } from '@sorrel/contracts';
import { expect, it } from 'vitest';

import { getTargetsForDate, summarizeDays } from './day-summaries';

const targetPeriods = [
  { fromDate: '2027-01-04', targets: { ...DEFAULT_TARGETS, kcal: 1900 } },
  { fromDate: '2027-01-10', targets: { ...DEFAULT_TARGETS, kcal: 1600 } },
];

it('uses the default targets before the first period', () => {
  expect(getTargetsForDate(targetPeriods, '2027-01-03')).toMatchObject({
    kcal: 1800,
    steps: 7000,
    waterMl: 2000,
    sleepMin: 420,
  });
});

it('keeps the earlier target on days before a new one was published', () => {
  const range = { fromDate: '2027-01-09', toDate: '2027-01-11' };

  const days = summarizeDays({ range, entries: [], targetPeriods, isStepsShared: false });

  expect(days.map((day) => day.targets.kcal)).toEqual([1900, 1600, 1600]);
});

it('groups entries by localDate, not by their UTC date', () => {
  const range = { fromDate: '2027-01-15', toDate: '2027-01-16' };
  const entry = {
    type: 'water',
    values: { ml: 250 },
    at: '2027-01-16T07:00:00.000Z',
    localDate: '2027-01-15',
    deletedAt: null,
  };

  const days = summarizeDays({ range, entries: [entry], targetPeriods, isStepsShared: false });

  expect(days).toMatchObject([
    { date: '2027-01-15', waterMl: 250 },
    { date: '2027-01-16', waterMl: null },
  ]);
});
