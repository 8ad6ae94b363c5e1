import { describe, expect, it } from 'vitest';

import { createAlternative, createId, createItem, listTitles } from './plan-fixtures';
import { applyTemplate, createTemplateItems, getTemplateOverview } from './templates';

const templateItems = createTemplateItems(
  [
    createItem({ title: 'Day 1', allergens: ['soy'] }),
    createItem({
      title: 'Day 3',
      date: '2027-01-13',
      alternatives: [createAlternative({ allergens: ['milk', 'soy'] })],
    }),
  ],
  '2027-01-11',
);

describe('getTemplateOverview', () => {
  it('describes several items as a program', () => {
    expect(getTemplateOverview(templateItems)).toEqual({
      category: 'program',
      itemCount: 2,
      dayCount: 3,
      allergens: ['milk', 'soy'],
      kcal: null,
      proteinG: null,
      durationMin: null,
    });
  });

  it.each([
    [
      { kind: 'meal', proteinG: 30 },
      { category: 'meal', kcal: 500, proteinG: 30 },
    ],
    [
      { kind: 'exercise', durationMin: 25 },
      { category: 'exercise', durationMin: 25 },
    ],
    [{ kind: 'motivation' }, { category: 'tip' }],
  ])('describes the single item %j as %j', (overrides, expected) => {
    const item = createItem(overrides);

    expect(getTemplateOverview(createTemplateItems([item], item.date))).toMatchObject(expected);
  });
});

describe('applyTemplate', () => {
  const options = { templateItems, startDate: '2027-02-27', createId };

  it('counts day offsets from the start date', () => {
    const items = applyTemplate([], { ...options, mode: 'add' });

    expect(items.map((item) => item.date)).toEqual(['2027-02-27', '2027-03-01']);
  });

  it('replaces only the kinds that the template contains', () => {
    const walk = createItem({ title: 'Walk', kind: 'exercise', date: '2027-02-27' });

    expect(applyTemplate([walk], { ...options, mode: 'replace' })).toContain(walk);
  });

  it('replaces only the days that the template spans', () => {
    const items = [
      createItem({ title: 'Before', date: '2027-02-26' }),
      createItem({ title: 'Within', date: '2027-02-28' }),
      createItem({ title: 'After', date: '2027-03-02' }),
    ];

    const result = applyTemplate(items, { ...options, mode: 'replace' });

    expect(listTitles(result)).toEqual(['Before', 'Day 1', 'Day 3', 'After']);
  });
});
