import { Inject, Injectable } from '@nestjs/common';
import type { PlanItem, PlanVersion, PublishInput, Staff } from '@sorrel/contracts';
import { findAllergenConflicts, getMissingPublishField } from '@sorrel/domain';
import { and, eq, lt } from 'drizzle-orm';

import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { assertRevision, createFieldException } from '../../common/validation';
import type { Transaction } from '../../database/database';
import { PatientAccessService } from '../access/patient-access.service';
import { NotificationsService } from '../notifications/notifications.service';
import { getPatientDate, nextChangeSequence, updatePatientRow } from '../patients/patient-rows';
import type { PatientRow } from '../patients/patients.table';
import { publishEvent } from '../realtime/server-events';
import { getEffectiveFrom, getPlanEndDate } from './effective-dates';
import {
  findCurrentPlans,
  findPlanItems,
  findPlans,
  toPlanVersion,
  wasPublished,
  type PlanRow,
} from './plan-queries';
import { planItems, plans } from './plans.table';

function assertPublishable(items: PlanItem[], patient: PatientRow, input: PublishInput): void {
  for (const item of items) {
    const field = getMissingPublishField(item);
    if (field) {
      throw createFieldException(
        `items.${item.id}.${field}`,
        'required',
        `is required to publish the ${item.kind} on ${item.date}`,
      );
    }
  }
  if (
    !input.isAllergenConflictAcknowledged &&
    findAllergenConflicts(items, patient.allergens).length > 0
  ) {
    throw createFieldException(
      'isAllergenConflictAcknowledged',
      'required',
      "must be true, because a meal contains one of the patient's allergens",
    );
  }
}

@Injectable()
export class PublishingService {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly accessService: PatientAccessService,
    private readonly notificationsService: NotificationsService,
  ) {}

  /** A repeated request returns the version that the first one created and notifies no one. */
  async publishPlan(staff: Staff, patientId: string, input: PublishInput): Promise<PlanVersion> {
    const result = await this.accessService.runTransaction(
      staff,
      patientId,
      'plan.publish',
      async (transaction, patient) => {
        const [existingPlan] = await findPlans(
          transaction,
          patientId,
          wasPublished,
          eq(plans.revision, input.revision),
        );
        const plan = existingPlan ?? (await this.publishDraft(transaction, staff, patient, input));
        return { patient, plan, isNewVersion: !existingPlan };
      },
    );
    if (result.isNewVersion) this.notificationsService.notifyPatient(result.patient, 'plan');
    return toPlanVersion(result.plan);
  }

  private async publishDraft(
    transaction: Transaction,
    staff: Staff,
    patient: PatientRow,
    input: PublishInput,
  ): Promise<PlanRow> {
    assertRevision(input.revision, patient.planRevision);
    const { draft, published } = await findCurrentPlans(transaction, patient.id);
    if (!draft) throw createFieldException('revision', 'no_draft', 'has no saved draft');
    const effectiveFrom = getEffectiveFrom(draft, getPatientDate(patient, this.clock));
    const items = await findPlanItems(transaction, draft.id, effectiveFrom);
    assertPublishable(items, patient, input);

    const { changeSequence } = await updatePatientRow(transaction, patient.id, {
      changeSequence: nextChangeSequence,
      planRevision: patient.planRevision + 1,
      planVersion: draft.version,
      planEndDate: getPlanEndDate(items, effectiveFrom, patient.planEndDate),
      hasPlanDraft: false,
    });
    const publication = {
      status: 'published' as const,
      effectiveFrom,
      changeSequence,
      note: input.note === '' ? null : input.note,
      updatedAt: getTimestamp(this.clock),
      updatedByStaffId: staff.id,
    };
    if (published) {
      await transaction.update(plans).set({ status: 'archived' }).where(eq(plans.id, published.id));
    }
    await transaction
      .delete(planItems)
      .where(and(eq(planItems.planId, draft.id), lt(planItems.date, effectiveFrom)));
    await transaction.update(plans).set(publication).where(eq(plans.id, draft.id));
    await publishEvent(transaction, { type: 'patient.changed', patientId: patient.id });
    return { ...draft, ...publication, updatedByName: staff.name };
  }
}
