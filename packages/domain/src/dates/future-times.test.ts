import { expect, it } from 'vitest';

import { isFutureTime } from './future-times';

const now = new Date('2027-01-13T12:00:00.000Z');

it('accepts a time exactly 5 minutes ahead', () => {
  expect(isFutureTime('2027-01-13T12:05:00.000Z', now)).toBe(false);
});

it('rejects a time more than 5 minutes ahead', () => {
  expect(isFutureTime('2027-01-13T12:05:00.001Z', now)).toBe(true);
});
