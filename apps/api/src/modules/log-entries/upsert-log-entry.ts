import type { LogEntryInput } from '@sorrel/contracts';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../database/database';
import { createUpsertSet } from '../../database/queries';
import { nextChangeSequence } from '../patients/patient-rows';
import { patients } from '../patients/patients.table';
import { logEntries, type LogEntryRow } from './log-entries.table';

/** Returns no row when the stored entry is newer or imported. */
export type UpsertLogEntry = (
  entry: LogEntryInput & { patientId: string; id: string },
) => Promise<LogEntryRow[]>;

/** The most frequent write takes its sequence value and stores its row in one prepared statement. */
export function prepareLogEntryUpsert(database: Database): UpsertLogEntry {
  const sequence = database.$with('sequence').as(
    database
      .update(patients)
      .set({ changeSequence: nextChangeSequence })
      .where(eq(patients.id, sql.placeholder('patientId')))
      .returning({ changeSequence: patients.changeSequence }),
  );
  const fields = {
    type: sql.placeholder('type'),
    source: sql.placeholder('source'),
    at: sql.placeholder('at'),
    localDate: sql.placeholder('localDate'),
    utcOffsetMinutes: sql.placeholder('utcOffsetMinutes'),
    values: sql.placeholder('values'),
    note: sql.placeholder('note'),
    planItemId: sql.placeholder('planItemId'),
    updatedAt: sql.placeholder('updatedAt'),
    deletedAt: sql.placeholder('deletedAt'),
    changeSequence: sql`(select * from ${sequence})`,
  };
  const statement = database
    .with(sequence)
    .insert(logEntries)
    .values({ patientId: sql.placeholder('patientId'), id: sql.placeholder('id'), ...fields })
    .onConflictDoUpdate({
      target: [logEntries.patientId, logEntries.id],
      set: createUpsertSet(Object.keys(fields)),
      setWhere: sql`${logEntries.source} <> 'health' and ${logEntries.updatedAt} <= excluded.updated_at`,
    })
    .returning()
    .prepare('upsert_log_entry');
  return (entry) => statement.execute(entry);
}
