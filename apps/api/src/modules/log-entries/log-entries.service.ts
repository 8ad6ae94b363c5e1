import { Inject, Injectable } from '@nestjs/common';
import type {
  LogEntry,
  LogEntryInput,
  LogEntryQuery,
  Page,
  PlanItemKind,
  Staff,
} from '@sorrel/contracts';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import { ApiException } from '../../common/api-exception';
import { CLOCK, type Clock } from '../../common/clock';
import { createKeysetPage, parseIdCursor } from '../../common/pagination';
import { DATABASE, type Database } from '../../database/database';
import { getFirstRow } from '../../database/queries';
import { PatientAccessService } from '../access/patient-access.service';
import { wasPublished } from '../plans/plan-queries';
import { planItems, plans } from '../plans/plans.table';
import { publishEvent } from '../realtime/server-events';
import { logEntries } from './log-entries.table';
import { createLogRangeFilter, toLogEntry } from './log-entry-rows';
import { assertEntryMatchesPlan, assertEntrySource, assertEntryTimes } from './log-entry-rules';
import { prepareLogEntryUpsert, type UpsertLogEntry } from './upsert-log-entry';

const PAGE_SIZE = 200;

function createEntryFilter(patientId: string, entryId: string): SQL | undefined {
  return and(eq(logEntries.patientId, patientId), eq(logEntries.id, entryId));
}

function createCursorFilter(patientId: string, cursor: string): SQL {
  const sortKey = sql`${logEntries.localDate}, ${logEntries.at}, ${logEntries.id}`;
  const isCursorEntry = createEntryFilter(patientId, parseIdCursor(cursor));
  return sql`(${sortKey}) < (select ${sortKey} from ${logEntries} where ${isCursorEntry})`;
}

@Injectable()
export class LogEntriesService {
  private readonly upsertLogEntry: UpsertLogEntry;
  private readonly publishedItemsQuery;

  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly accessService: PatientAccessService,
  ) {
    this.upsertLogEntry = prepareLogEntryUpsert(database);
    this.publishedItemsQuery = database
      .select({ kind: sql<PlanItemKind>`${planItems.content} ->> 'kind'`, date: planItems.date })
      .from(plans)
      .innerJoin(planItems, eq(planItems.planId, plans.id))
      .where(
        and(
          eq(plans.patientId, sql.placeholder('patientId')),
          wasPublished,
          eq(planItems.id, sql.placeholder('id')),
        ),
      )
      .prepare('find_published_items');
  }

  /** Returns the stored entry, which differs from `input` when a later edit is already stored. */
  async putEntry(patientId: string, id: string, input: LogEntryInput): Promise<LogEntry> {
    assertEntrySource(id, input);
    assertEntryTimes(input, this.clock.getNow());
    if (input.source === 'plan') {
      assertEntryMatchesPlan(input, await this.publishedItemsQuery.execute({ patientId, id }));
    }
    const [writtenRow] = await this.upsertLogEntry({ patientId, id, ...input });
    const row =
      writtenRow ??
      getFirstRow(
        await this.database.select().from(logEntries).where(createEntryFilter(patientId, id)),
      );
    if (row.source === 'health') {
      throw new ApiException('forbidden', 'An imported entry is read-only');
    }
    // NOTIFY serializes commits, so only a deletion, which must vanish for staff at once, sends one.
    if (row.deletedAt) await publishEvent(this.database, { type: 'record.changed', patientId });
    return toLogEntry(row);
  }

  /** Newest first. */
  async listEntries(
    staff: Staff,
    patientId: string,
    query: LogEntryQuery,
  ): Promise<Page<LogEntry>> {
    await this.accessService.authorizeRead(staff, patientId, 'logs.read');
    const rows = await this.database
      .select()
      .from(logEntries)
      .where(
        and(
          createLogRangeFilter(patientId, query),
          query.type ? eq(logEntries.type, query.type) : undefined,
          query.cursor ? createCursorFilter(patientId, query.cursor) : undefined,
        ),
      )
      .orderBy(desc(logEntries.localDate), desc(logEntries.at), desc(logEntries.id))
      .limit(PAGE_SIZE + 1);
    return createKeysetPage(rows.map(toLogEntry), PAGE_SIZE);
  }
}
