import type {
  CalendarDate,
  PlanItem,
  PlanItemKind,
  TemplateCategory,
  TemplateItem,
  TemplateOverview,
} from '@sorrel/contracts';

import { addDays, countDaysBetween, isDateInRange } from '../dates';
import { listItemAllergens } from './allergens';
import type { CopyOptions } from './copy-plan-items';
import { appendPlanItems } from './edit-plan-items';
import { sortPlanItems } from './sort-plan-items';

/** The category of a template that holds one item of `kind`. */
export function getTemplateCategory(kind: PlanItemKind): TemplateCategory {
  return kind === 'motivation' ? 'tip' : kind;
}

function countTemplateDays(items: readonly TemplateItem[]): number {
  return items.reduce((dayCount, item) => Math.max(dayCount, item.dayOffset + 1), 0);
}

export function getTemplateOverview(items: readonly TemplateItem[]): TemplateOverview {
  const onlyItem = items.length === 1 ? items[0] : undefined;
  return {
    category: onlyItem ? getTemplateCategory(onlyItem.kind) : 'program',
    itemCount: items.length,
    dayCount: countTemplateDays(items),
    allergens: [...new Set(items.flatMap(listItemAllergens))].sort(),
    kcal: onlyItem?.kcal ?? null,
    proteinG: onlyItem?.proteinG ?? null,
    durationMin: onlyItem?.durationMin ?? null,
  };
}

/** Items on `startDate` get `dayOffset` 0. */
export function createTemplateItems(
  items: readonly PlanItem[],
  startDate: CalendarDate,
): TemplateItem[] {
  return sortPlanItems(items).map(({ id, date, ...content }) => ({
    ...content,
    dayOffset: countDaysBetween(startDate, date),
  }));
}

/** Selects what a template replaces. An exercise program leaves the meals of its days in place. */
export function createReplacementFilter(
  templateItems: readonly TemplateItem[],
  startDate: CalendarDate,
): (item: PlanItem) => boolean {
  const range = {
    fromDate: startDate,
    toDate: addDays(startDate, countTemplateDays(templateItems) - 1),
  };
  const kinds = new Set(templateItems.map((item) => item.kind));
  return (item) => kinds.has(item.kind) && isDateInRange(item.date, range);
}

export function applyTemplate(
  items: readonly PlanItem[],
  options: CopyOptions & { templateItems: readonly TemplateItem[]; startDate: CalendarDate },
): PlanItem[] {
  const { templateItems, startDate, mode, createId } = options;
  const copies = templateItems.map(({ dayOffset, ...content }) => ({
    ...content,
    id: createId(),
    date: addDays(startDate, dayOffset),
  }));
  const isReplaced = createReplacementFilter(templateItems, startDate);
  const retainedItems = mode === 'replace' ? items.filter((item) => !isReplaced(item)) : items;
  return appendPlanItems(retainedItems, copies);
}
