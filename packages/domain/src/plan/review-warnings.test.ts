import { DEFAULT_TARGETS } from '@sorrel/contracts';
import { describe, expect, it } from 'vitest';

import { createId, createItem } from './plan-fixtures';
import { getReviewWarnings } from './review-warnings';

function getWarnings(items, { startDate = '2027-01-01', ...overrides } = {}) {
  return getReviewWarnings({
    draft: { startDate, targets: DEFAULT_TARGETS, items },
    publishedItems: [],
    effectiveFrom: '2027-01-11',
    patientAllergens: ['milk'],
    loggedItemIds: new Set(),
    ...overrides,
  });
}

describe('getReviewWarnings', () => {
  it('reports an item that cannot be published', () => {
    const item = createItem({ kcal: null });

    expect(getWarnings([item]).incompleteItems).toEqual([{ item, field: 'kcal' }]);
  });

  it('reports allergens only on days that will be published', () => {
    const items = ['2027-01-10', '2027-01-11'].map((date) =>
      createItem({ date, allergens: ['milk'] }),
    );

    expect(getWarnings(items).allergenConflicts).toMatchObject([{ item: items[1] }]);
  });

  it('reports days without a meal up to the last item', () => {
    const items = [
      createItem({ date: '2027-01-12' }),
      createItem({ date: '2027-01-13', kind: 'tip' }),
    ];

    expect(getWarnings(items).emptyDates).toEqual(['2027-01-11', '2027-01-13']);
  });

  it('reports no empty day before the start date', () => {
    const item = createItem({ date: '2027-01-18' });

    expect(getWarnings([item], { startDate: item.date }).emptyDates).toEqual([]);
  });

  it('reports only the days that are far from a target', () => {
    const items = [createItem({ kcal: 1_750 }), createItem({ date: '2027-01-12', kcal: 1_170 })];

    expect(getWarnings(items).offTargetDays).toMatchObject([
      { date: '2027-01-12', totals: [{ nutrient: 'kcal', amount: 1_170, deviation: 'under' }] },
    ]);
  });

  it('reports an edit to a day that has passed', () => {
    const previousItem = createItem({ date: '2027-01-10' });
    const item = { ...previousItem, kcal: 600 };

    const { expiredChanges } = getWarnings([item, createItem()], {
      publishedItems: [previousItem],
    });

    expect(expiredChanges).toEqual([{ type: 'changed', item, previousItem }]);
  });

  describe('with a logged meal', () => {
    const meal = createItem();
    const input = { publishedItems: [meal], loggedItemIds: new Set([meal.id]) };

    it.each([
      ['changed', [{ ...meal, kcal: 600 }]],
      ['removed', []],
      ['replaced by a copy', [{ ...meal, id: createId() }]],
    ])('reports it when it is %s', (_name, items) => {
      expect(getWarnings(items, input).changedLoggedItems).toEqual([meal]);
    });

    it('does not report it when it is unchanged', () => {
      expect(getWarnings([meal], input).changedLoggedItems).toEqual([]);
    });
  });
});
