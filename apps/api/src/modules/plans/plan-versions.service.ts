import { Inject, Injectable } from '@nestjs/common';
import type {
  DateRange,
  Page,
  PageQuery,
  PlanVersion,
  PlanVersionDetail,
  ResolvedPlan,
  Staff,
} from '@sorrel/contracts';
import { between } from 'drizzle-orm';

import { ApiException } from '../../common/api-exception';
import { createOffsetPage, parseIntegerCursor } from '../../common/pagination';
import { DATABASE, type Database } from '../../database/database';
import { PatientAccessService } from '../access/patient-access.service';
import { findPlanItems, findPlans, toPlanVersion, wasPublished } from './plan-queries';
import { plans } from './plans.table';
import { resolvePlan } from './resolve-plan';

const PAGE_SIZE = 20;

@Injectable()
export class PlanVersionsService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly accessService: PatientAccessService,
  ) {}

  async getResolvedPlan(staff: Staff, patientId: string, range: DateRange): Promise<ResolvedPlan> {
    await this.accessService.authorizeRead(staff, patientId, 'plan.read');
    const versions = await findPlans(this.database, patientId, wasPublished);
    return resolvePlan(this.database, versions, range);
  }

  /** Newest first. Versions are numbered without gaps, so an offset selects a range of numbers. */
  async listVersions(
    staff: Staff,
    patientId: string,
    query: PageQuery,
  ): Promise<Page<PlanVersion>> {
    const patient = await this.accessService.authorizeRead(staff, patientId, 'plan.read');
    const offset = parseIntegerCursor(query.cursor);
    const highestVersion = Math.max(0, (patient.planVersion ?? 0) - offset);
    const versions = await findPlans(
      this.database,
      patientId,
      wasPublished,
      between(plans.version, highestVersion - PAGE_SIZE, highestVersion),
    );
    return createOffsetPage(versions.toReversed().map(toPlanVersion), PAGE_SIZE, offset);
  }

  async getVersion(staff: Staff, patientId: string, version: number): Promise<PlanVersionDetail> {
    await this.accessService.authorizeRead(staff, patientId, 'plan.read');
    const versions = await findPlans(
      this.database,
      patientId,
      wasPublished,
      between(plans.version, version - 1, version),
    );
    const plan = versions.find((row) => row.version === version);
    const previousPlan = versions.find((row) => row.version === version - 1);
    if (!plan) throw new ApiException('not_found', `The patient has no plan version ${version}`);
    return {
      ...toPlanVersion(plan),
      startDate: plan.startDate,
      targets: plan.targets,
      items: await findPlanItems(this.database, plan.id),
      previousTargets: previousPlan?.targets ?? null,
      previousItems: previousPlan
        ? await findPlanItems(this.database, previousPlan.id, plan.effectiveFrom)
        : [],
    };
  }
}
