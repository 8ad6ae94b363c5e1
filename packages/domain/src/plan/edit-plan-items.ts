import type { CalendarDate, ItemContent, PlanItem, Slot } from '@sorrel/contracts';

import { groupBy } from '../group-by';
import { getItemCellKey } from './plan-rows';
import { sortPlanItems } from './sort-plan-items';

/** Adds each of `newItems` at the end of its cell. */
export function appendPlanItems(
  items: readonly PlanItem[],
  newItems: readonly PlanItem[],
): PlanItem[] {
  const nextOrderByCell = new Map<string, number>();
  for (const item of items) {
    const cellKey = getItemCellKey(item);
    nextOrderByCell.set(cellKey, Math.max(nextOrderByCell.get(cellKey) ?? 0, item.order + 1));
  }
  const result = [...items];
  for (const item of [...newItems].sort((first, second) => first.order - second.order)) {
    const cellKey = getItemCellKey(item);
    const order = nextOrderByCell.get(cellKey) ?? 0;
    nextOrderByCell.set(cellKey, order + 1);
    result.push({ ...item, order });
  }
  return result;
}

export interface MoveOptions {
  item: PlanItem;
  date: CalendarDate;
  slot: Slot;
  /** The item's final index in the destination cell. The default is the end. */
  index?: number;
  createId: () => string;
}

/** A move to another date creates a new id, because a log entry shares its item's id and date. */
export function movePlanItem(
  items: readonly PlanItem[],
  { item, date, slot, index, createId }: MoveOptions,
): PlanItem[] {
  const movedItem = { ...item, id: date === item.date ? item.id : createId(), date, slot };
  const cellKey = getItemCellKey(movedItem);
  const otherItems = items.filter((other) => other.id !== item.id);
  const cellItems = sortPlanItems(otherItems.filter((other) => getItemCellKey(other) === cellKey));
  cellItems.splice(index ?? cellItems.length, 0, movedItem);
  return [
    ...otherItems.filter((other) => getItemCellKey(other) !== cellKey),
    ...cellItems.map((cellItem, order) => ({ ...cellItem, order })),
  ];
}

/** Items on later dates that have the same kind and title. */
export function findFutureOccurrences(items: readonly PlanItem[], item: PlanItem): PlanItem[] {
  const title = item.title.toLowerCase();
  return items.filter(
    (other) =>
      other.date > item.date && other.kind === item.kind && other.title.toLowerCase() === title,
  );
}

export interface UpdateOptions {
  /** The item before the edit. */
  item: PlanItem;
  content: ItemContent;
  scope: 'single' | 'future';
}

/** Every edited item keeps its id, date and order. Occurrences in other slots keep their slot. */
export function updatePlanItem(
  items: readonly PlanItem[],
  { item, content, scope }: UpdateOptions,
): PlanItem[] {
  const occurrences = scope === 'future' ? findFutureOccurrences(items, item) : [];
  const editedIds = new Set([item, ...occurrences].map(({ id }) => id));
  return items.map((other) => {
    if (!editedIds.has(other.id)) return other;
    const slot = other.slot === item.slot ? content.slot : other.slot;
    return { ...content, id: other.id, date: other.date, order: other.order, slot };
  });
}

/** Keeps `items` before `fromDate` and takes `replacementItems` from that date on. */
export function replacePlanItemsFrom(
  items: readonly PlanItem[],
  replacementItems: readonly PlanItem[],
  fromDate: CalendarDate,
): PlanItem[] {
  return [
    ...items.filter((item) => item.date < fromDate),
    ...replacementItems.filter((item) => item.date >= fromDate),
  ];
}

/**
 * Gives an item that replaces a published item of the same cell and title that item's id. A log
 * entry shares its item's id, so a meal that she ate would otherwise appear twice.
 */
export function reusePublishedIds(
  items: readonly PlanItem[],
  publishedItems: readonly PlanItem[],
): PlanItem[] {
  const getMatchKey = (item: PlanItem): string => `${getItemCellKey(item)}/${item.title}`;
  const ids = new Set(items.map(({ id }) => id));
  const publishedIds = new Set(publishedItems.map(({ id }) => id));
  const removedItemsByKey = groupBy(
    publishedItems.filter(({ id }) => !ids.has(id)),
    getMatchKey,
  );
  return items.map((item) => {
    if (publishedIds.has(item.id)) return item;
    const replacedItem = removedItemsByKey.get(getMatchKey(item))?.shift();
    return replacedItem ? { ...item, id: replacedItem.id } : item;
  });
}
