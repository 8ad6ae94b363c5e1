import type { PlanItem } from '@sorrel/contracts';

import { getPlanRow, PLAN_ROWS } from './plan-rows';

function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** The id breaks ties, so that the server, the portal and the phone agree. */
export function comparePlanItems(first: PlanItem, second: PlanItem): number {
  return (
    compareStrings(first.date, second.date) ||
    PLAN_ROWS.indexOf(getPlanRow(first)) - PLAN_ROWS.indexOf(getPlanRow(second)) ||
    first.order - second.order ||
    compareStrings(first.id, second.id)
  );
}

/** Returns a copy sorted by date, row and `order`. */
export function sortPlanItems(items: readonly PlanItem[]): PlanItem[] {
  return [...items].sort(comparePlanItems);
}
