import { describe, expect, it } from 'vitest';

import {
  appendPlanItems,
  movePlanItem,
  reusePublishedIds,
  updatePlanItem,
} from './edit-plan-items';
import { createId, createItem, listTitles } from './plan-fixtures';

const soup = createItem({ title: 'Soup' });
const bread = createItem({ title: 'Bread', order: 1 });
const pear = createItem({ title: 'Pear', order: 2 });

describe('appendPlanItems', () => {
  it('puts new items after the items of their cell, in their own order', () => {
    expect(listTitles(appendPlanItems([pear], [bread, soup]))).toEqual(['Pear', 'Soup', 'Bread']);
  });
});

describe('movePlanItem', () => {
  const move = { item: soup, date: soup.date, slot: soup.slot, createId };

  it('reorders a cell', () => {
    const items = movePlanItem([soup, bread, pear], { ...move, index: 1 });

    expect(listTitles(items)).toEqual(['Bread', 'Soup', 'Pear']);
  });

  it('keeps the id within a date', () => {
    expect(movePlanItem([soup], { ...move, slot: 'dinner' })).toEqual([
      { ...soup, slot: 'dinner' },
    ]);
  });

  it('creates a new id on another date', () => {
    const items = movePlanItem([soup], { ...move, date: '2027-01-12', createId: () => 'new-id' });

    expect(items).toEqual([{ ...soup, id: 'new-id', date: '2027-01-12' }]);
  });
});

describe('updatePlanItem', () => {
  const items = [
    createItem({ title: 'Soup', date: '2027-01-10' }),
    soup,
    createItem({ title: 'soup', date: '2027-01-12', slot: 'dinner', order: 3 }),
    createItem({ title: 'Wrap', date: '2027-01-13' }),
  ];
  const edit = { item: soup, content: { ...soup, kcal: 600 } };

  it('changes one item', () => {
    const result = updatePlanItem(items, { ...edit, scope: 'single' });

    expect(result.map((item) => item.kcal)).toEqual([500, 600, 500, 500]);
  });

  it('changes later occurrences and no earlier one', () => {
    const result = updatePlanItem(items, { ...edit, scope: 'future' });

    expect(result.map((item) => item.kcal)).toEqual([500, 600, 600, 500]);
  });

  it('keeps the id, date, slot and order of an occurrence', () => {
    const result = updatePlanItem(items, { ...edit, scope: 'future' });

    expect(result[2]).toEqual({ ...items[2], title: 'Soup', kcal: 600 });
  });
});

describe('reusePublishedIds', () => {
  const copy = { ...soup, id: createId(), kcal: 450 };

  it('gives a replacement with the same title the published id', () => {
    expect(reusePublishedIds([copy], [soup])).toEqual([{ ...copy, id: soup.id }]);
  });

  it('gives the id to only one of two replacements', () => {
    const secondCopy = { ...soup, id: createId() };

    expect(reusePublishedIds([copy, secondCopy], [soup])[1]).toEqual(secondCopy);
  });

  it.each([
    ['is added beside the published item', [soup, copy]],
    ['has another title', [{ ...copy, title: 'Wrap' }]],
    ['is in another slot', [{ ...copy, slot: 'dinner' }]],
    ['is on another date', [{ ...copy, date: '2027-01-12' }]],
  ])('keeps the id of an item that %s', (_description, items) => {
    expect(reusePublishedIds(items, [soup])).toEqual(items);
  });
});
