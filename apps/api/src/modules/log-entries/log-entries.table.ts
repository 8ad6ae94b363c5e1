import type { HealthStoreType, LogEntry, LogSource, LogType } from '@sorrel/contracts';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../../database/columns';
import { patients } from '../patients/patients.table';

/** Matches the entries that the patient logged herself and has not deleted. */
export const isPatientAuthored = sql`source <> 'health' and deleted_at is null`;

export const logEntries = pgTable(
  'log_entries',
  {
    patientId: uuid()
      .notNull()
      .references(() => patients.id),
    id: uuid().notNull().defaultRandom(),
    type: text().$type<LogType>().notNull(),
    source: text().$type<LogSource>().notNull(),
    at: isoTimestamp().notNull(),
    localDate: date().notNull(),
    utcOffsetMinutes: integer().notNull(),
    values: jsonb().$type<LogEntry['values']>().notNull(),
    note: text(),
    planItemId: uuid(),
    externalId: text(),
    healthStoreType: text().$type<HealthStoreType>(),
    updatedAt: isoTimestamp().notNull(),
    deletedAt: isoTimestamp(),
    changeSequence: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.patientId, table.id] }),
    index().on(table.patientId, table.changeSequence),
    index().on(table.patientId, table.localDate),
    index('log_entries_last_authored')
      .on(table.patientId, table.localDate, table.at, table.utcOffsetMinutes)
      .where(isPatientAuthored),
    uniqueIndex()
      .on(table.patientId, table.type, table.externalId)
      .where(sql`external_id is not null`),
  ],
);
export type LogEntryRow = typeof logEntries.$inferSelect;
