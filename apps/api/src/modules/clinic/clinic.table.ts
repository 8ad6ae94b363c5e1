import { sql } from 'drizzle-orm';
import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

export const clinics = pgTable(
  'clinics',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    timeZone: text().notNull(),
  },
  // A database holds one clinic, so no query filters by clinic.
  () => [uniqueIndex('clinics_single_row').on(sql`(true)`)],
);
