import { expect, test } from 'vitest';

import { getAdjacentRange, parseLogFilters } from './log-filters';

test.each([
  '',
  'fromDate=2027-01-01',
  'fromDate=2027-02-30&toDate=2027-03-01',
  'fromDate=2027-01-10&toDate=2027-01-01',
  'fromDate=2020-01-01&toDate=2027-01-01',
  'type=unknown',
])('the query "%s" selects every type of the last 7 days', (query) => {
  const filters = parseLogFilters(new URLSearchParams(query), '2027-01-13');

  expect(filters).toEqual({ fromDate: '2027-01-07', toDate: '2027-01-13' });
});

test.each([
  [-1, { fromDate: '2026-12-29', toDate: '2026-12-31' }],
  [1, { fromDate: '2027-01-04', toDate: '2027-01-06' }],
])('direction %i moves a range by its own length', (direction, expected) => {
  expect(getAdjacentRange({ fromDate: '2027-01-01', toDate: '2027-01-03' }, direction)).toEqual(
    expected,
  );
});
