import { randomUUID } from 'node:crypto';

import { Inject, Injectable } from '@nestjs/common';
import type {
  JournalComment,
  JournalCommentInput,
  JournalEntry,
  JournalEntryInput,
  Page,
  PageQuery,
  Staff,
} from '@sorrel/contracts';
import { and, desc, eq, isNull, lte, sql, type SQL } from 'drizzle-orm';

import { ApiException } from '../../common/api-exception';
import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { assertDeviceTime } from '../../common/device-times';
import { createKeysetPage, parseIdCursor } from '../../common/pagination';
import { DATABASE, type Database } from '../../database/database';
import { getFirstRow } from '../../database/queries';
import { PatientAccessService } from '../access/patient-access.service';
import { NotificationsService } from '../notifications/notifications.service';
import { incrementChangeSequence } from '../patients/patient-rows';
import { publishEvent } from '../realtime/server-events';
import { insertComment } from './insert-comment';
import { journalEntries } from './journal.table';
import { loadJournalEntries } from './load-journal-entries';

const PAGE_SIZE = 20;

function createEntryFilter(patientId: string, entryId: string): SQL | undefined {
  return and(eq(journalEntries.patientId, patientId), eq(journalEntries.id, entryId));
}

function createCursorFilter(patientId: string, cursor: string): SQL {
  const sortKey = sql`${journalEntries.createdAt}, ${journalEntries.id}`;
  const isCursorEntry = createEntryFilter(patientId, parseIdCursor(cursor));
  return sql`(${sortKey}) < (select ${sortKey} from ${journalEntries} where ${isCursorEntry})`;
}

@Injectable()
export class JournalService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly accessService: PatientAccessService,
    private readonly notificationsService: NotificationsService,
  ) {}

  /** Returns the stored entry, which differs from `input` when a later edit is already stored. */
  async putEntry(patientId: string, id: string, input: JournalEntryInput): Promise<JournalEntry> {
    assertDeviceTime('updatedAt', input.updatedAt, this.clock.getNow());
    assertDeviceTime('createdAt', input.createdAt, this.clock.getNow());
    const rows = await this.database.transaction(async (transaction) => {
      const fields = {
        ...input,
        changeSequence: await incrementChangeSequence(transaction, patientId),
      };
      await transaction
        .insert(journalEntries)
        .values({ patientId, id, ...fields })
        .onConflictDoUpdate({
          target: [journalEntries.patientId, journalEntries.id],
          set: fields,
          setWhere: lte(journalEntries.updatedAt, input.updatedAt),
        });
      await publishEvent(transaction, { type: 'record.changed', patientId });
      return transaction.select().from(journalEntries).where(createEntryFilter(patientId, id));
    });
    return getFirstRow(await loadJournalEntries(this.database, rows));
  }

  /** Newest first. */
  async listEntries(
    staff: Staff,
    patientId: string,
    { cursor }: PageQuery,
  ): Promise<Page<JournalEntry>> {
    await this.accessService.authorizeRead(staff, patientId, 'journal.read');
    const rows = await this.database
      .select()
      .from(journalEntries)
      .where(
        and(
          eq(journalEntries.patientId, patientId),
          isNull(journalEntries.deletedAt),
          cursor ? createCursorFilter(patientId, cursor) : undefined,
        ),
      )
      .orderBy(desc(journalEntries.createdAt), desc(journalEntries.id))
      .limit(PAGE_SIZE + 1);
    return createKeysetPage(await loadJournalEntries(this.database, rows), PAGE_SIZE);
  }

  async createComment(
    staff: Staff,
    patientId: string,
    entryId: string,
    { id = randomUUID(), body }: JournalCommentInput,
  ): Promise<JournalComment> {
    const result = await this.accessService.runTransaction(
      staff,
      patientId,
      'journal.comment',
      async (transaction, patient) => {
        // updatedAt stays, so that a comment never defeats an edit that is queued on a device.
        const { rowCount } = await transaction
          .update(journalEntries)
          .set({ changeSequence: await incrementChangeSequence(transaction, patientId) })
          .where(and(createEntryFilter(patientId, entryId), isNull(journalEntries.deletedAt)));
        if (rowCount === 0)
          throw new ApiException('not_found', `No journal entry has id ${entryId}`);
        const { comment, isNew } = await insertComment(transaction, {
          id,
          patientId,
          entryId,
          staffId: staff.id,
          body,
          createdAt: getTimestamp(this.clock),
        });
        await publishEvent(transaction, { type: 'patient.changed', patientId });
        return { patient, comment, isNew };
      },
    );
    if (result.isNew) this.notificationsService.notifyPatient(result.patient, 'comment');
    return { ...result.comment, staffName: staff.name };
  }
}
