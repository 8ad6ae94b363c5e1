import { expect, it } from 'vitest';

import { getHistoryStart } from './history-window';

it('starts the history 90 days before the current date', () => {
  expect(getHistoryStart('2027-04-01')).toBe('2027-01-01');
});
