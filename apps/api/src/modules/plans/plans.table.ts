import type { ItemContent, Targets } from '@sorrel/contracts';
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
import { staffMembers } from '../staff/staff.table';

export const plans = pgTable(
  'plans',
  {
    id: uuid().primaryKey().defaultRandom(),
    patientId: uuid()
      .notNull()
      .references(() => patients.id),
    /** A draft has the number under which it will be published. */
    version: integer().notNull(),
    status: text().$type<'draft' | 'published' | 'archived'>().notNull(),
    revision: integer().notNull(),
    startDate: date().notNull(),
    /** For a draft, the date from which it copied the published plan. */
    effectiveFrom: date().notNull(),
    targets: jsonb().$type<Targets>().notNull(),
    note: text(),
    // The last save of a draft, or the publication of any other version.
    updatedAt: isoTimestamp().notNull(),
    updatedByStaffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    changeSequence: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex().on(table.patientId, table.version),
    uniqueIndex('plans_one_draft')
      .on(table.patientId)
      .where(sql`status = 'draft'`),
    uniqueIndex('plans_one_published')
      .on(table.patientId)
      .where(sql`status = 'published'`),
  ],
);

export const planItems = pgTable(
  'plan_items',
  {
    planId: uuid()
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    /** Stable across versions, so that a log entry refers to the item in all of them. */
    id: uuid().notNull(),
    date: date().notNull(),
    content: jsonb().$type<ItemContent>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.planId, table.id] }),
    index().on(table.planId, table.date),
  ],
);
