import { DEFAULT_TARGETS } from '@sorrel/contracts';
import { describe, expect, it } from 'vitest';

import { isSamePlanContent, restorePlanVersion } from './plan-content';
import { createId, createItem } from './plan-fixtures';

const monday = createItem({ date: '2027-01-11' });
const tuesday = createItem({ date: '2027-01-12' });
const content = { startDate: '2027-01-11', targets: DEFAULT_TARGETS, items: [monday, tuesday] };

describe('isSamePlanContent', () => {
  it('ignores the order of the items array', () => {
    expect(isSamePlanContent(content, { ...content, items: [tuesday, monday] })).toBe(true);
  });

  it.each([
    ['start date', { startDate: '2027-01-12' }],
    ['target', { targets: { ...DEFAULT_TARGETS, steps: 8_000 } }],
    ['item count', { items: [monday, tuesday, createItem()] }],
    ['item id', { items: [monday, { ...tuesday, id: createId() }] }],
    ['item order', { items: [monday, { ...tuesday, order: 1 }] }],
    ['item title', { items: [monday, { ...tuesday, title: 'Wrap' }] }],
  ])('detects a different %s', (_name, difference) => {
    expect(isSamePlanContent(content, { ...content, ...difference })).toBe(false);
  });
});

describe('restorePlanVersion', () => {
  it("takes the version's targets and only its remaining days", () => {
    const draft = {
      ...content,
      targets: { ...DEFAULT_TARGETS, kcal: 1_500 },
      items: [createItem({ date: '2027-01-20' })],
    };

    expect(restorePlanVersion(draft, content, '2027-01-12')).toEqual({
      ...content,
      items: [tuesday],
    });
  });
});
