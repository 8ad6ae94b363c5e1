import { describe, expect, it } from 'vitest';

import { describeWarnings } from './describe-warnings';

const NO_WARNINGS = {
  incompleteItems: [],
  allergenConflicts: [],
  changedLoggedItems: [],
  expiredChanges: [],
  emptyDates: [],
  offTargetDays: [],
};
const snack = { kind: 'meal', slot: 'snack', title: 'Walnuts', date: '2027-01-11' };

describe('describeWarnings', () => {
  it("merges a repeated meal's allergen conflicts into one warning", () => {
    const allergenConflicts = [11, 12, 13, 14, 15, 16].map((day) => ({
      item: { ...snack, date: `2027-01-${day}` },
      alternative: null,
      allergens: ['tree nuts'],
    }));

    expect(describeWarnings({ ...NO_WARNINGS, allergenConflicts }, 'Dana')).toMatchObject([
      { title: 'Allergen conflict on Jan 11, Jan 12, Jan 13, Jan 14, and 2 more days' },
    ]);
  });

  it('names a changed meal that she already logged', () => {
    expect(describeWarnings({ ...NO_WARNINGS, changedLoggedItems: [snack] }, 'Dana')).toMatchObject(
      [{ title: 'Dana already logged “Walnuts”' }],
    );
  });

  it('names the day of an edit that has passed', () => {
    const expiredChanges = [{ type: 'added', item: snack }];

    expect(describeWarnings({ ...NO_WARNINGS, expiredChanges }, 'Dana')).toMatchObject([
      { title: '1 edit won’t be published', message: expect.stringContaining('Jan 11') },
    ]);
  });
});
