import { randomUUID } from 'node:crypto';

import type { CalendarDate, PlanItem, Targets } from '@sorrel/contracts';
import { addDays, applyTemplate, getInstantInTimeZone } from '@sorrel/domain';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../../apps/api/src/database/database';
import {
  nextChangeSequence,
  updatePatientRow,
} from '../../apps/api/src/modules/patients/patient-rows';
import { replacePlanItems } from '../../apps/api/src/modules/plans/plan-queries';
import { plans } from '../../apps/api/src/modules/plans/plans.table';
import { PROGRAM_DAY_COUNT, PROGRAM_ITEMS } from './content/program';

interface PlanVersionOptions {
  patientId: string;
  staffId: string;
  /** The first day of version 1. Each later version starts where the previous one ends. */
  startDate: CalendarDate;
  version: number;
  targets: Targets;
  note: string;
}

/** Publishes the four-week program as the patient's next version and returns its items. */
export async function insertPlanVersion(
  transaction: Transaction,
  { staffId, ...plan }: PlanVersionOptions,
): Promise<PlanItem[]> {
  const { patientId, startDate, version } = plan;
  const planId = randomUUID();
  const effectiveFrom = addDays(startDate, (version - 1) * PROGRAM_DAY_COUNT);
  const { changeSequence, timeZone } = await updatePatientRow(transaction, patientId, {
    changeSequence: nextChangeSequence,
    planRevision: version + 1,
    planVersion: version,
    planEndDate: addDays(effectiveFrom, PROGRAM_DAY_COUNT - 1),
  });

  await transaction.update(plans).set({ status: 'archived' }).where(eq(plans.patientId, patientId));
  await transaction.insert(plans).values({
    ...plan,
    id: planId,
    status: 'published',
    revision: version,
    effectiveFrom,
    changeSequence,
    updatedAt: getInstantInTimeZone(addDays(effectiveFrom, -1), '16:30', timeZone).toISOString(),
    updatedByStaffId: staffId,
  });

  const items = applyTemplate([], {
    templateItems: PROGRAM_ITEMS,
    startDate: effectiveFrom,
    mode: 'add',
    createId: randomUUID,
  });
  await replacePlanItems(transaction, planId, items);
  return items;
}
