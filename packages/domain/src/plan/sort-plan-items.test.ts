import { describe, expect, it } from 'vitest';

import { createItem } from './plan-fixtures';
import { sortPlanItems } from './sort-plan-items';

describe('sortPlanItems', () => {
  it('sorts by date, row and order', () => {
    const expected = [
      createItem({ slot: 'breakfast', order: 9 }),
      createItem({ slot: 'snack', order: 2 }),
      createItem({ slot: 'snack', order: 10 }),
      createItem({ kind: 'exercise', slot: 'breakfast' }),
      createItem({ slot: 'breakfast', date: '2027-01-12' }),
    ];

    expect(sortPlanItems([...expected].reverse())).toEqual(expected);
  });

  it('sorts items of equal order the same way for any input order', () => {
    const [first, second] = [createItem(), createItem()];

    expect(sortPlanItems([second, first])).toEqual(sortPlanItems([first, second]));
  });
});
