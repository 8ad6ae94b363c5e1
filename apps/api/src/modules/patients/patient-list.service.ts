import { Inject, Injectable } from '@nestjs/common';
import type { CalendarDate, PatientListQuery, PatientPage, Staff } from '@sorrel/contracts';
import { getDateInTimeZone } from '@sorrel/domain';
import { and, arrayContains, count, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { createOffsetPage, parseIntegerCursor } from '../../common/pagination';
import { DATABASE, type Database } from '../../database/database';
import { getFirstRow } from '../../database/queries';
import { containsWords } from '../../database/text-search';
import { createPatientAccessFilter } from '../access/patient-access.service';
import { auditEvents } from '../audit/audit.table';
import { createFlagsExpression, lastLog } from './patient-flags';
import { invitationColumns, invitations, patients } from './patients.table';

const PAGE_SIZE = 50;

const lowercaseName = sql`lower(${patients.name})`;
const hasUnreadMessages = gt(patients.unreadByStaffCount, 0);

function createScopeFilter(
  staff: Staff,
  { search, status, staffId }: PatientListQuery,
): SQL | undefined {
  return and(
    createPatientAccessFilter(staff),
    search ? containsWords(patients.searchText, search) : undefined,
    status ? eq(patients.status, status) : undefined,
    staffId ? arrayContains(patients.assignedStaffIds, [staffId]) : undefined,
  );
}

function createSortOrder({ sort, direction }: PatientListQuery, flagCount: SQL): SQL {
  const sortKeys: Record<PatientListQuery['sort'], SQLWrapper> = {
    name: lowercaseName,
    status: patients.status,
    plan: patients.planEndDate,
    lastLog: lastLog.at,
    unread: patients.unreadByStaffCount,
    flags: flagCount,
  };
  return direction === 'asc'
    ? sql`${sortKeys[sort]} asc nulls first`
    : sql`${sortKeys[sort]} desc nulls last`;
}

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

@Injectable()
export class PatientListService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async listPatients(staff: Staff, query: PatientListQuery): Promise<PatientPage> {
    const offset = parseIntegerCursor(query.cursor);
    const scopeFilter = createScopeFilter(staff, query);
    const currentDate = await this.createCurrentDateExpression();
    const flags = createFlagsExpression(currentDate, getTimestamp(this.clock));
    const flagCount = sql`cardinality(${flags})`;
    const filters = { all: undefined, flagged: gt(flagCount, 0), unread: hasUnreadMessages };

    const pageQuery = this.database
      .select({
        id: patients.id,
        name: patients.name,
        email: patients.email,
        status: patients.status,
        planVersion: patients.planVersion,
        planEndDate: patients.planEndDate,
        unreadMessageCount: patients.unreadByStaffCount,
        invitation: invitationColumns,
        lastLog: {
          at: lastLog.at,
          localDate: lastLog.localDate,
          utcOffsetMinutes: lastLog.utcOffsetMinutes,
        },
        currentDate,
        flags,
      })
      .from(patients)
      .leftJoin(
        invitations,
        and(eq(invitations.patientId, patients.id), eq(patients.status, 'invited')),
      )
      .leftJoinLateral(lastLog, sql`true`)
      .where(and(scopeFilter, filters[query.filter]))
      .orderBy(createSortOrder(query, flagCount), lowercaseName, patients.id)
      .offset(offset)
      .limit(PAGE_SIZE + 1);
    const [rows, counts] = await Promise.all([
      pageQuery,
      this.countPatients(scopeFilter, filters.flagged),
      this.database.insert(auditEvents).values({ staffId: staff.id, action: 'patient.list' }),
    ]);
    return { ...createOffsetPage(rows, PAGE_SIZE, offset), counts };
  }

  private countPatients(
    scopeFilter: SQL | undefined,
    isFlagged: SQL,
  ): Promise<PatientPage['counts']> {
    return this.database
      .select({
        all: count(),
        flagged: countWhere(isFlagged),
        unread: countWhere(hasUnreadMessages),
        invited: countWhere(eq(patients.status, 'invited')),
        active: countWhere(eq(patients.status, 'active')),
        inactive: countWhere(eq(patients.status, 'inactive')),
      })
      .from(patients)
      .leftJoinLateral(lastLog, sql`true`)
      .where(scopeFilter)
      .then(getFirstRow);
  }

  /** Resolves time zones in Node, because PostgreSQL may not know a name that a phone reported. */
  private async createCurrentDateExpression(): Promise<SQL<CalendarDate>> {
    const now = this.clock.getNow();
    const rows = await this.database.selectDistinct({ timeZone: patients.timeZone }).from(patients);
    const dateByTimeZone = Object.fromEntries(
      rows.map(({ timeZone }) => [timeZone, getDateInTimeZone(now, timeZone)]),
    );
    // UTC covers a zone that is first reported between the two queries.
    return sql`coalesce(${JSON.stringify(dateByTimeZone)}::jsonb ->> ${patients.timeZone},
      ${getDateInTimeZone(now, 'UTC')})::date`;
  }
}
