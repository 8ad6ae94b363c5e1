import { expect, it } from 'vitest';

import { formatDuration, formatNumber } from './number-formats';

it.each([
  [1707.5, 0, '1,708'],
  [70.46, 1, '70.5'],
  [70, 1, '70'],
])('formats %d with at most %d decimals as %s', (value, fractionDigits, expectedText) => {
  expect(formatNumber(value, fractionDigits)).toBe(expectedText);
});

it.each([
  [0, '0 min'],
  [45, '45 min'],
  [420, '7 h'],
  [375, '6 h 15 m'],
  [419.6, '7 h'],
])('formats %d minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});
