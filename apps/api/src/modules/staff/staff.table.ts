import type { StaffRole } from '@sorrel/contracts';
import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const staffMembers = pgTable('staff_members', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  email: text().notNull().unique(),
  role: text().$type<StaffRole>().notNull(),
  active: boolean().notNull().default(true),
});
