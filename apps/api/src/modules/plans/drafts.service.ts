import { Inject, Injectable } from '@nestjs/common';
import {
  DEFAULT_TARGETS,
  type CalendarDate,
  type Draft,
  type DraftInput,
  type PlanItem,
  type RevisionInput,
  type Staff,
} from '@sorrel/contracts';
import { getEarlierDate, sortPlanItems } from '@sorrel/domain';
import { and, eq } from 'drizzle-orm';

import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { assertRevision } from '../../common/validation';
import type { Transaction } from '../../database/database';
import { getFirstRow } from '../../database/queries';
import { PatientAccessService } from '../access/patient-access.service';
import { getPatientDate, updatePatientRow } from '../patients/patient-rows';
import type { PatientRow } from '../patients/patients.table';
import { getCopyDate, getEffectiveFrom } from './effective-dates';
import { findCurrentPlans, findPlanItems, replacePlanItems, type PlanRow } from './plan-queries';
import { plans } from './plans.table';

function toDraft(draft: PlanRow, items: PlanItem[], currentDate: CalendarDate): Draft {
  const effectiveFrom = getEffectiveFrom(draft, currentDate);
  return {
    revision: draft.revision,
    startDate: draft.startDate,
    fromDate: [effectiveFrom, draft.effectiveFrom, ...items.map((item) => item.date)].reduce(
      getEarlierDate,
    ),
    effectiveFrom,
    currentDate,
    publishedVersion: draft.version > 1 ? draft.version - 1 : null,
    savedAt: draft.updatedAt,
    savedByName: draft.updatedByName,
    targets: draft.targets,
    items,
  };
}

@Injectable()
export class DraftsService {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly accessService: PatientAccessService,
  ) {}

  /** Takes the patient's lock, so that the revision and the items come from the same save. */
  getDraft(staff: Staff, patientId: string): Promise<Draft> {
    return this.accessService.runTransaction(
      staff,
      patientId,
      'plan.read',
      (transaction, patient) => this.readDraft(transaction, patient),
    );
  }

  saveDraft(staff: Staff, patientId: string, input: DraftInput): Promise<Draft> {
    return this.accessService.runTransaction(
      staff,
      patientId,
      'plan.save',
      async (transaction, patient) => {
        assertRevision(input.revision, patient.planRevision);
        const currentDate = getPatientDate(patient, this.clock);
        const currentPlans = await findCurrentPlans(transaction, patientId);
        const values = {
          patientId,
          status: 'draft' as const,
          version: (patient.planVersion ?? 0) + 1,
          revision: patient.planRevision + 1,
          startDate: input.startDate,
          effectiveFrom: getCopyDate(currentPlans, currentDate, input.fromDate),
          targets: input.targets,
          updatedAt: getTimestamp(this.clock),
          updatedByStaffId: staff.id,
        };
        const draft = getFirstRow(
          await transaction
            .insert(plans)
            .values(values)
            .onConflictDoUpdate({ target: [plans.patientId, plans.version], set: values })
            .returning(),
        );
        await replacePlanItems(transaction, draft.id, input.items);
        await updatePatientRow(transaction, patientId, {
          planRevision: draft.revision,
          hasPlanDraft: true,
        });
        return toDraft(
          { ...draft, updatedByName: staff.name },
          sortPlanItems(input.items),
          currentDate,
        );
      },
    );
  }

  discardDraft(staff: Staff, patientId: string, { revision }: RevisionInput): Promise<Draft> {
    return this.accessService.runTransaction(
      staff,
      patientId,
      'plan.discard',
      async (transaction, { planRevision }) => {
        assertRevision(revision, planRevision);
        await transaction
          .delete(plans)
          .where(and(eq(plans.patientId, patientId), eq(plans.status, 'draft')));
        const patient = await updatePatientRow(transaction, patientId, {
          planRevision: planRevision + 1,
          hasPlanDraft: false,
        });
        return this.readDraft(transaction, patient);
      },
    );
  }

  private async readDraft(transaction: Transaction, patient: PatientRow): Promise<Draft> {
    const currentDate = getPatientDate(patient, this.clock);
    const { draft, published } = await findCurrentPlans(transaction, patient.id);
    if (draft) return toDraft(draft, await findPlanItems(transaction, draft.id), currentDate);

    const fromDate = getCopyDate({ published }, currentDate);
    return {
      revision: patient.planRevision,
      startDate: published?.startDate ?? currentDate,
      fromDate,
      effectiveFrom: fromDate,
      currentDate,
      publishedVersion: patient.planVersion,
      savedAt: null,
      savedByName: null,
      targets: published?.targets ?? DEFAULT_TARGETS,
      items: published ? await findPlanItems(transaction, published.id, fromDate) : [],
    };
  }
}
