import { describe, expect, it } from 'vitest';

import { getMissingPublishField, hasSameContent, listChangedDetails } from './item-content';
import { createAlternative, createItem } from './plan-fixtures';

describe('hasSameContent', () => {
  it.each([
    { bodyMd: 'Simmer.' },
    { calciumMg: 0 },
    { slot: 'dinner' },
    { videoUrl: 'https://example.com/video' },
    { allergens: ['milk'] },
    { alternatives: [createAlternative()] },
  ])('detects the difference %j', (difference) => {
    expect(hasSameContent(createItem(), createItem(difference))).toBe(false);
  });

  it('detects a difference inside an alternative', () => {
    const first = createItem({ alternatives: [createAlternative({ kcal: 400 })] });
    const second = createItem({ alternatives: [createAlternative({ kcal: 410 })] });

    expect(hasSameContent(first, second)).toBe(false);
  });

  it('ignores ids, date and order', () => {
    const first = createItem({ alternatives: [createAlternative()] });
    const second = createItem({
      alternatives: [createAlternative()],
      date: '2027-02-01',
      order: 4,
    });

    expect(hasSameContent(first, second)).toBe(true);
  });
});

describe('listChangedDetails', () => {
  it('names the changed fields that a summary does not show', () => {
    const item = createItem({ kcal: 300, portion: '1 cup', allergens: ['milk'] });

    expect(listChangedDetails(createItem(), item)).toEqual(['portion', 'allergens']);
  });
});

describe('getMissingPublishField', () => {
  it.each([
    ['a meal without kcal', 'kcal', { kcal: null }],
    ['a meal of 0 kcal', null, { kcal: 0 }],
    [
      'an alternative without kcal',
      'alternatives',
      { alternatives: [createAlternative({ kcal: null })] },
    ],
    ['an exercise without a duration', 'durationMin', { kind: 'exercise' }],
    ['a tip', null, { kind: 'tip', kcal: null }],
  ])('for %s returns %s', (_name, expected, overrides) => {
    expect(getMissingPublishField(createItem(overrides))).toBe(expected);
  });
});
