import { slotSchema } from '@sorrel/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays } from '../dates';
import { clearPlanDays, copyPlanDay, copyPlanItem, copyPlanWeek } from './copy-plan-items';
import { diffPlanItems } from './diff-plan-items';
import { movePlanItem, updatePlanItem } from './edit-plan-items';
import { createId, createItem } from './plan-fixtures';
import { applyTemplate, createTemplateItems } from './templates';

const START_DATE = '2027-10-25';
const RUN_OPTIONS = { seed: 20_270_108, numRuns: 100 };

const dateArbitrary = fc.nat(20).map((dayOffset) => addDays(START_DATE, dayOffset));
const slotArbitrary = fc.constantFrom(...slotSchema.options);
const titleArbitrary = fc.constantFrom('Soup', 'Wrap', 'Oats');
const itemsArbitrary = fc.array(
  fc.record({ date: dateArbitrary, slot: slotArbitrary, title: titleArbitrary }).map(createItem),
  { minLength: 5, maxLength: 15 },
);

const EDITS = {
  move: (items, { item, date, slot }) => movePlanItem(items, { item, date, slot, createId }),
  update: (items, { item, title }) =>
    updatePlanItem(items, { item, content: { ...item, title }, scope: 'future' }),
  remove: (items, { item }) => items.filter((other) => other !== item),
  clearDay: (items, { date }) => clearPlanDays(items, [date]),
  copyItem: (items, { item, date }) => copyPlanItem(items, { item, targetDates: [date], createId }),
  copyDay: (items, { item, date, mode }) =>
    copyPlanDay(items, { sourceDate: item.date, targetDates: [date], mode, createId }),
  copyWeek: (items, { date, mode }) =>
    copyPlanWeek(items, { weekStart: date, weekCount: 2, mode, createId }),
};
const editsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom(...Object.keys(EDITS)),
    itemIndex: fc.nat(),
    date: dateArbitrary,
    slot: slotArbitrary,
    title: titleArbitrary,
    mode: fc.constantFrom('add', 'replace'),
  }),
  { maxLength: 6 },
);

function applyEdits(initialItems, edits) {
  return edits.reduce((items, edit) => {
    const item = items[edit.itemIndex % items.length];
    return item ? EDITS[edit.type](items, { ...edit, item }) : items;
  }, initialItems);
}

function listContents(items) {
  return items.map(({ date, slot, title }) => `${date} ${slot} ${title}`).sort();
}

describe('any sequence of edits', () => {
  it('keeps ids unique', () => {
    const property = fc.property(itemsArbitrary, editsArbitrary, (items, edits) => {
      const ids = applyEdits(items, edits).map((item) => item.id);

      expect(new Set(ids).size).toBe(ids.length);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('never gives an id another date', () => {
    const property = fc.property(itemsArbitrary, editsArbitrary, (items, edits) => {
      const datesById = new Map(items.map(({ id, date }) => [id, date]));

      const movedItems = applyEdits(items, edits).filter(
        ({ id, date }) => datesById.has(id) && datesById.get(id) !== date,
      );

      expect(movedItems).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('has a diff that accounts for every difference', () => {
    const property = fc.property(itemsArbitrary, editsArbitrary, (items, edits) => {
      const nextItems = applyEdits(items, edits);

      const changes = diffPlanItems(items, nextItems);

      const newItems = changes.filter(({ type }) => type !== 'removed').map(({ item }) => item);
      const oldItems = changes
        .filter(({ type }) => type !== 'added')
        .map(({ item, previousItem }) => previousItem ?? item);
      expect(listContents([...items, ...newItems])).toEqual(
        listContents([...nextItems, ...oldItems]),
      );
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

describe('any template', () => {
  it('reproduces the items that it was created from', () => {
    const property = fc.property(itemsArbitrary, (items) => {
      const templateItems = createTemplateItems(items, START_DATE);

      const copies = applyTemplate([], {
        templateItems,
        startDate: START_DATE,
        mode: 'add',
        createId,
      });

      expect(listContents(copies)).toEqual(listContents(items));
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
