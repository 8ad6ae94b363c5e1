import type { CalendarDate, DraftInput } from '@sorrel/contracts';

import { diffTargets } from './diff-targets';
import { replacePlanItemsFrom } from './edit-plan-items';
import { hasSameContent } from './item-content';

/** The editable part of a draft or a version. */
export type PlanContent = Pick<DraftInput, 'startDate' | 'targets' | 'items'>;

/** Compares every stored value, ids included. The order of the `items` array is ignored. */
export function isSamePlanContent(first: PlanContent, second: PlanContent): boolean {
  const secondItemsById = new Map(second.items.map((item) => [item.id, item]));
  return (
    first.startDate === second.startDate &&
    diffTargets(first.targets, second.targets).length === 0 &&
    first.items.length === second.items.length &&
    first.items.every((item) => {
      const other = secondItemsById.get(item.id);
      return other?.date === item.date && other.order === item.order && hasSameContent(item, other);
    })
  );
}

/** Items keep the ids that they had in `version`, so a meal that she already logged stays logged. */
export function restorePlanVersion(
  draft: PlanContent,
  version: PlanContent,
  fromDate: CalendarDate,
): PlanContent {
  return {
    startDate: version.startDate,
    targets: version.targets,
    items: replacePlanItemsFrom(draft.items, version.items, fromDate),
  };
}
