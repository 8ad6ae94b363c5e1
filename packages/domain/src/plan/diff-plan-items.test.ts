import { describe, expect, it } from 'vitest';

import { diffPlanItems, findReorderedDates } from './diff-plan-items';
import { createId, createItem } from './plan-fixtures';

const soup = createItem({ title: 'Soup' });
const bread = createItem({ title: 'Bread', order: 1 });

describe('diffPlanItems', () => {
  it('lists changed, removed and added items in display order', () => {
    const largerSoup = { ...soup, kcal: 600 };
    const dinner = createItem({ slot: 'dinner' });
    const nextLunch = createItem({ date: '2027-01-12' });

    expect(diffPlanItems([dinner, soup, bread], [nextLunch, bread, largerSoup])).toEqual([
      { type: 'changed', item: largerSoup, previousItem: soup },
      { type: 'removed', item: dinner },
      { type: 'added', item: nextLunch },
    ]);
  });

  it('reports a replacement in the same cell as one change', () => {
    const wrap = createItem({ title: 'Wrap' });

    expect(diffPlanItems([soup], [wrap])).toEqual([
      { type: 'changed', item: wrap, previousItem: soup },
    ]);
  });

  it('matches identical content before it matches by cell', () => {
    expect(diffPlanItems([soup, bread], [{ ...bread, id: createId() }])).toEqual([
      { type: 'removed', item: soup },
    ]);
  });

  it('ignores order', () => {
    expect(diffPlanItems([soup, bread], [bread, { ...soup, order: 2 }])).toEqual([]);
  });
});

describe('findReorderedDates', () => {
  it('reports a date whose items traded positions', () => {
    expect(findReorderedDates([soup, bread], [bread, { ...soup, order: 2 }])).toEqual([soup.date]);
  });

  it('ignores renumbering that keeps the relative order', () => {
    const nextItems = [createItem(), { ...soup, order: 1 }, { ...bread, order: 2 }];

    expect(findReorderedDates([soup, bread], nextItems)).toEqual([]);
  });
});
