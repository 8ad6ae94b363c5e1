import { Inject, Injectable } from '@nestjs/common';
import type { CalendarDate, Changes, ChangesQuery, PlanUpdate } from '@sorrel/contracts';
import { getHistoryStart, getLaterDate } from '@sorrel/domain';
import { and, eq, gt, gte, lte, type SQL } from 'drizzle-orm';

import { CLOCK, type Clock } from '../../common/clock';
import { DATABASE, type Database } from '../../database/database';
import { journalEntries } from '../journal/journal.table';
import { loadJournalEntries } from '../journal/load-journal-entries';
import { logEntries } from '../log-entries/log-entries.table';
import { toLogEntry } from '../log-entries/log-entry-rows';
import { getPatientDate } from '../patients/patient-rows';
import type { PatientRow } from '../patients/patients.table';
import { findPlans, toPlanVersion, wasPublished } from '../plans/plan-queries';
import { plans } from '../plans/plans.table';
import { listTargetPeriods, resolvePlan } from '../plans/resolve-plan';
import { toProfile } from '../profile/to-profile';
import type { PatientPrincipal } from '../sessions/principals';

const LOG_PAGE_SIZE = 1_000;
const JOURNAL_PAGE_SIZE = 100;

type ChangePage = Omit<Changes, 'profile' | 'isReset'>;
type SyncedTable = typeof logEntries | typeof journalEntries;

function createChangeFilter(
  table: SyncedTable,
  patient: PatientRow,
  cursor: number,
): SQL | undefined {
  return and(eq(table.patientId, patient.id), gt(table.changeSequence, cursor));
}

@Injectable()
export class ChangesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** Authentication read the patient's counter, so every row up to that value is committed. */
  async getChanges(principal: PatientPrincipal, query: ChangesQuery): Promise<Changes> {
    const requestedCursor = Number(query.cursor ?? 0);
    const isReset = requestedCursor > principal.patient.changeSequence;
    const page = await this.readPage(principal.patient, isReset ? 0 : requestedCursor);
    return { isReset, profile: toProfile(principal), ...page };
  }

  private async readPage(patient: PatientRow, cursor: number): Promise<ChangePage> {
    if (cursor === patient.changeSequence) {
      return {
        cursor: String(cursor),
        hasMore: false,
        plan: null,
        logEntries: [],
        journalEntries: [],
      };
    }
    const historyStart = getHistoryStart(getPatientDate(patient, this.clock));
    const journalFilter = createChangeFilter(journalEntries, patient, cursor);
    const logFilter = and(
      createChangeFilter(logEntries, patient, cursor),
      // A device that holds an entry must also receive the edit that moves it out of the window.
      cursor === 0 ? gte(logEntries.localDate, historyStart) : undefined,
    );
    const pageEnds = await Promise.all([
      this.findPageEnd(logEntries, logFilter, LOG_PAGE_SIZE),
      this.findPageEnd(journalEntries, journalFilter, JOURNAL_PAGE_SIZE),
    ]);
    const pageEnd = Math.min(patient.changeSequence, ...pageEnds);
    const [plan, logRows, journalRows] = await Promise.all([
      this.readPlanUpdate(patient, cursor, historyStart),
      this.database
        .select()
        .from(logEntries)
        .where(and(logFilter, lte(logEntries.changeSequence, pageEnd))),
      this.database
        .select()
        .from(journalEntries)
        .where(and(journalFilter, lte(journalEntries.changeSequence, pageEnd))),
    ]);
    return {
      cursor: String(pageEnd),
      hasMore: pageEnd < patient.changeSequence,
      plan,
      logEntries: logRows.map(toLogEntry),
      journalEntries: await loadJournalEntries(this.database, journalRows),
    };
  }

  /** A page ends at a sequence value, not a row count, because one write may stamp many rows. */
  private async findPageEnd(
    table: SyncedTable,
    filter: SQL | undefined,
    pageSize: number,
  ): Promise<number> {
    const [lastRow] = await this.database
      .select({ changeSequence: table.changeSequence })
      .from(table)
      .where(filter)
      .orderBy(table.changeSequence)
      .offset(pageSize - 1)
      .limit(1);
    return lastRow?.changeSequence ?? Infinity;
  }

  private async readPlanUpdate(
    patient: PatientRow,
    cursor: number,
    historyStart: CalendarDate,
  ): Promise<PlanUpdate | null> {
    const versions = await findPlans(
      this.database,
      patient.id,
      wasPublished,
      lte(plans.changeSequence, patient.changeSequence),
    );
    const newVersions = versions.filter((plan) => plan.changeSequence > cursor);
    const [firstNewVersion] = newVersions;
    const latestVersion = versions.at(-1);
    if (!firstNewVersion || !latestVersion) return null;

    const fromDate = getLaterDate(firstNewVersion.effectiveFrom, historyStart);
    const { items } = await resolvePlan(this.database, versions, { fromDate });
    const { effectiveFrom, ...publication } = toPlanVersion(latestVersion);
    return {
      ...publication,
      fromDate,
      startDate: latestVersion.startDate,
      endDate: patient.planEndDate,
      notes: newVersions.flatMap((plan) =>
        plan.note ? [{ ...toPlanVersion(plan), note: plan.note }] : [],
      ),
      targetPeriods: listTargetPeriods(versions, { fromDate: historyStart }),
      items,
    };
  }
}
