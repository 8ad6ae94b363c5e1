import { foreignKey, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../../database/columns';
import { patients } from '../patients/patients.table';
import { staffMembers } from '../staff/staff.table';

export const journalEntries = pgTable(
  'journal_entries',
  {
    patientId: uuid()
      .notNull()
      .references(() => patients.id),
    id: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    mood: integer().notNull(),
    tags: text().array().notNull(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
    deletedAt: isoTimestamp(),
    changeSequence: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.patientId, table.id] }),
    index().on(table.patientId, table.changeSequence),
    index().on(table.patientId, table.createdAt),
  ],
);
export type JournalEntryRow = typeof journalEntries.$inferSelect;

export const journalComments = pgTable(
  'journal_comments',
  {
    id: uuid().primaryKey().defaultRandom(),
    patientId: uuid().notNull(),
    entryId: uuid().notNull(),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    body: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    foreignKey({
      name: 'journal_comments_entry_fk',
      columns: [table.patientId, table.entryId],
      foreignColumns: [journalEntries.patientId, journalEntries.id],
    }),
    index().on(table.patientId, table.entryId),
  ],
);
