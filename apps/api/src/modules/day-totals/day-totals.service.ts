import { Inject, Injectable } from '@nestjs/common';
import type { DateRange, DaySummary, Page, Staff } from '@sorrel/contracts';
import { summarizeDays } from '@sorrel/domain';

import { DATABASE, type Database } from '../../database/database';
import { PatientAccessService } from '../access/patient-access.service';
import { logEntries } from '../log-entries/log-entries.table';
import { createLogRangeFilter, toLogEntry } from '../log-entries/log-entry-rows';
import { isHealthTypeShared } from '../patients/patient-rows';
import { findPlans, wasPublished } from '../plans/plan-queries';
import { listTargetPeriods } from '../plans/resolve-plan';

@Injectable()
export class DayTotalsService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly accessService: PatientAccessService,
  ) {}

  /** The range limit keeps the result within one page. */
  async listDayTotals(
    staff: Staff,
    patientId: string,
    range: DateRange,
  ): Promise<Page<DaySummary>> {
    const patient = await this.accessService.authorizeRead(staff, patientId, 'logs.read');
    const [rows, versions] = await Promise.all([
      this.database.select().from(logEntries).where(createLogRangeFilter(patientId, range)),
      findPlans(this.database, patientId, wasPublished),
    ]);
    const items = summarizeDays({
      range,
      entries: rows.map(toLogEntry),
      targetPeriods: listTargetPeriods(versions, range),
      isStepsShared: isHealthTypeShared(patient, 'steps'),
    });
    return { items, nextCursor: null };
  }
}
