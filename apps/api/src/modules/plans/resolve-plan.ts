import type { CalendarDate, ResolvedPlan, TargetPeriod } from '@sorrel/contracts';
import { and, eq, gte, lt, lte, or } from 'drizzle-orm';

import type { Database } from '../../database/database';
import { findItems, type PlanRow } from './plan-queries';
import { planItems } from './plans.table';

/** Without `toDate` the range has no end. */
interface OpenDateRange {
  fromDate: CalendarDate;
  toDate?: CalendarDate;
}

interface ServingPeriod {
  plan: PlanRow;
  /** The first date that a later version serves. */
  supersededFrom: CalendarDate | undefined;
}

/** `effectiveFrom` never decreases, so each version serves until the next one takes effect. */
function listServingPeriods(
  versions: PlanRow[],
  { fromDate, toDate }: OpenDateRange,
): ServingPeriod[] {
  return versions
    .map((plan, index) => ({ plan, supersededFrom: versions[index + 1]?.effectiveFrom }))
    .filter(({ plan, supersededFrom }) => plan.effectiveFrom !== supersededFrom)
    .filter(({ supersededFrom }) => !supersededFrom || supersededFrom > fromDate)
    .filter(({ plan }) => !toDate || plan.effectiveFrom <= toDate);
}

export function listTargetPeriods(versions: PlanRow[], range: OpenDateRange): TargetPeriod[] {
  return listServingPeriods(versions, range).map(({ plan }) => ({
    fromDate: plan.effectiveFrom,
    targets: plan.targets,
  }));
}

/** `versions` are all of a patient's published and archived versions, in ascending order. */
export async function resolvePlan(
  database: Database,
  versions: PlanRow[],
  range: OpenDateRange,
): Promise<ResolvedPlan> {
  const periodFilters = listServingPeriods(versions, range).map(({ plan, supersededFrom }) =>
    and(
      eq(planItems.planId, plan.id),
      gte(planItems.date, range.fromDate),
      range.toDate ? lte(planItems.date, range.toDate) : undefined,
      supersededFrom ? lt(planItems.date, supersededFrom) : undefined,
    ),
  );
  return {
    targetPeriods: listTargetPeriods(versions, range),
    // An empty `or()` is no condition and would match every patient's items.
    items: periodFilters.length > 0 ? await findItems(database, or(...periodFilters)) : [],
  };
}
