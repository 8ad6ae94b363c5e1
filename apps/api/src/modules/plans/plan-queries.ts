import type { CalendarDate, PlanItem, PlanVersion } from '@sorrel/contracts';
import { sortPlanItems } from '@sorrel/domain';
import { and, eq, getTableColumns, gte, ne, sql, type SQL } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../../database/database';
import { staffMembers } from '../staff/staff.table';
import { planItems, plans } from './plans.table';

export type PlanRow = typeof plans.$inferSelect & { updatedByName: string };

/** Matches published and archived versions, the only ones that a patient may read. */
export const wasPublished = ne(plans.status, 'draft');

/** Returns the patient's matching plans in ascending version order. */
export function findPlans(
  executor: QueryExecutor,
  patientId: string,
  ...conditions: SQL[]
): Promise<PlanRow[]> {
  return executor
    .select({ ...getTableColumns(plans), updatedByName: staffMembers.name })
    .from(plans)
    .innerJoin(staffMembers, eq(staffMembers.id, plans.updatedByStaffId))
    .where(and(eq(plans.patientId, patientId), ...conditions))
    .orderBy(plans.version);
}

export interface CurrentPlans {
  draft?: PlanRow;
  published?: PlanRow;
}

export async function findCurrentPlans(
  transaction: Transaction,
  patientId: string,
): Promise<CurrentPlans> {
  const rows = await findPlans(transaction, patientId, ne(plans.status, 'archived'));
  return {
    draft: rows.find((plan) => plan.status === 'draft'),
    published: rows.find((plan) => plan.status === 'published'),
  };
}

export async function findItems(
  executor: QueryExecutor,
  condition: SQL | undefined,
): Promise<PlanItem[]> {
  const rows = await executor
    .select({ id: planItems.id, date: planItems.date, content: planItems.content })
    .from(planItems)
    .where(condition);
  return sortPlanItems(rows.map(({ id, date, content }) => ({ id, date, ...content })));
}

export function findPlanItems(
  executor: QueryExecutor,
  planId: string,
  fromDate?: CalendarDate,
): Promise<PlanItem[]> {
  return findItems(
    executor,
    and(eq(planItems.planId, planId), fromDate ? gte(planItems.date, fromDate) : undefined),
  );
}

export async function replacePlanItems(
  transaction: Transaction,
  planId: string,
  items: PlanItem[],
): Promise<void> {
  await transaction.delete(planItems).where(eq(planItems.planId, planId));
  // One JSON parameter is several times faster to build and parse than four parameters per item.
  await transaction.insert(planItems).select(sql`
    select ${planId}::uuid, (item ->> 'id')::uuid, (item ->> 'date')::date, item - array['id', 'date']
    from jsonb_array_elements(${JSON.stringify(items)}::jsonb) as item`);
}

export function toPlanVersion(plan: PlanRow): PlanVersion {
  return {
    version: plan.version,
    effectiveFrom: plan.effectiveFrom,
    publishedAt: plan.updatedAt,
    publishedByName: plan.updatedByName,
    note: plan.note,
  };
}
